import {backupsToThin, isBackupDue} from '../../src/domain/backups';
import {workedDays} from '../../test/histories';
import {ledgerOf} from '../../test/ledgers';
import {stamp} from '../../test/records';

const backupOn = (date, fields) => ({
  id: date,
  createdAt: stamp(`${date} 12:00`),
  recordCount: 100,
  mine: true,
  uploaded: true,
  ...fields,
});

describe('thinning', () => {
  const newestTen = Array.from({length: 10}, (_, index) =>
    backupOn(`06-${20 - index}`),
  );
  const thinned = (backups, justMade = newestTen[0]) =>
    backupsToThin(backups, justMade).map(({id}) => id);

  test('keeps the newest ten and one for each month', () => {
    const older = ['06-02', '05-30', '05-12', '05-01', '04-07'].map(date =>
      backupOn(date),
    );
    expect(thinned([...older, ...newestTen])).toEqual([
      '06-02',
      '05-12',
      '05-01',
    ]);
  });

  test.each([
    ['from another installation', {mine: false}],
    ['with more records than the newest', {recordCount: 101}],
  ])('spares a backup %s', (_, fields) => {
    expect(thinned([...newestTen, backupOn('06-02', fields)])).toEqual([]);
  });

  test('spares the backup just made under a clock that went back', () => {
    const justMade = backupOn('06-01');
    expect(thinned([...newestTen, justMade], justMade)).toEqual([]);
  });

  test('gives up no backup for ones that never reached iCloud', () => {
    const stuck = newestTen
      .slice(1)
      .map(backup => ({...backup, uploaded: false}));
    const older = [
      backupOn('06-02'),
      backupOn('05-30', {uploaded: false}),
      backupOn('05-12'),
    ];
    expect(thinned([newestTen[0], ...stuck, ...older])).toEqual([]);
  });
});

test('the reminder is due once 14 days of records are in no backup', () => {
  expect(isBackupDue(ledgerOf(workedDays(13, 1)), null)).toBe(false);
  const fortnight = ledgerOf(workedDays(14, 1));
  expect(isBackupDue(fortnight, null)).toBe(true);
  expect(isBackupDue(fortnight, stamp('05-29 09:00'))).toBe(true);
  expect(isBackupDue(fortnight, stamp('05-29 23:00'))).toBe(false);
});
