import {createListenerMiddleware} from '@reduxjs/toolkit';
import {backUp, sendQueuedBackup} from './backingUp';
import {recordsChanged} from './events';
import {load} from './loading';
import {save} from './saving';
import type {Dispatch, State, Thunk} from './state';

/** Something is waiting for storage or iCloud to come back. */
export const selectIsBehind = ({status, device}: State) =>
  status.isSaveFailing ||
  status.unreadable.length > 0 ||
  !!device.pendingBackup;

/** Takes up whatever is unread, unsaved or unsent: at launch, and at each retry. */
export const resumeWork = (): Thunk<Promise<void>> => async dispatch => {
  await dispatch(load());
  await dispatch(save());
  await dispatch(sendQueuedBackup());
};

export function createListeners() {
  const {middleware, startListening} = createListenerMiddleware<
    State,
    Dispatch
  >();
  startListening({
    predicate: (_, now, before) =>
      now.ledger !== before.ledger ||
      now.settings !== before.settings ||
      now.device !== before.device,
    effect: (_, {dispatch}) => dispatch(save()),
  });
  startListening({
    actionCreator: recordsChanged,
    async effect({payload}, {dispatch, getState}) {
      if (
        payload.deed === 'clockedOut' &&
        getState().settings.backupAtClockOut
      ) {
        await dispatch(backUp());
      }
    },
  });
  return middleware;
}
