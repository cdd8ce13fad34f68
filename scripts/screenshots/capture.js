// Writes the README's screenshots to docs/screenshots.
import {sampleFile} from '../../dev/sampleData';
import {test} from '../../e2e/support/fixtures';
import {fillPayCheck, PAY_PERIOD} from '../../e2e/support/payPeriod';
import {ms} from '../../test/records';

async function saveScreenshot(page, name) {
  await page.evaluate(() => window.document.activeElement.blur());
  await page.screenshot({path: `docs/screenshots/${name}.png`});
}

test('Home in both themes', async ({app, page}) => {
  const buttonsByTime = {
    '15:30': 'Next · 413',
    '16:00': 'Still · 413',
    '16:30': 'Break',
    '17:00': 'Next · 414',
    '17:30': 'Next · 415',
    '18:00': 'Next · 416',
  };
  await app.launchApp('15:00');
  await app.tapButton('Clock In');
  await app.startDown('412');
  for (const [time, buttonName] of Object.entries(buttonsByTime)) {
    await app.setTime(time);
    await app.tapButton(buttonName);
  }
  await app.setTime('18:19');

  for (const theme of ['Standard', 'Tournament']) {
    await app.tapButton('Settings');
    await app.selectOption(theme);
    await app.navigateBack();
    await saveScreenshot(page, `home-${theme.toLowerCase()}`);
  }
});

test('Day Detail', async ({app, page}) => {
  await app.launchApp('15:00');
  await app.importRecords(sampleFile({shifts: 5, seed: 3, now: ms('15:00')}));
  await app.openDay('2026-06-10');
  await saveScreenshot(page, 'day');
});

test('Pay check', async ({app, page}) => {
  await app.launchApp('06-15 12:00');
  await app.importRecords(PAY_PERIOD);
  await app.tapButton('Totals');
  await app.selectOption('Month');
  await fillPayCheck(app);
  await app.getText('Jun 1 – Jun 30').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'pay-check');
});
