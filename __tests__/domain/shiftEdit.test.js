import {applyChange} from '../../src/domain/ledger';
import {deleteShift, planShift, setTips} from '../../src/domain/shiftEdit';
import {
  exported,
  flagsOn,
  jotted,
  ledgerOf,
  momentAt,
  picked,
  recordsIn,
  untouched,
} from '../../test/ledgers';
import {aBreak, aDown, aShift, at, ms} from '../../test/records';

const NOW = '23:00';
const morning = aShift('06:00', '10:00:30');
const shift = aShift('12:00', '18:00');
const down = aDown(shift, '14:00:20', '14:30', {event: 'Cash'});
const rest = aBreak(shift, '14:30', '15:00:40');
const day = ledgerOf(morning, shift, down, rest);

const plan = (ledger, edited, fields) =>
  planShift(
    ledger,
    edited,
    {
      start: untouched(edited?.clockIn),
      end: untouched(edited?.clockOut),
      note: '',
      venue: '',
      ...fields,
    },
    momentAt(NOW),
  );

function saved(ledger, edited, fields) {
  const {change, faults} = plan(ledger, edited, fields);
  expect(faults).toEqual([]);
  return applyChange(ledger, change);
}

test.each([
  [
    'overlaps another shift',
    {start: picked('09:59')},
    {code: 'overlap', other: morning},
  ],
  ['ends in the future', {end: picked('23:01')}, {code: 'future'}],
  [
    'starts after its first down',
    {start: picked('14:01')},
    {code: 'outside', record: down},
  ],
  [
    'ends before its last break',
    {end: picked('14:59')},
    {code: 'outside', record: rest},
  ],
])('a shift that %s is blocked', (_, fields, fault) => {
  expect(plan(day, shift, fields).faults).toMatchObject([fault]);
});

test('a missed shift may last 24 hours, and no more', () => {
  const until = end =>
    plan(day, undefined, {start: picked('06-01 10:00'), end: picked(end)})
      .faults;
  expect(until('06-02 10:00')).toEqual([]);
  expect(until('06-02 10:01')).toMatchObject([{code: 'tooLong'}]);
});

test('picked minutes snap to the hidden seconds of a neighbour and of an entry', () => {
  const ledger = saved(day, shift, {
    start: picked('10:00'),
    end: picked('15:00'),
  });
  expect(exported(ledger).shifts[1]).toMatchObject({
    clockIn: at('10:00:30'),
    clockOut: at('15:00:40'),
  });
});

test('giving an open shift an end closes its running down', () => {
  const open = aShift('20:00');
  const ledger = saved(ledgerOf(open, aDown(open, '21:00')), open, {
    end: picked('21:30'),
  });
  expect(jotted(ledger)).toEqual(['21:00-21:30 table 12']);
});

test('a missed shift takes in the entries that had none', () => {
  const loose = ledgerOf(aDown(null, '14:00', '14:30'));
  expect(flagsOn(loose)).toMatchObject([{code: 'noShift'}]);
  expect(
    flagsOn(
      saved(loose, undefined, {start: picked('12:00'), end: picked('18:00')}),
    ),
  ).toEqual([]);
});

test.each([
  [' Event 12 ', 'Event 12'],
  ['', undefined],
  [undefined, 'Cash'],
])(
  'the event %j for a whole shift leaves its downs with %j',
  (event, expected) => {
    const {entries} = exported(saved(day, shift, {event}));
    expect(entries.map(entry => entry.event)).toEqual([expected, undefined]);
  },
);

test('tips that are cleared leave no field behind', () => {
  const change = setTips(
    {...shift, tips: 500, tipOut: 50},
    {tips: 0, tipOut: undefined},
    ms(NOW),
  );
  expect(change.shifts[0].after.tips).toBe(0);
  expect(change.shifts[0].after).not.toHaveProperty('tipOut');
});

test('deleting a shift deletes its entries', () => {
  expect(recordsIn(applyChange(day, deleteShift(day, shift, ms(NOW))))).toEqual(
    [morning],
  );
});
