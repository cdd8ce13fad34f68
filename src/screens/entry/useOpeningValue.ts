import {useState} from 'react';
import {localDate} from '../../domain/calendar';
import {labelChips} from '../../domain/suggestions';
import {useServices} from '../../services/ServicesContext';
import {useStateReader} from '../../store/hooks';
import type {Ledger} from '../../types/records';

/** Worked out once, when a form opens, so that nothing shifts under the dealer's thumb. */
export function useOpeningValue<Value>(
  derive: (ledger: Ledger, now: number) => Value,
) {
  const getState = useStateReader();
  const {clock} = useServices();
  return useState(() => derive(getState().ledger, clock.now()))[0];
}

export const useLabelChips = () =>
  useOpeningValue((ledger, now) => labelChips(ledger, localDate(now)));
