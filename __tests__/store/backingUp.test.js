import {backUp} from '../../src/store/backingUp';
import {isSignedIn, listBackups} from '../../src/store/restoreSources';
import {settingsChanged} from '../../src/store/settingsSlice';
import {selectIsBehind} from '../../src/store/upkeep';
import {workedShift} from '../../test/histories';
import {idle, launch, launchWith} from '../../test/phone';
import {HOUR, MINUTE, stamp} from '../../test/records';
import {CLOCK_IN, CLOCK_OUT} from '../../test/taps';

const records = workedShift('08:00', 3);
let phone;
let cloud;

/** Lets every wait and time limit run out. */
async function waitedOut(work) {
  await Promise.all([Promise.allSettled([work]), jest.runAllTimersAsync()]);
  await idle();
  return work;
}

const tapBackUp = () => waitedOut(phone.dispatch(backUp()));
const filesInCloud = () =>
  [...cloud.files.values()].map(({text}) => JSON.parse(text));
const isStored = ({id}) =>
  phone.storage.values.get('entries/2026-06').includes(id);

function expectNoBackupYet(backupOutcome) {
  expect(phone.status()).toMatchObject({backupOutcome, isBackingUp: false});
  expect(selectIsBehind(phone.getState())).toBe(backupOutcome === 'queued');
  expect(phone.settings().lastBackupAt).toBeNull();
  expect(isStored(records[3])).toBe(true);
}

beforeEach(async () => {
  phone = await launchWith(records);
  cloud = phone.backupStore;
  await phone.deleteEntry(records[3]);
  phone.clock.set('13:00');
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('a backup holds the records, notes its time and count, and purges', async () => {
  await tapBackUp();
  expect(filesInCloud()).toMatchObject([
    {schemaVersion: 1, shifts: [records[0]], entries: records.slice(1, 3)},
  ]);
  expect(phone.status().backupOutcome).toBe('done');
  expect(isStored(records[3])).toBe(false);

  phone = await waitedOut(phone.restart());
  expect(phone.settings().lastBackupAt).toBe(stamp('13:00'));
  expect(phone.getState().device.lastBackupRecords).toBe(3);
  expect(selectIsBehind(phone.getState())).toBe(false);
});

describe.each([
  ['is signed out', 'isAvailable', 'signedOut'],
  ['is unreachable', 'isAvailable', 'unreachable'],
  ['is slow to confirm', 'isAvailable', 'slow'],
  ['hangs at once', 'isAvailable', 'hanging'],
  ['hangs on the list', 'list', 'hanging'],
  ['hangs on the upload', 'upload', 'hanging'],
  ['signs out during the upload', 'upload', 'signedOut'],
])('when iCloud %s', (_, atCall, state) => {
  beforeEach(async () => {
    cloud.beforeCall = call => call === atCall && (cloud.state = state);
    await tapBackUp();
    cloud.beforeCall = () => {};
  });

  test('the backup is queued, and nothing is purged', () =>
    expectNoBackupYet('queued'));

  test('it is made once, after retries and a restart, when iCloud is back', async () => {
    phone.clock.advance(HOUR);
    await waitedOut(phone.resume());
    phone = await waitedOut(phone.restart());
    expectNoBackupYet('queued');

    cloud.state = 'available';
    await waitedOut(phone.resume());
    expect(filesInCloud()).toHaveLength(1);
    expect(phone.settings().lastBackupAt).toBe(filesInCloud()[0].exportedAt);
    expect(selectIsBehind(phone.getState())).toBe(false);
  });
});

test('signing out between the write and its confirmation is no success', async () => {
  cloud.beforeCall = () => cloud.files.size > 0 && (cloud.state = 'signedOut');
  await tapBackUp();
  expectNoBackupYet('queued');
  expect(await phone.dispatch(isSignedIn())).toBe(false);
});

test.each(['full', 'refused'])(
  'an upload that fails late as %s is reported, and not retried',
  async state => {
    cloud.state = 'slow';
    await tapBackUp();
    cloud.state = state;
    await waitedOut(phone.resume());
    expectNoBackupYet(state);
    expect(filesInCloud()).toEqual([]);
  },
);

test('only what was deleted before the backup began is purged', async () => {
  cloud.state = 'slow';
  await tapBackUp();
  phone.clock.advance(MINUTE);
  await phone.deleteEntry(records[2]);
  phone.clock.advance(MINUTE);
  cloud.state = 'available';
  await waitedOut(phone.resume());
  expect([isStored(records[2]), isStored(records[3])]).toEqual([true, false]);
});

test('a queued backup that never left the phone takes in what was logged since', async () => {
  cloud.state = 'signedOut';
  await tapBackUp();
  await phone.log(['18:00', CLOCK_IN]);
  cloud.state = 'available';
  await waitedOut(phone.resume());
  expect(filesInCloud().map(file => file.shifts.length)).toEqual([2]);
});

test('two taps make one backup, and a tap after a change makes another', async () => {
  await waitedOut(
    Promise.all([phone.dispatch(backUp()), phone.dispatch(backUp())]),
  );
  expect(filesInCloud()).toHaveLength(1);

  cloud.beforeCall = async call => {
    if (call === 'upload') {
      cloud.beforeCall = () => {};
      await phone.log(['18:00', CLOCK_IN]);
      await phone.dispatch(backUp());
    }
  };
  jest.useRealTimers();
  await phone.dispatch(backUp());
  expect(filesInCloud().map(file => file.shifts.length)).toEqual([1, 1, 2]);
});

test('a backup works on a full disk, when it matters most', async () => {
  phone.storage.capacity = 0;
  await phone.log(['18:00', CLOCK_IN]);
  await tapBackUp();
  expect(filesInCloud()[0].shifts).toHaveLength(2);
});

test('Clock Out backs up only once the dealer has turned that on', async () => {
  await phone.log(['14:00', CLOCK_IN], ['15:00', CLOCK_OUT]);
  await waitedOut();
  expect(filesInCloud()).toEqual([]);

  phone.dispatch(settingsChanged({backupAtClockOut: true}));
  await phone.log(['18:00', CLOCK_IN], ['19:00', CLOCK_OUT]);
  await waitedOut();
  expect(phone.settings().lastBackupAt).toBe(stamp('19:00'));
  expect(filesInCloud()[0].shifts.filter(shift => shift.clockOut)).toHaveLength(
    3,
  );
});

test('older backups thin out, but not those of another installation', async () => {
  await tapBackUp();
  cloud.installation = 'second';
  for (let count = 0; count < 12; count++) {
    phone.clock.advance(HOUR);
    await tapBackUp();
  }
  const backups = await phone.dispatch(listBackups());
  expect(backups.map(({mine}) => mine)).toEqual([
    ...Array(10).fill(true),
    false,
  ]);
});

test.each([
  [
    'comes back damaged',
    file => (file.text = file.text.slice(0, 300)),
    {problem: {cause: 'cutShort'}},
  ],
  ['never arrives', () => (cloud.state = 'hanging'), {failure: 'unreachable'}],
])(
  'a backup that %s gives an error, and changes nothing',
  async (_, spoil, error) => {
    await tapBackUp();
    const [[id, file]] = cloud.files;
    const stored = new Map(phone.storage.values);
    spoil(file);
    await expect(
      waitedOut(phone.restore({from: 'cloud', id}, 'replace')),
    ).rejects.toMatchObject(error);
    expect(phone.records()).toEqual(records.slice(0, 3));
    expect(phone.storage.values).toEqual(stored);
  },
);

test('a phone with no iCloud queues nothing', async () => {
  phone = await waitedOut(launch({backupStore: null}));
  await tapBackUp();
  expect(selectIsBehind(phone.getState())).toBe(false);
  expect(await phone.dispatch(isSignedIn())).toBe(false);
});
