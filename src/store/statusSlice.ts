import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Unreadable} from '../services/storage/RecordStorage';
import {valuesRead} from './events';

type BackupOutcome = 'done' | 'queued' | 'full' | 'refused';

/** How reading, saving and backing up are going. Not stored. */
interface Status {
  phase: 'launching' | 'readingOlder' | 'ready' | 'newerFormat';
  unreadable: Unreadable[];
  foundDamage: boolean;
  isSaveFailing: boolean;
  isBackingUp: boolean;
  backupOutcome: BackupOutcome | null;
}

const initialState: Status = {
  phase: 'launching',
  unreadable: [],
  foundDamage: false,
  isSaveFailing: false,
  isBackingUp: false,
  backupOutcome: null,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged(status, {payload}: PayloadAction<Partial<Status>>) {
      Object.assign(status, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(valuesRead, (status, {payload}) => {
      status.foundDamage ||= payload.isDamaged;
    }),
});

export const {statusChanged} = statusSlice.actions;
