import fc from 'fast-check';
import {backUp} from '../../src/store/backingUp';
import {shareCsv, shareJson} from '../../src/store/exporting';
import {RUN_LIMIT, runs, workedShift} from '../../test/histories';
import {createPaperLog} from '../../test/model/paperLog';
import {steps} from '../../test/model/steps';
import {launch, launchWith} from '../../test/phone';
import {aFile, aShift, MINUTE, stamp} from '../../test/records';
import {travelHome} from '../../test/zones';

const records = [
  ...workedShift('06-10 10:00', 3),
  ...workedShift('06-11 10:00', 3),
];
const JUNE_10 = {from: '2026-06-10', to: '2026-06-10'};

afterEach(travelHome);

test('Export all shares every record that is not deleted', async () => {
  const phone = await launchWith(records);
  await phone.deleteEntry(records.at(-1));
  expect(await phone.dispatch(shareJson())).toBe(true);

  const [{name, mimeType, text}] = phone.share.files;
  expect([name, mimeType]).toEqual([
    'downbook-all-2026-06-12.json',
    'application/json',
  ]);
  expect(JSON.parse(text)).toEqual(aFile(records.slice(0, -1)));
});

test('a file is named for what it holds', async () => {
  const phone = await launchWith(records);
  const style = {decimalMark: '.', moneyDecimals: 2};
  await phone.dispatch(shareJson(JUNE_10));
  await phone.dispatch(
    shareCsv('entries', {...JUNE_10, from: '2026-06-01'}, style),
  );
  await phone.dispatch(shareCsv('shifts', undefined, style));
  expect(
    phone.share.files.map(({name, text}) => [
      name,
      text.includes('2026-06-11,'),
    ]),
  ).toEqual([
    ['downbook-2026-06-10.json', false],
    ['downbook-entries-2026-06-01-to-2026-06-10.csv', false],
    ['downbook-shifts-all-2026-06-12.csv', true],
  ]);
});

test('a CSV export includes only the shifts at the selected venue', async () => {
  const phone = await launchWith([
    aShift('06-10 08:00', '06-10 12:00', {venue: 'Main Room'}),
    aShift('06-10 14:00', '06-10 18:00', {venue: 'Annex'}),
  ]);
  const style = {decimalMark: '.', moneyDecimals: 2};
  await phone.dispatch(shareCsv('shifts', {...JUNE_10, venue: 'Annex'}, style));

  const [{text}] = phone.share.files;
  expect(text).toContain('Annex');
  expect(text).not.toContain('Main Room');
});

test('only a full export that was sent counts as a copy outside the app', async () => {
  const phone = await launchWith(records);
  await phone.dispatch(shareJson(JUNE_10));
  phone.share.cancels = true;
  expect(await phone.dispatch(shareJson())).toBe(false);
  expect(phone.getState().device.exportedUpTo).toBeFalsy();

  phone.share.cancels = false;
  await phone.dispatch(shareJson());
  expect(phone.getState().device.exportedUpTo).toBe(stamp('12:00'));
});

describe('someone who uses no extras', () => {
  const STAMPS = 'id createdAt updatedAt deleted';
  const expectFields = (value, fields) =>
    expect(Object.keys(value).sort()).toEqual(fields.split(' ').sort());
  const anyStep = fc.tuple(
    fc.constantFrom(...Object.keys(steps)),
    fc.nat(999),
    fc.nat(999),
  );

  test(
    'exports the basic fields and no other',
    () =>
      fc.assert(
        fc.asyncProperty(
          fc.noBias(fc.array(anyStep, {minLength: 20})),
          async sequence => {
            const phone = await launch();
            const world = {
              phone,
              paper: createPaperLog(phone.clock),
              files: [],
            };
            for (const [name, choice, size] of [
              ['clockIn'],
              ['start', 2],
              ...sequence,
            ]) {
              phone.clock.advance(20 * MINUTE);
              await steps[name](world, choice, size);
            }
            await world.phone.dispatch(backUp());

            const file = JSON.parse(await world.phone.exportAll());
            expectFields(
              file,
              'schemaVersion exportedAt shifts entries settings',
            );
            expectFields(
              file.settings,
              'theme defaultDownMinutes autoEndDown lastBackupAt',
            );
            file.shifts.forEach(shift =>
              expectFields(shift, `${STAMPS} clockIn clockOut workDate note`),
            );
            file.entries.forEach(entry =>
              expectFields(
                entry,
                `${STAMPS} shiftId kind downType tableLabel gameLabel start end backfilled note`,
              ),
            );
          },
        ),
        runs(25),
      ),
    RUN_LIMIT,
  );
});
