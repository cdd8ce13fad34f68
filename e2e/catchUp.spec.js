import {at} from '../test/records';
import {expect, test} from './support/fixtures';
import {THREE_DOWN_DAY} from './support/threeDownDay';

test('Catch up trims the open down and leaves the last slot open', async ({
  app,
}) => {
  await app.launchApp('15:00');
  await app.tapButton('Clock In');
  await app.startDown('412');
  await app.setTime('16:35');
  await app.tapButton('Catch up now');
  await app.tapButton('Next · 413');
  await app.tapButton('Still · 413');
  await app.tapButton('Break');
  await app.saveForm();

  expect((await app.exportRecords()).entries).toMatchObject([
    {tableLabel: '412', start: at('15:00'), end: at('15:30')},
    {tableLabel: '413', downType: 'table', end: at('16:00'), backfilled: true},
    {tableLabel: '413', downType: 'still', end: at('16:30'), backfilled: true},
    {kind: 'break', start: at('16:30'), end: null},
  ]);
});

test.describe('with two slots added in a gap from 15:00', () => {
  test.beforeEach(async ({app}) => {
    await app.launchApp('20:00');
    await app.importRecords(THREE_DOWN_DAY);
    await app.openDay();
    await app.tapButton('Catch up');
    await app.tapButton('Next · 14');
    await app.tapButton('Break');
  });

  test('moving a boundary resizes both slots', async ({app}) => {
    await app.tapButton(/^Table 14/);
    await app.setDateTime('End', '15:40');
    await app.tapButton('Done');
    await app.saveForm();

    await app.expectValues({
      'total-dealing-minutes': '130',
      'total-break-minutes': '20',
    });
  });

  test('a removed slot is not saved', async ({app}) => {
    await app.tapButton(/^Table 14/);
    await app.tapButton('Remove');
    await app.saveForm();

    await app.expectValues({'total-downs': '3', 'total-break-minutes': '30'});
  });

  test('the slot buttons are disabled once the gap is full', async ({app}) => {
    await app.tapButton('Next · 15');

    await expect(app.getButton('Next · 16')).toBeDisabled();
  });
});
