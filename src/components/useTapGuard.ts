import {useState} from 'react';
import {useServices} from '../services/ServicesContext';

export const DOUBLE_TAP_MS = 600;

/** Wraps a button's handler so that a second tap does nothing, whatever it has come to mean. */
export function useTapGuard() {
  const {clock} = useServices();
  const [lastTaps] = useState(() => new Map<string, number>());
  return (button: string, handle: () => unknown) => () => {
    const at = clock.monotonic();
    if (at - (lastTaps.get(button) ?? -Infinity) >= DOUBLE_TAP_MS) {
      lastTaps.set(button, at);
      handle();
    }
  };
}
