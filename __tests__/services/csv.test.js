import {parse} from 'papaparse';
import {csvOf} from '../../src/services/csv';
import {finished, ledgerOf, logsOf} from '../../test/ledgers';
import {aBreak, aDown, aShift, MINUTE, ms} from '../../test/records';
import {mix} from '../../test/taps';

const shift = aShift('23:00', '06-13 01:20', {
  venue: 'Café Royal',
  tips: 12550,
  tipOut: 0,
});
const records = [
  shift,
  aDown(
    shift,
    '23:30',
    '23:59:45',
    mix('88', 'HORSE', {event: 'Event 12', note: 'said "all in",\nthen left'}),
  ),
  aBreak(shift, '06-13 00:00', '06-13 00:20', {backfilled: true}),
];

const csv = (sheet, from = records, style) =>
  finished(
    csvOf(
      sheet,
      logsOf(ledgerOf(from)),
      {decimalMark: '.', moneyDecimals: 2, ...style},
      ms('06-13 02:00'),
    ),
  );
const rowsOf = text => parse(text, {header: true, skipEmptyLines: true}).data;

test('the entries file has a row for each entry, marked as UTF-8', () => {
  expect(csv('entries').split('\r\n')).toEqual([
    '\uFEFFwork_date,kind,type,table,game,event,venue,start,end,minutes,backfilled,note',
    '2026-06-12,down,mix,88,HORSE,Event 12,Café Royal,2026-06-12 23:30:00,2026-06-12 23:59:45,29.75,false,"said ""all in"",\nthen left"',
    '2026-06-12,break,,,,,Café Royal,2026-06-13 00:00:00,2026-06-13 00:20:00,20,true,',
    '',
  ]);
});

test('the shifts file has a row for each shift, with hours and tips', () => {
  expect(
    csv('shifts', [...records, aDown(null, '09:00', '09:30')]).split('\r\n'),
  ).toEqual([
    '\uFEFFwork_date,venue,clock_in,clock_out,hours,downs,break_minutes,tips,tip_out,note',
    '2026-06-12,Café Royal,2026-06-12 23:00:00,2026-06-13 01:20:00,2.3333,1,20,125.5,0,',
    '',
  ]);
});

test.each([
  '=1+1',
  '+1',
  '-1',
  '@SUM(A1)',
  ' =1+1',
  '=1\n+1',
  '09',
  '1/2',
  '2-7',
  '1E5',
])('the note %j stays text', note => {
  expect(
    rowsOf(csv('entries', [aDown(null, '09:00', '09:30', {note})]))[0].note,
  ).toBe(`'${note}`);
});

test('minutes sum to the total that the app shows', () => {
  const downs = Array.from(
    {length: 300},
    (_, index) => ms('06-01 00:00') + index * 30 * MINUTE,
  ).map(start => aDown(null, start, start + 29 * MINUTE + 20_000));
  const sum = rowsOf(csv('entries', downs)).reduce(
    (total, row) => total + Number(row.minutes),
    0,
  );
  expect(Math.round(sum)).toBe(8800);
});

test('a running down has no end, and its minutes so far', () => {
  expect(rowsOf(csv('entries', [aDown(null, '06-13 01:45')]))).toMatchObject([
    {end: '', minutes: '15'},
  ]);
});

test('where a comma marks decimals, semicolons part the cells', () => {
  expect(csv('shifts', records, {decimalMark: ','})).toContain(
    ';2,3333;1;20;125,5;0;',
  );
});

test('tips follow the decimals of the currency', () => {
  expect(rowsOf(csv('shifts', records, {moneyDecimals: 0}))[0].tips).toBe(
    '12550',
  );
});
