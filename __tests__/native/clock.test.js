import {clock} from '../../src/native/clock';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('monotonic time goes on when the phone’s clock is set back', () => {
  jest.useFakeTimers({now: Date.UTC(2026, 5, 12)});
  const before = clock.monotonic();

  jest.setSystemTime(0);
  jest.advanceTimersByTime(600);

  expect(clock.now()).toBe(600);
  expect(clock.monotonic() - before).toBe(600);
});

test('refreshing the zone asks about more years than Hermes remembers', () => {
  const asked = jest.spyOn(Date.prototype, 'getTimezoneOffset');

  clock.refreshZone();

  const years = asked.mock.contexts.map(date => date.getUTCFullYear());
  expect(new Set(years).size).toBeGreaterThan(32);
});
