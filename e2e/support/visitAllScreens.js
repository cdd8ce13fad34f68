import {expect} from '@playwright/test';
import {sampleFile} from '../../dev/sampleData';
import {ms} from '../../test/records';
import {setCloudState} from './previewPanel';

/** 20 characters, the maximum length of `tableLabel`. */
export const LONGEST_TABLE_LABEL = 'FEATURE-TABLE-NO-119';

/** A closed sheet unmounts after 600 ms. */
const ANIMATION_MS = 700;

async function visitEmptyScreens(app, checkScreen) {
  await checkScreen('home-empty');
  await app.tapButton('Totals');
  await checkScreen('totals-empty');
  await app.navigateBack();
  await app.tapButton('History');
  await checkScreen('history-empty');
  await app.tapButton('Restore a backup');
  await checkScreen('restore-empty');
  await app.pickRestoreFile('{"schemaVersion": 1, "shifts": [');
  await app.expectText('cut short');
  await checkScreen('restore-error');
  await app.tapButton('OK');
}

async function visitRestoreScreens(app, checkScreen, theme) {
  const file = sampleFile({shifts: 40, seed: 7, now: ms('06-13 12:00')});
  file.settings.theme = theme;
  // Gives the last shift one overlap and one gap.
  file.entries.at(-17).end = file.entries.at(-16).end;
  file.entries.splice(-19, 1);
  await app.pickRestoreFile(JSON.stringify(file));
  await expect(app.getButton('Replace')).toBeVisible();
  await checkScreen('restore-preview');
  await app.confirmRestore('Replace');
  await app.navigateBack();
}

async function visitHistoryScreens(app, checkScreen) {
  await checkScreen('history');
  await app.tapButton('Jump to month');
  await checkScreen('history-jump');
  await app.tapButton('Close');
  await app.tapButton('Add a missed shift');
  await checkScreen('history-add');
  await app.tapButton('Cancel');
  await app.tapElement(app.getByTestId('day-2026-06-10'));
  await checkScreen('day');
  await app.navigateBack();
  await app.tapElement(app.getByTestId('day-2026-06-11'));
  await app.getEntryRows().nth(2).scrollIntoViewIfNeeded();
  await app.swipeLeft(app.getEntryRows().nth(1));
  await checkScreen('day-swiped');
  await app.tapButton('Delete');
  await checkScreen('delete-entry');
  await app.tapButton('Cancel');
  await app.tapButton('Share Day');
  await checkScreen('share-day');
  await app.shareFile('As text');
}

async function visitEditScreens(app, checkScreen) {
  await app.tapElement(app.getEntryRows().first());
  await app.setDateTime('End', '06-11 22:00');
  await app.tapButton('Save');
  await checkScreen('entry-error');
  await app.tapBackButton();
  await checkScreen('discard');
  await app.tapButton('Discard');
  await app.tapButton('Edit Shift');
  await checkScreen('shift');
  await app.navigateBack();
  await app.tapButton(/tips/i);
  await app.getField('Tips').fill('1,234');
  await checkScreen('tips');
  await app.getField('Tips').fill('184');
  await app.saveForm();
  await app.navigateHome();
}

async function visitPayScreens(app, checkScreen) {
  await app.tapButton('Totals');
  await checkScreen('totals');
  await app.getButton('Share statement').scrollIntoViewIfNeeded();
  await checkScreen('totals-chart');
  await app.shareFile('Export CSV');
  await app.selectOption('Pay period');
  await app.tapButton('Set your pay period');
  await checkScreen('pay-period');
  await app.saveForm();
  await app.tapButton(/^Pay check/);
  await app.getField('Hourly rate').fill('12.50');
  await app.page.getByLabel('Rate per down').first().fill('15');
  await app.page.getByLabel('Downs on stub').first().fill('4');
  await checkScreen('pay-check');
  await app.saveForm();
  await app.shareFile('Share statement');
  await app.selectOption('Range');
  await checkScreen('totals-range');
  await app.navigateBack();
}

async function visitLoggingScreens(app, checkScreen) {
  await app.tapButton('Clock In');
  await checkScreen('home-clocked-in');
  await app.tapButton('Start Down');
  await app.typeTable('412');
  await checkScreen('start-down');
  await app.selectOption('Mix');
  await checkScreen('start-mix');
  await app.selectOption('Table');
  await app.tapButton('Confirm');
  await app.setTime('22:12');
  await checkScreen('home-long-down');
  await app.tapButton('Catch up now');
  for (const name of [
    /^Next/,
    /^Still ·/,
    'Break',
    /^Next/,
    /^Next/,
    /^Next/,
  ]) {
    await app.tapButton(name);
  }
  await checkScreen('catch-up');
  await app.tapButton(/^Table 414/);
  await checkScreen('catch-up-slot');
  await app.tapButton('Done');
  await app.saveForm();
  await checkScreen('home');
  await app.tapButton('Tapped late');
  await checkScreen('tapped-late');
  await app.tapButton('Close');
  await app.tapButton('Break');
  await app.setTime('22:20');
  await checkScreen('break');
  await app.setTime('06-13 00:05');
  await app.startDown(LONGEST_TABLE_LABEL, 'HORSE');
  await checkScreen('home-overnight');
  await app.setTime('06-13 14:00');
  await checkScreen('home-forgotten');
  await app.tapButton('Clock Out');
  await checkScreen('real-end');
  await app.saveForm();
  await checkScreen('home-summary');
  await app.tapButton('Catch up');
  await checkScreen('catch-up-day');
  await app.navigateBack();
}

async function visitSettingsScreens(app, checkScreen) {
  await app.tapButton('Settings');
  await checkScreen('settings');
  await app.tapButton('Currency');
  await checkScreen('currency');
  await app.tapButton('Close');
  await app.tapButton('About');
  await checkScreen('about');
  await app.tapButton('Licenses');
  await app.tapButton(/^Barlow/);
  await checkScreen('licences');
  await app.navigateHome();
  await app.openBackupScreen();
  await app.shareFile('Export all');
  await app.tapButton('Back Up to iCloud');
  await app.expectText('Backed up to iCloud');
  await checkScreen('backup');
  await setCloudState(app.page, 'signed out');
  await app.expectText('Sign in to iCloud');
  await checkScreen('backup-signed-out');
}

/** Uses every feature in `theme`, and awaits `onScreen(name)` on each screen, sheet and dialog. */
export async function visitAllScreens(app, theme, onScreen) {
  async function checkScreen(name) {
    await app.page.waitForTimeout(ANIMATION_MS);
    await onScreen(name);
  }

  await app.launchApp('19:00');
  await app.tapButton('Settings');
  await app.selectOption(new RegExp(theme, 'i'));
  await app.navigateBack();

  await visitEmptyScreens(app, checkScreen);
  await visitRestoreScreens(app, checkScreen, theme);
  await visitHistoryScreens(app, checkScreen);
  await visitEditScreens(app, checkScreen);
  await visitPayScreens(app, checkScreen);
  await visitLoggingScreens(app, checkScreen);
  await visitSettingsScreens(app, checkScreen);
}
