import {fireEvent, screen} from '@testing-library/react-native';
import {aDown, aShift, HOUR, ms} from '../../test/records';
import {
  advanceTimers,
  getButton,
  pressButton,
  renderApp,
} from '../../test/renderApp';

jest.useFakeTimers();

async function typeDownLength(text) {
  await pressButton('Settings');
  fireEvent.changeText(screen.getByLabelText(/^Default down length/), text);
  await advanceTimers(100);
}

test('a valid default down length is stored', async () => {
  const {storage} = await renderApp();
  await typeDownLength('40');

  expect(JSON.parse(storage.values.get('settings'))).toEqual({
    defaultDownMinutes: 40,
  });
});

test.each(['4', '121', '7.5', ''])(
  'a default down length of "%s" shows the valid range',
  async text => {
    await renderApp();
    await typeDownLength(text);

    expect(screen.getByText(/from 5 to 120/)).toBeOnTheScreen();
  },
);

test('the default down length sets the time to the push', async () => {
  const shift = aShift('11:00');
  await renderApp({
    records: [shift, aDown(shift, '11:45')],
    settings: {defaultDownMinutes: 40},
  });

  expect(screen.getByText('25:00 to push')).toBeOnTheScreen();
});

test('Export & Backup has no iCloud section without a backupStore', async () => {
  await renderApp({backupStore: null});
  await pressButton('Settings');
  await pressButton('Export & Backup');

  expect(getButton('Restore from file')).toBeOnTheScreen();
  expect(screen.queryByText(/iCloud/)).toBeNull();
});

test.each([
  {dayCount: 13, expectedCount: 0},
  {dayCount: 14, expectedCount: 1},
])(
  '$dayCount days without a backup show $expectedCount reminders',
  async ({dayCount, expectedCount}) => {
    const records = Array.from({length: dayCount}, (_, index) => {
      const clockIn = ms('05-20 15:00') + index * 24 * HOUR;
      return aShift(clockIn, clockIn + 8 * HOUR);
    });
    await renderApp({records});

    expect(screen.queryAllByText(/in no backup/)).toHaveLength(expectedCount);
  },
);
