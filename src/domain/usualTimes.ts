import {parseISO} from 'date-fns/parseISO';
import type {CalendarDate, Ledger} from '../types/records';
import {daysAfter, localDate} from './calendar';
import {dayOn, recordsOf} from './days';
import {isRunning, lastActivity, startOf} from './spans';
import {shiftBefore} from './suggestions';
import {
  floorTo,
  HOUR,
  instantAt,
  instantBeside,
  MINUTE,
  msOf,
  wallTimeOf,
} from './time';
import {timelineOf, type Gap} from './timeline';

/**
 * Default times for a missed shift, at the time of day of the last clock-in.
 * If `date` is undefined, uses the latest past date that has no records.
 */
export function suggestShiftTimes(
  ledger: Ledger,
  date: CalendarDate | undefined,
  now: number,
): Gap {
  const lastShift = shiftBefore(ledger, now);
  const timeOfDay = lastShift
    ? wallTimeOf(lastShift.clockIn).slice(10)
    : 'T12:00';
  const getStartMs = (day: CalendarDate) => parseISO(day + timeOfDay).getTime();

  const today = localDate(now);
  let workDate = date && date < today ? date : today;
  while (getStartMs(workDate) >= now || (!date && dayOn(ledger, workDate))) {
    workDate = daysAfter(workDate, -1);
  }
  const start = getStartMs(workDate);
  return {
    start: instantAt(start),
    end: instantAt(Math.min(start + 8 * HOUR, floorTo(now, MINUTE))),
  };
}

/** One default length after the day's last entry, or else where there is room. */
export function usualEntryTimes(
  ledger: Ledger,
  date: CalendarDate,
  downMs: number,
  now: number,
): Gap {
  const thisMinute = floorTo(now, MINUTE);
  const log = dayOn(ledger, date)?.logs.at(-1);
  const first = log && recordsOf(log)[0];
  if (!first) {
    const start = Math.min(
      date < localDate(now)
        ? msOf(suggestShiftTimes(ledger, date, now).start)
        : now,
      thisMinute - downMs,
    );
    return {start: instantAt(start), end: instantAt(start + downMs)};
  }
  const from = (start: number, limit: number) => ({
    start: instantBeside(startOf(first.record), start),
    end: instantBeside(startOf(first.record), Math.min(start + downMs, limit)),
  });
  const loggedTo = Math.max(first.start, lastActivity(log.entries));
  if (loggedTo + MINUTE <= thisMinute && !log.entries.some(isRunning)) {
    return from(loggedTo, thisMinute);
  }
  const gap = timelineOf(log, now)
    .flatMap(item => ('gap' in item ? item.gap : []))
    .at(-1);
  return gap
    ? from(msOf(gap.start), msOf(gap.end))
    : from(first.start - downMs, first.start);
}
