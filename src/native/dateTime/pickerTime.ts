import type {CalendarDate, WallTime} from '../../types/records';
import type {DateTimeFieldProps} from '../../types/services';

/**
 * The pickers deal in instants. In UTC every wall time is exactly one instant,
 * where the phone's zone would skip or repeat an hour twice a year.
 */
export const PICKER_ZONE = 'UTC';

export const toPickerDate = (value: CalendarDate | WallTime) =>
  new Date(value.includes('T') ? `${value}:00Z` : `${value}T00:00:00Z`);

export const fromPickerDate = (date: Date, mode: DateTimeFieldProps['mode']) =>
  date
    .toISOString()
    .slice(0, (mode === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDThh:mm').length);
