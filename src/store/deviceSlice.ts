import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DeviceState} from '../types/settings';
import {
  everythingReplaced,
  ledgerSettled,
  recordsChanged,
  valuesRead,
} from './events';
import {settingsChanged} from './settingsSlice';

type Device = Partial<DeviceState>;

function noteChange(device: Device) {
  if (device.undoableCopy) {
    device.undoableCopy = null;
  }
  if (device.pendingBackup) {
    device.pendingBackup.outdated = true;
  }
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {} as Device,
  reducers: {
    deviceChanged(device, {payload}: PayloadAction<Device>) {
      Object.assign(device, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(valuesRead, (device, {payload}) => {
        Object.assign(device, {...payload.device, ...device});
        if (payload.isDamaged) {
          device.unsettled = true;
        }
      })
      .addCase(recordsChanged, noteChange)
      .addCase(ledgerSettled, noteChange)
      .addCase(settingsChanged, (device, {payload}) => {
        if (!payload.lastBackupAt) {
          noteChange(device);
        }
      })
      .addCase(everythingReplaced, (device, {payload}) => {
        noteChange(device);
        Object.assign(device, payload.device);
      }),
});

export const {deviceChanged} = deviceSlice.actions;
