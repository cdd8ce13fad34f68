import type {Entry, Instant, Ledger, Shift} from '../types/records';
import {entriesOf} from './days';
import {
  FORGOTTEN_ENTRY,
  FORGOTTEN_SHIFT,
  LONGEST_ENTRY,
  LONGEST_SHIFT,
} from './limits';
import {isShift, lastActivity, startOf, timed} from './spans';
import {HOUR, instantBeside, msOf} from './time';

const USUAL_SHIFT = 8 * HOUR;

/** A timer that was left running, whose real end only the dealer knows. */
export interface Forgotten {
  record: Shift | Entry;
  suggested: Instant;
  earliest: Instant;
  latest: Instant;
  canEndNow: boolean;
}

export const isForgotten = (record: Shift | Entry, now: number) =>
  now - msOf(startOf(record)) >
  (isShift(record) ? FORGOTTEN_SHIFT : FORGOTTEN_ENTRY);

function ask(
  record: Shift | Entry,
  {earliest, likely, until}: {earliest: number; likely: number; until: number},
  now: number,
): Forgotten {
  const start = startOf(record);
  const limit = msOf(start) + (isShift(record) ? LONGEST_SHIFT : LONGEST_ENTRY);
  // Entries logged past the limit must not make the shift impossible to end.
  const latest = earliest < limit ? Math.min(limit, until) : until;
  const within = (ms: number) =>
    instantBeside(start, Math.max(earliest, Math.min(ms, latest)));
  return {
    record,
    suggested: within(likely),
    earliest: within(earliest),
    latest: within(latest),
    canEndNow: now <= Math.min(limit, until),
  };
}

export function forgottenEntry(
  entry: Entry,
  downMs: number,
  until: number,
  now: number,
) {
  const earliest = msOf(entry.start);
  return ask(entry, {earliest, likely: earliest + downMs, until}, now);
}

export function forgottenShift(
  ledger: Ledger,
  shift: Shift,
  downMs: number,
  now: number,
) {
  const entries = entriesOf(ledger, shift);
  const earliest = lastActivity([timed(shift), ...entries]);
  const running = entries.some(({record}) => record.end === null);
  const unlogged = entries.length === 0 ? USUAL_SHIFT : running ? downMs : 0;
  return ask(shift, {earliest, likely: earliest + unlogged, until: now}, now);
}
