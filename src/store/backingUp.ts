import {exportFileOf} from '../domain/exporting';
import {msOf} from '../domain/time';
import {failureOf} from '../services/CloudBackups';
import type {ExportFile} from '../types/exportFile';
import type {Instant} from '../types/records';
import type {BackupInfo} from '../types/services';
import {deviceChanged} from './deviceSlice';
import {purgeDeletedBefore} from './loading';
import {save} from './saving';
import {selectSettings, settingsChanged} from './settingsSlice';
import type {Thunk} from './state';
import {statusChanged} from './statusSlice';

/** The time that names the queued backup. Changed records get a new one. */
const queueBackup =
  (): Thunk<Instant> =>
  (dispatch, getState, {clock}) => {
    const {device, settings} = getState();
    if (device.pendingBackup && !device.pendingBackup.outdated) {
      return device.pendingBackup.exportedAt;
    }
    const last = msOf(
      device.pendingBackup?.exportedAt ?? settings.lastBackupAt ?? '',
    );
    const now = clock.now();
    const wouldRepeat = now <= last && last - now < 1000;
    const exportedAt = new Date(wouldRepeat ? last + 1 : now).toISOString();
    dispatch(deviceChanged({pendingBackup: {exportedAt, outdated: false}}));
    return exportedAt;
  };

const makeBackupFile =
  (): Thunk<Promise<ExportFile>> =>
  async (dispatch, getState, {inTurn}) => {
    const file = await inTurn(() =>
      exportFileOf(
        getState().ledger,
        selectSettings(getState()),
        dispatch(queueBackup()),
      ),
    );
    // Stored first, so that a retry after a restart looks for this same file.
    await dispatch(save());
    return file;
  };

const recordSuccess =
  ({createdAt, recordCount}: BackupInfo): Thunk<Promise<void>> =>
  (dispatch, getState) => {
    const {pendingBackup = null, exportedUpTo} = getState().device;
    const isWhole = getState().status.unreadable.length === 0;
    const isLatest = !exportedUpTo || msOf(exportedUpTo) <= msOf(createdAt);
    const isAnother =
      pendingBackup && msOf(pendingBackup.exportedAt) !== msOf(createdAt);
    dispatch(settingsChanged({lastBackupAt: createdAt}));
    dispatch(
      deviceChanged({
        pendingBackup: isAnother ? pendingBackup : null,
        lastBackupRecords: recordCount,
        ...(isWhole && isLatest && {exportedUpTo: createdAt}),
      }),
    );
    return dispatch(purgeDeletedBefore(msOf(createdAt)));
  };

/** One try at the queued backup, if there is one. */
export const sendQueuedBackup =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {cloud}) => {
    const {device, status} = getState();
    if (!cloud || !device.pendingBackup || status.isBackingUp) {
      return;
    }
    dispatch(statusChanged({isBackingUp: true}));
    try {
      const backup = await cloud.send(device.pendingBackup.exportedAt, () =>
        dispatch(makeBackupFile()),
      );
      await dispatch(recordSuccess(backup));
      dispatch(statusChanged({isBackingUp: false, backupOutcome: 'done'}));
      await cloud.thin(backup);
    } catch (error) {
      const failure = failureOf(error);
      const isFinal = failure === 'full' || failure === 'refused';
      if (isFinal) {
        dispatch(deviceChanged({pendingBackup: null}));
      }
      dispatch(
        statusChanged({
          isBackingUp: false,
          backupOutcome: isFinal ? failure : 'queued',
        }),
      );
      return;
    }
    // Another may have been asked for meanwhile.
    await dispatch(sendQueuedBackup());
  };

export const backUp =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, {cloud}) => {
    if (cloud) {
      dispatch(queueBackup());
      dispatch(statusChanged({backupOutcome: null}));
      await dispatch(sendQueuedBackup());
    }
  };
