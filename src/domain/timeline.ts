import type {Entry, Instant} from '../types/records';
import type {ShiftLog} from './days';
import {endSoFar, type Timed} from './spans';
import {floorTo, instantBeside, MINUTE} from './time';

export interface Gap {
  start: Instant;
  end: Instant;
}

export type TimelineItem = {entry: Timed<Entry>} | {gap: Gap};

/** A shift's entries in order, with each unlogged stretch of a minute or more. */
export function timelineOf({shift, entries}: ShiftLog, now: number) {
  if (!shift) {
    return entries.map((entry): TimelineItem => ({entry}));
  }
  const items: TimelineItem[] = [];
  const shiftEnd = endSoFar(shift, floorTo(now, MINUTE));
  const instant = (ms: number) => instantBeside(shift.record.clockIn, ms);
  let loggedTo = shift.start;
  const addGapUntil = (end: number) => {
    if (end - loggedTo >= MINUTE) {
      items.push({gap: {start: instant(loggedTo), end: instant(end)}});
    }
  };
  entries.forEach(entry => {
    addGapUntil(Math.min(entry.start, shiftEnd));
    items.push({entry});
    loggedTo = Math.max(loggedTo, entry.end);
  });
  addGapUntil(shiftEnd);
  return items;
}
