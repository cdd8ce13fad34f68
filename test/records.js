import {format} from 'date-fns/format';

export const DAY = '2026-06-12';
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

export const SETTINGS = {
  theme: 'standard',
  defaultDownMinutes: 30,
  autoEndDown: true,
  lastBackupAt: null,
};

let idsMade = 0;

export const newId = () =>
  `00000000-0000-4000-8000-${String(++idsMade).padStart(12, '0')}`;

/**
 * Takes milliseconds, an instant, or a time in the phone's zone: `18:30` on
 * 2026-06-12, `06-13 01:00:20` in 2026, or `2027-01-01 09:00`.
 */
export function ms(time) {
  if (typeof time === 'number' || time.includes('T')) {
    return new Date(time).getTime();
  }
  const [clock, date = ''] = time.split(' ').reverse();
  return Date.parse(`${DAY.slice(0, 10 - date.length)}${date}T${clock}`);
}

/** Such a time as the app stores it, with its offset. */
export const at = time =>
  time === null || String(time).includes('T')
    ? time
    : format(ms(time), "yyyy-MM-dd'T'HH:mm:ssxxx");

export const stamp = time => new Date(ms(time)).toISOString();

const stamps = (start, end) => ({
  createdAt: stamp(start),
  updatedAt: stamp(end ?? start),
  deleted: false,
});

export const aShift = (clockIn, clockOut = null, fields = {}) => ({
  id: newId(),
  clockIn: at(clockIn),
  clockOut: at(clockOut),
  workDate: at(clockIn).slice(0, 10),
  note: '',
  ...stamps(clockIn, clockOut),
  ...fields,
});

export const aDown = (shift, start, end = null, fields = {}) => ({
  id: newId(),
  shiftId: shift?.id ?? null,
  kind: 'down',
  downType: 'table',
  tableLabel: '12',
  gameLabel: null,
  start: at(start),
  end: at(end),
  backfilled: false,
  note: '',
  ...stamps(start, end),
  ...fields,
});

export const aBreak = (shift, start, end = null, fields = {}) =>
  aDown(shift, start, end, {
    kind: 'break',
    downType: null,
    tableLabel: '',
    ...fields,
  });

export const aPayCheck = (from, to, fields = {}) => ({
  id: newId(),
  from,
  to,
  lines: [],
  ...stamps(`${to} 12:00`),
  ...fields,
});

/** An export file of these shifts, entries and pay checks, given in one list. */
export function aFile(records, fields = {}) {
  const payChecks = records.filter(record => 'lines' in record);
  return {
    schemaVersion: 1,
    exportedAt: stamp('12:00'),
    shifts: records.filter(record => 'clockIn' in record),
    entries: records.filter(record => 'kind' in record),
    ...(payChecks.length > 0 && {payChecks}),
    settings: SETTINGS,
    ...fields,
  };
}

/** The stored values of a phone that holds these records, for `createMemoryStorage`. */
export function storedValues(records, settings) {
  const {shifts, entries, payChecks = []} = aFile(records);
  const workDates = new Map(shifts.map(shift => [shift.id, shift.workDate]));
  const contents = {'format/1': 1, ...(settings && {settings})};
  const put = (collection, date, record) => {
    const month = date.slice(0, 7);
    (contents[`${collection}/${month}`] ??= []).push(record);
    if (record.clockOut === null) {
      contents.open = {months: [month]};
    }
  };
  shifts.forEach(shift => put('shifts', shift.workDate, shift));
  entries.forEach(entry =>
    put('entries', workDates.get(entry.shiftId) ?? entry.start, entry),
  );
  payChecks.forEach(check => put('payChecks', check.from, check));
  return Object.fromEntries(
    Object.entries(contents).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
}
