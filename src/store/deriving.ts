import type {Work} from '../domain/work';
import {runWork} from '../services/pacing';
import type {Ledger} from '../types/records';
import type {Thunk} from './state';

/** Works out a new ledger in slices, and again if a tap lands between two of them. */
export const deriveLedger =
  <Result>(
    derive: (ledger: Ledger) => Work<Ledger>,
    take: (derived: Ledger) => Result,
  ): Thunk<Promise<Result>> =>
  async (dispatch, getState, {clock}) => {
    const {ledger} = getState();
    const derived = await runWork(derive(ledger), clock);
    return getState().ledger === ledger
      ? take(derived)
      : dispatch(deriveLedger(derive, take));
  };
