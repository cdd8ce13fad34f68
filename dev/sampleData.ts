import {BREAK, blankDown} from '../src/domain/activity';
import {daysAfter, localDate, startOfDate} from '../src/domain/calendar';
import {newEntry, newShift} from '../src/domain/newRecords';
import {HOUR, instantAt} from '../src/domain/time';
import type {ExportFile} from '../src/types/exportFile';
import type {Activity} from '../src/types/records';

export const SHIFTS_A_YEAR = 250;
const ENTRIES_A_SHIFT = 20;
const VENUES = ['Main Room', 'Convention Hall'];
const GAMES = ['HORSE', 'PLO', '8-Game'];
// One note is not ASCII, because that makes encoding an export slower.
const NOTES = ['Late push', 'Final table', 'Floor’s ruling on a misdeal'];

/** A Lehmer generator: whole numbers below a bound, the same for the same seed. */
function createDice(seed: number) {
  let state = (Math.abs(Math.trunc(seed)) % 2147483646) + 1;
  return (below: number) => (state = (state * 48271) % 2147483647) % below;
}

function lineOfTables(roll: (below: number) => number) {
  const event = roll(3) === 0 ? 'Cash' : `Event ${1 + roll(4)}`;
  let down = blankDown(event);
  let table = 0;
  return Array.from({length: ENTRIES_A_SHIFT}, (_, slot): Activity => {
    if (slot % 4 === 3) {
      return BREAK;
    }
    if (slot % 8 === 0) {
      const gameLabel = GAMES[roll(GAMES.length * 3)] ?? null;
      down = {...down, gameLabel, downType: gameLabel ? 'mix' : 'table'};
      table = roll(480);
    } else if (roll(7) === 0) {
      return {...down, tableLabel: String(table), downType: 'still'};
    }
    return {...down, tableLabel: String((table += 1))};
  });
}

/** Made-up swing shifts, five a week, ending the day before yesterday. */
export function sampleFile({
  shifts,
  seed,
  now,
}: {
  shifts: number;
  seed: number;
  now: number;
}): ExportFile {
  const roll = createDice(seed);
  let made = 0;
  const hex = (value: number, digits: number) =>
    value.toString(16).padStart(digits, '0');
  const newId = () =>
    `${hex(roll(2 ** 31), 8)}-0000-4000-8000-${hex((made += 1), 12)}`;

  const days = Array.from({length: shifts}, (_, index) => {
    const back = shifts - 1 - index;
    const date = daysAfter(
      localDate(now),
      -2 - back - 2 * Math.floor(back / 5),
    );
    const clockIn = startOfDate(date) + (14 + roll(5)) * HOUR;
    const shiftId = newId();
    let time = clockIn;
    const entries = lineOfTables(roll).map(activity => {
      const start = instantAt(time);
      time += (26 * 60 + roll(8 * 60)) * 1000;
      const details = {
        shiftId,
        start,
        end: instantAt(time),
        backfilled: roll(15) === 0,
        note: NOTES[roll(60)],
      };
      return newEntry(activity, details, {now: time, newId}).after;
    });
    const tips =
      entries[0]?.event === 'Cash'
        ? {tips: (120 + roll(200)) * 100, tipOut: 2000}
        : {};
    const details = {
      clockIn: instantAt(clockIn),
      clockOut: instantAt(time),
      venue: VENUES[roll(2)],
      ...tips,
    };
    return {
      shift: newShift({}, details, {now: time, newId: () => shiftId}).after,
      entries,
    };
  });

  return {
    schemaVersion: 1,
    exportedAt: new Date(now).toISOString(),
    shifts: days.map(day => day.shift),
    entries: days.flatMap(day => day.entries),
    settings: {
      theme: 'standard',
      defaultDownMinutes: 30,
      autoEndDown: true,
      lastBackupAt: null,
      currency: 'USD',
    },
  };
}
