import {expect, test} from './support/fixtures';
import {reinstallApp, setCloudState} from './support/previewPanel';
import {THREE_DOWN_DAY} from './support/threeDownDay';

async function createBackup(app) {
  await app.tapButton('Back Up to iCloud');
  await app.expectText('Backed up to iCloud');
}

test.beforeEach(async ({app}) => {
  await app.launchApp('20:00');
  await app.importRecords(THREE_DOWN_DAY);
  await app.openBackupScreen();
});

test("the screen shows the last backup's time and record count", async ({
  app,
}) => {
  await createBackup(app);

  await app.expectText('Fri, Jun 12, 2026, 8:00 PM · 4 records');
});

test('Replace after a reinstall restores History', async ({app}) => {
  await createBackup(app);
  await reinstallApp(app.page);
  await app.tapButton('History');
  await app.tapButton('Restore a backup');
  await app.tapElement(app.getByTestId('cloud-backup'));
  await app.confirmRestore('Replace');
  await app.navigateBack();

  await expect(app.getByTestId('day-2026-06-12')).toContainText(
    '3 downs · 3.00 h',
  );
});

test('Merge keeps an entry that was edited after the backup', async ({app}) => {
  await createBackup(app);
  await app.navigateHome();
  await app.openDay();
  await app.tapElement(app.getEntryRows().first());
  await app.getField('Table').fill('99');
  await app.saveForm();
  await app.navigateHome();
  await app.openBackupScreen();
  await app.tapButton('Restore from iCloud');
  await app.tapElement(app.getByTestId('cloud-backup'));
  await app.confirmRestore('Merge');
  await app.navigateHome();

  expect((await app.exportRecords()).entries[0].tableLabel).toBe('99');
});

test('signing out disables the iCloud buttons', async ({app}) => {
  await setCloudState(app.page, 'signed out');

  await app.expectText('Sign in to iCloud in system settings.');
  await expect(app.getButton('Back Up to iCloud')).toBeDisabled();
  await expect(app.getButton('Restore from iCloud')).toBeDisabled();
});

test('a backup queued offline completes after a restart', async ({app}) => {
  await setCloudState(app.page, 'offline');
  await app.tapButton('Back Up to iCloud');
  await app.expectText('Will back up when iCloud is available');
  await setCloudState(app.page, 'available');
  await app.restartApp();

  await app.expectText('Backed up to iCloud');
});

test('a full iCloud account shows an error', async ({app}) => {
  await setCloudState(app.page, 'full');
  await app.tapButton('Back Up to iCloud');

  await app.expectText('Your iCloud storage is full.');
});

test('Clock Out creates a backup when the setting is on', async ({app}) => {
  await app.navigateBack();
  await app.toggleSwitch('Back up at clock-out');
  await app.navigateBack();
  await app.tapButton('Clock In');
  await app.setTime('21:00');
  await app.tapButton('Clock Out');

  await app.expectText('Backed up to iCloud');
});
