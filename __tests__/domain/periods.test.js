import fc from 'fast-check';
import {
  adjacentPeriod,
  lengthInDays,
  periodAround,
  withEnd,
} from '../../src/domain/periods';
import {runs} from '../../test/histories';
import {DAY, HOUR} from '../../test/records';

const rules = (every = 'twoWeeks', region = 'US') => ({
  region,
  schedule: {every, anchor: '2026-06-03'},
});
const range = (from, to) => ({from: `2026-${from}`, to: `2026-${to}`});

test.each([
  ['US', range('06-07', '06-13')],
  ['GB', range('06-08', '06-14')],
  ['EG', range('06-06', '06-12')],
])('a week starts as it does in %s', (region, week) => {
  expect(periodAround('week', DAY, rules('week', region))).toEqual(week);
});

test.each([
  ['week', '06-12', range('06-10', '06-16')],
  ['twoWeeks', '06-16', range('06-03', '06-16')],
  ['twoWeeks', '06-17', range('06-17', '06-30')],
  ['twoWeeks', '06-02', range('05-20', '06-02')],
  ['twoWeeks', '01-14', range('01-14', '01-27')],
  ['halfMonth', '02-15', range('02-01', '02-15')],
  ['halfMonth', '02-16', range('02-16', '02-28')],
  ['month', '12-31', range('12-01', '12-31')],
])('paid every %s, %s is in its own period', (every, date, period) => {
  expect(periodAround('pay', `2026-${date}`, rules(every))).toEqual(period);
});

test('months and years follow the calendar', () => {
  expect(periodAround('month', '2028-02-10', rules()).to).toBe('2028-02-29');
  expect(periodAround('year', DAY, rules())).toEqual(range('01-01', '12-31'));
  expect(lengthInDays(range('01-01', '06-30'))).toBe(181);
});

test('a free range steps by its own length, and its ends cannot cross', () => {
  const tenDays = range('06-01', '06-10');
  expect(adjacentPeriod('range', tenDays, 1, rules())).toEqual(
    range('06-11', '06-20'),
  );
  expect(adjacentPeriod('range', tenDays, -1, rules())).toEqual(
    range('05-22', '05-31'),
  );
  expect(withEnd(tenDays, 'from', DAY)).toEqual({from: DAY, to: DAY});
});

test('next and previous leave no day out and count none twice', () => {
  const later = (date, days) =>
    new Date(Date.parse(date) + days * 24 * HOUR).toISOString().slice(0, 10);
  fc.assert(
    fc.property(
      fc.constantFrom('week', 'pay', 'month', 'year'),
      fc.constantFrom('week', 'twoWeeks', 'halfMonth', 'month'),
      fc.nat(1200),
      (kind, every, day) => {
        const date = later('2025-06-01', day);
        const period = periodAround(kind, date, rules(every));
        const next = adjacentPeriod(kind, period, 1, rules(every));
        expect([date, period.to, period.from].sort()).toEqual([
          period.from,
          date,
          period.to,
        ]);
        expect(next.from).toBe(later(period.to, 1));
        expect(adjacentPeriod(kind, next, -1, rules(every))).toEqual(period);
      },
    ),
    runs(300),
  );
});
