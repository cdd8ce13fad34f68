import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import type {CalendarDate, DateRange, Month} from '../types/records';

export const localDate = (at: number | Date): CalendarDate =>
  formatISO(at, {representation: 'date'});

export const startOfDate = (date: CalendarDate) => parseISO(date).getTime();

export const daysAfter = (date: CalendarDate, days: number) =>
  localDate(addDays(parseISO(date), days));

export const monthOf = (date: CalendarDate): Month => date.slice(0, 7);

export const isWithin = (date: CalendarDate, {from, to}: DateRange) =>
  from <= date && date <= to;
