import twoDays from '../test/samples/two-days.json';
import {expect, test} from './support/fixtures';
import {THREE_DOWN_DAY} from './support/threeDownDay';

test.beforeEach(({app}) => app.launchApp('20:00'));

test('a file with only the basic fields restores', async ({app}) => {
  await app.importRecords(twoDays);
  await app.tapButton('History');

  await expect(app.getByTestId(/^day-/)).toHaveText([
    /15 downs · 10.33 h/,
    /15 downs · 10.38 h/,
  ]);
});

test('Export all shares every record', async ({app}) => {
  await app.importRecords(twoDays);

  expect(await app.exportRecords()).toMatchObject({
    schemaVersion: 1,
    shifts: twoDays.shifts,
    entries: twoDays.entries,
  });
});

test.describe('with one day of records', () => {
  test.beforeEach(({app}) => app.importRecords(THREE_DOWN_DAY));

  test('a range export omits days outside the range', async ({app}) => {
    await app.openBackupScreen();
    await app.toggleSwitch('Choose a date range');
    await app.getField('To').fill('2026-06-11');
    const {text} = await app.shareFile('Export date range');

    expect(JSON.parse(text)).toMatchObject({shifts: [], entries: []});
  });

  test('Share Day lists each down as text', async ({app}) => {
    await app.openDay();
    await app.tapButton('Share Day');
    const {text} = await app.shareFile('As text');

    expect(text.split('\n').slice(-3)).toEqual([
      '1. 2:00 PM – 2:30 PM · Table 12',
      '2. 2:30 PM – 3:00 PM · Table 13',
      '3. 4:30 PM – 5:00 PM · Table 20',
    ]);
  });

  test('Export CSV shares one row per entry', async ({app}) => {
    await app.openBackupScreen();
    const {text} = await app.shareFile('Export CSV');

    expect(text.trim().split('\r\n').slice(1)).toEqual([
      '2026-06-12,down,table,12,,,,2026-06-12 14:00:00,2026-06-12 14:30:00,30,false,',
      '2026-06-12,down,table,13,,,,2026-06-12 14:30:00,2026-06-12 15:00:00,30,false,',
      '2026-06-12,down,table,20,,,,2026-06-12 16:30:00,2026-06-12 17:00:00,30,false,',
    ]);
  });

  test('the preview counts the changes of each restore mode', async ({app}) => {
    await app.openBackupScreen();
    await app.pickRestoreFile(JSON.stringify({...THREE_DOWN_DAY, entries: []}));

    await app.expectValues({
      'merge-effect': 'Adds 0 · changes 0 · removes 0',
      'replace-effect': 'Adds 0 · changes 0 · removes 3',
    });
  });

  test('Undo reverts a Replace', async ({app}) => {
    await app.importRecords(twoDays);
    await app.openBackupScreen();
    await app.tapButton('Undo');
    await app.expectText('Restore undone');
    await app.navigateHome();

    expect((await app.exportRecords()).entries).toEqual(THREE_DOWN_DAY.entries);
  });

  test('a newer schemaVersion is rejected with its number', async ({app}) => {
    await app.openBackupScreen();
    await app.pickRestoreFile(JSON.stringify({...twoDays, schemaVersion: 2}));

    await app.expectText('a newer version of Downbook (schemaVersion 2)');
  });
});
