import {planEntry} from '../../src/domain/entryEdit';
import {applyChange} from '../../src/domain/ledger';
import {planShift} from '../../src/domain/shiftEdit';
import {instantAt, wallTimeOf} from '../../src/domain/time';
import {todayIn} from '../../src/domain/today';
import {
  afterTaps,
  datesIn,
  exported,
  flagsOn,
  LATER,
  ledgerOf,
  momentAt,
  picked,
  totalsOn,
  untouched,
} from '../../test/ledgers';
import {aDown, aShift, at, MINUTE, ms, stamp} from '../../test/records';
import {CLOCK_IN, CLOCK_OUT, start, table} from '../../test/taps';
import {CLOCK_CHANGES, TEST_ZONE, travelHome, travelTo} from '../../test/zones';

afterEach(travelHome);

function savedEntry(ledger, edited, times) {
  const draft = {activity: table('12'), note: 'edited', ...times};
  const {placements} = planEntry(ledger, edited, draft, momentAt(LATER));
  return placements[0].change.entries[0].after;
}

test.each([
  ['America/Los_Angeles', '2026-01-10T04:00:00-08:00'],
  ['Europe/London', '2026-01-10T12:00:00+00:00'],
  ['Asia/Kolkata', '2026-01-10T17:30:00+05:30'],
  ['America/St_Johns', '2026-01-10T08:30:00-03:30'],
])('a time made in %s carries its offset', (zone, instant) => {
  travelTo(zone);
  expect(instantAt(ms('2026-01-10T12:00:00Z'))).toBe(instant);
});

test('an imported Z time shows in the zone of the phone', () => {
  expect(wallTimeOf(stamp('23:30'))).toBe('2026-06-12T23:30');
});

test('times are compared as instants, not as text', () => {
  const shift = aShift(
    '2026-06-12T10:00:00+00:00',
    '2026-06-12T05:00:00-07:00',
  );
  const first = aDown(
    shift,
    '2026-06-12T15:30:00+05:30',
    '2026-06-12T10:30:00Z',
  );
  const second = aDown(
    shift,
    '2026-06-12T03:30:00-07:00',
    '2026-06-12T11:00:00Z',
  );
  const ledger = ledgerOf(shift, second, first);
  expect(exported(ledger).entries).toEqual([first, second]);
  expect(flagsOn(ledger)).toEqual([]);
});

describe('a Las Vegas shift, seen in New York', () => {
  const shift = aShift(
    '2026-07-10T22:00:00-07:00',
    '2026-07-11T04:00:00-07:00',
  );
  const ledger = ledgerOf(shift);
  function edited(fields) {
    const draft = {
      start: untouched(shift.clockIn),
      end: untouched(shift.clockOut),
      note: '',
      venue: '',
      ...fields,
    };
    return applyChange(
      ledger,
      planShift(ledger, shift, draft, momentAt(LATER)).change,
    );
  }
  beforeEach(() => travelTo('America/New_York'));

  test('reads as it did, also after its note is edited', () => {
    const noted = edited({note: 'Main Event'});
    const [{clockIn, clockOut}] = exported(noted).shifts;
    expect([wallTimeOf(clockIn), wallTimeOf(clockOut)]).toEqual([
      '2026-07-10T22:00',
      '2026-07-11T04:00',
    ]);
    expect(datesIn(noted)).toEqual(['2026-07-10']);
  });

  test('takes picked times at its own offset, and so does a backfill in it', () => {
    expect(
      exported(edited({end: picked('07-11 05:00', shift.clockOut)})).shifts[0]
        .clockOut,
    ).toBe('2026-07-11T05:00:00-07:00');
    expect(
      savedEntry(ledger, undefined, {
        start: picked('07-10 22:00'),
        end: picked('07-10 22:30'),
      }),
    ).toMatchObject({
      shiftId: shift.id,
      start: '2026-07-10T22:00:00-07:00',
      end: '2026-07-10T22:30:00-07:00',
    });
  });
});

describe(`the clock changes of ${TEST_ZONE}`, () => {
  const {forward, back, minutes} = CLOCK_CHANGES[TEST_ZONE];
  const dateNear = (time, hours) =>
    at(ms(time) + hours * 60 * MINUTE).slice(0, 10);

  describe.each([
    ['forward', forward, 480 - minutes],
    ['back', back, 480 + minutes],
  ])('going %s', (_, change, elapsed) => {
    const [eve, day, morrow] = [-12, 12, 36].map(hours =>
      dateNear(change, hours),
    );

    test(`22:00 to 06:00 is ${elapsed} minutes`, () => {
      const ledger = afterTaps([
        [`${eve} 22:00`, CLOCK_IN],
        [`${day} 06:00`, CLOCK_OUT],
      ]);
      expect(totalsOn(ledger, eve).shiftMs).toBe(elapsed * MINUTE);
    });

    test('the day still runs from midnight to midnight', () => {
      const starts = [
        `${eve} 23:50`,
        `${day} 00:00`,
        `${day} 23:50`,
        `${morrow} 00:00`,
      ];
      const ledger = ledgerOf(
        starts.map(time => aDown(null, time, ms(time) + 10 * MINUTE)),
      );
      expect(todayIn(ledger, day).downs).toBe(2);
    });
  });

  describe('a down across the moment that the clocks go back', () => {
    const moment = ms(back) + minutes * MINUTE;
    const [from, to] = [moment - 15 * MINUTE, moment + 15 * MINUTE];
    const ledger = afterTaps([
      [from, CLOCK_IN],
      [from, start(table('12'))],
      [to, CLOCK_OUT],
    ]);
    const {shifts, entries} = exported(ledger);
    const times = {start: at(from), end: at(to)};

    test('is still 30 minutes after its note is edited', () => {
      const fields = {
        start: picked(from, times.start),
        end: untouched(times.end),
      };
      expect(savedEntry(ledger, entries[0], fields)).toMatchObject({
        ...times,
        note: 'edited',
      });
    });

    test('can be backfilled from the times on the wall', () => {
      const fields = {
        start: picked(from, at('01-01 12:00')),
        end: picked(to, at('01-01 12:30')),
      };
      expect(savedEntry(ledgerOf(shifts), undefined, fields)).toMatchObject(
        times,
      );
    });

    test('can be backfilled from a form that opened on a later day', () => {
      const fields = {start: picked(from), end: picked(to)};
      expect(savedEntry(ledgerOf(shifts), undefined, fields)).toMatchObject(
        times,
      );
    });
  });
});
