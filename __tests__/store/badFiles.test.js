import fc from 'fast-check';
import {FileError} from '../../src/domain/fileReading';
import {fromBase64} from '../../src/native/files/base64';
import {RUN_LIMIT, runs, workedShift} from '../../test/histories';
import {datesIn, totalsOn} from '../../test/ledgers';
import {fromFile, launch, launchWith} from '../../test/phone';
import {aFile, aPayCheck} from '../../test/records';

const mine = workedShift('08:00', 2);
const TEXT = JSON.stringify(
  aFile([
    ...workedShift('05-31 23:00', 3),
    aPayCheck('2026-05-16', '2026-05-31', {lines: [{mixed: true, rate: 2000}]}),
  ]),
);

async function refusalOf(source) {
  const phone = await launchWith(mine);
  const stored = new Map(phone.storage.values);
  const error = await phone.restore(source, 'replace').catch(thrown => thrown);
  if (error) {
    expect(error).toBeInstanceOf(FileError);
    expect(phone.records()).toEqual(mine);
    expect(phone.storage.values).toEqual(stored);
  }
  return {phone, problem: error?.problem};
}

test('a 65 MB file is refused unread', async () => {
  const read = jest.fn();
  const {problem} = await refusalOf({
    from: 'file',
    file: {size: 65_000_000, read},
  });
  expect(problem).toEqual({cause: 'tooLarge'});
  expect(read).not.toHaveBeenCalled();
});

test('a photo that was picked by mistake is not JSON', async () => {
  const file = {size: 6, read: async () => fromBase64('/9j/4AAQ')};
  expect((await refusalOf({from: 'file', file})).problem).toEqual({
    cause: 'notJson',
  });
});

describe('deep nesting gets a clear error', () => {
  const DEPTH = 200_000;
  const lists = '['.repeat(DEPTH) + ']'.repeat(DEPTH);
  const objects = `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`;

  test.each([
    ['as the whole file', lists, {cause: 'notExport'}],
    [
      'in a note',
      TEXT.replace('"note":""', `"note":${objects}`),
      {cause: 'badRecord', field: 'note'},
    ],
    [
      'as a shift',
      TEXT.replace('"shifts":[', `"shifts":[${lists},`),
      {cause: 'badRecord', position: 1},
    ],
    ['that never closes', '{"a":'.repeat(DEPTH), {cause: 'cutShort'}],
  ])('%s', async (_, text, expected) => {
    expect((await refusalOf(fromFile(text))).problem).toMatchObject(expected);
  });
});

const pathsIn = (value, path = []) =>
  Object.entries(value && typeof value === 'object' ? value : {}).flatMap(
    ([key, inner]) => [[...path, key], ...pathsIn(inner, [...path, key])],
  );

const withValueChanged = fc
  .tuple(
    fc.constantFrom(...pathsIn(JSON.parse(TEXT))),
    fc.oneof(
      fc.jsonValue({maxDepth: 1}),
      fc.constantFrom(
        undefined,
        null,
        true,
        '',
        '__proto__',
        'x'.repeat(5000),
        -1,
        1e21,
        '2026-02-30',
        '0001-01-01',
        '1970-01-01T00:00:00Z',
        '0001-01-01T00:00:00+14:00',
        '9998-12-31T23:59:59.999-12:00',
        '2026-06-12T10:00:00',
        '2026-06-12T10:00:00+23:59',
      ),
    ),
  )
  .map(([path, value]) => {
    const file = JSON.parse(TEXT);
    path.slice(0, -1).reduce((parent, key) => parent[key], file)[path.at(-1)] =
      value;
    return JSON.stringify(file);
  });

const withTextChanged = fc
  .tuple(
    fc.nat(TEXT.length),
    fc.constantFrom(0, 1, 1, 40, TEXT.length),
    fc.constantFrom('', ...'019"{}[],:\\\0é'),
  )
  .map(
    ([from, length, put]) =>
      TEXT.slice(0, from) + put + TEXT.slice(from + length),
  );

test(
  'a mutated file is accepted whole, or refused with a cause and no change',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.oneof(withValueChanged, withTextChanged)),
        async text => {
          const {phone, problem} = await refusalOf(fromFile(text));
          if (problem) {
            return;
          }
          const {shifts, entries, payChecks = []} = JSON.parse(text);
          expect(phone.records().map(({id}) => id)).toEqual(
            [...shifts, ...entries, ...payChecks]
              .filter(record => !record.deleted)
              .map(({id}) => id)
              .sort(),
          );
          for (const date of datesIn(phone.ledger())) {
            const {shiftMs, dealingMs} = totalsOn(phone.ledger(), date);
            expect(Math.min(shiftMs, dealingMs)).toBeGreaterThanOrEqual(0);
          }
          const other = await launch();
          await other.restore(
            fromFile(await (await phone.restart()).exportAll()),
            'replace',
          );
          expect(new Set(other.records())).toEqual(new Set(phone.records()));
        },
      ),
      runs(400),
    ),
  RUN_LIMIT,
);
