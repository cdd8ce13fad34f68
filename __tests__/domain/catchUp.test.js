import {BREAK, nextAfter, stillAfter} from '../../src/domain/activity';
import {
  activitiesSoFar,
  beginCatchUp,
  isInOrder,
  roomForSlot,
  withActivity,
  withBoundary,
  withoutSlot,
  withSlot,
  withStart,
} from '../../src/domain/catchUp';
import {planCatchUp} from '../../src/domain/catchUpSave';
import {applyChange} from '../../src/domain/ledger';
import {
  afterTaps,
  exported,
  flagsOn,
  jotted,
  ledgerOf,
  momentAt,
  totalsOn,
} from '../../test/ledgers';
import {aDown, aShift, at, HOUR, MINUTE, ms} from '../../test/records';
import {CLOCK_IN, CLOCK_OUT, mix, start, table} from '../../test/taps';

const SLOT = 30 * MINUTE;
const next = nextAfter;
const again = stillAfter;
const rest = () => BREAK;
const typed = activity => () => activity;

const missedDay = time => ({start: at(time), slots: []});

const tapped = (ledger, draft, now, buttons) =>
  buttons.reduce(
    (soFar, button) =>
      withSlot(soFar, {
        activity: button(activitiesSoFar(ledger, soFar)),
        ms: roomForSlot(ledger, soFar, SLOT, ms(now)),
      }),
    draft,
  );

function saved(ledger, draft, now) {
  const {change, faults} = planCatchUp(ledger, draft, momentAt(now));
  expect(faults).toEqual([]);
  return applyChange(ledger, change);
}

function caughtUp(records, now, buttons, gapStart) {
  const ledger = ledgerOf(records);
  const draft = beginCatchUp(ledger, records[0], gapStart, SLOT);
  return saved(ledger, tapped(ledger, draft, now, buttons), now);
}

describe('with a down at 412 running since 15:00', () => {
  const shift = aShift('15:00');
  const records = [shift, aDown(shift, '15:00', null, {tableLabel: '412'})];

  test('Next, Still, Break at 16:35 trims it and leaves the break running', () => {
    const ledger = caughtUp(records, '16:35', [next, again, rest]);
    expect(jotted(ledger)).toEqual([
      '15:00-15:30 table 412',
      '15:30-16:00 table 413',
      '16:00-16:30 still 413',
      '16:30- break',
    ]);
    const {shifts, entries} = exported(ledger);
    expect(entries.map(entry => entry.backfilled)).toEqual([
      false,
      true,
      true,
      true,
    ]);
    expect(shifts).toEqual([shift]);
  });

  test('taps beyond now add nothing', () => {
    expect(jotted(caughtUp(records, '15:40', [next, next, next]))).toEqual([
      '15:00-15:30 table 412',
      '15:30- table 413',
    ]);
  });

  test('time that the dealer did not fill stays empty', () => {
    expect(jotted(caughtUp(records, '18:00', [next])).at(-1)).toBe(
      '15:30-16:00 table 413',
    );
  });
});

describe('in a closed shift', () => {
  const shift = aShift('15:00', '17:00');
  const records = [
    shift,
    aDown(shift, '15:00', '15:30', {tableLabel: '1'}),
    aDown(shift, '16:20', '17:00', {tableLabel: '50'}),
  ];

  test('a gap fills up to the next entry', () => {
    expect(
      jotted(caughtUp(records, '20:00', [next, next, next], at('15:30'))),
    ).toEqual([
      '15:00-15:30 table 1',
      '15:30-16:00 table 2',
      '16:00-16:20 table 3',
      '16:20-17:00 table 50',
    ]);
  });

  test('slots past its end extend it', () => {
    expect(
      exported(caughtUp(records, '20:00', [next, rest])).shifts[0].clockOut,
    ).toBe(at('18:00'));
  });

  test('a slot that holds now cannot reopen it beside an open shift that it overlaps', () => {
    const open = aShift('16:00');
    const ledger = ledgerOf(records.slice(0, 2), open);
    const begun = beginCatchUp(ledger, shift, undefined, SLOT);
    const draft = withBoundary(
      tapped(ledger, begun, '17:10', [next]),
      1,
      '2026-06-12T17:30',
    );
    expect(planCatchUp(ledger, draft, momentAt('17:10')).faults).toMatchObject([
      {code: 'overlap', other: open},
    ]);
  });
});

describe('the rows of a missed day', () => {
  const draft = tapped({}, missedDay('10:00'), '20:00', [
    typed(table('1')),
    next,
    rest,
  ]);

  test.each([
    [
      'a boundary moves both neighbours',
      withBoundary(draft, 1, '2026-06-12T10:40'),
      ['10:00-10:40 table 1', '10:40-11:00 table 2', '11:00-11:30 break'],
    ],
    [
      'a new start moves them all',
      withStart(draft, '2026-06-12T09:00'),
      ['09:00-09:30 table 1', '09:30-10:00 table 2', '10:00-10:30 break'],
    ],
    [
      'one can be removed',
      withoutSlot(draft, 1),
      ['10:00-10:30 table 1', '10:30-11:00 break'],
    ],
    [
      'one can be changed',
      withActivity(draft, 2, mix('9', 'PLO')),
      ['10:00-10:30 table 1', '10:30-11:00 table 2', '11:00-11:30 mix 9 PLO'],
    ],
  ])('%s', (_, changed, rows) => {
    expect(jotted(saved({}, changed, '20:00'))).toEqual(rows);
  });

  test('a boundary cannot pass the next one', () => {
    const crossed = withBoundary(draft, 1, '2026-06-12T11:10');
    expect(isInOrder(crossed)).toBe(false);
    expect(planCatchUp({}, crossed, momentAt('20:00')).faults).not.toEqual([]);
  });
});

describe('a twelve-hour shift with three tables typed', () => {
  const buttons = [
    [typed(table('412')), next, next, rest],
    [next, next, next, rest],
    [typed(mix('88', 'HORSE')), next, next, rest],
    [next, again, next, rest],
    [typed(table('230')), next, next, rest],
    [next, again, again, rest],
  ].flat();

  function loggedLive() {
    const working = buttons.reduce(
      (ledger, button, slot) =>
        afterTaps(
          [
            [
              ms('15:00') + slot * SLOT,
              start(button(exported(ledger).entries)),
            ],
          ],
          ledger,
        ),
      afterTaps([['15:00', CLOCK_IN]]),
    );
    return afterTaps([['06-13 03:00', CLOCK_OUT]], working);
  }
  const loggedAfterwards = () =>
    saved(
      {},
      tapped({}, missedDay('15:00'), '06-13 12:00', buttons),
      '06-13 12:00',
    );

  test.each([
    ['live', loggedLive],
    ['afterwards', loggedAfterwards],
  ])('comes to 18 downs when logged %s', (_, log) => {
    const ledger = log();
    expect(totalsOn(ledger)).toMatchObject({
      downs: 18,
      downsByType: {table: 10, mix: 5, still: 3},
      breakMs: 180 * MINUTE,
      shiftMs: 12 * HOUR,
    });
    expect(
      exported(ledger)
        .entries.map(entry => entry.tableLabel || '|')
        .join(' '),
    ).toBe(
      '412 413 414 | 415 416 417 | 88 89 90 | 91 91 92 | 230 231 232 | 233 233 233 |',
    );
    expect(flagsOn(ledger)).toEqual([]);
  });
});
