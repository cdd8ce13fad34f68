import {expect, test} from './support/fixtures';
import {fillPayCheck, PAY_PERIOD} from './support/payPeriod';
import {reinstallApp} from './support/previewPanel';

async function openMonthTotals(app) {
  await app.tapButton('Totals');
  await app.selectOption('Month');
}

test.beforeEach(async ({app}) => {
  await app.launchApp('06-15 12:00');
  await app.importRecords(PAY_PERIOD);
  await openMonthTotals(app);
});

test('Totals sums the month', async ({app}) => {
  await app.expectValues({'period-downs': '153', 'period-hours': '96.50'});
});

test('Previous period shows the previous week', async ({app}) => {
  await app.selectOption('Week');
  await app.tapButton('Previous period');

  await app.expectText('Jun 7 – Jun 13, 2026');
  await app.expectValues({'period-hours': '47.50'});
});

test('a chart bar opens its day', async ({app}) => {
  await app.tapElement(app.getByTestId('bar-2026-06-04'));

  await app.expectValues({'total-downs': '18'});
});

test('tips entered in Day Detail appear in Totals', async ({app}) => {
  await app.tapElement(app.getByTestId('bar-2026-06-04'));
  await app.tapButton('Add tips');
  await app.getField('Tips').fill('184,50');
  await app.getField('Tip-out').fill('20');
  await app.saveForm();
  await app.navigateBack();

  await app.expectText('$164.50');
});

test('a pay check without rates is pending', async ({app}) => {
  await app.tapButton(/^Pay check/);

  await app.expectValues({'pay-earned': 'pending'});
});

test('a pay check shows the earnings and the difference', async ({app}) => {
  await fillPayCheck(app);

  await app.expectValues({'pay-earned': '$3,611.25'});
  await app.expectText('3 downs short, $45.00');
});

test('the statement includes the saved pay check', async ({app}) => {
  await fillPayCheck(app);
  await app.saveForm();
  const {text} = await app.shareFile('Share statement');

  expect(text).toContain('Earned: $3,611.25\n3 downs short, $45.00');
});

test('the statement lists every down', async ({app}) => {
  const {text} = await app.shareFile('Share statement');

  expect(text.match(/^\d+\. .* \d+ · Event 12$/gm)).toHaveLength(153);
});

test('a pay check survives export and Replace', async ({app}) => {
  await fillPayCheck(app);
  await app.saveForm();
  await app.navigateHome();
  const exportFile = await app.exportRecords();
  await reinstallApp(app.page);
  await app.importRecords(exportFile);
  await openMonthTotals(app);

  await app.expectText('$3,611.25 · 3 downs short, $45.00');
});
