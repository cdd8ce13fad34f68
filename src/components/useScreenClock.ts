import {useIsFocused} from '@react-navigation/native';
import {floorTo, MINUTE} from '../domain/time';
import {useServices} from '../services/ServicesContext';
import {useClockValue} from './useClockValue';

export const useScreenClock = <Value>(read: (now: number) => Value) =>
  useClockValue(read, useIsFocused());

/** The exact time, for a screen that redraws once a minute. */
export function useNow() {
  useScreenClock(now => floorTo(now, MINUTE));
  return useServices().clock.now();
}
