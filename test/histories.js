import fc from 'fast-check';
import {
  aBreak,
  aDown,
  aPayCheck,
  aShift,
  at,
  HOUR,
  MINUTE,
  ms,
} from './records';

/** A property's settings. TEST_SEED tries other cases, and TEST_SCALE that many times more. */
export const runs = count => ({
  seed: Number(process.env.TEST_SEED ?? 20260612),
  numRuns: Math.ceil(count * Number(process.env.TEST_SCALE ?? 1)),
});

/** For a property that waits, so that a longer run is not cut short. */
export const RUN_LIMIT = 4 * HOUR;

/** A closed shift filled with half-hour downs. */
export function workedShift(clockIn, downs, fields) {
  const slot = index => ms(clockIn) + index * 30 * MINUTE;
  const shift = aShift(slot(0), slot(downs));
  return [
    shift,
    ...Array.from({length: downs}, (_, index) =>
      aDown(shift, slot(index), slot(index + 1), fields),
    ),
  ];
}

/** One such shift a day, the last on 2026-06-11. */
export const workedDays = (days, downs, fields) =>
  Array.from({length: days}, (_, back) =>
    workedShift(ms('06-11 10:00') - back * 24 * HOUR, downs, fields),
  ).flat();

const text = maxLength =>
  fc.string({unit: fc.constantFrom(...'ab 19é東"\\,;=\n\u2028'), maxLength});
const money = fc.nat(100_000);

const entryPlan = fc.record(
  {
    gapSeconds: fc.nat(600),
    seconds: fc.integer({min: 1, max: 3600}),
    downType: fc.constantFrom('table', 'still', 'mix', null),
    tableLabel: text(20),
    note: text(200),
    event: fc.constantFrom('Cash', 'cash', 'Event 12'),
  },
  {requiredKeys: ['gapSeconds', 'seconds', 'downType']},
);

const shiftPlan = fc.record(
  {
    restMinutes: fc.oneof(fc.nat(24 * 60), fc.nat(20 * 24 * 60)),
    entries: fc.array(entryPlan, {maxLength: 8}),
    note: text(50),
    venue: fc.constantFrom('Main Room', 'Café Royal'),
    tips: money,
    tipOut: money,
    hourlyRate: money,
  },
  {requiredKeys: ['restMinutes', 'entries']},
);

function recordsOf(firstDay, plans, isStillWorking) {
  let time = ms('01-01 12:00') + firstDay * 24 * HOUR;
  return plans.flatMap(
    ({restMinutes, entries, hourlyRate, ...fields}, place) => {
      const isOpen = isStillWorking && place === plans.length - 1;
      const shift = aShift((time += restMinutes * MINUTE), null, fields);
      const logged = entries.map(({gapSeconds, seconds, ...down}, index) => {
        const start = (time += gapSeconds * 1000);
        const end =
          isOpen && index === entries.length - 1
            ? null
            : (time += seconds * 1000);
        return down.downType
          ? aDown(shift, start, end, down)
          : aBreak(shift, start, end);
      });
      const lines = [{event: 'Cash', mixed: false, rate: 1500}];
      return [
        {...shift, clockOut: isOpen ? null : at((time += MINUTE))},
        ...logged,
        ...(hourlyRate
          ? [aPayCheck(shift.workDate, shift.workDate, {hourlyRate, lines})]
          : []),
      ];
    },
  );
}

/** Any sound record of work in 2026, with or without the extras. */
export const anyHistory = fc
  .tuple(fc.nat(190), fc.array(shiftPlan, {maxLength: 8}), fc.boolean())
  .map(parts => recordsOf(...parts));
