import {backUp} from '../../src/store/backingUp';
import {undo} from '../../src/store/editing';
import {
  listBackups,
  listSafetyCopies,
  openRestoreSource,
} from '../../src/store/restoreSources';
import {undoRestore} from '../../src/store/restoring';
import {workedDays, workedShift} from '../../test/histories';
import {byId, totalsOn} from '../../test/ledgers';
import {fromFile, idle, launch, launchWith} from '../../test/phone';
import {aFile, HOUR, MINUTE, SETTINGS, stamp} from '../../test/records';
import {CLOCK_IN} from '../../test/taps';

const mine = workedShift('08:00', 3);
const theirs = workedShift('05-10 10:00', 2);
const FILE = fromFile(
  aFile(theirs, {settings: {...SETTINGS, defaultDownMinutes: 45}}),
);

describe('from iCloud', () => {
  test('after a reinstall, Replace brings back the history', async () => {
    const old = await launchWith(workedDays(40, 3));
    await old.dispatch(backUp());
    old.backupStore.installation = 'second';

    const phone = await launch({backupStore: old.backupStore});
    const [backup] = await phone.dispatch(listBackups());
    expect(backup).toMatchObject({recordCount: 160, mine: false});
    await phone.restore({from: 'cloud', id: backup.id}, 'replace');
    expect((await phone.restart()).records()).toEqual(old.records());
  });

  test('Merge cannot revive a down that was deleted and purged, and Replace can', async () => {
    const before = await launchWith(mine);
    await before.dispatch(backUp());
    const [{id}] = await before.dispatch(listBackups());
    before.clock.advance(MINUTE);
    await before.deleteEntry(mine[2]);
    before.clock.advance(MINUTE);
    await before.dispatch(backUp());
    await idle();
    expect(before.storage.values.get('entries/2026-06')).not.toContain(
      mine[2].id,
    );

    const phone = await before.restart();
    await phone.restore({from: 'cloud', id}, 'merge');
    expect(totalsOn(phone.ledger()).downs).toBe(2);
    await phone.restore({from: 'cloud', id}, 'replace');
    expect(totalsOn(phone.ledger()).downs).toBe(3);
  });
});

test('the preview changes nothing, and long work reports rising progress', async () => {
  const phone = await launchWith(mine);
  const stored = new Map(phone.storage.values);
  let elapsed = 0;
  phone.clock.monotonic = () => (elapsed += 6);
  const progress = [];
  const {effects} = await phone.dispatch(
    openRestoreSource(fromFile(aFile(workedDays(60, 15))), done =>
      progress.push(done),
    ),
  );
  expect(effects.replace).toEqual({added: 960, changed: 0, removed: 4});
  expect(progress.length).toBeGreaterThan(2);
  expect([0, ...progress, 1]).toEqual(
    [0, ...progress, 1].sort((a, b) => a - b),
  );
  expect(phone.records()).toEqual(mine);
  expect(phone.storage.values).toEqual(stored);
});

test.each([
  ['the safety copy', /^safety/],
  ['the records', /^shifts/],
])(
  'when the write of %s fails, Replace gives an error and changes nothing',
  async (_, pattern) => {
    const phone = await launchWith(mine);
    let failures = 1;
    phone.storage.failsWhen = ({method, keys}) =>
      method === 'setMany' &&
      keys.some(key => pattern.test(key)) &&
      failures-- > 0;
    await expect(phone.restore(FILE, 'replace')).rejects.toThrow(
      'setMany failed',
    );
    await idle();

    for (const each of [phone, await phone.restart()]) {
      expect(each.records()).toEqual(mine);
      expect(each.settings()).toEqual(SETTINGS);
      expect(each.status().isSaveFailing).toBe(false);
      expect(await each.dispatch(listSafetyCopies())).toEqual([]);
    }
  },
);

test('Merge refuses amounts in another currency', async () => {
  const phone = await launchWith([{...mine[0], tips: 100}], {currency: 'USD'});
  const euros = aFile([{...theirs[0], tips: 100}], {
    settings: {...SETTINGS, currency: 'EUR'},
  });
  await expect(phone.restore(fromFile(euros), 'merge')).rejects.toMatchObject({
    problem: {cause: 'otherCurrency', currency: 'EUR'},
  });
  expect(phone.records()).toHaveLength(1);
});

describe('the safety copy', () => {
  test('Undo puts it back as it was, also after a restart', async () => {
    const before = await launchWith(mine, {theme: 'tournament'});
    await before.deleteEntry(mine[3]);
    const ledger = before.ledger();
    await before.restore(FILE, 'replace');
    before.dispatch(undo());
    expect(before.records()).toEqual(theirs);

    const phone = await before.restart();
    await phone.dispatch(undoRestore());
    for (const each of [phone, await phone.restart()]) {
      expect(each.ledger()).toEqual(ledger);
      expect(each.settings()).toEqual({...SETTINGS, theme: 'tournament'});
    }
  });

  test('after the next change it is in the restore list, and Undo is over', async () => {
    const phone = await launchWith(mine);
    await phone.restore(FILE, 'replace');
    await phone.log(['18:00', CLOCK_IN]);
    const afterTap = phone.records();
    await phone.dispatch(undoRestore());
    expect(phone.records()).toEqual(afterTap);

    const [copy] = await phone.dispatch(listSafetyCopies());
    expect(copy).toMatchObject({createdAt: stamp('12:00'), recordCount: 4});
    await phone.restore({from: 'safetyCopy', copy}, 'merge');
    expect(phone.records()).toEqual(byId([...mine, ...afterTap]));
  });

  test('the fullest one outlasts a run of wrong restores', async () => {
    const phone = await launchWith(mine);
    for (let count = 0; count < 6; count++) {
      phone.clock.advance(HOUR);
      await phone.restore(FILE, 'replace');
    }
    const copies = await phone.dispatch(listSafetyCopies());
    expect(copies.map(copy => copy.recordCount)).toEqual([3, 3, 3, 4]);
  });

  test('one that is damaged is refused whole', async () => {
    const phone = await launchWith(mine);
    await phone.restore(FILE, 'replace');
    const [{id}] = await phone.dispatch(listSafetyCopies());
    phone.storage.values.set(`${id}entries/2026-06`, '[{');
    await expect(phone.dispatch(undoRestore())).rejects.toThrow('damaged');
    expect(phone.records()).toEqual(theirs);
  });
});
