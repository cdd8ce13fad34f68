import type {TFunction} from 'i18next';
import {createContext, useContext} from 'react';
import {DOWN_TYPES, isDown, typeOf} from '../domain/activity';
import type {Fault} from '../domain/faults';
import {LONGEST_ENTRY, LONGEST_SHIFT} from '../domain/limits';
import {endOf, isShift, startOf} from '../domain/spans';
import {
  dateOf,
  HOUR,
  hourHundredths,
  msOf,
  wallTimeOf,
  wholeMinutes,
} from '../domain/time';
import type {Totals} from '../domain/totals';
import {createFormats} from '../i18n/formats';
import type {Activity, Entry, Instant, Shift} from '../types/records';
import type {LocaleInfo} from '../types/services';

export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export type Wording = ReturnType<typeof createWording>;

/** How records, times and lengths are put into words, on every screen alike. */
export function createWording(t: TFunction, locale: LocaleInfo) {
  const formats = createFormats(locale);
  const timeOf = (instant: Instant) => formats.time(wallTimeOf(instant));
  const momentOf = (instant: Instant) =>
    `${formats.fullDate(dateOf(instant))}, ${timeOf(instant)}`;

  function between(start: Instant, end: Instant | null) {
    if (end === null) {
      return t('units.since', {time: timeOf(start)});
    }
    const needsDate = msOf(end) - msOf(start) >= 24 * HOUR;
    return `${timeOf(start)} – ${needsDate ? momentOf(end) : timeOf(end)}`;
  }
  const timesOf = (record: Shift | Entry) =>
    between(startOf(record), endOf(record));

  const titleOf = (activity: Activity) =>
    `${t(`types.${typeOf(activity)}`)} ${isDown(activity) ? activity.tableLabel : ''}`.trim();

  const nameOf = (record: Shift | Entry) =>
    `${isShift(record) ? t('shift.of', {date: formats.date(record.workDate)}) : titleOf(record)}, ${timesOf(record)}`;

  const minutes = (ms: number) =>
    t('units.minutes', {minutes: formats.count(wholeMinutes(ms))});
  const hours = (ms: number) => formats.hundredths(hourHundredths(ms));
  const hoursWithUnit = (ms: number) => t('units.hours', {hours: hours(ms)});

  const reasonFor = ({code, record, other}: Fault) =>
    t(`faults.${code}`, {
      hours: (isShift(record) ? LONGEST_SHIFT : LONGEST_ENTRY) / HOUR,
      other: other ? nameOf(other) : '',
    });

  return {
    ...formats,
    locale,
    timeOf,
    momentOf,
    between,
    timesOf,
    titleOf,
    nameOf,
    minutes,
    hours,
    hoursWithUnit,
    hoursAndMinutes: (ms: number) =>
      t('units.hoursAndMinutes', {
        hours: formats.count(Math.floor(wholeMinutes(ms) / 60)),
        minutes: wholeMinutes(ms) % 60,
      }),
    summaryOf: ({downs, shiftMs, breakMs}: Totals) =>
      dotted(
        t('counts.downs', {count: downs}),
        hoursWithUnit(shiftMs),
        t('units.breakTime', {length: minutes(breakMs)}),
      ),
    typesOf: ({downsByType}: Totals) =>
      dotted(
        ...DOWN_TYPES.map(
          type => `${formats.count(downsByType[type])} ${t(`types.${type}`)}`,
        ),
      ),
    reasonFor,
    faultOfAnother: (fault: Fault) =>
      `${nameOf(fault.record)}: ${reasonFor(fault)}`,
  };
}

export const WordingContext = createContext<Wording | null>(null);

export function useWording() {
  const wording = useContext(WordingContext);
  if (!wording) {
    throw new Error('useWording needs a LocaleProvider above it');
  }
  return wording;
}
