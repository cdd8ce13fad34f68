/** An ISO 8601 instant, such as `2026-07-10T22:00:00-07:00`. */
export type Instant = string;
/** What a clock on the wall reads, in no zone: `2026-07-10T22:00`. */
export type WallTime = string;
/** `2026-07-10` */
export type CalendarDate = string;
/** `2026-07` */
export type Month = string;

/** Includes both of its ends. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** All that a purge keeps of a record: `updatedAt` is when it was deleted. */
export interface Versioned {
  id: string;
  updatedAt: Instant;
}

export interface Stamped extends Versioned {
  createdAt: Instant;
  deleted: boolean;
}

export interface Shift extends Stamped {
  clockIn: Instant;
  clockOut: Instant | null;
  workDate: CalendarDate;
  note: string;
  venue?: string;
  /** Money is in whole minor units of the currency in the settings. */
  tips?: number;
  tipOut?: number;
}

export type DownType = 'table' | 'still' | 'mix';
export type ActivityType = DownType | 'break';

/** What the dealer was doing, apart from when. */
export interface Activity {
  kind: 'down' | 'break';
  downType: DownType | null;
  tableLabel: string;
  gameLabel: string | null;
  event?: string;
}

export interface Entry extends Stamped, Activity {
  shiftId: string | null;
  start: Instant;
  end: Instant | null;
  backfilled: boolean;
  note: string;
}

export interface PayLine {
  event?: string;
  mixed: boolean;
  rate?: number;
  stubDowns?: number;
}

export interface PayTerms {
  hourlyRate?: number;
  /** 96.50 hours is 9650. */
  stubHourHundredths?: number;
  lines: PayLine[];
}

export interface PayCheck extends Stamped, DateRange, PayTerms {
  venue?: string;
}

export interface Records {
  shifts: Shift[];
  entries: Entry[];
  payChecks: PayCheck[];
  purged: Versioned[];
}

/** Every record, under the month of its work date. Never changed in place. */
export type Ledger = Readonly<Record<Month, Records>>;

export interface Revision<T> {
  before: T | null;
  after: T;
}

/** What one action does to the records. */
export interface Change {
  shifts?: Revision<Shift>[];
  entries?: Revision<Entry>[];
  payChecks?: Revision<PayCheck>[];
}

/** What the rules need from outside to make or revise a record. */
export interface Moment {
  now: number;
  newId(): string;
}
