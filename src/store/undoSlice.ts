import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import type {Change} from '../types/records';
import {
  everythingReplaced,
  ledgerSettled,
  recordsChanged,
  type Deed,
} from './events';

type LastDeed = {change: Change; deed: Deed; at: number} | null;

export const undoSlice = createSlice({
  name: 'undo',
  initialState: null as LastDeed,
  reducers: {undoExpired: () => null},
  extraReducers: builder =>
    builder
      .addCase(
        recordsChanged,
        (_, {payload: {deed, ...rest}}) => deed && {deed, ...rest},
      )
      .addMatcher(isAnyOf(everythingReplaced, ledgerSettled), () => null),
});

export const {undoExpired} = undoSlice.actions;
