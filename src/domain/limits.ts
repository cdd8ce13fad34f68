import {HOUR} from './time';

export const MAX_LENGTH = {table: 20, game: 30, label: 40, note: 200};
export const MAX_SHIFT_NOTE = 2000;
export const LONGEST_ENTRY = 16 * HOUR;
export const LONGEST_SHIFT = 24 * HOUR;
export const FORGOTTEN_ENTRY = 4 * HOUR;
export const FORGOTTEN_SHIFT = 16 * HOUR;
export const DOWN_MINUTES = {min: 5, max: 120};
/** In minor units. Small enough that sums and products stay exact. */
export const MAX_AMOUNT = 999_999_999;
export const MAX_PAY_LINES = 1000;
export const MAX_FILE_MEGABYTES = 64;
