import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {aShift} from '../../test/records';
import {
  advanceTimers,
  getButton,
  pressButton,
  renderApp,
} from '../../test/renderApp';

jest.useFakeTimers();

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTimers(1000);
}

beforeEach(() => renderApp({records: [aShift('11:00')]}));

test('Back returns to the previous screen', async () => {
  await pressButton('History');
  await pressHardwareBack();

  expect(getButton('Clock Out')).toBeOnTheScreen();
});

test('Back closes a sheet and keeps its screen', async () => {
  await pressButton('Settings');
  await pressButton('Currency');
  await pressHardwareBack();

  expect(screen.queryByLabelText('Currency code')).toBeNull();
  expect(getButton('Currency')).toBeOnTheScreen();
});

describe('on a form with unsaved changes', () => {
  beforeEach(async () => {
    await pressButton('Backfill');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Late push');
    await pressHardwareBack();
  });

  test('Back asks for confirmation', () => {
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a second Back closes the dialog and keeps the form', async () => {
    await pressHardwareBack();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late push');
  });
});
