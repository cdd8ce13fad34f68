import {dayOn, daysIn, logsIn} from '../src/domain/days';
import {ALL_DATES, exportFileOf} from '../src/domain/exporting';
import {flagsOf} from '../src/domain/faults';
import {checkedFile, openEnvelope} from '../src/domain/fileReading';
import {applyChange} from '../src/domain/ledger';
import {planLive} from '../src/domain/live';
import {totalsOf} from '../src/domain/totals';
import {aFile, at, DAY, ms, newId, SETTINGS, stamp} from './records';

/** After every record that the tests make. */
export const LATER = '2027-01-01 12:00';

export const momentAt = time => ({now: ms(time), newId});

export function ledgerOf(...records) {
  const {shifts, entries, payChecks = []} = aFile(records.flat());
  const added = list => list.map(after => ({before: null, after}));
  return applyChange(
    {},
    {
      shifts: added(shifts),
      entries: added(entries),
      payChecks: added(payChecks),
    },
  );
}

export const planTap = (ledger, time, action, answers = {}, settings) =>
  planLive(ledger, {...SETTINGS, ...settings}, action, answers, momentAt(time));

/** The ledger after these taps, each `[time, action, answers]`. */
export const afterTaps = (taps, ledger = {}) =>
  taps.reduce(
    (last, tap) => applyChange(last, planTap(last, ...tap).change),
    ledger,
  );

/** A form's field, on which the dealer has picked this time. */
export const picked = (time, opensWith = at(LATER)) => ({
  instant: opensWith,
  picked: at(time).slice(0, 16),
});

export const untouched = instant => instant && {instant};

export const exported = (ledger, range) =>
  exportFileOf(ledger, SETTINGS, stamp(LATER), range);

export const byId = records =>
  [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

/** Every record that is not deleted, however it is shelved. */
export const recordsIn = ledger =>
  byId(
    Object.values(ledger)
      .flatMap(({shifts, entries, payChecks}) => [
        ...shifts,
        ...entries,
        ...payChecks,
      ])
      .filter(record => !record.deleted),
  );

export const logsOf = (ledger, range = ALL_DATES) =>
  logsIn(daysIn(ledger, range));

export const datesIn = ledger => daysIn(ledger, ALL_DATES).map(day => day.date);

export const totalsOn = (ledger, date = DAY, now = LATER) =>
  totalsOf(dayOn(ledger, date)?.logs ?? [], ms(now));

export const flagsOn = (ledger, date = DAY, now = LATER) =>
  flagsOf(ledger, dayOn(ledger, date), ms(now));

/** Each entry as a dealer would jot it: `15:30-16:00 still 413`. */
export const jotted = ledger =>
  exported(ledger).entries.map(entry =>
    [
      `${entry.start.slice(11, 16)}-${entry.end?.slice(11, 16) ?? ''}`,
      entry.downType ?? 'break',
      entry.tableLabel,
      entry.gameLabel,
    ]
      .filter(Boolean)
      .join(' '),
  );

/** Runs long work to its end without a pause. */
export function finished(work) {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
}

export const readExport = text => finished(checkedFile(openEnvelope(text)));
