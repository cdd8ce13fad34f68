import {undoOf} from '../domain/revisions';
import type {Change, Ledger, Moment} from '../types/records';
import {recordsChanged, type Deed} from './events';
import {selectSettings, settingsChanged} from './settingsSlice';
import type {Thunk} from './state';

/** The one road by which the dealer's actions reach the records. */
export const commit =
  (change: Change, deed: Deed | null): Thunk =>
  (dispatch, getState, {clock, readLocale}) => {
    const holdsAmounts = deed === 'tipsSaved' || deed === 'payCheckSaved';
    if (holdsAmounts && !selectSettings(getState()).currency) {
      // Fixed now, so that a trip abroad does not change what the amounts mean.
      dispatch(settingsChanged({currency: readLocale().currency}));
    }
    dispatch(recordsChanged({change, deed, at: clock.now()}));
  };

/** Asks a rule about the records, once every month is there to check against. */
export const consult =
  <Answer>(
    rule: (ledger: Ledger, moment: Moment) => Answer,
  ): Thunk<Promise<Answer>> =>
  (_, getState, {inTurn, clock, newId}) =>
    inTurn(() => rule(getState().ledger, {now: clock.now(), newId}));

export const undo =
  (): Thunk =>
  (dispatch, getState, {clock}) => {
    const last = getState().undo;
    if (last) {
      dispatch(commit(undoOf(last.change, clock.now()), null));
    }
  };
