import {applyChange} from '../../src/domain/ledger';
import {earlierStarts} from '../../src/domain/tappedLate';
import {datesIn, exported, jotted, ledgerOf} from '../../test/ledgers';
import {aBreak, aDown, aShift, at, HOUR, ms} from '../../test/records';

/** The ledger once the last of these records has been moved, or null if it cannot be. */
function movedBack(records, by) {
  const ledger = ledgerOf(records);
  const running = records.at(-1);
  const offers = earlierStarts(ledger, running, ms(running.createdAt) + HOUR);
  const {change} = offers.find(({step}) => step === by);
  return change && applyChange(ledger, change);
}

const shift = aShift('15:00');

test.each([
  [5, '15:43'],
  [10, '15:38'],
  [15, '15:33'],
  ['halfHour', '15:30'],
])('a start moved back by %s takes the previous end to %s', (by, time) => {
  const records = [
    shift,
    aDown(shift, '15:00', '15:48'),
    aBreak(shift, '15:48'),
  ];
  expect(jotted(movedBack(records, by))).toEqual([
    `15:00-${time} table 12`,
    `${time}- break`,
  ]);
});

test('an entry that ended before the new start is left alone', () => {
  const records = [
    shift,
    aDown(shift, '15:00', '15:30'),
    aBreak(shift, '15:48'),
  ];
  expect(jotted(movedBack(records, 10))).toEqual([
    '15:00-15:30 table 12',
    '15:38- break',
  ]);
});

test.each([10, 15, 'halfHour'])(
  'a step of %s that would swallow the previous entry is not offered',
  by => {
    const records = [
      shift,
      aDown(shift, '15:00', '15:38'),
      aDown(shift, '15:38', '15:48'),
      aBreak(shift, '15:48'),
    ];
    expect(movedBack(records, by)).toBeNull();
  },
);

test('the first down takes the Clock In along, into the day and month before', () => {
  const late = aShift('07-01 00:05');
  const ledger = movedBack([late, aDown(late, '07-01 00:05')], 10);
  expect(exported(ledger).shifts[0].clockIn).toBe(at('06-30 23:55'));
  expect(datesIn(ledger)).toEqual(['2026-06-30']);
  expect(jotted(ledger)).toEqual(['23:55- table 12']);
});

test('a shift moves back, but not into the one before', () => {
  const records = [aShift('08:00', '14:50'), shift];
  expect(exported(movedBack(records, 10)).shifts[1].clockIn).toBe(at('14:50'));
  expect(movedBack(records, 15)).toBeNull();
});

test('the half hour is that of the clock on the wall', () => {
  const inNepal = aShift('2026-06-12T15:40:00+05:45');
  expect(exported(movedBack([inNepal], 'halfHour')).shifts[0].clockIn).toBe(
    '2026-06-12T15:30:00+05:45',
  );
});
