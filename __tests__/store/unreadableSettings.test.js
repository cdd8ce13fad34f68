import {settingsChanged} from '../../src/store/settingsSlice';
import {workedDays} from '../../test/histories';
import {
  cannotRead,
  fromFile,
  idle,
  launch,
  launchFaulty,
  storageWith,
} from '../../test/phone';
import {aFile, HOUR, stamp} from '../../test/records';

describe('while the settings cannot be read', () => {
  const CHOSEN = {
    theme: 'tournament',
    defaultDownMinutes: 40,
    lastBackupAt: stamp('06-01 10:00'),
  };

  test('a new choice joins the old ones', async () => {
    const phone = await launchFaulty(cannotRead(/^settings/), [], CHOSEN);
    expect(phone.status().unreadable).toEqual(['settings']);
    phone.dispatch(settingsChanged({defaultDownMinutes: 20}));
    await idle();
    expect((await phone.restart()).settings()).toMatchObject({
      ...CHOSEN,
      defaultDownMinutes: 20,
    });
  });

  test('the choice of the latest launch wins', async () => {
    const ids = ['m', 'z', 'a', 'n'];
    let phone = await launch({
      storage: storageWith([], CHOSEN),
      newId: () => ids.shift(),
    });
    for (const defaultDownMinutes of [20, 25]) {
      phone.clock.advance(HOUR);
      phone = await phone.restart(cannotRead(/^settings/));
      phone.dispatch(settingsChanged({defaultDownMinutes}));
      await idle();
    }
    expect((await phone.restart()).settings().defaultDownMinutes).toBe(25);
  });

  test('a Merge does not reset them', async () => {
    const phone = await launchFaulty(cannotRead(/^settings/), [], CHOSEN);
    await phone.restore(fromFile(aFile(workedDays(1, 1))), 'merge');
    expect((await phone.restart()).settings()).toMatchObject(CHOSEN);
  });
});
