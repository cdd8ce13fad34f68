import type {
  Change,
  Entry,
  Ledger,
  Month,
  Records,
  Shift,
} from '../types/records';
import {monthOf} from './calendar';
import {remember} from './remember';
import {dateOf} from './time';

export type Collection = keyof Records;
export const RECORD_KINDS = ['shifts', 'entries', 'payChecks'] as const;
export const COLLECTIONS = [...RECORD_KINDS, 'purged'] as const;

export const noRecords = (): Records => ({
  shifts: [],
  entries: [],
  payChecks: [],
  purged: [],
});

/** Newest first. */
export const monthsOf = remember((ledger: Ledger) =>
  Object.entries(ledger)
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .map(([month, records]) => ({month, records})),
);

/** Looks in the likely month first, so that a tap never searches history. */
function locate<C extends Collection>(
  ledger: Ledger,
  collection: C,
  id: string,
  likely: Month,
) {
  const lookIn = (month: Month) => {
    const record: Records[C][number] | undefined = ledger[month]?.[
      collection
    ].find(each => each.id === id);
    return record && {month, record};
  };
  const found = lookIn(likely);
  if (found) {
    return found;
  }
  const elsewhere = monthsOf(ledger).find(({month}) => lookIn(month));
  return elsewhere && lookIn(elsewhere.month);
}

export function shiftOf(ledger: Ledger, entry: Entry) {
  const shift =
    entry.shiftId === null
      ? undefined
      : locate(ledger, 'shifts', entry.shiftId, monthOf(entry.start))?.record;
  return shift?.deleted ? undefined : shift;
}

export const workDateOf = (entry: Entry, shift: Shift | undefined) =>
  shift?.workDate ?? dateOf(entry.start);

/** Months that the change does not touch keep their identity. */
export function applyChange(ledger: Ledger, change: Change): Ledger {
  let next = ledger;

  function place<C extends Collection>(
    collection: C,
    record: Records[C][number],
    from: Month | undefined,
    to: Month,
  ) {
    for (const month of new Set([from ?? to, to])) {
      const records = next[month] ?? noRecords();
      const others = records[collection].filter(({id}) => id !== record.id);
      const list = month === to ? [...others, record] : others;
      next = {...next, [month]: {...records, [collection]: list}};
    }
  }
  const monthIn = (version: Ledger, entry: Entry) =>
    monthOf(workDateOf(entry, shiftOf(version, entry)));

  change.shifts?.forEach(({before, after}) => {
    const to = monthOf(after.workDate);
    const from = before ? monthOf(before.workDate) : to;
    place('shifts', after, from, to);
    if (from !== to) {
      next[from]?.entries
        .filter(entry => entry.shiftId === after.id)
        .forEach(entry => place('entries', entry, from, to));
    }
  });
  change.entries?.forEach(({before, after}) => {
    const from =
      before && locate(next, 'entries', before.id, monthIn(ledger, before));
    place('entries', after, from?.month, monthIn(next, after));
  });
  change.payChecks?.forEach(({after}) =>
    place('payChecks', after, undefined, monthOf(after.from)),
  );
  return next;
}
