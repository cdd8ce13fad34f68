import {workedShift} from '../../test/histories';
import {readExport} from '../../test/ledgers';
import {aFile, SETTINGS} from '../../test/records';

const file = aFile(workedShift('10:00', 2, {note: 'a "brace" } and a \\'}));
const text = JSON.stringify(file);
const withFields = fields => JSON.stringify({...file, ...fields});
const withEntry = fields =>
  withFields({entries: [file.entries[0], {...file.entries[1], ...fields}]});

const withEachObject = change =>
  JSON.stringify(file, (_, value) =>
    value?.constructor === Object ? change(value) : value,
  );

function problemOf(fileText) {
  try {
    return readExport(fileText);
  } catch (error) {
    return error.problem;
  }
}

test.each([
  ['a byte-order mark', `\uFEFF${text}`],
  ['CRLF and tabs', JSON.stringify(file, null, '\t').replaceAll('\n', '\r\n')],
  [
    'another key order',
    withEachObject(value =>
      Object.fromEntries(Object.entries(value).reverse()),
    ),
  ],
  ['unknown keys', withEachObject(value => ({...value, colour: ['red']}))],
  [
    'a key named __proto__',
    text.replaceAll('{"', '{"__proto__":{"venue":"x"},"'),
  ],
])('a file reads the same with %s', (_, variant) => {
  expect(readExport(variant)).toStrictEqual({...file, payChecks: []});
});

test.each([
  ['nothing', ' \n', {cause: 'empty'}],
  ['a CSV', 'work_date,kind\n2026-06-12,down', {cause: 'notJson'}],
  ['a stray comma', text.replace(/}$/, ',}'), {cause: 'notJson'}],
  ['other JSON', '{"name":"x"}', {cause: 'notExport'}],
  ['null', 'null', {cause: 'notExport'}],
  [
    'a newer version',
    '{"schemaVersion":2}',
    {cause: 'newerVersion', version: 2},
  ],
  [
    'an unknown version',
    withFields({schemaVersion: 0}),
    {cause: 'unknownVersion', version: 0},
  ],
  [
    'no entries',
    withFields({entries: undefined}),
    {cause: 'badField', field: 'entries'},
  ],
  [
    'a down length of 121',
    withFields({settings: {...SETTINGS, defaultDownMinutes: 121}}),
    {cause: 'badField', field: 'settings.defaultDownMinutes'},
  ],
  [
    'an id twice',
    withEntry({id: file.entries[0].id}),
    {cause: 'repeatedId', kind: 'entries', position: 2, field: 'id'},
  ],
])('a file that holds %s is refused with its cause', (_, bad, problem) => {
  expect(problemOf(bad)).toEqual(problem);
});

test.each([
  ['start', '2026-06-12T10:00:00'],
  ['end', '2026-02-30T10:00:00Z'],
  ['kind', 'lunch'],
  ['downType', null],
  ['tableLabel', 'x'.repeat(21)],
  ['gameLabel', 'x'.repeat(31)],
  ['note', 'x'.repeat(201)],
  ['deleted', undefined],
])('a bad %s is named, with its record', (field, value) => {
  expect(problemOf(withEntry({[field]: value}))).toEqual({
    cause: 'badRecord',
    kind: 'entries',
    position: 2,
    field,
  });
});

test('a file that stops anywhere is called cut short', () => {
  const causes = [...text.slice(1)].map(
    (_, index) => problemOf(text.slice(0, index + 1)).cause,
  );
  expect(new Set(causes)).toEqual(new Set(['cutShort']));
});
