import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {aDown, aShift} from '../../test/records';
import {advanceTimers, pressButton, renderApp} from '../../test/renderApp';

jest.useFakeTimers();

const shift = aShift('11:00');
const down = aDown(shift, '11:40');
const records = [shift, down];

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a state change is announced once, and ticks are not', async () => {
  const {clock} = await renderApp({records});
  await pressButton('Still · 12');
  clock.advance(3000);
  await advanceTimers(3000);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Down started'],
  ]);
});

test('an open sheet hides Home from screen readers', async () => {
  await renderApp({records});
  await pressButton('Start Down');

  expect(screen.queryByRole('button', {name: 'Clock Out'})).toBeNull();
});

test('an accessibility action deletes an entry without a swipe', async () => {
  await renderApp({records});
  await pressButton('History');
  await pressButton(/Jun 12/);
  fireEvent(screen.getByTestId(`entry-${down.id}`), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await pressButton('Delete');

  expect(screen.getByTestId('total-downs')).toHaveTextContent('0');
});

test('reduced motion disables screen transitions', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  await renderApp();

  const [nativeScreen] = screen.UNSAFE_getAllByType('RNSScreen');
  expect(nativeScreen).toHaveProp('stackAnimation', 'none');
});
