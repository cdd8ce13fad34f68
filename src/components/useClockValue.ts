import {useEffect, useReducer, useRef} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../services/ServicesContext';

/** A value that follows the clock. It redraws only when it changes, and only in view. */
export function useClockValue<Value>(
  read: (now: number) => Value,
  isInView: boolean,
) {
  const {clock} = useServices();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const value = read(clock.now());
  const isStale = useRef((): boolean => false);

  useEffect(() => {
    isStale.current = () => read(clock.now()) !== value;
  });

  useEffect(() => {
    if (!isInView) {
      return;
    }
    const check = () => isStale.current() && redraw();
    let timer = setInterval(check, 1000);
    const listener = AppState.addEventListener('change', state => {
      clearInterval(timer);
      if (state !== 'background') {
        timer = setInterval(check, 1000);
        check();
      }
    });
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [isInView]);

  return value;
}
