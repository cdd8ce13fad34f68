import {pause} from '../../src/services/pacing';
import {logLive} from '../../src/store/logging';
import {
  listSafetyCopies,
  openRestoreSource,
} from '../../src/store/restoreSources';
import {restore, undoRestore} from '../../src/store/restoring';
import {workedShift} from '../../test/histories';
import {exported} from '../../test/ledgers';
import {fromFile, idle, launchWith} from '../../test/phone';
import {aFile, aShift, MINUTE, SETTINGS} from '../../test/records';
import {start, table} from '../../test/taps';

const mine = workedShift('08:00', 3);
const theirs = workedShift('05-10 10:00', 2);
const FILE = fromFile(
  aFile(theirs, {settings: {...SETTINGS, defaultDownMinutes: 45}}),
);

describe('a down that is tapped while a restore is under way', () => {
  const onShift = aShift('11:00');
  const tablesOn = phone =>
    exported(phone.ledger())
      .entries.filter(entry => entry.shiftId === onShift.id)
      .map(entry => entry.tableLabel);

  /** Taps once, during the first storage call on such a key. */
  function tapDuring(phone, pattern) {
    phone.storage.beforeCall = ({keys}) => {
      if (keys.some(key => pattern.test(key))) {
        phone.storage.beforeCall = () => {};
        phone.dispatch(logLive(start(table('99'))));
      }
    };
  }

  test.each([
    ['merge', /^safety/],
    ['merge', /^shifts/],
    ['replace', /^safety/],
    ['replace', /^shifts/],
  ])(
    'is kept with its shift by a %s that is writing %s',
    async (mode, pattern) => {
      const phone = await launchWith([...mine, onShift]);
      tapDuring(phone, pattern);
      await phone.restore(FILE, mode);
      await phone.dispatch(undoRestore());

      const restarted = await phone.restart();
      expect(tablesOn(restarted)).toEqual(['99']);
      expect(restarted.records()).toEqual(
        expect.arrayContaining([...theirs, onShift]),
      );
    },
  );

  test('is kept however fast the taps come', async () => {
    const phone = await launchWith([...mine, onShift]);
    const offer = await phone.dispatch(openRestoreSource(FILE));
    let elapsed = 0;
    phone.clock.monotonic = () => (elapsed += 20);
    const tables = Array.from({length: 60}, (_, index) => `${index}`);

    const restoring = phone.dispatch(restore(offer, 'merge'));
    for (const label of tables) {
      phone.clock.advance(MINUTE);
      phone.dispatch(logLive(start(table(label))));
      await pause();
    }
    await restoring;
    await idle();
    expect(tablesOn(await phone.restart())).toEqual(tables);
  });

  test('once saved, is kept if the app is killed as the restore ends', async () => {
    const phone = await launchWith([...mine, onShift]);
    tapDuring(phone, /^safety/);
    phone.storage.failsWhen = () => phone.storage.values.has('shifts/2026-05');
    await phone.restore(FILE, 'replace');
    expect(tablesOn(await phone.restart())).toEqual(['99']);
  });

  test('is kept when the restore fails', async () => {
    const phone = await launchWith([...mine, onShift]);
    tapDuring(phone, /^shifts/);
    phone.storage.failsWhen = ({keys}) => keys.includes('shifts/2026-05');
    await expect(phone.restore(FILE, 'replace')).rejects.toThrow();
    await idle();
    expect(tablesOn(await phone.restart())).toEqual(['99']);
  });

  test('does not cost the safety copy when its own write fails', async () => {
    const phone = await launchWith([...mine, onShift]);
    const offer = await phone.dispatch(
      openRestoreSource(fromFile(aFile([onShift]))),
    );
    tapDuring(phone, /^shifts/);
    let writes = 0;
    phone.storage.failsWhen = ({method}) =>
      method === 'setMany' && ++writes > 2;
    await Promise.allSettled([phone.dispatch(restore(offer, 'replace'))]);
    await idle();

    const restarted = await phone.restart();
    expect(restarted.records()).toEqual([onShift]);
    expect(await restarted.dispatch(listSafetyCopies())).toMatchObject([
      {recordCount: 5},
    ]);
  });

  test('is kept by the Undo of a restore', async () => {
    const phone = await launchWith([...mine, onShift]);
    await phone.restore(FILE, 'merge');
    tapDuring(phone, /^safety/);
    await phone.dispatch(undoRestore());
    expect(tablesOn(phone)).toEqual(['99']);
    expect(phone.records()).not.toContainEqual(theirs[0]);
  });
});
