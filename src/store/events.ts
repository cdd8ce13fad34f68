import {createAction} from '@reduxjs/toolkit';
import type {Stored} from '../services/storage/values';
import type {Change, Ledger} from '../types/records';

/** What the dealer did, as the Undo message names it. */
export type Deed =
  | 'clockedIn'
  | 'clockedOut'
  | 'downStarted'
  | 'downEnded'
  | 'breakStarted'
  | 'breakEnded'
  | 'startMoved'
  | 'caughtUp'
  | 'entrySaved'
  | 'entryDeleted'
  | 'shiftSaved'
  | 'shiftDeleted'
  | 'tipsSaved'
  | 'payCheckSaved'
  | 'payCheckDeleted';

export const recordsChanged = createAction<{
  change: Change;
  /** None for an undo, which cannot be undone. */
  deed: Deed | null;
  at: number;
}>('records/changed');

export const valuesRead = createAction<Stored & {isDamaged: boolean}>(
  'records/read',
);

/** Months that were read apart have been brought into agreement. */
export const ledgerSettled = createAction<Ledger>('records/settled');

export const ledgerPurged = createAction<Ledger>('records/purged');

export const everythingReplaced = createAction<Stored>('records/replaced');
