import type {Entry, Shift} from '../types/records';
import {msOf} from './time';

/** In milliseconds. What is still running ends at `Infinity`. */
export interface Span {
  start: number;
  end: number;
}

export interface Timed<T> extends Span {
  record: T;
}

export const isShift = (record: Shift | Entry): record is Shift =>
  'clockIn' in record;

export const startOf = (record: Shift | Entry) =>
  isShift(record) ? record.clockIn : record.start;

export const endOf = (record: Shift | Entry) =>
  isShift(record) ? record.clockOut : record.end;

export function timed<T extends Shift | Entry>(record: T): Timed<T> {
  const start = msOf(startOf(record));
  const end = endOf(record);
  return {
    record,
    start,
    end: end === null ? Infinity : Math.max(start, msOf(end)),
  };
}

export const isRunning = (span: Span) => span.end === Infinity;

export const endSoFar = (span: Span, now: number) =>
  isRunning(span) ? Math.max(span.start, now) : span.end;

export const lengthOf = (span: Span, now: number) =>
  endSoFar(span, now) - span.start;

/** Spans that only touch do not overlap. */
export const overlaps = (a: Span, b: Span) =>
  Math.max(a.start, b.start) < Math.min(a.end, b.end);

export const meets = (a: Span, b: Span) => a.start <= b.end && b.start <= a.end;

export const covers = (outer: Span, inner: Span) =>
  outer.start <= inner.start && inner.end <= outer.end;

export const widened = (span: Span, margin: number): Span => ({
  start: span.start - margin,
  end: span.end + margin,
});

export function spanning(spans: readonly Span[]): Span {
  const whole = {start: Infinity, end: -Infinity};
  spans.forEach(span => {
    whole.start = Math.min(whole.start, span.start);
    whole.end = Math.max(whole.end, span.end);
  });
  return whole;
}

export const byStart = (a: Span, b: Span) =>
  a.start - b.start || a.end - b.end || 0;

/** The latest moment that these records show the dealer at work. */
export const lastActivity = (spans: readonly Span[]) =>
  spans.reduce(
    (latest, span) => Math.max(latest, endSoFar(span, span.start)),
    -Infinity,
  );
