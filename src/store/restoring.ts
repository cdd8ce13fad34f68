import {exportFileOf} from '../domain/exporting';
import {FileError} from '../domain/fileReading';
import {recordCount} from '../domain/recordCount';
import {
  mergedSettings,
  mixesCurrencies,
  replacedSettings,
  restoredLedger,
  type RestoreMode,
} from '../domain/restore';
import {indexLedger} from '../domain/days';
import {runWork} from '../services/pacing';
import type {Stored} from '../services/storage/values';
import {everythingReplaced} from './events';
import type {RestoreOffer} from './restoreSources';
import {selectSettings, withDefaults} from './settingsSlice';
import type {OnProgress, Thunk} from './state';

/** All or nothing: if the write fails, memory goes back to match the disk. */
const swapIn =
  (next: Stored): Thunk<Promise<void>> =>
  async (dispatch, getState, {records}) => {
    const {ledger, settings, device} = getState();
    const {undoableCopy = null, exportedUpTo = null} = device;
    dispatch(everythingReplaced(next));
    try {
      await records.save();
    } catch (error) {
      dispatch(
        everythingReplaced({
          ledger,
          settings,
          device: {undoableCopy, exportedUpTo},
        }),
      );
      throw error;
    }
  };

export const restore =
  (
    {from, file}: RestoreOffer,
    mode: RestoreMode,
    onProgress?: OnProgress,
  ): Thunk<Promise<void>> =>
  (dispatch, getState, {inTurn, safetyCopies, clock}) =>
    inTurn(async () => {
      const before = getState();
      const local = selectSettings(before);
      if (mode === 'merge' && mixesCurrencies(before.ledger, local, file)) {
        throw new FileError({
          cause: 'otherCurrency',
          currency: file.settings.currency ?? '',
        });
      }
      const localCount = recordCount(exportFileOf(before.ledger, local, ''));
      const steps = 3 * (localCount + recordCount(file));
      const ledger = await runWork(
        restoredLedger(before.ledger, file, mode),
        clock,
        done => onProgress?.(Math.min(1, done / steps) * 0.3),
      );
      await runWork(indexLedger(ledger), clock);
      onProgress?.(0.4);
      const undoableCopy = await safetyCopies.keep(before, localCount);
      onProgress?.(0.7);

      const isAllInFile =
        from !== 'safetyCopy' && (mode === 'replace' || localCount === 0);
      const current = selectSettings(getState());
      const settings =
        mode === 'merge'
          ? mergedSettings(current, file)
          : replacedSettings(current, file.settings);
      const device = {
        undoableCopy,
        ...(isAllInFile && {exportedUpTo: file.exportedAt}),
      };
      try {
        await dispatch(swapIn({ledger, settings, device}));
      } catch (error) {
        await safetyCopies.discard(undoableCopy);
        throw error;
      }
      await safetyCopies.thin(undoableCopy);
    });

/** Puts the safety copy back as it was, deleted records and all. */
export const undoRestore =
  (): Thunk<Promise<void>> =>
  (dispatch, getState, {inTurn, safetyCopies}) =>
    inTurn(async () => {
      const {undoableCopy} = getState().device;
      if (undoableCopy) {
        const copy = await safetyCopies.read(undoableCopy);
        const settings = replacedSettings(
          selectSettings(getState()),
          withDefaults(copy.settings),
        );
        await dispatch(
          swapIn({
            ledger: copy.ledger,
            settings,
            device: {exportedUpTo: copy.settings.lastBackupAt ?? null},
          }),
        );
      }
    });
