import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {ComponentType} from 'react';
import type {ExportFile} from './exportFile';
import type {CalendarDate, Instant, WallTime} from './records';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'getAllKeys' | 'setMany' | 'removeMany'
>;

export type CloudFailure = 'signedOut' | 'unreachable' | 'full' | 'refused';

export interface BackupInfo {
  id: string;
  /** The file's `exportedAt`, to the millisecond, as `toISOString` writes it. */
  createdAt: Instant;
  recordCount: number;
  /** Made by this installation. */
  mine: boolean;
  uploaded: boolean;
  /** iCloud reports a failed upload after the write has succeeded. */
  failure?: CloudFailure;
}

/** Calls reject with a `CloudError`, and may never settle. */
export interface BackupStore {
  isAvailable(): Promise<boolean>;
  list(): Promise<BackupInfo[]>;
  /** Resolves once the file is handed over; `list` says when it is uploaded. */
  upload(file: ExportFile): Promise<void>;
  /** Resolves with the file's text. */
  download(id: string): Promise<string>;
  remove(id: string): Promise<void>;
}

interface SharedFile {
  name: string;
  mimeType: 'application/json' | 'text/csv' | 'text/plain';
  text: string;
}

/** Each call resolves with false when the dealer cancels. */
export interface Sharing {
  file(file: SharedFile): Promise<boolean>;
  text(message: {title: string; text: string}): Promise<boolean>;
}

export interface PickedFile {
  /** In bytes. */
  size: number;
  /** Resolves with the file's UTF-8 text. */
  read(): Promise<string>;
}

export interface DateTimeFieldProps {
  /** The accessible name. The app draws the visible label and the error. */
  label: string;
  mode: 'date' | 'datetime';
  value: CalendarDate | WallTime;
  /** The value as the dealer should read it. */
  valueText: string;
  onChange(value: CalendarDate | WallTime): void;
  uses24Hours: boolean;
  look: {
    scheme: 'light' | 'dark';
    text: string;
    background: string;
    border: string;
    accent: string;
  };
}

export interface LocaleInfo {
  /** The phone's first choice, such as `es-MX`. */
  languageTag: string;
  /** Such as `US`. */
  region: string;
  currency: string;
  uses24Hours: boolean;
}

export interface Clock {
  now(): number;
  /** Milliseconds that never go back, from any starting point. */
  monotonic(): number;
  /** Makes `Date` notice that the phone has changed time zone. */
  refreshZone?(): void;
}

/** Everything outside the app. The entry point hands these to `App`. */
export interface Services {
  storage: KeyValueStorage;
  /** Null where there is no iCloud. */
  backupStore: BackupStore | null;
  share: Sharing;
  /** Resolves with null when the dealer cancels. */
  pickFile(): Promise<PickedFile | null>;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  readLocale(): LocaleInfo;
  clock: Clock;
  newId(): string;
}
