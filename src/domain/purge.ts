import type {Ledger, Month, Records, Stamped} from '../types/records';
import {monthOf} from './calendar';
import {noRecords, RECORD_KINDS} from './ledger';
import {HOUR, msOf} from './time';

export const KEEP_DELETED = 30 * 24 * HOUR;

/**
 * Drops what was deleted before a time. Each id and its time of deletion
 * stay, so that Merge cannot revive the record.
 */
export function purge(ledger: Ledger, deletedBefore: number): Ledger {
  const isDue = (record: Stamped) =>
    record.deleted && msOf(record.updatedAt) < deletedBefore;
  let next = ledger;
  const update = (
    month: Month,
    patch: (records: Records) => Partial<Records>,
  ) => {
    const records = next[month] ?? noRecords();
    next = {...next, [month]: {...records, ...patch(records)}};
  };
  for (const [month, records] of Object.entries(ledger)) {
    for (const kind of RECORD_KINDS) {
      const list: Stamped[] = records[kind];
      const due = list.filter(isDue);
      if (due.length > 0) {
        update(month, () => ({[kind]: list.filter(record => !isDue(record))}));
      }
      due.forEach(({id, updatedAt}) =>
        update(monthOf(updatedAt), ({purged}) => ({
          purged: [...purged, {id, updatedAt}],
        })),
      );
    }
  }
  return next;
}
