import {parseISO} from 'date-fns/parseISO';
import type {Entry, Instant, Ledger, Shift, WallTime} from '../types/records';
import {recordsNear} from './days';
import type {Edge} from './faults';
import type {Forgotten} from './forgotten';
import {meets, startOf, widened} from './spans';
import {
  foreignOffset,
  HOUR,
  instantAt,
  MINUTE,
  msOf,
  phoneOffset,
  wallTimeOf,
} from './time';

/** A backfill this close to a shift may belong to it. */
export const SHIFT_REACH = 2 * HOUR;

/** A form's time: the instant that it opened with, and what was picked since. */
export interface TimeField {
  instant: Instant;
  picked?: WallTime;
}

export interface TimeFields {
  start: TimeField;
  /** Null while the record is left running. */
  end: TimeField | null;
}

export const shownTime = ({instant, picked}: TimeField) =>
  picked ?? wallTimeOf(instant);

const point = (ms: number) => ({start: ms, end: ms});
const atOffset = (wall: WallTime, offset: number) =>
  msOf(`${wall}:00Z`) - offset * MINUTE;

/** In the hour that the clocks go back, a wall time has two readings. */
function phoneReadings(wall: WallTime) {
  const plain = parseISO(wall).getTime();
  const repeated = [-3 * HOUR, 3 * HOUR]
    .map(distance => atOffset(wall, phoneOffset(plain + distance)))
    .filter(ms => ms !== plain && instantAt(ms).startsWith(wall));
  return [plain, ...repeated];
}

interface Reading {
  /** Set for a record from another zone. */
  offset: number | undefined;
  /** Of two readings, one later than this is meant. */
  after?: number;
  /** Of two readings, one earlier than this is meant. */
  before?: number;
  /** The boundary, if any, that hides in the minute beginning at this time. */
  snap?(minute: number): number | undefined;
}

/** A field that was not touched keeps its instant. */
export function readTime(
  field: TimeField,
  {offset, after = -Infinity, before = Infinity, snap}: Reading,
) {
  const wall = shownTime(field);
  if (wall === wallTimeOf(field.instant)) {
    return field.instant;
  }
  const readings =
    offset === undefined ? phoneReadings(wall) : [atOffset(wall, offset)];
  const cost = (ms: number) =>
    ms <= after || ms >= before ? Infinity : Math.abs(ms - msOf(field.instant));
  const minute = readings.reduce((best, ms) =>
    cost(ms) < cost(best) ? ms : best,
  );
  return instantAt(snap?.(minute) ?? minute, offset);
}

const inMinute = (minute: number, times: number[]) =>
  times
    .filter(ms => minute <= ms && ms < minute + MINUTE)
    .sort((a, b) => a - b);

function offsetOfShiftAt(ledger: Ledger, wall: WallTime) {
  const anyZone = widened(point(atOffset(wall, 0)), 14 * HOUR + SHIFT_REACH);
  for (const shift of recordsNear(ledger, anyZone).shifts) {
    const offset = foreignOffset(shift.record.clockIn);
    if (
      offset !== undefined &&
      meets(widened(shift, SHIFT_REACH), point(atOffset(wall, offset)))
    ) {
      return offset;
    }
  }
  return undefined;
}

/** The seconds that a picker hides must not make an overlap or an overhang. */
function boundaryIn(
  ledger: Ledger,
  minute: number,
  edge: Edge,
  subject: {kind: 'shift' | 'entry'; id?: string},
) {
  const near = recordsNear(ledger, {start: minute, end: minute + MINUTE});
  const facing = edge === 'start' ? 'end' : 'start';
  const peers = (subject.kind === 'shift' ? near.shifts : near.entries)
    .filter(({record}) => record.id !== subject.id)
    .map(peer => peer[facing]);
  const [inward, outward] = edge === 'start' ? [-1, 0] : [0, -1];
  if (subject.kind === 'entry') {
    const walls = near.shifts.map(shift => shift[edge]);
    return (
      inMinute(minute, [...peers, ...walls]).at(inward) ??
      inMinute(
        minute,
        near.shifts.map(shift => shift[facing]),
      ).at(inward)
    );
  }
  const own = near.entries
    .filter(({record}) => record.shiftId === subject.id || !record.shiftId)
    .map(entry => entry[edge]);
  return (
    inMinute(minute, own).at(outward) ?? inMinute(minute, peers).at(inward)
  );
}

export function readTimes(
  ledger: Ledger,
  fields: TimeFields,
  kind: 'shift' | 'entry',
  edited: Shift | Entry | undefined,
) {
  const read = (field: TimeField, edge: Edge, bounds: Partial<Reading>) =>
    readTime(field, {
      ...bounds,
      offset: edited
        ? foreignOffset(field.instant)
        : offsetOfShiftAt(ledger, shownTime(fields.start)),
      snap: minute => boundaryIn(ledger, minute, edge, {kind, id: edited?.id}),
    });
  function readBoth(before?: number) {
    const start = read(fields.start, 'start', {before});
    const end = fields.end && read(fields.end, 'end', {after: msOf(start)});
    return {start, end};
  }
  const {start, end} = readBoth();
  // 01:45 to 01:15 is in order only if it starts before the clocks go back.
  return end && msOf(end) <= msOf(start) ? readBoth(msOf(start)) : {start, end};
}

/** The real end of a forgotten timer, or null if it cannot have ended then. */
export function readRealEnd(forgotten: Forgotten, field: TimeField) {
  const earliest = msOf(forgotten.earliest);
  const end = readTime(field, {
    offset: foreignOffset(field.instant),
    after: earliest - MINUTE,
    snap: minute => inMinute(minute, [earliest])[0],
  });
  const ms = msOf(end);
  const isPossible =
    ms >= earliest &&
    ms > msOf(startOf(forgotten.record)) &&
    ms <= msOf(forgotten.latest);
  return isPossible ? end : null;
}
