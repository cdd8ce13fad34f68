import fc from 'fast-check';
import {daysIn} from '../../src/domain/days';
import {ALL_DATES} from '../../src/domain/exporting';
import {flagsOf} from '../../src/domain/faults';
import {totalsOf} from '../../src/domain/totals';
import {RUN_LIMIT, runs} from '../../test/histories';
import {byId} from '../../test/ledgers';
import {clash, createPaperLog} from '../../test/model/paperLog';
import {steps} from '../../test/model/steps';
import {launch} from '../../test/phone';
import {MINUTE} from '../../test/records';
import {createClock} from '../../test/standIns';
import {travelHome} from '../../test/zones';

const STEPS_IN_A_RUN = 100;
const {parse} = Date;

const anyStep = fc.record({
  name: fc.constantFrom(
    ...Object.keys(steps),
    'clockIn',
    ...Array(5).fill('start'),
  ),
  minutesLater: fc.nat(45),
  choice: fc.nat(999),
  size: fc.nat(999),
});

// The eves of a new month, of a new year and of clock changes.
const anyStart = fc.constantFrom(
  '06-30 20:00',
  '12-31 18:00',
  '03-07 20:00',
  '10-31 20:00',
);

function expectSameRecords(records, paper) {
  const inApp = records.map(record => {
    const end = record.clockOut ?? record.end;
    return [
      record.id,
      record.shiftId,
      record.downType ?? record.kind ?? 'shift',
      record.tableLabel,
      parse(record.clockIn ?? record.start),
      end && parse(end),
      parse(record.updatedAt),
    ];
  });
  const onPaper = byId(paper.kept()).map(line =>
    ['id', 'shiftId', 'type', 'table', 'start', 'end', 'version'].map(
      field => line[field],
    ),
  );
  expect(inApp.join('\n')).toBe(onPaper.join('\n'));
}

function expectSoundLines(flags, paper) {
  const isFlagged = (line, peer) =>
    flags.some(
      ({record, other}) => record.id === line.id && other?.id === peer.id,
    );
  const problems = [paper.shifts(), paper.entries()].flatMap(lines => [
    ...lines
      .filter(line => line.end === null)
      .slice(1)
      .map(({id}) => `${id} is open too`),
    ...lines
      .filter(line => line.end !== null && line.end < line.start)
      .map(({id}) => `${id} runs backwards`),
    ...lines
      .filter(line =>
        lines.some(peer => clash(line, peer) && !isFlagged(line, peer)),
      )
      .map(({id}) => `${id} overlaps with no flag`),
  ]);
  expect(problems).toEqual([]);
}

function expectSameTotals(days, records, paper, now) {
  const dates = new Map(
    records.map(record => [
      record.id,
      (record.clockIn ?? record.start).slice(0, 10),
    ]),
  );
  const sums = {};
  for (const {id, shiftId, type, start, end} of paper.kept()) {
    const date = dates.get(shiftId) ?? dates.get(id);
    const sum = (sums[date] ??= {
      shiftMs: 0,
      breakMs: 0,
      dealingMs: 0,
      downs: 0,
    });
    const field = {shift: 'shiftMs', break: 'breakMs'}[type] ?? 'dealingMs';
    sum[field] += Math.max(0, (end ?? now) - start);
    sum.downs += field === 'dealingMs' ? 1 : 0;
  }
  const row = (date, {shiftMs, breakMs, dealingMs, downs}) =>
    [date, shiftMs, breakMs, dealingMs, downs].join();
  expect(days.map(day => row(day.date, totalsOf(day.logs, now)))).toEqual(
    Object.keys(sums)
      .sort()
      .map(date => row(date, sums[date])),
  );
}

function expectAgreement({phone, paper}) {
  const now = phone.clock.now();
  const records = phone.records();
  const days = daysIn(phone.ledger(), ALL_DATES);
  expectSameRecords(records, paper);
  expectSoundLines(
    days.flatMap(day => flagsOf(phone.ledger(), day, now)),
    paper,
  );
  expectSameTotals(days, records, paper, now);
}

afterEach(travelHome);

test(
  'whatever the dealer and the clock do, the app agrees with a log kept on paper',
  () =>
    fc.assert(
      fc.asyncProperty(
        anyStart,
        fc.noBias(
          fc.array(anyStep, {
            minLength: STEPS_IN_A_RUN,
            maxLength: STEPS_IN_A_RUN,
          }),
        ),
        async (start, sequence) => {
          travelHome();
          const clock = createClock(start);
          const world = {
            phone: await launch({clock}),
            paper: createPaperLog(clock),
            files: [],
          };
          for (const [
            index,
            {name, minutesLater, choice, size},
          ] of sequence.entries()) {
            clock.advance(minutesLater * MINUTE);
            try {
              await steps[name](world, choice, size);
              expectAgreement(world);
            } catch (cause) {
              throw new Error(`At step ${index + 1}, ${name}`, {cause});
            }
          }
          await steps.restart(world);
          expectAgreement(world);
        },
      ),
      // Shrinking a hundred steps takes minutes, and the error names the step.
      {...runs(60), endOnFailure: true},
    ),
  RUN_LIMIT,
);
