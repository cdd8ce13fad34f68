import {MINUTE, ms} from '../test/records';
import {expect, test} from './support/fixtures';

/** 15:00 to 03:00 in 30-minute slots. A string is a button name, and an object is typed in. */
const REFERENCE_SHIFT = [
  [{table: '412'}, 'Next · 413', 'Next · 414', 'Break'],
  ['Next · 415', 'Next · 416', 'Next · 417', 'Break'],
  [{table: '88', game: 'HORSE'}, 'Next · 89', 'Next · 90', 'Break'],
  ['Next · 91', 'Still · 91', 'Next · 92', 'Break'],
  [{table: '230'}, 'Next · 231', 'Next · 232', 'Break'],
  ['Next · 233', 'Still · 233', 'Still · 233', 'Break'],
].flat();

async function enterSlot(app, slot, sheetButtonName) {
  if (typeof slot === 'string') {
    await app.tapButton(slot);
  } else {
    await app.tapButton(sheetButtonName);
    await app.confirmDown(slot.table, slot.game);
  }
}

async function expectReferenceTotals(app) {
  await app.expectValues({
    'total-downs': '18',
    'total-break-minutes': '180',
    'total-hours': '12.00',
  });
  await app.expectText(/^10 Table$/);
  await app.expectText(/^5 Mix$/);
  await app.expectText(/^3 Still$/);
}

test('the reference shift takes at most 45 taps live', async ({app}) => {
  await app.launchApp('15:00');
  await app.tapButton('Clock In');
  for (const [index, slot] of REFERENCE_SHIFT.entries()) {
    await app.setTime(ms('15:00') + index * 30 * MINUTE);
    await enterSlot(app, slot, 'Start Down');
  }
  await app.setTime('06-13 03:00');
  await app.tapButton('End Break');
  await app.tapButton('Clock Out');

  expect(app.tapCount).toBeLessThanOrEqual(45);
  await app.openDay();
  await expectReferenceTotals(app);
});

test('the reference shift takes at most 55 taps afterwards', async ({app}) => {
  await app.launchApp('06-13 11:00');
  await app.tapButton('Catch up');
  await app.setDateTime('Start', '15:00');
  for (const slot of REFERENCE_SHIFT) {
    await enterSlot(app, slot, 'Another table');
  }
  await app.saveForm();

  expect(app.tapCount).toBeLessThanOrEqual(55);
  await expectReferenceTotals(app);
});
