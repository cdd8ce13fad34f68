import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import {parseISO} from 'date-fns/parseISO';
import {startOfWeek} from 'date-fns/startOfWeek';
import {getWeekStartByRegion} from 'weekstart';
import type {CalendarDate, DateRange} from '../types/records';
import type {PaySchedule} from '../types/settings';
import {daysAfter, localDate, monthOf} from './calendar';

export const PERIOD_KINDS = ['week', 'pay', 'month', 'year', 'range'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface PeriodRules {
  region: string;
  schedule: PaySchedule;
}

const daysBetween = (from: CalendarDate, to: CalendarDate) =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

export const lengthInDays = ({from, to}: DateRange) =>
  daysBetween(from, to) + 1;

const weekStart = (date: CalendarDate, region: string) =>
  localDate(
    startOfWeek(parseISO(date), {weekStartsOn: getWeekStartByRegion(region)}),
  );

/** Until the dealer sets one: every two weeks, from the start of this week. */
export const defaultSchedule = (
  today: CalendarDate,
  region: string,
): PaySchedule => ({
  every: 'twoWeeks',
  anchor: weekStart(today, region),
});

function cycleAround(date: CalendarDate, anchor: CalendarDate, days: number) {
  const cycles = Math.floor(daysBetween(anchor, date) / days);
  const from = daysAfter(anchor, cycles * days);
  return {from, to: daysAfter(from, days - 1)};
}

export const monthAround = (date: CalendarDate): DateRange => ({
  from: `${monthOf(date)}-01`,
  to: localDate(lastDayOfMonth(parseISO(date))),
});

function payPeriodAround(date: CalendarDate, {every, anchor}: PaySchedule) {
  const month = monthAround(date);
  const fifteenth = `${monthOf(date)}-15`;
  switch (every) {
    case 'week':
      return cycleAround(date, anchor, 7);
    case 'twoWeeks':
      return cycleAround(date, anchor, 14);
    case 'halfMonth':
      return date <= fifteenth
        ? {...month, to: fifteenth}
        : {...month, from: daysAfter(fifteenth, 1)};
    case 'month':
      return month;
  }
}

export function periodAround(
  kind: Exclude<PeriodKind, 'range'>,
  date: CalendarDate,
  {region, schedule}: PeriodRules,
): DateRange {
  const year = date.slice(0, 4);
  switch (kind) {
    case 'week':
      return cycleAround(date, weekStart(date, region), 7);
    case 'pay':
      return payPeriodAround(date, schedule);
    case 'month':
      return monthAround(date);
    case 'year':
      return {from: `${year}-01-01`, to: `${year}-12-31`};
  }
}

export function adjacentPeriod(
  kind: PeriodKind,
  range: DateRange,
  direction: -1 | 1,
  rules: PeriodRules,
) {
  const beyond = daysAfter(direction < 0 ? range.from : range.to, direction);
  return kind === 'range'
    ? cycleAround(beyond, range.from, lengthInDays(range))
    : periodAround(kind, beyond, rules);
}

/** Moving one end past the other takes the other along. */
export const withEnd = (
  range: DateRange,
  end: keyof DateRange,
  date: CalendarDate,
): DateRange => {
  const moved = {...range, [end]: date};
  return moved.from <= moved.to ? moved : {from: date, to: date};
};
