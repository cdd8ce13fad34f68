import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import type {CalendarDate, Instant, WallTime} from '../types/records';

export const MINUTE = millisecondsInMinute;
export const HOUR = millisecondsInHour;

/** date-fns' `parseISO` takes twenty times as long, on every record. */
export const msOf: (instant: Instant) => number = Date.parse;

/** Minutes east of UTC. */
export const phoneOffset = (ms: number) =>
  -Math.round(new Date(ms).getTimezoneOffset());

/** A `Z` time does not say where it was made, so it reads in the phone's zone. */
export function offsetOf(instant: Instant) {
  if (instant.endsWith('Z')) {
    return phoneOffset(msOf(instant));
  }
  const minutes =
    Number(instant.slice(-5, -3)) * 60 + Number(instant.slice(-2));
  return instant.at(-6) === '-' ? -minutes : minutes;
}

/** The offset of a time that was made in another zone than the phone's. */
export function foreignOffset(instant: Instant) {
  const offset = offsetOf(instant);
  return offset === phoneOffset(msOf(instant)) ? undefined : offset;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

export function instantAt(ms: number, offset = phoneOffset(ms)): Instant {
  const wall = new Date(ms + offset * MINUTE)
    .toISOString()
    .replace(/(\.000)?Z$/, '');
  const size = Math.abs(offset);
  const sign = offset < 0 ? '-' : '+';
  return `${wall}${sign}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

/** An instant that reads in the same zone as `neighbour`. */
export const instantBeside = (neighbour: Instant, ms: number) =>
  instantAt(ms, foreignOffset(neighbour));

export const wallTimeOf = (instant: Instant): WallTime =>
  instantAt(msOf(instant), offsetOf(instant)).slice(0, 16);

export const dateOf = (instant: Instant): CalendarDate =>
  wallTimeOf(instant).slice(0, 10);

export const floorTo = (ms: number, unit: number) =>
  Math.floor(ms / unit) * unit;

export const wholeMinutes = (ms: number) => Math.round(ms / MINUTE);

export const hourHundredths = (ms: number) => Math.round(ms / (HOUR / 100));
