import type {DownType} from '../types/records';
import {DOWN_TYPES, typeOf} from './activity';
import type {Day, ShiftLog} from './days';
import {cleanLabel, labelKey, sameLabel} from './labels';
import {lengthOf} from './spans';

/** Exact sums. Round them once, for display. */
export interface Totals {
  days: number;
  shiftMs: number;
  breakMs: number;
  dealingMs: number;
  downs: number;
  downsByType: Record<DownType, number>;
  downsByEvent: {event?: string; downs: number}[];
  tips: number;
  tipOut: number;
}

function joinSpellings(counts: Map<string | undefined, number>) {
  const events = new Map<string, Totals['downsByEvent'][number]>();
  counts.forEach((downs, event) => {
    const row = events.get(labelKey(event)) ?? {
      event: cleanLabel(event),
      downs: 0,
    };
    row.downs += downs;
    events.set(labelKey(event), row);
  });
  return [...events.values()];
}

export function totalsOf(logs: readonly ShiftLog[], now: number): Totals {
  const sums = {shiftMs: 0, breakMs: 0, dealingMs: 0, tips: 0, tipOut: 0};
  const downsByType = {table: 0, still: 0, mix: 0};
  const bySpelling = new Map<string | undefined, number>();
  logs.forEach(({shift, entries}) => {
    if (shift) {
      sums.shiftMs += lengthOf(shift, now);
      sums.tips += shift.record.tips ?? 0;
      sums.tipOut += shift.record.tipOut ?? 0;
    }
    entries.forEach(entry => {
      const type = typeOf(entry.record);
      if (type === 'break') {
        sums.breakMs += lengthOf(entry, now);
      } else {
        const {event} = entry.record;
        sums.dealingMs += lengthOf(entry, now);
        downsByType[type] += 1;
        bySpelling.set(event, (bySpelling.get(event) ?? 0) + 1);
      }
    });
  });
  return {
    ...sums,
    days: new Set(logs.map(log => log.date)).size,
    downs: DOWN_TYPES.reduce((sum, type) => sum + downsByType[type], 0),
    downsByType,
    downsByEvent: joinSpellings(bySpelling),
  };
}

/** With no venue given, every day as it is. */
export const atVenue = (days: Day[], venue: string | undefined) =>
  venue === undefined
    ? days
    : days
        .map(day => ({
          ...day,
          logs: day.logs.filter(log =>
            sameLabel(log.shift?.record.venue, venue),
          ),
        }))
        .filter(day => day.logs.length > 0);
