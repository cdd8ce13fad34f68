import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from '../App';
import {storageWith} from './phone';
import {createStandIns} from './standIns';

// The bottom sheet passes dependency arrays, and Reanimated 4 warns about each.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

/** On a phone, the native module supplies these. */
const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 375, height: 667},
  insets: {top: 20, right: 0, bottom: 0, left: 0},
};

const DateTimeField = ({label, value, onChange}) => (
  <TextInput aria-label={label} value={value} onChangeText={onChange} />
);

export const advanceTimers = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the whole app at 12:00 on 2026-06-12, and returns its services. Requires fake timers. */
export async function renderApp({records = [], settings, ...overrides} = {}) {
  const services = createStandIns({
    storage: storageWith(records, settings),
    DateTimeField,
    ...overrides,
  });
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTimers(100);
  return services;
}

export const getButton = name => screen.getByRole('button', {name});

export async function pressButton(name) {
  fireEvent.press(getButton(name));
  await advanceTimers(100);
}

export const getStoredEntries = ({storage}) =>
  JSON.parse(storage.values.get('entries/2026-06') ?? '[]');
