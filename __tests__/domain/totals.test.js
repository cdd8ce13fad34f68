import fc from 'fast-check';
import {daysIn, logsIn} from '../../src/domain/days';
import {ALL_DATES} from '../../src/domain/exporting';
import {hourHundredths, wholeMinutes} from '../../src/domain/time';
import {atVenue, totalsOf} from '../../src/domain/totals';
import {anyHistory, runs} from '../../test/histories';
import {
  datesIn,
  exported,
  LATER,
  ledgerOf,
  logsOf,
  totalsOn,
} from '../../test/ledgers';
import {aDown, aPayCheck, aShift, HOUR, MINUTE, ms} from '../../test/records';

const totalsIn = (ledger, range) => totalsOf(logsOf(ledger, range), ms(LATER));

test('three shifts of 2 h 20 min are 7.00 hours', () => {
  const ledger = ledgerOf(
    aShift('01:00', '03:20'),
    aShift('05:00', '07:20'),
    aShift('09:00', '11:20'),
  );
  expect(hourHundredths(totalsOn(ledger).shiftMs)).toBe(700);
});

test('sixteen downs of 29 min 45 s are 476 dealing minutes', () => {
  const shift = aShift('10:00', '18:00');
  const downs = Array.from(
    {length: 16},
    (_, index) => ms('10:00') + index * 30 * MINUTE,
  ).map(start => aDown(shift, start, start + 29.75 * MINUTE));
  expect(wholeMinutes(totalsOn(ledgerOf(shift, downs)).dealingMs)).toBe(476);
});

test('a range goes by work date, and includes both its ends', () => {
  const may = aShift('05-31 20:00', '06-01 04:00');
  const june = aShift('06-30 20:00', '07-01 04:00');
  const inside = [
    aDown(null, '06-01 12:00', '06-01 12:30'),
    aDown(june, '07-01 01:00', '07-01 01:30'),
  ];
  const check = aPayCheck('2026-06-16', '2026-06-30');
  const ledger = ledgerOf(
    may,
    june,
    aDown(may, '06-01 01:00', '06-01 01:30'),
    inside,
    check,
    aPayCheck('2026-05-16', '2026-05-31'),
  );
  const range = {from: '2026-06-01', to: '2026-06-30'};
  expect(exported(ledger, range)).toMatchObject({
    shifts: [june],
    entries: inside,
    payChecks: [check],
  });
  expect(totalsIn(ledger, range)).toMatchObject({
    days: 2,
    downs: 2,
    shiftMs: 8 * HOUR,
  });
});

test('labels that differ only in case or outer spaces count as one', () => {
  const shifts = [
    aShift('01:00', '02:00', {venue: 'Main Room', tips: 1000}),
    aShift('03:00', '04:00', {venue: ' main room', tips: 250}),
    aShift('05:00', '06:00', {venue: 'Annex', tips: 7}),
  ];
  const downs = ['Cash', ' CASH ', undefined].map((event, index) =>
    aDown(shifts[index], shifts[index].clockIn, shifts[index].clockOut, {
      event,
    }),
  );
  const ledger = ledgerOf(shifts, downs);
  expect(totalsOn(ledger).downsByEvent).toEqual([
    {event: 'Cash', downs: 2},
    {downs: 1},
  ]);
  const there = logsIn(atVenue(daysIn(ledger, ALL_DATES), 'MAIN ROOM'));
  expect(totalsOf(there, ms(LATER))).toMatchObject({
    days: 1,
    downs: 2,
    tips: 1250,
  });
});

test('the totals of any period are the sum of its days, before rounding', () => {
  const anyDate = fc
    .nat(364)
    .map(day =>
      new Date(Date.UTC(2026, 0, 1 + day)).toISOString().slice(0, 10),
    );
  function summed(list) {
    const sums = {};
    for (const {downsByType, downsByEvent, ...figures} of list) {
      const events = downsByEvent.map(({event, downs}) => [
        event?.toLowerCase(),
        downs,
      ]);
      [...Object.entries({...figures, ...downsByType}), ...events]
        .filter(([, figure]) => figure !== 0)
        .forEach(([name, figure]) => (sums[name] = (sums[name] ?? 0) + figure));
    }
    return sums;
  }
  fc.assert(
    fc.property(anyHistory, anyDate, anyDate, (records, ...ends) => {
      const [from, to] = ends.sort();
      const isInside = date => from <= date && date <= to;
      const ledger = ledgerOf(records);
      const whole = totalsIn(ledger, {from, to});
      expect(summed([whole])).toEqual(
        summed(
          datesIn(ledger)
            .filter(isInside)
            .map(date => totalsOn(ledger, date)),
        ),
      );
      expect(whole.shiftMs).toBe(
        records
          .filter(({workDate}) => isInside(workDate))
          .reduce(
            (sum, shift) =>
              sum + ms(shift.clockOut ?? LATER) - ms(shift.clockIn),
            0,
          ),
      );
    }),
    runs(100),
  );
});
