import {exportFileOf} from '../domain/exporting';
import {
  checkedFile,
  checkFileSize,
  FileError,
  openEnvelope,
} from '../domain/fileReading';
import {recordCount} from '../domain/recordCount';
import {
  previewRestore,
  type RestoreEffect,
  type RestoreMode,
} from '../domain/restore';
import {CloudError} from '../services/CloudError';
import {runWork} from '../services/pacing';
import type {SafetyCopy} from '../services/storage/SafetyCopies';
import type {ExportFile} from '../types/exportFile';
import type {BackupInfo, PickedFile} from '../types/services';
import {consult} from './editing';
import {withDefaults} from './settingsSlice';
import type {OnProgress, Thunk} from './state';

export type RestoreSource =
  | {from: 'file'; file: PickedFile}
  | {from: 'cloud'; id: string}
  | {from: 'safetyCopy'; copy: SafetyCopy};

/** A source that has been read and checked. Nothing has changed yet. */
export interface RestoreOffer {
  from: RestoreSource['from'];
  file: ExportFile;
  effects: Record<RestoreMode, RestoreEffect>;
}

/** A slow answer is no sign of being signed out. */
export const isSignedIn =
  (): Thunk<Promise<boolean>> =>
  async (_, __, {cloud}) =>
    (await cloud?.isAvailable().catch(() => true)) ?? false;

export const listBackups =
  (): Thunk<Promise<BackupInfo[]>> =>
  async (_, __, {cloud}) =>
    cloud ? cloud.list() : [];

export const listSafetyCopies =
  (): Thunk<Promise<SafetyCopy[]>> =>
  async (_, __, {safetyCopies}) =>
    (await safetyCopies.list()).filter(copy => copy.recordCount > 0);

const textOf =
  (
    source: Exclude<RestoreSource, {from: 'safetyCopy'}>,
  ): Thunk<Promise<string>> =>
  async (_, __, {cloud}) => {
    if (source.from === 'file') {
      checkFileSize(source.file.size);
      return source.file.read().catch(error => {
        // What decoding a photo or a PDF as UTF-8 throws.
        throw error instanceof URIError
          ? new FileError({cause: 'notJson'})
          : error;
      });
    }
    if (!cloud) {
      throw new CloudError('signedOut');
    }
    return cloud.download(source.id);
  };

const fileOf =
  (source: RestoreSource, onProgress: OnProgress): Thunk<Promise<ExportFile>> =>
  async (dispatch, _, {safetyCopies, clock}) => {
    if (source.from === 'safetyCopy') {
      const {ledger, settings} = await safetyCopies.read(source.copy.id);
      return exportFileOf(
        ledger,
        withDefaults(settings),
        source.copy.createdAt,
      );
    }
    const envelope = openEnvelope(await dispatch(textOf(source)));
    return runWork(checkedFile(envelope), clock, done =>
      onProgress(done / recordCount(envelope)),
    );
  };

/** About how often a preview handles each record. */
const PREVIEW_PASSES = 6;

export const openRestoreSource =
  (
    source: RestoreSource,
    onProgress?: OnProgress,
  ): Thunk<Promise<RestoreOffer>> =>
  async (dispatch, _, {clock}) => {
    const file = await dispatch(fileOf(source, done => onProgress?.(done / 2)));
    const ledger = await dispatch(consult(loaded => loaded));
    const steps = PREVIEW_PASSES * recordCount(file, ...Object.values(ledger));
    const effects = await runWork(previewRestore(ledger, file), clock, done =>
      onProgress?.((1 + Math.min(1, done / steps)) / 2),
    );
    return {from: source.from, file, effects};
  };
