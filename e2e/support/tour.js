const {sampleFile} = require('../../dev/sampleData');
const {expect} = require('./dealer');

const LONG_TABLE = 'FEATURE-TABLE-NO-119';

async function emptyApp(dealer, stop) {
  await stop('home-empty');
  await dealer.tap('Totals');
  await stop('totals-empty');
  await dealer.back();
  await dealer.tap('History');
  await stop('history-empty');
  await dealer.tap('Restore a backup');
  await stop('restore-empty');
  await dealer.pickFile('{"schemaVersion": 1, "shifts": [');
  await expect(dealer.text('cut short')).toBeVisible();
  await stop('restore-refused');
  await dealer.tap('OK');
}

async function restoring(dealer, stop, theme) {
  const file = sampleFile({
    shifts: 40,
    seed: 7,
    now: Date.parse('2026-06-13T12:00'),
  });
  // One day to review, and a gap in it.
  file.entries.at(-17).end = file.entries.at(-16).end;
  file.entries.splice(-19, 1);
  await dealer.pickFile({...file, settings: {...file.settings, theme}});
  await expect(dealer.button('Replace')).toBeVisible();
  await stop('restore-preview');
  await dealer.tap('Replace');
  await expect(dealer.button('Undo')).toBeVisible();
  await dealer.back();
}

async function reviewing(dealer, stop) {
  await stop('history');
  await dealer.tap('Jump to month');
  await stop('history-jump');
  await dealer.tap('Close');
  await dealer.tap('Add a missed shift');
  await stop('history-add');
  await dealer.tap('Cancel');
  await dealer.tap(dealer.id('day-2026-06-10'));
  await stop('day');
  await dealer.back();
  await dealer.tap(dealer.id('day-2026-06-11'));
  await dealer
    .id(/^entry-/)
    .nth(2)
    .scrollIntoViewIfNeeded();
  await dealer.swipeLeft(dealer.id(/^entry-/).nth(1));
  await stop('day-swiped');
  await dealer.tap('Delete');
  await stop('delete-entry');
  await dealer.tap('Cancel');
  await dealer.tap('Share Day');
  await stop('share-day');
  await dealer.share('As text');
  await dealer.tap(dealer.id(/^entry-/).first());
  await dealer.pick('End', '06-11 22:00');
  await dealer.tap('Save');
  await stop('entry-refused');
  await dealer.back();
  await stop('discard');
  await dealer.tap('Discard');
  await dealer.tap('Edit Shift');
  await stop('shift');
  await dealer.back();
  await dealer.tap(/tips/i);
  await dealer.field('Tips').fill('1,234');
  await stop('tips');
  await dealer.field('Tips').fill('184');
  await dealer.tap('Save');
  await dealer.back();
  await dealer.back();
}

async function checkingPay(dealer, stop) {
  await dealer.tap('Totals');
  await stop('totals');
  await dealer.button('Export CSV').scrollIntoViewIfNeeded();
  await stop('totals-chart');
  await dealer.share('Export CSV');
  await dealer.choose('Pay period');
  await dealer.tap('Set your pay period');
  await stop('pay-period');
  await dealer.tap('Save');
  await dealer.tap(/^Pay check/);
  await dealer.field('Hourly rate').fill('12.50');
  await dealer.page.getByLabel('Rate per down').first().fill('15');
  await dealer.page.getByLabel('Downs on stub').first().fill('4');
  await stop('pay-check');
  await dealer.tap('Save');
  await dealer.share('Share statement');
  await dealer.choose('Range');
  await stop('totals-range');
  await dealer.back();
}

async function logging(dealer, stop) {
  await dealer.tap('Clock In');
  await stop('home-clocked-in');
  await dealer.tap('Start Down');
  await dealer.typeTable('412');
  await stop('start-down');
  await dealer.choose('Mix');
  await stop('start-mix');
  await dealer.choose('Table');
  await dealer.tap('Confirm');
  await dealer.at('22:12');
  await stop('home-long-down');
  await dealer.tap('Catch up now');
  for (const button of [
    /^Next/,
    /^Still · /,
    'Break',
    /^Next/,
    /^Next/,
    /^Next/,
  ]) {
    await dealer.tap(button);
  }
  await stop('catch-up');
  await dealer.tap(/^Table 414/);
  await stop('catch-up-slot');
  await dealer.tap('Done');
  await dealer.tap('Save');
  await stop('home');
  await dealer.tap('Tapped late');
  await stop('tapped-late');
  await dealer.tap('Close');
  await dealer.tap('Break');
  await dealer.at('22:20');
  await stop('break');
  await dealer.at('06-13 00:05');
  await dealer.startDown(LONG_TABLE, 'HORSE');
  await stop('home-overnight');
  await dealer.at('06-13 14:00');
  await stop('home-forgotten');
  await dealer.tap('Clock Out');
  await stop('real-end');
  await dealer.tap('Save');
  await stop('home-summary');
  await dealer.tap('Catch up');
  await stop('catch-up-day');
  await dealer.back();
}

async function settingUp(dealer, stop) {
  await dealer.tap('Settings');
  await stop('settings');
  await dealer.tap(/^Currency/);
  await stop('currency');
  await dealer.tap('Close');
  await dealer.tap(/^About/);
  await stop('about');
  await dealer.tap(/^Licenses/);
  await dealer.tap(/^Barlow/);
  await stop('licences');
  await dealer.back();
  await dealer.back();
  await dealer.tap('Export & Backup');
  await dealer.share('Export all');
  await dealer.tap('Back Up to iCloud');
  await expect(dealer.text('Backed up to iCloud')).toBeVisible();
  await stop('backup');
  await dealer.setCloud('signed out');
  await expect(dealer.text('Sign in to iCloud')).toBeVisible();
  await stop('backup-signed-out');
}

/** Uses every feature, and calls `atStop` on each screen, sheet and dialog once it is at rest. */
async function tour(dealer, theme, atStop) {
  const stop = async name => {
    await dealer.page.waitForTimeout(700);
    await atStop(name);
  };
  await dealer.open('19:00');
  await dealer.tap('Settings');
  await dealer.choose(new RegExp(`^${theme}`, 'i'));
  await dealer.back();
  for (const leg of [
    emptyApp,
    restoring,
    reviewing,
    checkingPay,
    logging,
    settingUp,
  ]) {
    await leg(dealer, stop, theme);
  }
}

module.exports = {tour, LONG_TABLE};
