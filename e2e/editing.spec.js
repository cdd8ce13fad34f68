import {sampleFile} from '../dev/sampleData';
import {ms} from '../test/records';
import {expect, test} from './support/fixtures';
import {THREE_DOWN_DAY} from './support/threeDownDay';

async function submitBackfill(app, start, end) {
  await app.tapButton('Backfill');
  await app.setDateTime('Start', start);
  await app.setDateTime('End', end);
  await app.getField('Table').fill('44');
  await app.tapButton('Save');
}

async function deleteFirstEntry(app) {
  await app.swipeLeft(app.getEntryRows().first());
  await app.tapButton('Delete');
  await app.expectText('Delete this entry?');
  await app.tapButton('Delete');
}

test.beforeEach(({app}) => app.launchApp('20:00'));

test('History jumps to a month', async ({app}) => {
  await app.importRecords(sampleFile({shifts: 300, seed: 1, now: ms('20:00')}));
  await app.tapButton('History');
  await app.tapButton('Jump to month');
  await app.selectOption('2025');
  await app.selectOption('Jul 2025');

  await expect(app.getByTestId(/^day-2025-07/).first()).toBeInViewport();
});

test('a backfill outside any shift offers to create one', async ({app}) => {
  await submitBackfill(app, '06-05 14:00', '06-05 14:30');
  await app.tapButton(/^Create shift/);
  await app.expectValues({'total-downs': '1'});
  await app.navigateHome();
  await app.tapButton('History');

  await expect(app.getByTestId('day-2026-06-05')).toContainText('1 down');
});

test.describe('on a day with three downs', () => {
  test.beforeEach(({app}) => app.importRecords(THREE_DOWN_DAY));

  test('an overlapping backfill shows the conflict', async ({app}) => {
    await submitBackfill(app, '14:15', '14:45');

    await app.expectText('Overlaps Table 12, 2:00 PM – 2:30 PM.');
  });

  test('a rejected backfill keeps the field values', async ({app}) => {
    await submitBackfill(app, '21:00', '21:30');

    await app.expectText('This time is in the future.');
    await expect(app.getField('Table')).toHaveValue('44');
  });

  test('a backfill past the clock-out extends the shift', async ({app}) => {
    await submitBackfill(app, '17:00', '17:30');
    await app.tapButton(/^Extend shift/);

    await app.expectValues({'total-downs': '4', 'total-hours': '3.50'});
  });

  test('leaving a form with unsaved changes asks first', async ({app}) => {
    await app.tapButton('Backfill');
    await app.getField('Note').fill('Late push');
    await app.tapBackButton();
    await app.tapButton('Keep editing');

    await expect(app.getField('Note')).toHaveValue('Late push');
  });

  test('a gap opens the form with its times', async ({app}) => {
    await app.openDay();
    await app.tapButton(/^Gap of 90 min/);

    await expect(app.getField('Start')).toHaveValue('2026-06-12T15:00');
    await expect(app.getField('End')).toHaveValue('2026-06-12T16:30');
  });

  test('editing an entry updates the totals', async ({app}) => {
    await app.openDay();
    await app.tapElement(app.getEntryRows().nth(1));
    await app.setDateTime('End', '15:10');
    await app.saveForm();

    await app.expectValues({'total-dealing-minutes': '100'});
  });

  test('swipe-deleting an entry updates the total', async ({app}) => {
    await app.openDay();
    await deleteFirstEntry(app);

    await app.expectValues({'total-downs': '2'});
  });

  test('a deleted entry is absent from the export', async ({app}) => {
    await app.openDay();
    await deleteFirstEntry(app);
    await app.navigateHome();

    const {entries} = await app.exportRecords();
    expect(entries).toEqual(THREE_DOWN_DAY.entries.slice(1));
  });

  test('Undo restores a deleted entry', async ({app}) => {
    await app.openDay();
    await deleteFirstEntry(app);
    await app.tapButton('Undo');

    await app.expectValues({'total-downs': '3'});
  });

  test('a shift edit that excludes an entry names it', async ({app}) => {
    await app.openDay();
    await app.tapButton('Edit Shift');
    await app.setDateTime('End', '16:00');
    await app.tapButton('Save');

    await app.expectText(
      'Table 20, 4:30 PM – 5:00 PM: Lies outside its shift.',
    );
  });

  test('deleting a shift deletes its entries', async ({app}) => {
    await app.openDay();
    await app.tapButton('Edit Shift');
    await app.tapButton('Delete shift');
    await app.expectText('Delete this shift and its 3 entries?');
    await app.tapButton('Delete');

    await app.expectText('Nothing on this day');
  });
});
