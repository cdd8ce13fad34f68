import {deleteEntry, planEntry} from '../../src/domain/entryEdit';
import {applyChange} from '../../src/domain/ledger';
import {
  datesIn,
  exported,
  flagsOn,
  jotted,
  ledgerOf,
  momentAt,
  picked,
  totalsOn,
  untouched,
} from '../../test/ledgers';
import {aDown, aShift, at, ms} from '../../test/records';
import {table} from '../../test/taps';

const NOW = '23:00';
const shift = aShift('12:00', '18:00');
const first = aDown(shift, '14:00', '14:30');
const second = aDown(shift, '15:00', '15:30');
const day = ledgerOf(shift, first, second);

const backfill = (ledger, start, end) =>
  planEntry(
    ledger,
    undefined,
    {activity: table('7'), note: '', start: picked(start), end: picked(end)},
    momentAt(NOW),
  );

const edit = (ledger, entry, fields) =>
  planEntry(
    ledger,
    entry,
    {
      activity: entry,
      note: '',
      start: untouched(entry.start),
      end: untouched(entry.end),
      ...fields,
    },
    momentAt(NOW),
  );

const waysOf = ({placements}) => placements.map(({way}) => way);
const saved = (ledger, {placements}) =>
  applyChange(ledger, placements[0].change);

describe('a backfill', () => {
  test('may touch its neighbours, and joins the shift that covers it', () => {
    const plan = backfill(day, '14:30', '15:00');
    expect(waysOf(plan)).toEqual(['within']);
    expect(exported(saved(day, plan)).entries[1]).toMatchObject({
      shiftId: shift.id,
      tableLabel: '7',
      backfilled: true,
    });
  });

  test.each([
    ['14:15', '14:45', {code: 'overlap', edge: 'start', other: first}],
    ['14:29', '15:00', {code: 'overlap', edge: 'start', other: first}],
    ['14:30', '15:01', {code: 'overlap', edge: 'end', other: second}],
    ['16:00', '16:00', {code: 'noLength', edge: 'end'}],
    ['16:30', '16:00', {code: 'backwards', edge: 'end'}],
    ['06-10 01:00', '06-10 17:01', {code: 'tooLong', edge: 'end'}],
    ['22:45', '23:01', {code: 'future', edge: 'end'}],
  ])('from %s to %s is blocked', (start, end, fault) => {
    const {placements, faults} = backfill(day, start, end);
    expect(placements).toEqual([]);
    expect(faults[0]).toMatchObject(fault);
  });

  test('on a day with no shift offers to create one that spans it', () => {
    const plan = backfill(day, '06-10 01:00', '06-10 17:00');
    expect(waysOf(plan)).toEqual(['create']);
    const ledger = saved(day, plan);
    expect(exported(ledger).shifts[0]).toMatchObject({
      clockIn: at('06-10 01:00'),
      clockOut: at('06-10 17:00'),
    });
    expect(totalsOn(ledger, '2026-06-10').downs).toBe(1);
  });

  test.each([
    ['17:45', '18:15', ['extend'], ['12:00', '18:15']],
    ['11:45', '12:15', ['extend'], ['11:45', '18:00']],
    ['20:00', '20:30', ['extend', 'create'], ['12:00', '20:30']],
    ['20:01', '20:30', ['create'], ['20:01', '20:30']],
  ])('from %s to %s offers %j', (start, end, ways, [clockIn, clockOut]) => {
    const plan = backfill(day, start, end);
    expect(waysOf(plan)).toEqual(ways);
    expect(plan.placements[0].shift).toMatchObject({
      clockIn: at(clockIn),
      clockOut: at(clockOut),
    });
  });

  test('after midnight belongs to the day of its shift', () => {
    const night = ledgerOf(aShift('05-31 20:00', '06-01 04:00'));
    expect(
      datesIn(saved(night, backfill(night, '06-01 01:00', '06-01 01:30'))),
    ).toEqual(['2026-05-31']);
  });
});

describe('hidden seconds', () => {
  const live = aShift('13:30:10', '16:00:05');
  const ledger = ledgerOf(
    live,
    aDown(live, '14:00:20', '14:30:40'),
    aDown(live, '15:15:30', '15:30:50'),
  );

  test.each([
    ['14:30', '15:00', '14:30:40', '15:00:00'],
    ['13:30', '14:00', '13:30:10', '14:00:20'],
    ['15:30', '16:00', '15:30:50', '16:00:05'],
  ])('do not block %s to %s', (from, to, start, end) => {
    const plan = backfill(ledger, from, to);
    expect(waysOf(plan)).toEqual(['within']);
    expect(plan.placements[0].change.entries[0].after).toMatchObject({
      start: at(start),
      end: at(end),
    });
  });
});

describe('an edit', () => {
  test('leaves a running down running, and not marked as backfilled', () => {
    const open = aShift('22:00');
    const running = aDown(open, '22:30:15');
    const ledger = ledgerOf(open, running);
    expect(
      exported(saved(ledger, edit(ledger, running, {activity: table('9')})))
        .entries,
    ).toMatchObject([
      {tableLabel: '9', start: running.start, end: null, backfilled: false},
    ]);
  });

  test('mends a flagged entry in steps, and the flag then clears', () => {
    const wide = aDown(shift, '14:20', '15:10');
    const flagged = ledgerOf(shift, first, second, wide);
    expect(flagsOn(flagged)).toHaveLength(4);

    const half = saved(flagged, edit(flagged, wide, {start: picked('14:30')}));
    expect(flagsOn(half)).toHaveLength(2);
    const mended = saved(
      half,
      edit(half, exported(half).entries[1], {end: picked('15:00')}),
    );
    expect(flagsOn(mended)).toEqual([]);
  });

  test('can move an entry to a shift in another month', () => {
    const may = aShift('05-20 12:00', '05-20 18:00');
    const ledger = ledgerOf(may, shift, first);
    const moved = saved(
      ledger,
      edit(ledger, first, {
        start: picked('05-20 13:00'),
        end: picked('05-20 13:30'),
      }),
    );
    expect(exported(moved).entries).toMatchObject([
      {id: first.id, shiftId: may.id},
    ]);
  });
});

test('a deleted entry leaves the totals and the export, and frees its time', () => {
  const ledger = applyChange(day, deleteEntry(first, ms(NOW)));
  expect(totalsOn(ledger).downs).toBe(1);
  expect(jotted(ledger)).toEqual(['15:00-15:30 table 12']);
  expect(waysOf(backfill(ledger, '14:00', '14:30'))).toEqual(['within']);
});
