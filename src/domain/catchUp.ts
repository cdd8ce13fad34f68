import type {
  Activity,
  Entry,
  Instant,
  Ledger,
  Shift,
  WallTime,
} from '../types/records';
import {cleanActivity} from './activity';
import {entriesOf, recordsNear} from './days';
import {readTime} from './pickedTime';
import {isRunning, lastActivity} from './spans';
import {foreignOffset, instantBeside, msOf} from './time';

export interface Slot {
  activity: Activity;
  ms: number;
}

/** Slots that follow one another from a start. Nothing is stored until it is saved. */
export interface CatchUp {
  /** None for a whole missed day. */
  shift?: Shift;
  /** The entry that was left running, which is the first slot. */
  running?: Entry;
  start: Instant;
  slots: Slot[];
}

/** From a gap's start or, without one, from where the shift's log leaves off. */
export function beginCatchUp(
  ledger: Ledger,
  shift: Shift,
  gapStart: Instant | undefined,
  downMs: number,
): CatchUp {
  const entries = entriesOf(ledger, shift);
  const running = entries.find(isRunning)?.record;
  if (running && !gapStart) {
    const slots = [{activity: cleanActivity(running), ms: downMs}];
    return {shift, running, start: running.start, slots};
  }
  const loggedTo = Math.max(msOf(shift.clockIn), lastActivity(entries));
  return {
    shift,
    start: gapStart ?? instantBeside(shift.clockIn, loggedTo),
    slots: [],
  };
}

const endOfSlots = ({start, slots}: CatchUp, count = slots.length) =>
  slots.slice(0, count).reduce((end, slot) => end + slot.ms, msOf(start));

/** Boundary 0 is the start, and boundary n is the end of the nth slot. */
export const boundaryOf = (draft: CatchUp, index: number) =>
  index === 0
    ? draft.start
    : instantBeside(draft.start, endOfSlots(draft, index));

/** The slots with their times. The one that holds "now" is left open. */
export const rowsOf = (draft: CatchUp, now: number) =>
  draft.slots.map(({activity}, index) => {
    const end = boundaryOf(draft, index + 1);
    return {
      activity,
      start: boundaryOf(draft, index),
      end: msOf(end) > now ? null : end,
    };
  });

/** What came before the next slot, for Still and Next to go by. */
export const activitiesSoFar = (ledger: Ledger, draft: CatchUp) => [
  ...(draft.shift ? entriesOf(ledger, draft.shift) : [])
    .filter(({start}) => start < msOf(draft.start))
    .map(({record}) => record),
  ...draft.slots.map(({activity}) => activity),
];

/** The length of the next slot: 0 once the slots reach now, or a logged record. */
export function roomForSlot(
  ledger: Ledger,
  draft: CatchUp,
  downMs: number,
  now: number,
) {
  const first = msOf(draft.start);
  const start = endOfSlots(draft);
  const near = recordsNear(ledger, {start: first, end: start + downMs});
  const stops = [...near.entries, ...near.shifts]
    .filter(
      ({record}) =>
        record.id !== draft.running?.id && record.id !== draft.shift?.id,
    )
    .filter(other => other.end > Math.max(first, other.start))
    .map(other => other.start);
  // A last down that ran a little short must not lengthen the paid hours.
  const clockOut = draft.shift?.clockOut;
  if (clockOut && msOf(clockOut) - start >= downMs / 2) {
    stops.push(msOf(clockOut));
  }
  return start > now
    ? 0
    : Math.max(0, Math.min(start + downMs, ...stops) - start);
}

export const withSlot = (draft: CatchUp, slot: Slot): CatchUp =>
  slot.ms > 0 ? {...draft, slots: [...draft.slots, slot]} : draft;

export const withoutSlot = (draft: CatchUp, index: number): CatchUp => ({
  ...draft,
  slots: draft.slots.filter((_, at) => at !== index),
});

export const withActivity = (
  draft: CatchUp,
  index: number,
  activity: Activity,
): CatchUp => ({
  ...draft,
  slots: draft.slots.map((slot, at) =>
    at === index ? {...slot, activity: cleanActivity(activity)} : slot,
  ),
});

function readBoundary(draft: CatchUp, index: number, picked: WallTime) {
  const instant = boundaryOf(draft, index);
  const after = index > 0 ? endOfSlots(draft, index - 1) : undefined;
  return readTime({instant, picked}, {offset: foreignOffset(instant), after});
}

/** Moves every slot along with the start. */
export const withStart = (draft: CatchUp, picked: WallTime): CatchUp => ({
  ...draft,
  start: readBoundary(draft, 0, picked),
});

/** Moves one boundary: what one neighbour gains, the other loses. */
export function withBoundary(
  draft: CatchUp,
  index: number,
  picked: WallTime,
): CatchUp {
  const moved = readBoundary(draft, index, picked);
  const by = msOf(moved) - endOfSlots(draft, index);
  const gain = (at: number) => (at === index - 1 ? by : at === index ? -by : 0);
  return {
    ...draft,
    start: index === 0 ? moved : draft.start,
    slots: draft.slots.map((slot, at) => ({...slot, ms: slot.ms + gain(at)})),
  };
}

export const isInOrder = (draft: CatchUp) =>
  draft.slots.every(slot => slot.ms > 0);
