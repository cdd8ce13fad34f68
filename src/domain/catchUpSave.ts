import type {Change, Ledger, Moment} from '../types/records';
import {rowsOf, type CatchUp} from './catchUp';
import {faultsBroughtBy} from './faults';
import {newEntry, newShift, stretchShift} from './newRecords';
import {revise} from './revisions';

function shiftFor(ledger: Ledger, draft: CatchUp, moment: Moment) {
  const {start} = draft;
  const {end} = rowsOf(draft, moment.now).at(-1) ?? {end: start};
  if (draft.shift) {
    const shifts = stretchShift(draft.shift, {start, end}, moment.now);
    return {shift: shifts[0]?.after ?? draft.shift, shifts};
  }
  const made = newShift(ledger, {clockIn: start, clockOut: end}, moment);
  return {shift: made.after, shifts: [made]};
}

/** One change for all the slots, the entry that was left running, and the shift. */
export function planCatchUp(ledger: Ledger, draft: CatchUp, moment: Moment) {
  const {shift, shifts} = shiftFor(ledger, draft, moment);
  const entries = rowsOf(draft, moment.now).map(
    ({activity, ...times}, index) =>
      index === 0 && draft.running
        ? revise(draft.running, {...activity, ...times}, moment.now)
        : newEntry(
            activity,
            {...times, shiftId: shift.id, backfilled: true},
            moment,
          ),
  );
  const change: Change = {shifts, entries};
  return {
    change,
    date: shift.workDate,
    faults: faultsBroughtBy(ledger, change, moment.now),
  };
}
