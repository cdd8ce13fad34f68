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

/** A missed shift most likely began when the last one did, on a day now past. */
export function usualShiftTimes(
  ledger: Ledger,
  date: CalendarDate | undefined,
  now: number,
): Gap {
  const last = shiftBefore(ledger, now);
  const time = last ? wallTimeOf(last.clockIn).slice(10) : 'T12:00';
  const startOn = (day: CalendarDate) => parseISO(day + time).getTime();
  const day = date ?? localDate(now);
  const isFree = startOn(day) < now && (date || !dayOn(ledger, day));
  const start = startOn(isFree ? day : daysAfter(day, -1));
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
        ? msOf(usualShiftTimes(ledger, date, now).start)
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
