import {selectIsBehind} from '../../src/store/upkeep';
import {workedDays} from '../../test/histories';
import {idle, launch, launchWith} from '../../test/phone';
import {EVENING} from '../../test/taps';

const writesTo = storage =>
  storage.calls.filter(({method}) => method === 'setMany');

describe('writes', () => {
  test('a launch makes none, and each tap makes one', async () => {
    const phone = await launchWith(workedDays(70, 2), {theme: 'tournament'});
    expect(writesTo(phone.storage)).toEqual([]);
    await phone.log(...EVENING);
    expect(writesTo(phone.storage)).toHaveLength(EVENING.length);
  });

  test('a tap writes as many bytes after ten years as after one', async () => {
    async function bytesOfTap(days) {
      const phone = await launchWith(workedDays(days, 14));
      await phone.log(...EVENING.slice(0, 2));
      const before = phone.storage.bytesWritten;
      await phone.log(EVENING[2]);
      return phone.storage.bytesWritten - before;
    }
    const afterOneYear = await bytesOfTap(365);
    expect(afterOneYear).toBeGreaterThan(0);
    expect(await bytesOfTap(3650)).toBe(afterOneYear);
  });

  test('a slow one is not overtaken by the next', async () => {
    const phone = await launch();
    const waiting = [];
    phone.storage.beforeCall = () => new Promise(go => waiting.push(go));
    await phone.log(...EVENING);
    while (waiting.length > 0) {
      waiting.pop()();
      await idle();
    }
    expect((await phone.restart()).records()).toEqual(phone.records());
  });

  test('on a full disk the dealer is told, logs on, and loses nothing once there is room', async () => {
    const phone = await launchWith(workedDays(3, 2));
    phone.storage.capacity = 0;
    await phone.log(...EVENING);
    await phone.resume();
    expect(phone.status().isSaveFailing).toBe(true);
    expect(selectIsBehind(phone.getState())).toBe(true);
    expect(JSON.parse(await phone.exportAll()).entries).toHaveLength(10);

    phone.storage.capacity = Infinity;
    await phone.resume();
    expect(selectIsBehind(phone.getState())).toBe(false);
    expect((await phone.restart()).records()).toEqual(phone.records());
  });
});
