import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {CloudBackups} from '../services/CloudBackups';
import type {createQueue} from '../services/pacing';
import type {RecordStorage} from '../services/storage/RecordStorage';
import type {SafetyCopies} from '../services/storage/SafetyCopies';
import type {Services} from '../types/services';
import {deviceSlice} from './deviceSlice';
import {ledgerReducer} from './ledgerReducer';
import {settingsSlice} from './settingsSlice';
import {statusSlice} from './statusSlice';
import {undoSlice} from './undoSlice';

export const reducer = combineSlices(
  {ledger: ledgerReducer},
  settingsSlice,
  deviceSlice,
  undoSlice,
  statusSlice,
);

export interface ThunkServices extends Services {
  records: RecordStorage;
  safetyCopies: SafetyCopies;
  cloud: CloudBackups | null;
  /** Work on the whole ledger takes turns, so it also waits for months to load. */
  inTurn: ReturnType<typeof createQueue>;
}

export type State = ReturnType<typeof reducer>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  State,
  ThunkServices,
  UnknownAction
>;
export type Dispatch = ThunkDispatch<State, ThunkServices, UnknownAction>;

/** Told how far long work has come, from 0 to 1. */
export type OnProgress = (done: number) => void;
