import type {
  Activity,
  Change,
  Entry,
  Instant,
  Ledger,
  Moment,
} from '../types/records';
import type {Settings} from '../types/settings';
import {
  forgottenEntry,
  forgottenShift,
  isForgotten,
  type Forgotten,
} from './forgotten';
import {closeEntry, closeShift, newEntry, newShift} from './newRecords';
import {runningIn} from './running';
import {floorTo, instantAt, MINUTE, msOf} from './time';

export type LiveAction =
  {type: 'clockIn' | 'clockOut' | 'end'} | {type: 'start'; activity: Activity};

/** What the dealer has said to the questions that an action raised. */
export interface Answers {
  endRunning?: true;
  shiftEnd?: Instant;
  entryEnd?: Instant;
}

export type Question =
  | {about: 'endRunning'; entry: Entry}
  | {about: 'shiftEnd' | 'entryEnd'; forgotten: Forgotten};

/** What a tap on Home changes or must ask first. Neither, if it does not apply. */
export function planLive(
  ledger: Ledger,
  settings: Settings,
  action: LiveAction,
  answers: Answers,
  moment: Moment,
): {change?: Change; question?: Question} {
  const {shift, entry} = runningIn(ledger);
  const now = floorTo(moment.now, 1000);
  const tapped = instantAt(now);
  const downMs = settings.defaultDownMinutes * MINUTE;

  if (action.type === 'clockIn') {
    return shift
      ? {}
      : {change: {shifts: [newShift(ledger, {clockIn: tapped}, moment)]}};
  }
  if (!shift || (action.type === 'end' && !entry)) {
    return {};
  }
  if (
    action.type === 'clockOut' &&
    !answers.shiftEnd &&
    isForgotten(shift, now)
  ) {
    const forgotten = forgottenShift(ledger, shift, downMs, now);
    return {question: {about: 'shiftEnd', forgotten}};
  }

  const end = answers.shiftEnd ?? tapped;
  if (entry && !answers.entryEnd) {
    if (isForgotten(entry, msOf(end))) {
      const forgotten = forgottenEntry(entry, downMs, msOf(end), now);
      return {question: {about: 'entryEnd', forgotten}};
    }
    if (
      action.type === 'start' &&
      !settings.autoEndDown &&
      !answers.endRunning
    ) {
      return {question: {about: 'endRunning', entry}};
    }
  }

  const entries = entry
    ? [closeEntry(entry, answers.entryEnd ?? end, moment.now)]
    : [];
  if (action.type === 'start') {
    const times = {
      shiftId: shift.id,
      start: tapped,
      end: null,
      backfilled: false,
    };
    entries.push(newEntry(action.activity, times, moment));
  }
  const shifts =
    action.type === 'clockOut' ? [closeShift(shift, end, moment.now)] : [];
  return {change: {shifts, entries}};
}
