import fc from 'fast-check';
import {backUp} from '../../src/store/backingUp';
import {undoRestore} from '../../src/store/restoring';
import {selectIsBehind} from '../../src/store/upkeep';
import {RUN_LIMIT, runs, workedDays, workedShift} from '../../test/histories';
import {byId, exported, jotted, totalsOn} from '../../test/ledgers';
import {cannotRead, fromFile, launchFaulty, launchWith} from '../../test/phone';
import {aDown, aFile, aShift, at, MINUTE, ms, stamp} from '../../test/records';
import {CLOCK_IN, CLOCK_OUT, start, table} from '../../test/taps';

const SHIFT = [
  ['18:00', CLOCK_IN],
  ['18:00', start(table('7'))],
  ['19:00', CLOCK_OUT],
];

const CANNOT_LIST = {failsWhen: ({method}) => method === 'getAllKeys'};

function recover(phone) {
  phone.storage.failsWhen = () => false;
  return phone.resume();
}

describe.each([
  ['this month', cannotRead(/2026-06/), ['2026-06']],
  ['any value', cannotRead(/./), ['2026-03', '2026-04', '2026-05', '2026-06']],
  ['the list of keys', CANNOT_LIST, ['everything']],
])('with 80 shifts stored, when %s cannot be read', (_, faults, missing) => {
  let phone;
  beforeEach(async () => {
    phone = await launchFaulty(faults, workedDays(80, 1));
    await phone.log(...SHIFT);
  });

  test('the dealer is told what is missing', () => {
    expect(phone.status()).toMatchObject({phase: 'ready', unreadable: missing});
    expect(selectIsBehind(phone.getState())).toBe(true);
  });

  test('one more shift makes 81 after a restart', async () => {
    expect(exported((await phone.restart()).ledger()).shifts).toHaveLength(81);
  });

  test('a retry that works joins the two, under the usual keys', async () => {
    await recover(phone);
    expect(exported(phone.ledger()).shifts).toHaveLength(81);
    expect(selectIsBehind(phone.getState())).toBe(false);
    expect(
      [...phone.storage.values.keys()].filter(key => /\d#/.test(key)),
    ).toEqual([]);
    expect((await phone.restart()).records()).toEqual(phone.records());
  });
});

test('a read that fails twice is retried before the dealer is told anything', async () => {
  let failures = 2;
  const history = workedDays(2, 1);
  const phone = await launchFaulty(
    {failsWhen: ({keys}) => keys[0] === 'shifts/2026-06' && failures-- > 0},
    history,
  );
  expect(phone.status().unreadable).toEqual([]);
  expect(phone.records()).toEqual(history);
});

test('an open shift that was out of sight closes at its last activity once it is read', async () => {
  const hidden = aShift('09:00');
  const phone = await launchFaulty(cannotRead(/2026-06/), [
    hidden,
    aDown(hidden, '09:00', '09:30'),
  ]);
  await phone.log(...SHIFT.slice(0, 2));
  await recover(phone);
  expect(exported(phone.ledger()).shifts.map(shift => shift.clockOut)).toEqual([
    at('09:30'),
    null,
  ]);
  expect(jotted(phone.ledger())).toEqual([
    '09:00-09:30 table 12',
    '18:00- table 7',
  ]);
});

test('downs past the end of a month go back to their shift once it is read', async () => {
  const phone = await launchFaulty(
    cannotRead(/shifts/),
    workedShift('05-31 23:00', 4),
  );
  expect(totalsOn((await phone.restart()).ledger(), '2026-05-31').downs).toBe(
    4,
  );
});

describe('while May cannot be read', () => {
  const may = workedShift('05-10 10:00', 2);
  const june = workedShift('06-10 10:00', 2);
  let phone;
  beforeEach(async () => {
    phone = await launchFaulty(cannotRead(/^\w+\/2026-05/), [...may, ...june]);
  });

  test('export and backup work, but do not count as holding everything', async () => {
    expect(JSON.parse(await phone.exportAll()).shifts).toEqual([june[0]]);
    await phone.dispatch(backUp());
    expect(phone.status().backupOutcome).toBe('done');
    expect(phone.getState().device.exportedUpTo).toBeFalsy();
  });

  test.each(['replace', 'merge'])(
    'a %s works and leaves May as it is',
    async mode => {
      const other = workedShift('05-20 10:00', 1);
      await phone.restore(fromFile(aFile(other)), mode);
      expect((await phone.restart()).records()).toEqual(
        byId([...may, ...other, ...(mode === 'merge' ? june : [])]),
      );
    },
  );

  test('undoing a restore does not wipe May once it has been read', async () => {
    await phone.restore(fromFile(aFile([])), 'merge');
    await recover(phone);
    await phone.dispatch(undoRestore());
    expect((await phone.restart()).records()).toEqual([...may, ...june]);
  });
});

test('an old version that is read late does not come back beside the new one', async () => {
  const [shift, down] = workedShift('05-10 10:00', 1);
  const moved = aDown(null, '04-10 10:00', '04-10 10:30', {
    id: down.id,
    updatedAt: stamp('06-01 10:00'),
  });
  const phone = await launchFaulty(cannotRead(/^entries\/2026-05/), [
    shift,
    down,
  ]);
  await phone.restore(fromFile(aFile([moved])), 'replace');
  await recover(phone);
  expect((await phone.restart()).records()).toEqual([moved]);
});

test(
  'no run of launches with failing reads loses or doubles a down',
  () => {
    const anyFault = fc.constantFrom(
      CANNOT_LIST,
      ...[
        /./,
        /#/,
        /^[^#]*$/,
        /^shifts/,
        /^entries/,
        /-06/,
        /-07/,
        /^(device|open)/,
        /^$/,
      ].map(cannotRead),
    );
    const anyLaunch = fc.record({
      faults: anyFault,
      clocksOut: fc.boolean(),
      recovers: fc.boolean(),
    });
    return fc.assert(
      fc.asyncProperty(
        fc.array(anyLaunch, {minLength: 1, maxLength: 6}),
        async launches => {
          let phone = await launchWith(workedShift('06-10 10:00', 1));
          const tables = ['12'];
          for (const [
            index,
            {faults, clocksOut, recovers},
          ] of launches.entries()) {
            const time = ms('06-30 23:00') + index * 30 * MINUTE;
            phone.clock.set(time);
            phone = await phone.restart(faults);
            tables.push(`T${index}`);
            await phone.log(
              [time, CLOCK_IN],
              [time, start(table(tables.at(-1)))],
            );
            if (recovers) {
              await recover(phone);
            }
            if (clocksOut) {
              await phone.log([time + 20 * MINUTE, CLOCK_OUT]);
            }
          }
          const {shifts, entries} = exported((await phone.restart()).ledger());
          expect(entries.map(entry => entry.tableLabel).sort()).toEqual(tables);
          expect(new Set(entries.map(entry => entry.shiftId))).toEqual(
            new Set(shifts.map(shift => shift.id)),
          );
          expect(shifts.filter(shift => !shift.clockOut).length).toBeLessThan(
            2,
          );
          expect(entries.filter(entry => !entry.end).length).toBeLessThan(2);
        },
      ),
      runs(60),
    );
  },
  RUN_LIMIT,
);
