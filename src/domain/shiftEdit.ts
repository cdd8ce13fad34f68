import type {Change, Entry, Ledger, Moment, Shift} from '../types/records';
import {isDown} from './activity';
import {entriesOf, recordsNear} from './days';
import {faultsBroughtBy} from './faults';
import {cleanLabel, cleanText} from './labels';
import {shiftOf} from './ledger';
import {MAX_SHIFT_NOTE} from './limits';
import {closeEntry, newShift, reviseShift} from './newRecords';
import {readTimes, type TimeFields} from './pickedTime';
import {discard, revise} from './revisions';
import {covers, timed} from './spans';

export interface ShiftDraft extends TimeFields {
  note: string;
  venue: string;
  /** Given to every down of the shift. Left out, each keeps its own. */
  event?: string;
}

/** How an entry follows its shift's edit, if it needs to. */
function follow(entry: Entry, shift: Shift, draft: ShiftDraft, now: number) {
  const patch: Partial<Entry> = {};
  if (entry.shiftId !== shift.id) {
    patch.shiftId = shift.id;
  }
  if (entry.end === null && shift.clockOut !== null) {
    patch.end = closeEntry(entry, shift.clockOut, now).after.end;
  }
  const event = cleanLabel(draft.event);
  if (draft.event !== undefined && isDown(entry) && entry.event !== event) {
    patch.event = event;
  }
  return Object.keys(patch).length > 0 ? [revise(entry, patch, now)] : [];
}

export function planShift(
  ledger: Ledger,
  edited: Shift | undefined,
  draft: ShiftDraft,
  moment: Moment,
) {
  const {start, end} = readTimes(ledger, draft, 'shift', edited);
  const fields = {
    clockIn: start,
    clockOut: end,
    note: cleanText(draft.note, MAX_SHIFT_NOTE),
    venue: cleanLabel(draft.venue),
  };
  const revision = edited
    ? reviseShift(edited, fields, moment.now)
    : newShift(ledger, fields, moment);
  const span = timed(revision.after);
  const adopted = recordsNear(ledger, span).entries.filter(
    entry => covers(span, entry) && !shiftOf(ledger, entry.record),
  );
  const change: Change = {
    shifts: [revision],
    entries: [...(edited ? entriesOf(ledger, edited) : []), ...adopted].flatMap(
      ({record}) => follow(record, revision.after, draft, moment.now),
    ),
  };
  return {
    change,
    date: revision.after.workDate,
    faults: faultsBroughtBy(ledger, change, moment.now),
  };
}

export const setTips = (
  shift: Shift,
  amounts: Pick<Shift, 'tips' | 'tipOut'>,
  now: number,
): Change => ({shifts: [revise(shift, amounts, now)]});

export const deleteShift = (
  ledger: Ledger,
  shift: Shift,
  now: number,
): Change => ({
  shifts: [discard(shift, now)],
  entries: entriesOf(ledger, shift).map(({record}) => discard(record, now)),
});
