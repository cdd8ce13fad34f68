import {COLLECTIONS} from '../../domain/ledger';
import {joinVersions} from '../../domain/reconcile';
import {runningIn} from '../../domain/running';
import type {Month, Records} from '../../types/records';
import type {Services} from '../../types/services';
import {createQueue, runWork} from '../pacing';
import {createKeyRegister} from './keyRegister';
import {
  decode,
  EMPTIED,
  encode,
  monthSlot,
  placeOf,
  slotOf,
  type Stored,
  type StoredValue,
} from './values';

const FORMAT = 1;
// In the key, so that the version is known even if no value can be read.
const FORMAT_KEY = `format/${FORMAT}`;

export type Unreadable = Month | 'settings' | 'everything';

/** The memory that storage mirrors. `take` must show in `current` at once. */
interface Memory {
  current(): Stored;
  take(read: Stored & {isDamaged: boolean}): void;
}

export type RecordStorage = ReturnType<typeof createRecordStorage>;

/** Reads months into memory, and writes back the values that have changed there. */
export function createRecordStorage(
  {storage, clock, newId}: Services,
  memory: Memory,
) {
  // Keys sort by launch, so that of two choices of a setting the later one wins.
  const launchId = `${new Date(clock.now()).toISOString()}_${newId()}`;
  const register = createKeyRegister(storage, launchId);
  const inOrder = createQueue();
  const savedMonths = new Map<Month, Records | undefined>();
  const savedTexts = new Map<string, string>();
  /** Damaged values, to be set aside by the write that replaces them. */
  const rescued = new Set<StoredValue>();
  let isStamped = false;

  const monthsAmong = (slots: string[]) =>
    [...new Set(slots.flatMap(slot => placeOf(slot)?.month ?? []))].sort();
  const unreadMonths = () =>
    monthsAmong(register.slotsThatAre('unread', 'failed')).reverse();
  const readMonths = (months: Month[]) =>
    register.read(
      [...new Set(months)].flatMap(month =>
        COLLECTIONS.map(name => monthSlot(name, month)),
      ),
    );

  function takeIn(values: StoredValue[]) {
    const {damaged, open, ...stored} = decode(values);
    register.hold(values.map(({key}) => key));
    damaged.forEach(value => rescued.add(value));
    Object.entries(stored.ledger).forEach(([month, records]) =>
      savedMonths.set(month, joinVersions(savedMonths.get(month), records)),
    );
    Object.entries({settings: stored.settings, device: stored.device, open})
      .filter(([slot]) => values.some(({key}) => slotOf(key) === slot))
      .forEach(([slot, content]) =>
        savedTexts.set(slot, JSON.stringify(content)),
      );
    memory.take({...stored, isDamaged: damaged.length > 0});
  }

  /** False if there was nothing to hand over. */
  async function hand(values: StoredValue[]) {
    if (values.length > 0) {
      // A write under way would forget that these values are on disk too.
      await inOrder(() => takeIn(values));
    }
    return values.length > 0;
  }

  function changesIn({ledger, settings, device}: Stored, rewritten: string[]) {
    const {months} = runningIn(ledger);
    const preferences = Object.entries({
      settings,
      device,
      open: months.length > 0 ? {months} : {},
    }).filter(
      ([slot, content]) =>
        rewritten.includes(slot) ||
        JSON.stringify(content) !== (savedTexts.get(slot) ?? '{}'),
    );
    const changedMonths = [
      ...new Set([...Object.keys(ledger), ...savedMonths.keys()]),
    ].filter(month => ledger[month] !== savedMonths.get(month));
    const places = changedMonths.flatMap(month =>
      COLLECTIONS.filter(
        name => ledger[month]?.[name] !== savedMonths.get(month)?.[name],
      ).map(collection => ({collection, month})),
    );
    const lists = [
      ...places,
      ...rewritten.flatMap(slot => placeOf(slot) ?? []),
    ].map(({collection, month}): [string, object] => [
      monthSlot(collection, month),
      ledger[month]?.[collection] ?? [],
    ]);
    return {
      contents: [...lists, ...preferences],
      markSaved() {
        changedMonths.forEach(month => savedMonths.set(month, ledger[month]));
        preferences.forEach(([slot, content]) =>
          savedTexts.set(slot, JSON.stringify(content)),
        );
      },
    };
  }

  async function write(stored: Stored) {
    const setAside = [...rescued];
    const {contents, markSaved} = changesIn(
      stored,
      setAside.map(({key}) => slotOf(key)),
    );
    const replaced = contents.flatMap(([slot]) => register.heldKeys(slot));
    const values = await runWork(
      encode(
        contents.map(([slot, content]) => [
          register.writableKey(slot),
          content,
        ]),
      ),
      clock,
    );
    const obsolete = replaced.filter(key => !(key in values));
    register.hold(Object.keys(values));
    // Removal is a transaction of its own, so the write itself empties them.
    obsolete.forEach(key => (values[key] = EMPTIED));
    setAside.forEach(
      ({key, text}) => (values[`corrupt/${launchId}/${key}`] = text),
    );

    if (Object.keys(values).length > 0) {
      await storage.setMany(
        isStamped ? values : {...values, [FORMAT_KEY]: `${FORMAT}`},
      );
      isStamped = true;
    }
    markSaved();
    setAside.forEach(value => rescued.delete(value));
    if (obsolete.length > 0) {
      // An emptied key that stays behind does no harm.
      await storage.removeMany(obsolete).then(
        () => register.forget(obsolete),
        () => {},
      );
    }
  }

  return {
    /** False if a newer version wrote this storage, which must then be left alone. */
    async open() {
      await register.list();
      return !register
        .slotsThatAre('unread')
        .some(slot => Number(/^format\/(\d+)$/.exec(slot)?.[1]) > FORMAT);
    },

    /** What Home needs: the preferences, these months, the newest, and the open shift's. */
    async readRecent(wanted: Month[]) {
      const months = [...wanted, ...unreadMonths().slice(0, 1)];
      const [preferences, recent] = await Promise.all([
        register.read(['settings', 'device', 'open']),
        readMonths(months),
      ]);
      const open = decode(preferences).open.months ?? [];
      const running = await readMonths(
        open.filter(month => !months.includes(month)),
      );
      return hand([...preferences, ...recent, ...running]);
    },

    async readOlder() {
      let foundAny = false;
      for (const month of unreadMonths()) {
        foundAny = (await hand(await readMonths([month]))) || foundAny;
      }
      return foundAny;
    },

    unreadable(): Unreadable[] {
      const failed = register.slotsThatAre('failed');
      const others = failed.some(slot => !placeOf(slot)) ? ['settings'] : [];
      return register.isListed()
        ? [...monthsAmong(failed), ...others]
        : ['everything'];
    },

    /** One atomic write of all that is unsaved, after any write under way. */
    save: () => inOrder(() => write(memory.current())),

    /**
     * Writes what memory does not hold yet. Only if that succeeds does `adopt`
     * put it there, and no other write comes in between.
     */
    saveAhead: (
      prepare: () => Promise<Stored>,
      adopt: () => Promise<unknown>,
    ) =>
      inOrder(async () => {
        await write(await prepare());
        await adopt();
      }),
  };
}
