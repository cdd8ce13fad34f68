import {isDown} from '../domain/activity';
import {
  planLive,
  type Answers,
  type LiveAction,
  type Question,
} from '../domain/live';
import type {Change} from '../types/records';
import {commit} from './editing';
import type {Deed} from './events';
import {selectSettings} from './settingsSlice';
import type {Thunk} from './state';

function deedOf(action: LiveAction, {entries = []}: Change): Deed {
  switch (action.type) {
    case 'clockIn':
      return 'clockedIn';
    case 'clockOut':
      return 'clockedOut';
    case 'start':
      return isDown(action.activity) ? 'downStarted' : 'breakStarted';
    case 'end':
      return entries.some(({after}) => isDown(after))
        ? 'downEnded'
        : 'breakEnded';
  }
}

/** Logs a tap, or returns what the dealer must be asked first. */
export const logLive =
  (action: LiveAction, answers: Answers = {}): Thunk<Question | undefined> =>
  (dispatch, getState, {clock, newId}) => {
    const state = getState();
    const {change, question} = planLive(
      state.ledger,
      selectSettings(state),
      action,
      answers,
      {
        now: clock.now(),
        newId,
      },
    );
    if (change) {
      dispatch(commit(change, deedOf(action, change)));
    }
    return question;
  };
