import {daysAfter, localDate, monthOf} from '../domain/calendar';
import {KEEP_DELETED, purge} from '../domain/purge';
import {reconcile} from '../domain/reconcile';
import {pause} from '../services/pacing';
import {deriveLedger} from './deriving';
import {deviceChanged} from './deviceSlice';
import {ledgerPurged, ledgerSettled} from './events';
import type {Thunk} from './state';
import {statusChanged} from './statusSlice';

/** Joins what was logged while a value could not be read with that value. */
const settle = (): Thunk<Promise<unknown>> => dispatch =>
  dispatch(
    deriveLedger(reconcile, settled => dispatch(ledgerSettled(settled))),
  );

const read =
  (readSome: () => Promise<boolean>): Thunk<Promise<void>> =>
  async (dispatch, getState, {records}) => {
    const foundAny = await readSome();
    const unreadable = records.unreadable();
    if (unreadable.length > 0) {
      dispatch(deviceChanged({unsettled: true}));
    }
    if (foundAny && getState().device.unsettled) {
      await dispatch(settle());
    }
    if (unreadable.join() !== getState().status.unreadable.join()) {
      dispatch(statusChanged({unreadable}));
    }
  };

export const purgeDeletedBefore =
  (time: number): Thunk<Promise<void>> =>
  (dispatch, getState, {inTurn}) =>
    inTurn(() => {
      dispatch(ledgerPurged(purge(getState().ledger, time)));
    });

/** Reads whatever is not in memory yet. Home opens after the recent months. */
export const load =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {records, clock, inTurn}) => {
    await inTurn(async () => {
      if (!(await records.open())) {
        dispatch(statusChanged({phase: 'newerFormat'}));
        return;
      }
      const today = localDate(clock.now());
      await dispatch(
        read(() =>
          records.readRecent([today, daysAfter(today, -2)].map(monthOf)),
        ),
      );
      if (getState().status.phase === 'launching') {
        dispatch(statusChanged({phase: 'readingOlder'}));
        await pause();
      }
      await dispatch(read(records.readOlder));
      if (getState().device.unsettled && records.unreadable().length === 0) {
        dispatch(deviceChanged({unsettled: false}));
      }
      dispatch(statusChanged({phase: 'ready'}));
    });
    await dispatch(purgeDeletedBefore(clock.now() - KEEP_DELETED));
  };
