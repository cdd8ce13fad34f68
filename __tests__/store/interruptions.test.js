import {backUp} from '../../src/store/backingUp';
import {undoRestore} from '../../src/store/restoring';
import {workedShift} from '../../test/histories';
import {byId} from '../../test/ledgers';
import {createPhone, fromFile, idle, storageWith} from '../../test/phone';
import {aFile, SETTINGS, stamp} from '../../test/records';
import {createClock} from '../../test/standIns';
import {CLOCK_IN, CLOCK_OUT, start, START_BREAK, table} from '../../test/taps';

const april = workedShift('04-10 10:00', 2);
const may = workedShift('05-31 23:00', 4);
const june = workedShift('06-02 10:00', 2);
const deleted = (records, time) =>
  records.map(record => ({...record, deleted: true, updatedAt: stamp(time)}));
const STORED = [
  ...april,
  ...may,
  ...june,
  ...deleted(workedShift('02-03 10:00', 2), '06-05 09:00'),
];

const FILE = fromFile(
  aFile(
    [
      ...workedShift('03-10 10:00', 2),
      ...may.map(record => ({
        ...record,
        note: 'edited',
        updatedAt: stamp('06-10 09:00'),
      })),
      ...workedShift('06-07 10:00', 2),
    ],
    {settings: {...SETTINGS, theme: 'tournament'}},
  ),
);

const tap = (time, action) => phone => phone.log([time, action]);

const SCENARIOS = {
  'a shift': [
    tap('06-30 23:00', CLOCK_IN),
    tap('06-30 23:30', start(table('12'))),
    tap('07-01 00:00', START_BREAK),
    tap('07-01 00:30', start(table('13'))),
    tap('07-01 01:00', CLOCK_OUT),
  ],
  'the 30-day purge': [
    phone => {
      phone.clock.set('07-20 12:00');
      return phone.resume();
    },
  ],
  'the purge after a backup': [phone => phone.dispatch(backUp())],
  'a Replace and its Undo': [
    phone => phone.restore(FILE, 'replace'),
    phone => phone.dispatch(undoRestore()),
  ],
  'a Merge': [phone => phone.restore(FILE, 'merge')],
};

/** With deleted records and what a purge keeps of them. */
const contentsOf = phone => ({
  theme: phone.settings().theme,
  records: byId(Object.values(phone.ledger()).flatMap(Object.values).flat()),
});

async function contentsOnDisk(phone) {
  const now = phone.clock.now();
  // Early enough that the launch purges nothing itself.
  phone.clock.set('12:00');
  const restarted = await phone.restart();
  phone.clock.set(now);
  expect(restarted.status()).toMatchObject({
    foundDamage: false,
    unreadable: [],
  });
  return contentsOf(restarted);
}

function newPhone() {
  const clock = createClock();
  // The same in every run, so that their records can be compared.
  const newId = () => `id-${clock.now()}`;
  return createPhone({storage: storageWith(STORED), clock, newId});
}

/** What is there after the launch and after each action, when nothing goes wrong. */
async function rehearse(actions) {
  const phone = newPhone();
  await phone.resume();
  const firstCall = phone.storage.calls.length + 1;
  const stages = [contentsOf(phone)];
  for (const action of actions) {
    await action(phone);
    await idle();
    expect(contentsOf(phone)).not.toEqual(stages.at(-1));
    expect(await contentsOnDisk(phone)).toEqual(contentsOf(phone));
    stages.push(contentsOf(phone));
  }
  const calls = phone.storage.calls.map((_, index) => index + 1);
  expect(calls).toContain(firstCall);
  return {stages, calls, firstCall};
}

describe.each(Object.entries(SCENARIOS))('during %s', (_, actions) => {
  test('one failed call leaves each action whole, or undone with an error', async () => {
    const {stages, calls} = await rehearse(actions);
    for (const failing of calls) {
      const phone = newPhone();
      phone.storage.failsWhen = () => phone.storage.calls.length === failing;
      await phone.resume();
      let stage = 0;
      for (const action of actions) {
        const [{status}] = await Promise.allSettled([action(phone)]);
        await idle();
        expect(stages.slice(stage, stage + 2)).toContainEqual(
          await contentsOnDisk(phone),
        );
        if (status === 'rejected') {
          break;
        }
        stage += 1;
      }
      await phone.resume();
      expect(contentsOf(phone)).toEqual(stages[stage]);
      expect(await contentsOnDisk(phone)).toEqual(stages[stage]);
    }
  });

  test.each([
    [
      'every call fails from some point on',
      () => Promise.reject(new Error('I/O error')),
    ],
    ['the app is killed at any call', kill => new Promise(() => kill())],
  ])(
    'if %s, a restart finds the records from before or after',
    async (__, fault) => {
      const {stages, calls, firstCall} = await rehearse(actions);
      for (const last of calls.filter(call => call >= firstCall)) {
        const phone = newPhone();
        const isStruck = () => phone.storage.calls.length >= last;
        const killed = new Promise(kill => {
          phone.storage.beforeCall = () => isStruck() && fault(kill);
        });
        await phone.resume();
        let stage = -1;
        while (!isStruck()) {
          await Promise.race([
            Promise.allSettled([actions[++stage](phone)]),
            killed,
          ]);
          await idle();
        }
        expect(stages.slice(stage, stage + 2)).toContainEqual(
          await contentsOnDisk(phone),
        );
      }
    },
  );
});
