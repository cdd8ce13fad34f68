import {localDate} from '../domain/calendar';
import {logsIn} from '../domain/days';
import {ALL_DATES, exportFileOf} from '../domain/exporting';
import type {PayScope} from '../domain/payCheck';
import {daysInScope} from '../domain/scope';
import {csvOf, type CsvSheet, type CsvStyle} from '../services/csv';
import {runWork} from '../services/pacing';
import type {DateRange} from '../types/records';
import {deviceChanged} from './deviceSlice';
import {consult} from './editing';
import {selectSettings} from './settingsSlice';
import type {OnProgress, Thunk} from './state';

/** Made of dates alone, so that no dealer's text ends up in a path. */
function nameOf(range: DateRange | undefined, now: number) {
  if (!range) {
    return `all-${localDate(now)}`;
  }
  return range.from === range.to ? range.from : `${range.from}-to-${range.to}`;
}

/** Everything, without a range. Resolves with false if the dealer cancels. */
export const shareJson =
  (range?: DateRange): Thunk<Promise<boolean>> =>
  async (dispatch, getState, {share, clock}) => {
    const file = await dispatch(
      consult((ledger, {now}) =>
        exportFileOf(
          ledger,
          selectSettings(getState()),
          new Date(now).toISOString(),
          range,
        ),
      ),
    );
    const isWhole = !range && getState().status.unreadable.length === 0;
    const isShared = await share.file({
      name: `downbook-${nameOf(range, clock.now())}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(file),
    });
    if (isShared && isWhole) {
      dispatch(deviceChanged({exportedUpTo: file.exportedAt}));
    }
    return isShared;
  };

/** Filters by the dates and venue of `scope`. Exports all records if it is undefined. */
export const shareCsv =
  (
    sheet: CsvSheet,
    scope: PayScope | undefined,
    style: CsvStyle,
    onProgress?: OnProgress,
  ): Thunk<Promise<boolean>> =>
  async (dispatch, _, {share, clock}) => {
    const logs = await dispatch(
      consult(ledger => logsIn(daysInScope(ledger, scope ?? ALL_DATES))),
    );
    return share.file({
      name: `downbook-${sheet}-${nameOf(scope, clock.now())}.csv`,
      mimeType: 'text/csv',
      text: await runWork(csvOf(sheet, logs, style, clock.now()), clock, done =>
        onProgress?.(done / logs.length),
      ),
    });
  };
