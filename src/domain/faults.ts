import type {Change, Entry, Ledger, Revision, Shift} from '../types/records';
import {entriesOf, recordsNear, recordsOf, type Day} from './days';
import {applyChange, shiftOf} from './ledger';
import {LONGEST_ENTRY, LONGEST_SHIFT} from './limits';
import {
  endOf,
  isShift,
  lengthOf,
  overlaps,
  startOf,
  timed,
  type Span,
  type Timed,
} from './spans';
import {msOf} from './time';

export type Edge = 'start' | 'end';

/** One set of rules: a stored record's faults flag it, and new ones block a save. */
export interface Fault {
  code:
    | 'backwards'
    | 'noLength'
    | 'tooLong'
    | 'overlap'
    | 'outside'
    | 'noShift'
    | 'future';
  record: Shift | Entry;
  edge: Edge;
  /** The record that it overlaps. */
  other?: Shift | Entry;
}

function faultsAmong(
  near: ReturnType<typeof recordsNear>,
  span: Timed<Shift | Entry>,
  shift: Span | null | undefined,
  now: number,
) {
  const {record} = span;
  const faults: Fault[] = [];
  const add = (code: Fault['code'], edge: Edge, other?: Shift | Entry) =>
    faults.push({code, record, edge, other});

  if (span.end === span.start) {
    const end = endOf(record);
    add(end && msOf(end) < span.start ? 'backwards' : 'noLength', 'end');
  }
  if (lengthOf(span, now) > (isShift(record) ? LONGEST_SHIFT : LONGEST_ENTRY)) {
    add('tooLong', endOf(record) ? 'end' : 'start');
  }
  (isShift(record) ? near.shifts : near.entries).forEach(other => {
    if (overlaps(span, other) && other.record.id !== record.id) {
      const isAtStart = other.start <= span.start || !endOf(record);
      add('overlap', isAtStart ? 'start' : 'end', other.record);
    }
  });
  if (!shift) {
    add('noShift', 'start');
  } else if (span.start < shift.start) {
    add('outside', 'start');
  } else if (span.end > shift.end) {
    add('outside', 'end');
  }
  return faults;
}

/** The review flags of a day's shifts and entries. */
export function flagsOf(ledger: Ledger, day: Day, now: number) {
  const near = recordsNear(ledger, day);
  return day.logs.flatMap(log =>
    recordsOf(log).flatMap(span => faultsAmong(near, span, log.shift, now)),
  );
}

export const needsReview = (ledger: Ledger, day: Day, now: number) =>
  flagsOf(ledger, day, now).length > 0;

function faultsOf(ledger: Ledger, record: Shift | Entry, now: number) {
  const span = timed(record);
  const shift = isShift(record) ? record : shiftOf(ledger, record);
  return faultsAmong(
    recordsNear(ledger, span),
    span,
    shift && timed(shift),
    now,
  );
}

function movedIntoFuture(
  {before, after}: Revision<Shift | Entry>,
  now: number,
) {
  const edges = [
    ['start', startOf],
    ['end', endOf],
  ] as const;
  return edges
    .filter(([, timeOf]) => {
      const time = timeOf(after);
      return time && msOf(time) > now && (!before || timeOf(before) !== time);
    })
    .map(([edge]): Fault => ({code: 'future', record: after, edge}));
}

/** Only what a change brings blocks it, so a flagged record can be mended in steps. */
export function faultsBroughtBy(ledger: Ledger, change: Change, now: number) {
  const changed = applyChange(ledger, change);
  const {shifts = [], entries = []} = change;
  const bystanders = shifts
    .flatMap(({after}) => entriesOf(changed, after))
    .filter(({record}) => !entries.some(({after}) => after.id === record.id))
    .map(({record}) => ({before: record, after: record}));

  return [...entries, ...shifts, ...bystanders].flatMap(revision => {
    const known = revision.before ? faultsOf(ledger, revision.before, now) : [];
    const isNew = ({code, record, other}: Fault) =>
      // An old overlap is no excuse for a second running timer.
      (other && !endOf(other) && !endOf(record)) ||
      !known.some(old => old.code === code && old.other?.id === other?.id);
    return [
      ...movedIntoFuture(revision, now),
      ...faultsOf(changed, revision.after, now).filter(isNew),
    ];
  });
}
