import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {aDown, aShift} from '../../test/records';
import {advanceTimers, pressButton, renderApp} from '../../test/renderApp';

jest.useFakeTimers();

const shift = aShift('11:00');
const records = [shift, aDown(shift, '11:40')];

let clock;
beforeEach(async () => {
  AppState.addEventListener.mockClear();
  ({clock} = await renderApp({records}));
});

test('a tick re-renders only the timer texts', async () => {
  // React gives an element a new props object on each render.
  const previousProps = screen.getAllByText(/./).map(text => text.props);
  clock.advance(1000);
  await advanceTimers(1000);

  const renderedTexts = screen
    .getAllByText(/./)
    .filter(text => !previousProps.includes(text.props))
    .map(text => text.props.children);
  expect(renderedTexts).toEqual(['20:01', '09:59 to push']);
});

test('the tick stops when another screen hides Home', async () => {
  await pressButton('Settings');
  const readClock = jest.spyOn(clock, 'now');
  await advanceTimers(5000);

  expect(readClock).not.toHaveBeenCalled();
});

test('the tick stops in the background', async () => {
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    act(() => listener('background'));
  }
  const readClock = jest.spyOn(clock, 'now');
  await advanceTimers(5000);

  expect(readClock).not.toHaveBeenCalled();
});
