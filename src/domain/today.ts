import type {CalendarDate, Ledger} from '../types/records';
import {isDown} from './activity';
import {daysAfter, startOfDate} from './calendar';
import {dayOn, logOf, recordsNear} from './days';
import {runningIn} from './running';
import {byStart, isRunning, lengthOf, timed} from './spans';

export type ClockState = 'off' | 'onShift' | 'onBreak';
export type Today = ReturnType<typeof todayIn>;

/** What Home shows. It holds no ticking value, so it is good until a change. */
export function todayIn(ledger: Ledger, date: CalendarDate) {
  const midnight = startOfDate(date);
  const nextMidnight = startOfDate(daysAfter(date, 1));
  const near = recordsNear(ledger, {start: midnight, end: nextMidnight - 1});
  const running = runningIn(ledger);

  const own = dayOn(ledger, date)?.logs.flatMap(log => log.shift ?? []) ?? [];
  // Last night's shift stays in view until the next Clock In or midnight.
  const overnight =
    running.shift || own.length > 0 ? [] : near.shifts.sort(byStart).slice(-1);
  const closed = [...own, ...overnight].filter(shift => !isRunning(shift));
  const inView = running.shift ?? closed.at(-1)?.record;
  const log = inView && logOf(ledger, inView);

  const working = running.entry?.kind === 'break' ? 'onBreak' : 'onShift';
  const state: ClockState = running.shift ? working : 'off';
  return {
    date,
    state,
    openShift: running.shift,
    openEntry: running.shift && running.entry,
    log,
    closedMs: closed.reduce((sum, shift) => sum + shift.end - shift.start, 0),
    downs: near.entries.filter(
      ({record, start}) => isDown(record) && start >= midnight,
    ).length,
    shiftDowns: log?.entries.filter(({record}) => isDown(record)).length ?? 0,
  };
}

export const workedMs = ({closedMs, openShift}: Today, now: number) =>
  closedMs + (openShift ? lengthOf(timed(openShift), now) : 0);

/** Past midnight, and in a second shift, the two counts part. */
export const showsShiftDowns = ({
  openShift,
  log,
  date,
  downs,
  shiftDowns,
}: Today) =>
  openShift ? shiftDowns !== downs : log !== undefined && log.date !== date;
