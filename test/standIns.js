import {Buffer} from 'node:buffer';
import {createMemoryBackupStore} from './memoryBackupStore';
import {createMemoryStorage} from './memoryStorage';
import {ms, newId} from './records';

/** A clock that stands still until it is moved. */
export function createClock(start = '12:00') {
  let now = ms(start);
  let elapsed = 0;
  return {
    now: () => now,
    monotonic: () => elapsed,
    advance(by) {
      now += by;
      elapsed += Math.abs(by);
    },
    /** Takes any time that `ms` does. Going back takes time too. */
    set(time) {
      this.advance(ms(time) - now);
    },
  };
}

function createSharing() {
  const record = list => async shared => {
    list.push(shared);
    return !sharing.cancels;
  };
  const files = [];
  const texts = [];
  const sharing = {
    files,
    texts,
    /** The dealer closes the share sheet without sending. */
    cancels: false,
    file: record(files),
    text: record(texts),
  };
  return sharing;
}

/** What the picker gives for this text, or for this value saved as JSON. */
export function pickedFile(content) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return {size: Buffer.byteLength(text), read: async () => text};
}

/** Every service but `DateTimeField`. */
export function createStandIns(overrides = {}) {
  let picked = null;
  return {
    storage: createMemoryStorage(),
    backupStore: createMemoryBackupStore(),
    share: createSharing(),
    pickFile: async () => picked,
    /** What the dealer picks from now on: text, a value to save as JSON, or null to cancel. */
    setPickedFile(content) {
      picked = content === null ? null : pickedFile(content);
    },
    readLocale: () => ({
      languageTag: 'en-US',
      region: 'US',
      currency: 'USD',
      uses24Hours: true,
    }),
    clock: createClock(),
    newId,
    ...overrides,
  };
}
