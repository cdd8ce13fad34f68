import type {
  Ledger,
  Month,
  Records,
  Stamped,
  Versioned,
} from '../types/records';
import {monthOf} from './calendar';
import {
  applyChange,
  COLLECTIONS,
  noRecords,
  shiftOf,
  workDateOf,
  type Collection,
} from './ledger';
import {entriesOf} from './days';
import {closeEntry, closeShift} from './newRecords';
import {openIn} from './running';
import {byStart, lastActivity, timed} from './spans';
import {instantBeside, msOf} from './time';
import {visitEach, type Work} from './work';

const isNewer = (record: Versioned, than: Versioned | undefined) =>
  !than ||
  (record.updatedAt !== than.updatedAt &&
    msOf(record.updatedAt) > msOf(than.updatedAt));

/** On equal `updatedAt`, the version that is already there stays. */
export function keepNewer<T extends Versioned>(
  byId: Map<string, T>,
  record: T,
) {
  if (isNewer(record, byId.get(record.id))) {
    byId.set(record.id, record);
  }
}

/** Two readings of one month as one. A list that only one of them has stays as it is. */
export function joinVersions(
  held: Records | undefined,
  read: Records,
): Records {
  function join<T extends Versioned>(first: T[], second: T[]) {
    if (first.length === 0 || second.length === 0) {
      return second.length === 0 ? first : second;
    }
    const byId = new Map<string, T>();
    [...first, ...second].forEach(record => keepNewer(byId, record));
    return [...byId.values()];
  }
  return held
    ? {
        shifts: join(held.shifts, read.shifts),
        entries: join(held.entries, read.entries),
        payChecks: join(held.payChecks, read.payChecks),
        purged: join(held.purged, read.purged),
      }
    : read;
}

export function* newestById<C extends Collection>(
  sources: readonly Records[],
  collection: C,
) {
  const byId = new Map<string, Records[C][number]>();
  for (const source of sources) {
    yield* visitEach<Records[C][number]>(source[collection], record =>
      keepNewer(byId, record),
    );
  }
  return byId;
}

function* shelve(sources: readonly Records[]): Work<Ledger> {
  const ledger: Record<Month, Records> = {};
  const shelf = (date: string) => (ledger[monthOf(date)] ??= noRecords());
  const purged = yield* newestById(sources, 'purged');
  const shifts = yield* newestById(sources, 'shifts');
  const entries = yield* newestById(sources, 'entries');
  const payChecks = yield* newestById(sources, 'payChecks');

  const everyKind: Map<string, Stamped>[] = [shifts, entries, payChecks];
  purged.forEach(gone => {
    shelf(gone.updatedAt).purged.push(gone);
    everyKind.forEach(byId => {
      const record = byId.get(gone.id);
      if (record && !isNewer(record, gone)) {
        byId.delete(gone.id);
      }
    });
  });
  shifts.forEach(shift => shelf(shift.workDate).shifts.push(shift));
  payChecks.forEach(check => shelf(check.from).payChecks.push(check));
  yield* visitEach([...entries.values()], entry => {
    const shift = shifts.get(entry.shiftId ?? '');
    shelf(workDateOf(entry, shift?.deleted ? undefined : shift)).entries.push(
      entry,
    );
  });
  return ledger;
}

/** Keeps the identity of what is unchanged, so that it is not written again. */
function reuse(records: Records, old: Records | undefined): Records {
  const same = COLLECTIONS.filter(
    name =>
      old?.[name].length === records[name].length &&
      old[name].every((record, index) => record === records[name][index]),
  );
  return old && same.length === COLLECTIONS.length
    ? old
    : {
        ...records,
        ...Object.fromEntries(same.map(name => [name, old?.[name]])),
      };
}

/**
 * Leaves one shift and one entry open. The others close at their last known
 * activity, only 1 ms newer, so that their real close wins a later Merge.
 */
function closeOlderTimers(ledger: Ledger) {
  const LONG_AGO = -Infinity;
  const open = Object.values(ledger).map(openIn);
  const shifts = open
    .flatMap(month => month.shifts.map(timed))
    .sort(byStart)
    .slice(0, -1)
    .map(shift => {
      const {record} = shift;
      const end = lastActivity([shift, ...entriesOf(ledger, record)]);
      return closeShift(record, instantBeside(record.clockIn, end), LONG_AGO);
    });
  const oneShift = applyChange(ledger, {shifts});

  const running = open.flatMap(month => month.entries.map(timed)).sort(byStart);
  const kept = running
    .filter(({record}) => !shiftOf(oneShift, record)?.clockOut)
    .at(-1);
  const entries = running
    .filter(entry => entry !== kept)
    .map(({record}) => closeEntry(record, record.start, LONG_AGO));
  return applyChange(oneShift, {entries});
}

/** One ledger from records of any origin. For each id the newest version wins. */
export function* reconcile(
  ledger: Ledger,
  ...incoming: Records[]
): Work<Ledger> {
  const shelved = yield* shelve([...Object.values(ledger), ...incoming]);
  return closeOlderTimers(
    Object.fromEntries(
      Object.entries(shelved).map(([month, records]) => [
        month,
        reuse(records, ledger[month]),
      ]),
    ),
  );
}
