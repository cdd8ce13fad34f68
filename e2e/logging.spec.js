import {expect, test} from './support/fixtures';

test.describe('off shift', () => {
  test.beforeEach(({app}) => app.launchApp('15:00'));

  test('a fresh install shows the empty state', async ({app}) => {
    await app.expectText('No shift today. Tap Clock In.');
  });

  test('the down and break buttons are disabled', async ({app}) => {
    for (const name of ['Start Down', 'End Down', 'Break', 'Still', 'Next']) {
      await expect(app.getButton(name)).toBeDisabled();
    }
  });

  test('Clock In starts a shift at zero', async ({app}) => {
    await app.tapButton('Clock In');

    await app.expectValues({
      'clock-state': 'On shift',
      'live-hours': '0.00',
      'today-downs': '0',
    });
  });

  test('a double tap on Clock In opens one shift', async ({app}) => {
    await app.getButton('Clock In').dblclick();

    const {shifts} = await app.exportRecords();
    expect(shifts).toMatchObject([{clockOut: null}]);
  });
});

test.describe('with a down open at table 12 since 15:00', () => {
  test.beforeEach(async ({app}) => {
    await app.launchApp('15:00');
    await app.tapButton('Clock In');
    await app.startDown('12');
    await app.setTime('15:20');
  });

  test('the hours and the time to the push follow the clock', async ({app}) => {
    await app.expectValues({'live-hours': '0.33'});
    await app.expectText('10:00 to push');
  });

  test('Still closes the down and copies its table', async ({app}) => {
    await app.tapButton('Still · 12');

    await app.expectValues({'today-downs': '2'});
    expect((await app.exportRecords()).entries).toMatchObject([
      {downType: 'table', end: '2026-06-12T15:20:00-07:00'},
      {downType: 'still', tableLabel: '12', end: null},
    ]);
  });

  test('a double tap on Still adds one down', async ({app}) => {
    await app.getByTestId('quick-still').dblclick();

    expect((await app.exportRecords()).entries).toHaveLength(2);
  });

  test('Break closes the down', async ({app}) => {
    await app.tapButton('Break');
    await app.tapButton('Close');

    await app.expectValues({'clock-state': 'On break'});
    expect((await app.exportRecords()).entries).toMatchObject([
      {kind: 'down', end: '2026-06-12T15:20:00-07:00'},
      {kind: 'break', end: null},
    ]);
  });

  test('a double tap on Break leaves one break running', async ({app}) => {
    await app.getButton('Break').dblclick();
    await app.tapButton('Close');

    expect((await app.exportRecords()).entries).toMatchObject([
      {kind: 'down'},
      {kind: 'break', end: null},
    ]);
  });

  test('End Break adds the break minutes to Day Detail', async ({app}) => {
    await app.tapButton('Break');
    await app.setTime('15:45');
    await app.tapButton('End Break');
    await app.openDay();

    await app.expectValues({'total-break-minutes': '25'});
  });

  test('Clock Out closes the down at the clock-out time', async ({app}) => {
    await app.tapButton('Clock Out');

    expect(await app.exportRecords()).toMatchObject({
      shifts: [{clockOut: '2026-06-12T15:20:00-07:00'}],
      entries: [{end: '2026-06-12T15:20:00-07:00'}],
    });
  });

  test('Clock Out stops the hours', async ({app}) => {
    await app.tapButton('Clock Out');
    await app.setTime('17:00');

    await app.expectValues({'clock-state': 'Off', 'live-hours': '0.33'});
  });

  test('undoing Clock Out reopens the shift and its down', async ({app}) => {
    await app.tapButton('Clock Out');
    await app.tapButton('Undo');

    expect(await app.exportRecords()).toMatchObject({
      shifts: [{clockOut: null}],
      entries: [{end: null}],
    });
  });

  test('Tapped late moves the boundary between two downs', async ({app}) => {
    await app.tapButton('Next · 13');
    await app.tapButton('Tapped late');
    await app.tapButton(/^5 min earlier/);

    expect((await app.exportRecords()).entries).toMatchObject([
      {tableLabel: '12', end: '2026-06-12T15:15:00-07:00'},
      {tableLabel: '13', start: '2026-06-12T15:15:00-07:00'},
    ]);
  });

  test('a reminder appears after twice the default length', async ({app}) => {
    await app.setTime('16:00');
    await expect(app.getText('Down still running?')).toBeHidden();

    await app.setTime('16:01');
    await app.expectText('Down still running?');
  });

  test('a late Clock Out suggests the end of the last down', async ({app}) => {
    await app.setTime('06-15 12:00');
    await app.tapButton('Clock Out');
    await app.saveForm();
    await app.openDay();

    await app.expectValues({
      'total-hours': '0.50',
      'total-dealing-minutes': '30',
    });
  });

  test('the down is still open after a restart', async ({app}) => {
    await app.restartApp();

    await app.expectText('10:00 to push');
  });
});

test('a shift logged offline survives a restart', async ({app, context}) => {
  await app.launchApp('15:00');
  await app.page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await app.tapButton('Clock In');
  await app.startDown('12');
  await app.setTime('15:30');
  await app.tapButton('Still · 12');
  await app.setTime('16:00');
  await app.startDown('14', 'HORSE');
  await app.setTime('16:30');
  await app.tapButton('Clock Out');
  // The reload fetches the app from the preview server.
  await context.setOffline(false);
  await app.restartApp();

  await app.expectValues({'live-hours': '1.50', 'today-downs': '3'});
});

test.describe('a shift that crosses midnight', () => {
  test.beforeEach(async ({app}) => {
    await app.launchApp('19:00');
    await app.tapButton('Clock In');
    await app.setTime('23:15');
    await app.startDown('7');
    await app.setTime('23:45');
    await app.tapButton('Next · 8');
    await app.setTime('06-13 00:15');
    await app.tapButton('Next · 9');
  });

  test("shows today's downs and the shift's downs", async ({app}) => {
    await app.setTime('06-13 00:45');

    await app.expectValues({
      'live-hours': '5.75',
      'today-downs': '1',
      'shift-downs': '3',
    });
  });

  test('is one History row', async ({app}) => {
    await app.setTime('06-13 03:30');
    await app.tapButton('Clock Out');
    await app.tapButton('History');

    await expect(app.getByTestId(/^day-/)).toContainText([
      /Jun 12.*3 downs · 8.50 h/,
    ]);
    await expect(app.getByTestId(/^day-/)).toHaveCount(1);
  });
});
