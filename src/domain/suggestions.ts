import type {CalendarDate, Ledger} from '../types/records';
import {isDown} from './activity';
import {localDate} from './calendar';
import {recentLogs} from './days';
import {distinctLabels} from './labels';

const COMMON_GAMES = [
  'HORSE',
  '8-Game',
  'PLO',
  'Omaha 8',
  'Stud',
  '2-7 Triple Draw',
];
const MOST_CHIPS = 8;

export type LabelChips = ReturnType<typeof labelChips>;

/** Most recent first. */
export function labelChips(ledger: Ledger, date: CalendarDate) {
  const logs = recentLogs(ledger, date);
  const entries = logs.flatMap(log => log.entries).reverse();
  const chips = (labels: (string | null | undefined)[]) =>
    distinctLabels(labels).slice(0, MOST_CHIPS);
  return {
    tables: chips(entries.map(({record}) => record.tableLabel)),
    games: chips([
      ...entries.map(({record}) => record.gameLabel),
      ...COMMON_GAMES,
    ]),
    events: chips(entries.map(({record}) => record.event)),
    venues: chips(logs.map(log => log.shift?.record.venue).reverse()),
  };
}

/** The event of the last down that had begun by this time. */
export const carriedEvent = (ledger: Ledger, at: number) =>
  recentLogs(ledger, localDate(at))
    .flatMap(log => log.entries)
    .filter(({record, start}) => isDown(record) && start <= at)
    .at(-1)?.record.event;

export const shiftBefore = (ledger: Ledger, at: number) =>
  recentLogs(ledger, localDate(at))
    .flatMap(log => log.shift ?? [])
    .filter(({start}) => start <= at)
    .at(-1)?.record;
