import type {CalendarDate, DateRange, Month, WallTime} from '../types/records';
import type {LocaleInfo} from '../types/services';

/** An `Intl` formatter is slow to make, so each is made once, when first used. */
function madeOnce<Options, Formatter>(make: (options: Options) => Formatter) {
  const made = new Map<string, Formatter>();
  return (options: Options) => {
    const key = JSON.stringify(options);
    const formatter = made.get(key) ?? make(options);
    made.set(key, formatter);
    return formatter;
  };
}

const DAY = {month: 'short', day: 'numeric'} as const;
const DATED = {...DAY, year: 'numeric'} as const;

/** Dates, times and numbers as the phone's locale writes them. */
export function createFormats({languageTag, uses24Hours}: LocaleInfo) {
  const dates = madeOnce(
    (options: Intl.DateTimeFormatOptions) =>
      // A wall time has no zone: read as UTC and written as UTC, it stays as it is.
      new Intl.DateTimeFormat(languageTag, {
        ...options,
        timeZone: 'UTC',
        calendar: 'gregory',
      }),
  );
  const numbers = madeOnce(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(languageTag, options),
  );
  const day = (date: CalendarDate, options: Intl.DateTimeFormatOptions) =>
    dates(options).format(Date.parse(date));
  const inCurrency = (currency: string) =>
    numbers({style: 'currency', currency});
  const moneyDecimals = (currency: string) =>
    inCurrency(currency).resolvedOptions().maximumFractionDigits ?? 2;
  const decimalMark = () => (numbers({}).format(0.5).includes(',') ? ',' : '.');

  return {
    uses24Hours,
    time: (wall: WallTime) =>
      dates({
        hour: uses24Hours ? '2-digit' : 'numeric',
        minute: '2-digit',
        hour12: !uses24Hours,
      })
        .format(Date.parse(`${wall}:00Z`))
        // Some locales write the hour after midnight as 24.
        .replace(/^24/, '00'),
    date: (date: CalendarDate) => day(date, {weekday: 'short', ...DAY}),
    fullDate: (date: CalendarDate) => day(date, {weekday: 'short', ...DATED}),
    month: (month: Month) =>
      day(`${month}-01`, {month: 'long', year: 'numeric'}),
    shortMonth: (month: Month) =>
      day(`${month}-01`, {month: 'short', year: 'numeric'}),
    range({from, to}: DateRange) {
      const isOneYear = from.slice(0, 4) === to.slice(0, 4);
      return from === to
        ? day(to, DATED)
        : `${day(from, isOneYear ? DAY : DATED)} – ${day(to, DATED)}`;
    },
    count: (count: number) => numbers({}).format(count),
    hundredths: (hundredths: number) =>
      numbers({minimumFractionDigits: 2, maximumFractionDigits: 2}).format(
        hundredths / 100,
      ),
    money: (minorUnits: number, currency: string) =>
      inCurrency(currency).format(minorUnits / 10 ** moneyDecimals(currency)),
    /** As it stands in a field, ready to be edited. */
    typedAmount: (minorUnits: number | undefined, decimals: number) =>
      minorUnits === undefined
        ? ''
        : (minorUnits / 10 ** decimals)
            .toFixed(decimals)
            .replace('.', decimals < 3 ? decimalMark() : '.'),
    moneyDecimals,
    decimalMark,
  };
}
