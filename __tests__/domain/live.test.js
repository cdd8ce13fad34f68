import {applyChange} from '../../src/domain/ledger';
import {readRealEnd} from '../../src/domain/pickedTime';
import {wholeMinutes} from '../../src/domain/time';
import {
  afterTaps,
  exported,
  flagsOn,
  jotted,
  picked,
  planTap,
  totalsOn,
} from '../../test/ledgers';
import {at, DAY, ms} from '../../test/records';
import {
  CLOCK_IN,
  CLOCK_OUT,
  END,
  mix,
  start,
  START_BREAK,
  still,
  table,
} from '../../test/taps';

const onShift = afterTaps([['18:00', CLOCK_IN]]);
const dealing = afterTaps([['18:30', start(table('12'))]], onShift);

test('each start closes what was running, and so does Clock Out', () => {
  const ledger = afterTaps(
    [
      ['19:00', start(still('12'))],
      ['19:30', START_BREAK],
      ['19:50', start(mix('13', 'HORSE'))],
      ['20:15:42', CLOCK_OUT],
    ],
    dealing,
  );
  expect(jotted(ledger)).toEqual([
    '18:30-19:00 table 12',
    '19:00-19:30 still 12',
    '19:30-19:50 break',
    '19:50-20:15 mix 13 HORSE',
  ]);
  const {shifts, entries} = exported(ledger);
  expect(shifts).toMatchObject([
    {clockIn: at('18:00'), clockOut: at('20:15:42'), workDate: DAY},
  ]);
  expect(entries.at(-1)).toMatchObject({
    end: at('20:15:42'),
    backfilled: false,
  });
});

test.each([
  ['a down off shift', {}, start(table('1'))],
  ['a break off shift', {}, START_BREAK],
  ['Clock Out off shift', {}, CLOCK_OUT],
  ['a second Clock In', onShift, CLOCK_IN],
  ['End with nothing running', onShift, END],
])('%s does nothing', (_, ledger, action) => {
  expect(planTap(ledger, '19:00', action)).toEqual({});
});

test('with auto-end off, a start asks first and Clock Out does not', () => {
  const tap = (action, answers) =>
    planTap(dealing, '19:00', action, answers, {autoEndDown: false});
  expect(tap(START_BREAK)).toEqual({
    question: {about: 'endRunning', entry: exported(dealing).entries[0]},
  });
  expect(tap(START_BREAK, {endRunning: true}).change.entries).toHaveLength(2);
  expect(tap(CLOCK_OUT).question).toBeUndefined();
});

test('labels are trimmed, and may be empty', () => {
  const ledger = afterTaps(
    [
      ['18:00', start(mix(' 7 ', ' PLO ', {event: ' Cash '}))],
      ['18:30', start(mix(' ', '', {event: ' '}))],
    ],
    onShift,
  );
  const [trimmed, empty] = exported(ledger).entries;
  expect(trimmed).toMatchObject({
    tableLabel: '7',
    gameLabel: 'PLO',
    event: 'Cash',
  });
  expect(empty).toMatchObject({tableLabel: '', gameLabel: null});
  expect(empty).not.toHaveProperty('event');
});

test('under a clock that went back, records close at their own start and are flagged', () => {
  const ledger = afterTaps([[0, CLOCK_OUT]], dealing);
  const {shifts, entries} = exported(ledger);
  expect([shifts[0].clockOut, entries[0].end]).toEqual([
    at('18:00'),
    at('18:30'),
  ]);
  expect(ms(entries[0].updatedAt)).toBeGreaterThan(ms('18:30'));
  expect(totalsOn(ledger)).toMatchObject({shiftMs: 0, dealingMs: 0, downs: 1});
  expect(flagsOn(ledger).filter(({code}) => code === 'noLength')).toHaveLength(
    2,
  );
});

describe('a forgotten timer', () => {
  const overnight = afterTaps([['06-13 01:30', start(table('12'))]], onShift);
  const {forgotten} = planTap(overnight, '06-16 12:00', CLOCK_OUT).question;

  test('three days on, Clock Out suggests the end of the last down', () => {
    expect(forgotten).toMatchObject({
      suggested: at('06-13 02:00'),
      canEndNow: false,
    });
    const {change} = planTap(overnight, '06-16 12:00', CLOCK_OUT, {
      shiftEnd: forgotten.suggested,
    });
    const {shiftMs, dealingMs} = totalsOn(applyChange(overnight, change));
    expect([wholeMinutes(shiftMs), wholeMinutes(dealingMs)]).toEqual([480, 30]);
  });

  test.each([
    ['06-13 01:00', null],
    ['06-13 03:10', at('06-13 03:10')],
    ['06-13 18:00', at('06-13 18:00')],
    ['06-13 18:01', null],
  ])('a real end of %s reads as %s', (time, end) => {
    expect(readRealEnd(forgotten, picked(time, forgotten.suggested))).toBe(end);
  });

  test.each([
    ['a down of 4 h', dealing, '22:30', END, undefined],
    ['a down of over 4 h', dealing, '22:31', END, true],
    ['a down of over 16 h', dealing, '06-13 10:31', START_BREAK, false],
    ['a shift of 16 h', onShift, '06-13 10:00', CLOCK_OUT, undefined],
    ['a shift of over 16 h', onShift, '06-13 10:01', CLOCK_OUT, true],
    ['a shift of over 24 h', onShift, '06-13 18:01', CLOCK_OUT, false],
  ])(
    'whether %s is asked about, and may end now',
    (_, ledger, time, action, canEndNow) => {
      expect(planTap(ledger, time, action).question?.forgotten.canEndNow).toBe(
        canEndNow,
      );
    },
  );

  test('a shift that was logged into for two days can still be stopped', () => {
    const ledger = afterTaps([['06-14 18:00', start(table('3'))]], onShift);
    const {suggested} = planTap(ledger, '06-14 20:00', CLOCK_OUT).question
      .forgotten;
    const stopped = afterTaps(
      [['06-14 20:00', CLOCK_OUT, {shiftEnd: suggested}]],
      ledger,
    );
    expect(jotted(stopped)).toEqual(['18:00-18:30 table 3']);
    expect(flagsOn(stopped)).toMatchObject([{code: 'tooLong'}]);
  });
});
