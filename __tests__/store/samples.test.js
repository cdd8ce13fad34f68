import {listSafetyCopies} from '../../src/store/restoreSources';
import {selectIsBehind} from '../../src/store/upkeep';
import {hourHundredths} from '../../src/domain/time';
import {datesIn, jotted, totalsOn} from '../../test/ledgers';
import {createMemoryStorage} from '../../test/memoryStorage';
import {fromFile, launch} from '../../test/phone';
import {aDown, aFile} from '../../test/records';
// These stand for phones and files that are out there, so they never change.
import frozenExport from '../../test/samples/export-schema-1.json';
import frozenStorage from '../../test/samples/storage-format-1.json';
import twoDays from '../../test/samples/two-days.json';

const ENTRIES = [
  '22:00-22:30 table 412',
  '22:30-23:00 mix 88 HORSE',
  '23:00-23:30 still 88 HORSE',
  '23:30-00:00 break',
  '00:30-01:00 table B7',
  '10:00-10:30 table 1',
  '11:30- table 3',
];

test('a file with only the basic fields restores as two days of 15 downs', async () => {
  const phone = await launch();
  await phone.restore(fromFile(twoDays), 'replace');
  const ledger = (await phone.restart()).ledger();
  const days = datesIn(ledger).map(date => {
    const {downs, shiftMs} = totalsOn(ledger, date);
    return [date, downs, hourHundredths(shiftMs) / 100];
  });
  expect(days).toEqual([
    ['2026-06-12', 15, 10.38],
    ['2026-06-13', 15, 10.33],
  ]);
});

test('an export of schema 1 restores with every field', async () => {
  const phone = await launch();
  await phone.restore(fromFile(frozenExport), 'replace');
  expect(jotted(phone.ledger())).toEqual(ENTRIES);
  expect(JSON.parse(await phone.exportAll())).toEqual({
    ...frozenExport,
    settings: {
      ...frozenExport.settings,
      lastBackupAt: null,
      backupAtClockOut: undefined,
    },
  });
});

describe('storage of format 1', () => {
  let phone;
  beforeEach(async () => {
    phone = await launch({
      storage: createMemoryStorage(frozenStorage),
      backupStore: null,
    });
  });

  test('opens with its records, its settings and its queued backup', async () => {
    expect(phone.status()).toMatchObject({
      phase: 'ready',
      foundDamage: false,
      unreadable: [],
    });
    expect(jotted(phone.ledger())).toEqual(ENTRIES);
    expect(JSON.parse(await phone.exportAll())).toEqual(frozenExport);
    expect(selectIsBehind(phone.getState())).toBe(true);
  });

  test('still knows what was purged', async () => {
    const [{id}] = JSON.parse(frozenStorage['purged/2026-06']);
    await phone.restore(
      fromFile(aFile([aDown(null, '06-01 00:00', '06-01 00:30', {id})])),
      'merge',
    );
    expect(jotted(phone.ledger())).toEqual(ENTRIES);
  });

  test('has a safety copy that restores', async () => {
    const [copy] = await phone.dispatch(listSafetyCopies());
    await phone.restore({from: 'safetyCopy', copy}, 'replace');
    expect(jotted(phone.ledger())).toEqual(ENTRIES.slice(0, 5));
  });
});
