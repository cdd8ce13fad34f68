import type {KeyValueStorage} from '../../types/services';
import {slotOf, type StoredValue} from './values';

const tryThrice = <T>(call: () => Promise<T>) => call().catch(call).catch(call);

/**
 * Knows which stored keys are held in memory. Only those may be overwritten:
 * a slot with any other key is written under a new one.
 */
export function createKeyRegister(storage: KeyValueStorage, launchId: string) {
  const states = new Map<string, Map<string, 'unread' | 'failed' | 'held'>>();
  let isListed = false;

  function keysOf(slot: string) {
    const keys =
      states.get(slot) ?? new Map<string, 'unread' | 'failed' | 'held'>();
    states.set(slot, keys);
    return keys;
  }
  const keysThatAre = (slot: string, ...wanted: string[]) =>
    [...keysOf(slot)]
      .filter(([, state]) => wanted.includes(state))
      .map(([key]) => key)
      .sort();

  async function readKey(key: string): Promise<StoredValue[]> {
    try {
      const text = await tryThrice(() => storage.getItem(key));
      if (text === null) {
        keysOf(slotOf(key)).delete(key);
      }
      return text === null ? [] : [{key, text}];
    } catch {
      keysOf(slotOf(key)).set(key, 'failed');
      return [];
    }
  }

  return {
    async list() {
      const keys = isListed
        ? []
        : await tryThrice(() => storage.getAllKeys()).catch(() => null);
      keys
        ?.filter(key => !keysOf(slotOf(key)).has(key))
        .forEach(key => keysOf(slotOf(key)).set(key, 'unread'));
      isListed = keys !== null;
    },
    isListed: () => isListed,
    slotsThatAre: (...wanted: ('unread' | 'failed')[]) =>
      [...states.keys()].filter(
        slot => keysThatAre(slot, ...wanted).length > 0,
      ),
    heldKeys: (slot: string) => keysThatAre(slot, 'held'),

    /** Leaves out what cannot be read. */
    async read(slots: string[]) {
      const keys = slots.flatMap(slot => keysThatAre(slot, 'unread', 'failed'));
      return (await Promise.all(keys.map(readKey))).flat();
    },
    writableKey: (slot: string) =>
      isListed && keysThatAre(slot, 'unread', 'failed').length === 0
        ? slot
        : `${slot}#${launchId}`,
    hold: (keys: string[]) =>
      keys.forEach(key => keysOf(slotOf(key)).set(key, 'held')),
    forget: (keys: string[]) =>
      keys.forEach(key => keysOf(slotOf(key)).delete(key)),
  };
}
