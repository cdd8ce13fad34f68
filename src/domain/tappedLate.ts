import type {Change, Entry, Instant, Ledger, Shift} from '../types/records';
import {entriesOf} from './days';
import {faultsBroughtBy} from './faults';
import {shiftOf} from './ledger';
import {reviseShift, stretchShift} from './newRecords';
import {revise} from './revisions';
import {isShift, startOf} from './spans';
import {floorTo, instantBeside, MINUTE, msOf, offsetOf} from './time';

const STEPS = [5, 10, 15, 'halfHour'] as const;
export type LateStep = (typeof STEPS)[number];

function stepBack(start: Instant, step: LateStep) {
  if (step !== 'halfHour') {
    return msOf(start) - step * MINUTE;
  }
  // Some zones are a quarter of an hour off, so the wall clock decides.
  const offset = offsetOf(start) * MINUTE;
  return floorTo(msOf(start) + offset, 30 * MINUTE) - offset;
}

function moveEntryStart(
  ledger: Ledger,
  entry: Entry,
  start: Instant,
  now: number,
) {
  const shift = shiftOf(ledger, entry);
  const previous = (shift ? entriesOf(ledger, shift) : [])
    .filter(({end}) => msOf(start) < end && end <= msOf(entry.start))
    .slice(-1);
  return {
    shifts: shift && stretchShift(shift, {start, end: entry.end}, now),
    entries: [
      ...previous.map(({record}) => revise(record, {end: start}, now)),
      revise(entry, {start}, now),
    ],
  };
}

/** Each earlier start for a running record. One that would not fit has no change. */
export const earlierStarts = (
  ledger: Ledger,
  record: Shift | Entry,
  now: number,
) =>
  STEPS.map(step => {
    const current = startOf(record);
    const start = instantBeside(current, stepBack(current, step));
    const change: Change = isShift(record)
      ? {shifts: [reviseShift(record, {clockIn: start}, now)]}
      : moveEntryStart(ledger, record, start, now);
    const fits =
      msOf(start) < msOf(current) &&
      faultsBroughtBy(ledger, change, now).length === 0;
    return {step, start, change: fits ? change : null};
  });
