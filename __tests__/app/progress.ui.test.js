import {screen} from '@testing-library/react-native';
import {aFile, aShift} from '../../test/records';
import {pressButton, renderApp} from '../../test/renderApp';

jest.useFakeTimers();

const createPendingPromise = () => new Promise(() => {});

let services;
beforeEach(async () => {
  services = await renderApp();
  await pressButton('Settings');
  await pressButton('Export & Backup');
});

test.each(['Export all', 'Export CSV'])('%s shows progress', async name => {
  services.share.file = createPendingPromise;
  await pressButton(name);

  expect(screen.getByText('Preparing to share…')).toBeOnTheScreen();
});

test('a backup shows progress', async () => {
  services.backupStore.state = 'hanging';
  await pressButton('Back Up to iCloud');

  expect(screen.getByText('Backing up…')).toBeOnTheScreen();
});

test.each(['Replace', 'Merge'])('%s shows progress', async mode => {
  services.setPickedFile(aFile([aShift('09:00', '11:00')]));
  await pressButton('Restore from file');
  await screen.findByText('Restore these records?');
  services.storage.beforeCall = createPendingPromise;
  await pressButton(mode);

  expect(screen.getByText('Restoring…')).toBeOnTheScreen();
});
