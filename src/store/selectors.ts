import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {isBackupDue} from '../domain/backups';
import {MINUTE} from '../domain/time';
import {todayIn} from '../domain/today';
import {dayOn} from '../domain/days';
import {flagsOf} from '../domain/faults';
import {totalsOf} from '../domain/totals';
import type {CalendarDate} from '../types/records';
import {selectSettings} from './settingsSlice';
import type {State} from './state';

const selectLedger = (state: State) => state.ledger;
const selectDate = (_: State, date: CalendarDate) => date;

/** The same object until today's records change, so that old months load unseen. */
export const selectToday = createSelector([selectLedger, selectDate], todayIn, {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
});

export const selectDaySummary = createSelector(
  [selectLedger, selectDate, (_: State, __: CalendarDate, now: number) => now],
  (ledger, date, now) => {
    const day = dayOn(ledger, date);
    return (
      day && {
        logs: day.logs,
        totals: totalsOf(day.logs, now),
        flags: flagsOf(ledger, day, now),
      }
    );
  },
  {memoize: lruMemoize, argsMemoize: lruMemoize},
);

export const selectDownMs = (state: State) =>
  selectSettings(state).defaultDownMinutes * MINUTE;

export const selectIsBackupDue = (state: State) =>
  isBackupDue(state.ledger, state.device.exportedUpTo ?? null);
