import type {CalendarDate, Instant} from './records';

export type ThemeName = 'standard' | 'tournament';

export interface PaySchedule {
  every: 'week' | 'twoWeeks' | 'halfMonth' | 'month';
  /** The first day of any one period, for the weekly schedules. */
  anchor: CalendarDate;
}

export interface Settings {
  theme: ThemeName;
  defaultDownMinutes: number;
  autoEndDown: boolean;
  lastBackupAt: Instant | null;
  backupAtClockOut?: boolean;
  currency?: string;
  paySchedule?: PaySchedule;
}

interface PendingBackup {
  exportedAt: Instant;
  /** The records have changed since `exportedAt`. */
  outdated: boolean;
}

/** Stored on this phone only, and never exported. */
export interface DeviceState {
  pendingBackup: PendingBackup | null;
  lastBackupRecords: number | null;
  /** Records last changed before this time are in a file outside the app. */
  exportedUpTo: Instant | null;
  /** The safety copy that undoes the last restore, until the next change. */
  undoableCopy: string | null;
  /** A value could not be read, so months may disagree with one another. */
  unsettled: boolean;
}
