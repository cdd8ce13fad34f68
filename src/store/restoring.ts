import {exportFileOf} from '../domain/exporting';
import {FileError} from '../domain/fileReading';
import {recordCount} from '../domain/recordCount';
import {
  mergedSettings,
  mixesCurrencies,
  replacedSettings,
  restoredLedger,
  withChangesSince,
  type RestoreMode,
} from '../domain/restore';
import {indexLedger} from '../domain/days';
import {runWork} from '../services/pacing';
import type {Stored} from '../services/storage/values';
import type {Ledger} from '../types/records';
import {deriveLedger} from './deriving';
import {everythingReplaced} from './events';
import type {RestoreOffer} from './restoreSources';
import {selectSettings} from './settingsSlice';
import {reducer, type OnProgress, type Thunk} from './state';

interface Swap extends Omit<Stored, 'settings'> {
  settings(chosen: Stored['settings']): Stored['settings'];
}

/**
 * All or nothing: memory changes only once the disk has. What the dealer has
 * logged since the ledger was `began` comes along.
 */
const swapIn =
  (began: Ledger, swap: Swap): Thunk<Promise<void>> =>
  (dispatch, getState, {records}) => {
    const caughtUp = (latest: Ledger) =>
      withChangesSince(began, latest, swap.ledger);
    const replacedBy = (ledger: Ledger) =>
      everythingReplaced({
        ledger,
        settings: swap.settings(getState().settings),
        // The safety copy lacks what came along, so Undo would lose it.
        device:
          ledger === swap.ledger
            ? swap.device
            : {...swap.device, undoableCopy: null},
      });
    return records.saveAhead(
      () =>
        dispatch(
          deriveLedger(caughtUp, next => reducer(getState(), replacedBy(next))),
        ),
      () =>
        dispatch(deriveLedger(caughtUp, next => dispatch(replacedBy(next)))),
    );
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
      if (before.status.phase === 'newerFormat') {
        throw new Error('A newer version wrote this storage');
      }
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
      const settings: Swap['settings'] = chosen =>
        mode === 'merge'
          ? mergedSettings(chosen, file)
          : replacedSettings(chosen, file.settings);
      const device = {
        undoableCopy,
        ...(isAllInFile && {exportedUpTo: file.exportedAt}),
      };
      try {
        await dispatch(swapIn(before.ledger, {ledger, settings, device}));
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
      const {ledger, device} = getState();
      if (device.undoableCopy) {
        const copy = await safetyCopies.read(device.undoableCopy);
        await dispatch(
          swapIn(ledger, {
            ledger: copy.ledger,
            settings: chosen => replacedSettings(chosen, copy.settings),
            device: {exportedUpTo: copy.settings.lastBackupAt ?? null},
          }),
        );
      }
    });
