import type {
  CalendarDate,
  DateRange,
  Entry,
  Ledger,
  Records,
  Shift,
} from '../types/records';
import {isWithin, monthOf} from './calendar';
import {monthsOf} from './ledger';
import {remember} from './remember';
import {byStart, meets, spanning, timed, type Span, type Timed} from './spans';
import {dateOf} from './time';
import type {Work} from './work';

/** A shift with its entries in order, or a day's entries that have no shift. */
export interface ShiftLog {
  date: CalendarDate;
  shift: Timed<Shift> | null;
  entries: Timed<Entry>[];
}

export interface Day extends Span {
  date: CalendarDate;
  logs: ShiftLog[];
}

export const recordsOf = (log: ShiftLog): Timed<Shift | Entry>[] =>
  log.shift ? [log.shift, ...log.entries] : log.entries;

function logsOf({shifts, entries}: Records) {
  const byShift = new Map<string | null, ShiftLog>();
  const loose = new Map<CalendarDate, ShiftLog>();
  const looseLog = (date: CalendarDate) => {
    const log = loose.get(date) ?? {date, shift: null, entries: []};
    loose.set(date, log);
    return log;
  };
  shifts
    .filter(shift => !shift.deleted)
    .map(timed)
    .sort(byStart)
    .forEach(shift =>
      byShift.set(shift.record.id, {
        date: shift.record.workDate,
        shift,
        entries: [],
      }),
    );
  entries.forEach(entry => {
    if (!entry.deleted) {
      const log = byShift.get(entry.shiftId) ?? looseLog(dateOf(entry.start));
      log.entries.push(timed(entry));
    }
  });
  const logs = [...byShift.values(), ...loose.values()];
  logs.forEach(log => log.entries.sort(byStart));
  return logs;
}

/** One month's days, oldest first, and the time that they span. */
export const indexMonth = remember((records: Records) => {
  const byDate = new Map<CalendarDate, ShiftLog[]>();
  logsOf(records).forEach(log =>
    byDate.set(log.date, [...(byDate.get(log.date) ?? []), log]),
  );
  const days = [...byDate]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([date, logs]): Day => ({
      date,
      logs,
      ...spanning(logs.map(log => spanning(recordsOf(log)))),
    }));
  return {days, ...spanning(days)};
});

/** Indexes every month ahead of need, so that no screen has to do them all at once. */
export function* indexLedger(ledger: Ledger): Work<void> {
  for (const records of Object.values(ledger)) {
    indexMonth(records);
    yield records.entries.length;
  }
}

/** Oldest first. */
export const daysIn = (ledger: Ledger, range: DateRange) =>
  monthsOf(ledger)
    .filter(
      ({month}) => monthOf(range.from) <= month && month <= monthOf(range.to),
    )
    .reverse()
    .flatMap(({records}) => indexMonth(records).days)
    .filter(day => isWithin(day.date, range));

export function dayOn(ledger: Ledger, date: CalendarDate) {
  const records = ledger[monthOf(date)];
  return records && indexMonth(records).days.find(day => day.date === date);
}

export const logsIn = (days: readonly Day[]) => days.flatMap(day => day.logs);

const logsNear = (ledger: Ledger, span: Span) =>
  logsIn(
    monthsOf(ledger)
      .map(({records}) => indexMonth(records))
      .filter(month => meets(month, span))
      .flatMap(month => month.days.filter(day => meets(day, span))),
  );

/** The shifts and entries that overlap or touch a span, whatever their day. */
export function recordsNear(ledger: Ledger, span: Span) {
  const logs = logsNear(ledger, span);
  const isNear = (other: Span) => meets(other, span);
  return {
    shifts: logs.flatMap(log => log.shift ?? []).filter(isNear),
    entries: logs.flatMap(log => log.entries).filter(isNear),
  };
}

export const logOf = (ledger: Ledger, shift: Shift) =>
  dayOn(ledger, shift.workDate)?.logs.find(
    log => log.shift?.record.id === shift.id,
  );

export const entriesOf = (ledger: Ledger, shift: Shift) =>
  logOf(ledger, shift)?.entries ?? [];

export const hasDays = (records: Records) =>
  indexMonth(records).days.length > 0;

/** The last two months of work up to a date, oldest first. */
export function recentLogs(ledger: Ledger, upTo: CalendarDate) {
  const months = [];
  for (const {month, records} of monthsOf(ledger)) {
    if (months.length < 2 && month <= monthOf(upTo) && hasDays(records)) {
      months.unshift(indexMonth(records).days);
    }
  }
  return logsIn(months.flat()).filter(log => log.date <= upTo);
}
