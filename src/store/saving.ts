import type {Thunk} from './state';
import {statusChanged} from './statusSlice';

/** A failure stays on show, and the changes in memory, until a later write succeeds. */
export const save =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {records}) => {
    if (getState().status.phase === 'newerFormat') {
      return;
    }
    const isSaveFailing = await records.save().then(
      () => false,
      () => true,
    );
    if (isSaveFailing !== getState().status.isSaveFailing) {
      dispatch(statusChanged({isSaveFailing}));
    }
  };
