import {hourHundredths} from '../../src/domain/time';
import {showsShiftDowns, todayIn, workedMs} from '../../src/domain/today';
import {afterTaps, datesIn, totalsOn} from '../../test/ledgers';
import {at, DAY, HOUR, ms} from '../../test/records';
import {
  CLOCK_IN,
  CLOCK_OUT,
  END,
  start,
  START_BREAK,
  table,
} from '../../test/taps';

const DOWN = start(table('12'));

function homeAt(ledger, time) {
  const today = todayIn(ledger, at(time).slice(0, 10));
  return {
    state: today.state,
    hours: hourHundredths(workedMs(today, ms(time))) / 100,
    downs: today.downs,
    shiftDowns: showsShiftDowns(today) ? today.shiftDowns : undefined,
    shiftOf: today.log?.date,
  };
}

test('Clock In starts the hours from zero', () => {
  expect(homeAt({}, '18:00')).toEqual({state: 'off', hours: 0, downs: 0});
  expect(homeAt(afterTaps([['18:00', CLOCK_IN]]), '18:00')).toEqual({
    state: 'onShift',
    hours: 0,
    downs: 0,
    shiftOf: DAY,
  });
});

test('a break counts towards the hours, and not the downs', () => {
  const ledger = afterTaps([
    ['10:00', CLOCK_IN],
    ['14:30', DOWN],
    ['15:00', START_BREAK],
  ]);
  expect(homeAt(ledger, '15:25')).toMatchObject({
    state: 'onBreak',
    hours: 5.42,
    downs: 1,
  });
  expect(homeAt(afterTaps([['15:30', END]], ledger), '15:30').state).toBe(
    'onShift',
  );
});

test('the hours stop at Clock Out, and a second shift adds to them', () => {
  const first = afterTaps([
    ['08:00', CLOCK_IN],
    ['09:00', DOWN],
    ['10:00', CLOCK_OUT],
  ]);
  expect(homeAt(first, '17:00')).toEqual({
    state: 'off',
    hours: 2,
    downs: 1,
    shiftOf: DAY,
  });
  const second = afterTaps(
    [
      ['18:00', CLOCK_IN],
      ['18:00', DOWN],
    ],
    first,
  );
  expect(homeAt(second, '18:30')).toMatchObject({
    hours: 2.5,
    downs: 2,
    shiftDowns: 1,
  });
});

test('a clock that went back shows no negative hours', () => {
  expect(homeAt(afterTaps([['18:00', CLOCK_IN]]), '06-11 09:00')).toMatchObject(
    {state: 'onShift', hours: 0},
  );
});

describe('a shift past midnight', () => {
  const working = afterTaps([
    ['19:00', CLOCK_IN],
    ['23:15', DOWN],
    ['23:45', DOWN],
    ['06-13 00:15', DOWN],
  ]);
  const done = afterTaps([['06-13 03:30', CLOCK_OUT]], working);

  test('keeps its hours, and shows its own downs beside those of today', () => {
    expect(homeAt(working, '06-13 00:45')).toMatchObject({
      hours: 5.75,
      downs: 1,
      shiftDowns: 3,
    });
  });

  test('is one day, under the date of its Clock In', () => {
    expect(datesIn(done)).toEqual([DAY]);
    expect(totalsOn(done)).toMatchObject({shiftMs: 8.5 * HOUR, downs: 3});
  });

  test('stays on Home until the next Clock In or midnight', () => {
    expect(homeAt(done, '06-13 23:59')).toMatchObject({
      state: 'off',
      hours: 8.5,
      shiftDowns: 3,
      shiftOf: DAY,
    });
    expect(homeAt(done, '06-14 00:00')).toEqual({
      state: 'off',
      hours: 0,
      downs: 0,
    });
    expect(
      homeAt(afterTaps([['06-13 19:00', CLOCK_IN]], done), '06-13 20:00'),
    ).toMatchObject({hours: 1, shiftOf: '2026-06-13'});
  });
});
