import type {
  Activity,
  Entry,
  Instant,
  Ledger,
  Moment,
  Shift,
} from '../types/records';
import {cleanActivity} from './activity';
import {create, revise, type Fields} from './revisions';
import {shiftBefore} from './suggestions';
import {dateOf, msOf} from './time';

type ShiftPatch = Partial<Omit<Fields<Shift>, 'workDate'>>;

export const newShift = (
  ledger: Ledger,
  {clockIn, ...rest}: ShiftPatch & {clockIn: Instant},
  moment: Moment,
) =>
  create<Shift>(
    {
      clockIn,
      clockOut: null,
      workDate: dateOf(clockIn),
      note: '',
      venue: shiftBefore(ledger, msOf(clockIn))?.venue,
      ...rest,
    },
    moment,
  );

/** The work date follows the clock-in, and only when that moves. */
export function reviseShift(shift: Shift, patch: ShiftPatch, now: number) {
  const {clockIn = shift.clockIn} = patch;
  const workDate = clockIn === shift.clockIn ? shift.workDate : dateOf(clockIn);
  return revise(shift, {...patch, workDate}, now);
}

export const newEntry = (
  activity: Activity,
  {
    shiftId,
    start,
    end,
    backfilled,
    note = '',
  }: Pick<Entry, 'shiftId' | 'start' | 'end' | 'backfilled'> & {note?: string},
  moment: Moment,
) =>
  create<Entry>(
    {shiftId, ...cleanActivity(activity), start, end, backfilled, note},
    moment,
  );

/** No revision if the shift already covers these times. */
export function stretchShift(
  shift: Shift,
  {start, end}: {start: Instant; end: Instant | null},
  now: number,
) {
  const startsEarlier = msOf(start) < msOf(shift.clockIn);
  const endsLater =
    shift.clockOut !== null &&
    (end === null || msOf(end) > msOf(shift.clockOut));
  const times = {
    clockIn: startsEarlier ? start : shift.clockIn,
    clockOut: endsLater ? end : shift.clockOut,
  };
  return startsEarlier || endsLater ? [reviseShift(shift, times, now)] : [];
}

/** Under a clock that went back, a record ends at its own start. */
const notBefore = (start: Instant, end: Instant) =>
  msOf(end) < msOf(start) ? start : end;

export const closeEntry = (entry: Entry, at: Instant, now: number) =>
  revise(entry, {end: notBefore(entry.start, at)}, now);

export const closeShift = (shift: Shift, at: Instant, now: number) =>
  revise(shift, {clockOut: notBefore(shift.clockIn, at)}, now);
