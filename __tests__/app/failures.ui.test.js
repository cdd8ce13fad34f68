import {screen} from '@testing-library/react-native';
import {createMemoryStorage} from '../../test/memoryStorage';
import {storageWith} from '../../test/phone';
import {aDown, aShift} from '../../test/records';
import {
  advanceTimers,
  getStoredEntries,
  pressButton,
  renderApp,
} from '../../test/renderApp';

jest.useFakeTimers();

const shift = aShift('11:00');
const down = aDown(shift, '11:40');
const records = [shift, down];

describe('after a failed write', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({records});
    services.storage.failsWhen = ({method}) => method === 'setMany';
    await pressButton('Next · 13');
  });

  test('the error stays while Retry fails', async () => {
    await pressButton('Retry');

    expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
  });

  test('the error clears when Retry succeeds', async () => {
    services.storage.failsWhen = () => false;
    await pressButton('Retry');

    expect(screen.queryByText(/not saved yet/)).toBeNull();
  });

  test('an automatic retry stores the downs logged meanwhile', async () => {
    await pressButton('Still · 13');
    services.storage.failsWhen = () => false;
    await advanceTimers(15_000);

    expect(getStoredEntries(services)).toHaveLength(3);
  });
});

describe('after a screen throws', () => {
  const ThrowingField = () => {
    throw new Error('DateTimeField failed to render');
  };
  let services;
  beforeEach(async () => {
    services = await renderApp({records, DateTimeField: ThrowingField});
    // React logs each error that an error boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await pressButton('Backfill');
    logError.mockRestore();
  });

  test('the records can be exported', async () => {
    await pressButton('Export all');

    expect(JSON.parse(services.share.files[0].text)).toMatchObject({
      shifts: [shift],
      entries: [down],
    });
  });

  test('Home can be reopened', async () => {
    await pressButton('Back to Home');

    expect(screen.getByTestId('clock-state')).toHaveTextContent('On shift');
  });
});

test('a corrupt stored value shows a toast', async () => {
  await renderApp({storage: createMemoryStorage({'entries/2026-06': '[{'})});

  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

test('Export & Backup names an unreadable month', async () => {
  const storage = storageWith([aShift('04-10 15:00', '04-10 23:00')]);
  storage.failsWhen = ({keys}) => keys.includes('shifts/2026-04');
  await renderApp({storage});
  await pressButton('Settings');
  await pressButton('Export & Backup');

  expect(screen.getByText(/Could not read April 2026/)).toBeOnTheScreen();
});

test('a newer storage format shows the update screen', async () => {
  await renderApp({storage: createMemoryStorage({'format/2': '2'})});

  expect(screen.getByText('Update Downbook')).toBeOnTheScreen();
});
