import {unparse} from 'papaparse';
import {isDown} from '../domain/activity';
import type {ShiftLog} from '../domain/days';
import {lengthOf} from '../domain/spans';
import {HOUR, instantAt, MINUTE, msOf, offsetOf} from '../domain/time';
import {totalsOf} from '../domain/totals';
import type {Work} from '../domain/work';
import type {Instant} from '../types/records';

/** Without it, Excel reads the file in a local code page and breaks accents. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Formulas, and labels that a spreadsheet would change: "09", "1/2", "1E5". */
const NOT_READ_AS_TEXT =
  /^\s*[=+\-@\t\r]|^(0\d+|\d{12,}|\d+[-/:e]\d+|\d{1,2}[-/]\d+[-/]\d+)$/i;

export interface CsvStyle {
  decimalMark: string;
  moneyDecimals: number;
}

type Cell = string | number | boolean | null | undefined;

interface Sheet {
  columns: string[];
  rows(log: ShiftLog, now: number, style: CsvStyle): Cell[][];
}

/** The time on the wall, in the form that spreadsheets read as a date. */
const timeCell = (instant: Instant | null) =>
  instant &&
  instantAt(msOf(instant), offsetOf(instant)).slice(0, 19).replace('T', ' ');

const SHEETS: Record<'entries' | 'shifts', Sheet> = {
  entries: {
    columns: [
      'work_date',
      'kind',
      'type',
      'table',
      'game',
      'event',
      'venue',
      'start',
      'end',
      'minutes',
      'backfilled',
      'note',
    ],
    rows: ({date, shift, entries}, now) =>
      entries.map(entry => {
        const {record} = entry;
        return [
          date,
          record.kind,
          isDown(record) ? record.downType : null,
          record.tableLabel,
          record.gameLabel,
          record.event,
          shift?.record.venue,
          timeCell(record.start),
          timeCell(record.end),
          lengthOf(entry, now) / MINUTE,
          record.backfilled,
          record.note,
        ];
      }),
  },
  shifts: {
    columns: [
      'work_date',
      'venue',
      'clock_in',
      'clock_out',
      'hours',
      'downs',
      'break_minutes',
      'tips',
      'tip_out',
      'note',
    ],
    rows(log, now, {moneyDecimals}) {
      if (!log.shift) {
        return [];
      }
      const {venue, clockIn, clockOut, tips, tipOut, note} = log.shift.record;
      const {shiftMs, downs, breakMs} = totalsOf([log], now);
      const money = (amount?: number) => amount && amount / 10 ** moneyDecimals;
      return [
        [
          log.date,
          venue,
          timeCell(clockIn),
          timeCell(clockOut),
          shiftMs / HOUR,
          downs,
          breakMs / MINUTE,
          money(tips),
          money(tipOut),
          note,
        ],
      ];
    },
  },
};

export type CsvSheet = keyof typeof SHEETS;

export function* csvOf(
  name: CsvSheet,
  logs: ShiftLog[],
  style: CsvStyle,
  now: number,
): Work<string> {
  const sheet = SHEETS[name];
  // Where the comma marks decimals, spreadsheets expect semicolons between cells.
  const usesComma = style.decimalMark === ',';
  const options = {
    delimiter: usesComma ? ';' : ',',
    escapeFormulae: NOT_READ_AS_TEXT,
  };
  const written = (cell: Cell) => {
    if (typeof cell !== 'number') {
      return cell;
    }
    // Four places keep a year's sum within a rounding of the exact one.
    const rounded = Math.round(cell * 1e4) / 1e4;
    return usesComma ? String(rounded).replace('.', ',') : rounded;
  };

  const lines = [unparse([sheet.columns], options)];
  for (const log of logs) {
    const rows = sheet.rows(log, now, style);
    if (rows.length > 0) {
      lines.push(
        unparse(
          rows.map(row => row.map(written)),
          options,
        ),
      );
    }
    yield 1;
  }
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
