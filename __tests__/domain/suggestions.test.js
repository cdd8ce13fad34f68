import {carriedEvent, labelChips} from '../../src/domain/suggestions';
import {timelineOf} from '../../src/domain/timeline';
import {usualEntryTimes, suggestShiftTimes} from '../../src/domain/usualTimes';
import {afterTaps, exported, ledgerOf, logsOf} from '../../test/ledgers';
import {aBreak, aDown, aShift, at, DAY, MINUTE, ms} from '../../test/records';
import {CLOCK_IN, mix, table} from '../../test/taps';

const shift = aShift('05-30 15:00', '05-30 19:00', {venue: 'Main Room'});
const entries = [
  aDown(shift, '05-30 15:20', '05-30 16:00', table('b7', {event: 'cash'})),
  aDown(
    shift,
    '05-30 16:00:30',
    '05-30 16:30',
    mix('88', 'horse', {event: 'Event 12'}),
  ),
  aDown(shift, '05-30 17:00', '05-30 17:30', table('B7', {event: 'Cash'})),
  aBreak(shift, '05-30 17:30', '05-30 18:00'),
];
const ledger = ledgerOf(shift, entries);
const times = (start, end) => ({start: at(start), end: at(end)});

test('chips offer each recent label once, the latest first', () => {
  const {games, ...others} = labelChips(ledger, DAY);
  expect(others).toEqual({
    tables: ['B7', '88'],
    events: ['Cash', 'Event 12'],
    venues: ['Main Room'],
  });
  expect(games[0]).toBe('horse');
  expect(games).toContain('PLO');
  expect(games).not.toContain('HORSE');
});

test('the venue and the event carry over from the ones before', () => {
  expect(
    exported(afterTaps([['18:00', CLOCK_IN]], ledger)).shifts[1].venue,
  ).toBe('Main Room');
  expect(carriedEvent(ledger, ms('18:00'))).toBe('Cash');
  expect(carriedEvent(ledger, ms('05-30 16:30'))).toBe('Event 12');
});

test('each unlogged stretch of a minute or more is offered as a gap', () => {
  expect(
    timelineOf(logsOf(ledger)[0], ms('12:00')).flatMap(({gap}) => gap ?? []),
  ).toEqual([
    times('05-30 15:00', '05-30 15:20'),
    times('05-30 16:30', '05-30 17:00'),
    times('05-30 18:00', '05-30 19:00'),
  ]);
});

test.each([
  ['after the last entry', '2026-05-30', times('05-30 18:00', '05-30 18:30')],
  [
    'at the usual hour of an empty day',
    '2026-06-05',
    times('06-05 15:00', '06-05 15:30'),
  ],
  ['just before now, today', DAY, times('11:30', '12:00')],
])('a backfill opens %s', (_, date, expected) => {
  expect(usualEntryTimes(ledger, date, 30 * MINUTE, ms('12:00:20'))).toEqual(
    expected,
  );
});

test('a missed shift opens at the usual hour, and never in the future', () => {
  expect(suggestShiftTimes(ledger, undefined, ms('12:00'))).toEqual(
    times('06-11 15:00', '06-11 23:00'),
  );
  expect(suggestShiftTimes(ledger, undefined, ms('17:00'))).toEqual(
    times('15:00', '17:00'),
  );
});

test('a missed shift defaults to the latest date without records', () => {
  const twoDays = ledgerOf(
    aShift('06-10 15:00', '06-10 19:00'),
    aShift('06-11 15:00', '06-11 19:00'),
  );
  expect(suggestShiftTimes(twoDays, undefined, ms('12:00'))).toEqual(
    times('06-09 15:00', '06-09 23:00'),
  );
});
