import type {Reducer} from '@reduxjs/toolkit';
import {applyChange} from '../domain/ledger';
import {joinVersions} from '../domain/reconcile';
import type {Ledger} from '../types/records';
import {
  everythingReplaced,
  ledgerPurged,
  ledgerSettled,
  recordsChanged,
  valuesRead,
} from './events';

/** Not a slice: immer's drafts and deep freeze cost frames at ten years of records. */
export const ledgerReducer: Reducer<Ledger> = (ledger = {}, action) => {
  if (recordsChanged.match(action)) {
    return applyChange(ledger, action.payload.change);
  }
  if (valuesRead.match(action)) {
    return Object.entries(action.payload.ledger).reduce(
      (joined, [month, read]) => ({
        ...joined,
        [month]: joinVersions(joined[month], read),
      }),
      ledger,
    );
  }
  if (ledgerSettled.match(action) || ledgerPurged.match(action)) {
    return action.payload;
  }
  return everythingReplaced.match(action) ? action.payload.ledger : ledger;
};
