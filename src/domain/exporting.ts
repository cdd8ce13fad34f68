import type {ExportFile} from '../types/exportFile';
import type {DateRange, Instant, Ledger} from '../types/records';
import type {Settings} from '../types/settings';
import {isWithin} from './calendar';
import {daysIn, logsIn} from './days';
import {monthsOf} from './ledger';

export const ALL_DATES: DateRange = {from: '0000-01-01', to: '9999-12-31'};

/** Every record of the range that is not deleted, oldest first. */
export function exportFileOf(
  ledger: Ledger,
  settings: Settings,
  exportedAt: Instant,
  range = ALL_DATES,
): ExportFile {
  const logs = logsIn(daysIn(ledger, range));
  const payChecks = monthsOf(ledger)
    .flatMap(({records}) => records.payChecks)
    .filter(
      check =>
        !check.deleted &&
        isWithin(check.from, range) &&
        isWithin(check.to, range),
    )
    .sort((a, b) => (a.from + a.id < b.from + b.id ? -1 : 1));
  return {
    schemaVersion: 1,
    exportedAt,
    shifts: logs.flatMap(log => log.shift?.record ?? []),
    entries: logs.flatMap(log => log.entries.map(({record}) => record)),
    ...(payChecks.length > 0 && {payChecks}),
    settings,
  };
}
