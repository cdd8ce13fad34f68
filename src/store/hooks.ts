import {useDispatch, useSelector, useStore} from 'react-redux';
import {selectSettings} from './settingsSlice';
import type {Dispatch, State} from './state';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();

export const useSettings = () => useAppSelector(selectSettings);
export const useLedger = () => useAppSelector(state => state.ledger);

/** For what is worked out once, when a form opens, and does not follow changes. */
export const useStateReader = () => useStore<State>().getState;
