import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {withoutUnset} from '../domain/revisions';
import type {Settings} from '../types/settings';
import {everythingReplaced, valuesRead} from './events';

export const withDefaults = (chosen: Partial<Settings>): Settings => ({
  theme: 'standard',
  defaultDownMinutes: 30,
  autoEndDown: true,
  lastBackupAt: null,
  ...chosen,
});

/** Holds only what was chosen, so that settings which are read late lose to newer choices. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {} as Partial<Settings>,
  reducers: {
    settingsChanged: (chosen, {payload}: PayloadAction<Partial<Settings>>) =>
      withoutUnset({...chosen, ...payload}),
  },
  extraReducers: builder =>
    builder
      .addCase(valuesRead, (chosen, {payload}) => {
        Object.assign(chosen, {...payload.settings, ...chosen});
      })
      .addCase(everythingReplaced, (_, {payload}) => payload.settings),
  selectors: {
    selectSettings: createSelector(
      (chosen: Partial<Settings>) => chosen,
      withDefaults,
    ),
  },
});

export const {settingsChanged} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
