import type {
  Activity,
  CalendarDate,
  Change,
  Entry,
  Ledger,
  Moment,
  Revision,
  Shift,
} from '../types/records';
import {cleanActivity} from './activity';
import {recordsNear} from './days';
import {faultsBroughtBy, type Fault} from './faults';
import {cleanText} from './labels';
import {shiftOf, workDateOf} from './ledger';
import {MAX_LENGTH} from './limits';
import {newEntry, newShift, stretchShift} from './newRecords';
import {readTimes, SHIFT_REACH, type TimeFields} from './pickedTime';
import {discard, revise} from './revisions';
import {covers, isRunning, timed, widened} from './spans';

export interface EntryDraft extends TimeFields {
  activity: Activity;
  note: string;
}

/** One way to save an entry, by what happens to its shift. */
export interface Placement {
  way: 'within' | 'extend' | 'create' | 'leave';
  shift: Shift | undefined;
  date: CalendarDate;
  change: Change;
}

function entryRevision(
  ledger: Ledger,
  edited: Entry | undefined,
  draft: EntryDraft,
  moment: Moment,
) {
  const fields = {
    ...readTimes(ledger, draft, 'entry', edited),
    note: cleanText(draft.note, MAX_LENGTH.note),
  };
  return edited
    ? revise(edited, {...cleanActivity(draft.activity), ...fields}, moment.now)
    : newEntry(
        draft.activity,
        {...fields, shiftId: null, backfilled: true},
        moment,
      );
}

function placementsOf(
  ledger: Ledger,
  {before, after}: Revision<Entry>,
  moment: Moment,
) {
  const place = (
    way: Placement['way'],
    shift: Shift | undefined,
    shifts: Revision<Shift>[] = [],
  ): Placement => ({
    way,
    shift,
    date: workDateOf(after, shift),
    change: {
      shifts,
      entries: [
        {before, after: {...after, shiftId: shift?.id ?? after.shiftId}},
      ],
    },
  });
  const span = timed(after);
  const own = shiftOf(ledger, after);
  const near = recordsNear(ledger, widened(span, SHIFT_REACH)).shifts;

  const covering = [...(own ? [timed(own)] : []), ...near].find(shift =>
    covers(shift, span),
  );
  if (covering || (before?.start === after.start && before.end === after.end)) {
    return [place('within', covering?.record ?? own)];
  }
  const placements = near
    .filter(shift => isRunning(shift) || !isRunning(span))
    .flatMap(shift => stretchShift(shift.record, after, moment.now))
    .map(stretched => place('extend', stretched.after, [stretched]));
  if (after.end !== null) {
    const made = newShift(
      ledger,
      {clockIn: after.start, clockOut: after.end},
      moment,
    );
    placements.push(place('create', made.after, [made]));
  }
  return before ? [...placements, place('leave', own)] : placements;
}

/** The ways that this draft can be saved or, if there is none, why. */
export function planEntry(
  ledger: Ledger,
  edited: Entry | undefined,
  draft: EntryDraft,
  moment: Moment,
): {placements: Placement[]; faults: Fault[]} {
  const revision = entryRevision(ledger, edited, draft, moment);
  const tried = placementsOf(ledger, revision, moment).map(placement => ({
    placement,
    faults: faultsBroughtBy(ledger, placement.change, moment.now),
  }));
  const placements = tried
    .filter(({faults}) => faults.length === 0)
    .map(({placement}) => placement);
  return {
    placements,
    faults: placements.length ? [] : (tried[0]?.faults ?? []),
  };
}

export const deleteEntry = (entry: Entry, now: number): Change => ({
  entries: [discard(entry, now)],
});
