import fc from 'fast-check';
import {purge} from '../../src/domain/purge';
import {
  mergedSettings,
  previewRestore,
  replacedSettings,
  restoredLedger,
} from '../../src/domain/restore';
import {anyHistory, runs, workedShift} from '../../test/histories';
import {
  byId,
  exported,
  finished,
  flagsOn,
  jotted,
  ledgerOf,
  readExport,
  recordsIn,
  totalsOn,
} from '../../test/ledgers';
import {
  aDown,
  aFile,
  aShift,
  at,
  ms,
  SETTINGS,
  stamp,
} from '../../test/records';

const merged = (ledger, records) =>
  finished(restoredLedger(ledger, aFile(records), 'merge'));
const replaced = (ledger, records) =>
  finished(restoredLedger(ledger, aFile(records), 'replace'));
const editedAt = (time, record, fields) => ({
  ...record,
  ...fields,
  updatedAt: stamp(time),
});

const [shift, first, second] = workedShift('10:00', 2);

describe('Merge', () => {
  test.each([
    ['older', '14:00', 'local'],
    ['as new', '15:00', 'local'],
    ['newer', '16:00', 'file'],
  ])('of a version that is %s keeps the right one', (_, time, note) => {
    const ledger = ledgerOf(shift, editedAt('15:00', first, {note: 'local'}));
    const incoming = {...first, note: 'file', updatedAt: at(time)};
    expect(exported(merged(ledger, [shift, incoming])).entries).toMatchObject([
      {note},
    ]);
  });

  test('keeps a shift that was retyped beside the original, and flags both', () => {
    const retyped = aShift('10:00', '11:00');
    const flags = flagsOn(merged(ledgerOf(retyped), [shift]));
    expect(byId(flags.map(({record}) => record))).toEqual([shift, retyped]);
  });

  test('of a shift that moved to another month takes the local entries along', () => {
    const moved = editedAt('15:00', shift, {workDate: '2026-05-31'});
    expect(
      totalsOn(merged(ledgerOf(shift, first), [moved]), '2026-05-31').downs,
    ).toBe(1);
  });

  describe('of a second open shift and down', () => {
    const old = aShift('05-10 18:00');
    const oldRecords = [
      old,
      aDown(old, '05-10 18:00', '05-10 18:30'),
      aDown(old, '05-10 18:40'),
    ];
    const current = aShift('10:00');
    const ledger = merged(
      ledgerOf(current, aDown(current, '10:00')),
      oldRecords,
    );

    test('closes the older at its last activity, 1 ms newer', () => {
      expect(exported(ledger).shifts).toEqual([
        editedAt(ms(old.updatedAt) + 1, old, {clockOut: at('05-10 18:40')}),
        current,
      ]);
      expect(jotted(ledger).slice(1)).toEqual([
        '18:40-18:40 table 12',
        '10:00- table 12',
      ]);
    });

    test('lets the real close win later', () => {
      const real = [
        editedAt('05-10 19:00', old, {clockOut: at('05-10 19:00')}),
        editedAt('05-10 19:00', oldRecords[2], {end: at('05-10 19:00')}),
      ];
      expect(recordsIn(merged(ledger, real))).toEqual(
        expect.arrayContaining(real),
      );
    });
  });
});

describe('a down that was deleted and purged', () => {
  const deleted = ledgerOf(
    shift,
    first,
    editedAt('15:00', second, {deleted: true}),
  );
  const ledger = purge(deleted, ms('15:01'));

  test('leaves only its id and the time of deletion', () => {
    expect(ledger['2026-06']).toMatchObject({entries: [first]});
    expect(Object.values(ledger).flatMap(month => month.purged)).toEqual([
      {id: second.id, updatedAt: stamp('15:00')},
    ]);
    expect(JSON.stringify(exported(ledger))).not.toContain(second.id);
    expect(purge(deleted, ms('15:00'))).toBe(deleted);
  });

  test('comes back with Replace or a later edit, and not with Merge', () => {
    const backup = [shift, first, second];
    expect(totalsOn(merged(ledger, backup)).downs).toBe(1);
    expect(totalsOn(merged(replaced(ledger, []), backup)).downs).toBe(1);
    expect(totalsOn(merged(replaced(ledger, backup), [])).downs).toBe(2);
    expect(totalsOn(merged(ledger, [editedAt('16:00', second)])).downs).toBe(2);
  });
});

test('the preview counts what each way would add, change and remove', () => {
  const ledger = ledgerOf(
    shift,
    editedAt('15:00', first, {note: 'local'}),
    second,
  );
  const file = aFile([
    editedAt('15:00', shift, {note: 'file'}),
    first,
    ...workedShift('06-01 10:00', 2),
  ]);
  expect(finished(previewRestore(ledger, file))).toEqual({
    merge: {added: 3, changed: 1, removed: 0},
    replace: {added: 3, changed: 2, removed: 1},
  });
});

describe('settings', () => {
  const local = {...SETTINGS, lastBackupAt: stamp('09:00')};
  const settings = {
    ...SETTINGS,
    theme: 'tournament',
    lastBackupAt: stamp('01:00'),
    backupAtClockOut: true,
    currency: 'EUR',
  };

  test('come from the file on Replace, but for the backup time and switch', () => {
    expect(replacedSettings(local, settings)).toStrictEqual({
      ...local,
      theme: 'tournament',
      currency: 'EUR',
    });
  });

  test('stay on Merge, though amounts bring their currency', () => {
    expect(mergedSettings(local, aFile([shift], {settings}))).toEqual(local);
    expect(
      mergedSettings(local, aFile([{...shift, tips: 1}], {settings})),
    ).toEqual({...local, currency: 'EUR'});
  });
});

test('export then Replace gives the same records, whatever was there', () => {
  fc.assert(
    fc.property(anyHistory, anyHistory, (records, others) => {
      const file = readExport(JSON.stringify(exported(ledgerOf(records))));
      const restored = finished(
        restoredLedger(ledgerOf(others), file, 'replace'),
      );
      expect(recordsIn(restored)).toEqual(byId(records));
    }),
    runs(100),
  );
});

test('a second Merge changes nothing', () => {
  const versions = [
    () => [],
    record => record,
    record => editedAt('12-30 10:00', record),
    record => editedAt('12-31 10:00', record, {deleted: true}),
  ];
  const anyVersions = fc.array(fc.nat(versions.length - 1), {minLength: 1});
  const varied = (records, picks) =>
    records.flatMap((record, index) =>
      versions[picks[index % picks.length]](record),
    );
  fc.assert(
    fc.property(
      anyHistory,
      anyHistory,
      anyVersions,
      anyVersions,
      (common, own, here, there) => {
        const incoming = varied(common, there);
        const once = merged(ledgerOf(varied(common, here), own), incoming);
        expect(recordsIn(merged(once, incoming))).toEqual(recordsIn(once));
        expect(finished(previewRestore(once, aFile(incoming))).merge).toEqual({
          added: 0,
          changed: 0,
          removed: 0,
        });
      },
    ),
    runs(100),
  );
});
