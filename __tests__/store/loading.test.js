import {runningIn} from '../../src/domain/running';
import {logLive} from '../../src/store/logging';
import {workedDays} from '../../test/histories';
import {byId} from '../../test/ledgers';
import {createPhone, idle, storageWith} from '../../test/phone';
import {aDown, aShift} from '../../test/records';
import {CLOCK_IN, EVENING, start, table} from '../../test/taps';

describe('while old months are still loading', () => {
  async function launchSlowly(records) {
    const phone = createPhone({storage: storageWith(records)});
    const finishLoading = await new Promise(reached => {
      phone.storage.beforeCall = ({method, keys}) =>
        method === 'getItem' &&
        keys[0] === 'entries/2026-04' &&
        new Promise(reached);
      phone.resume();
    });
    return {phone, finishLoading};
  }

  test('Home takes taps, and an export waits for every month', async () => {
    const {phone, finishLoading} = await launchSlowly(workedDays(100, 1));
    expect(phone.status().phase).toBe('readingOlder');
    await phone.log(...EVENING);
    const exporting = phone.exportAll();
    await idle();
    expect(phone.share.files).toEqual([]);

    finishLoading();
    expect(JSON.parse(await exporting).shifts).toHaveLength(101);
  });

  test('a shift left open months ago is already there, so no second one opens', async () => {
    const forgotten = aShift('01-05 18:00');
    const {phone} = await launchSlowly([
      forgotten,
      aDown(forgotten, '01-05 18:00'),
      ...workedDays(100, 1),
    ]);
    phone.dispatch(logLive(CLOCK_IN));
    expect(runningIn(phone.ledger())).toMatchObject({
      shift: forgotten,
      months: ['2026-01'],
    });
  });

  test('a tap into a month that is not read yet does not overwrite it', async () => {
    const history = workedDays(100, 1);
    const {phone} = await launchSlowly(history);
    await phone.log(
      ['04-20 18:00', CLOCK_IN],
      ['04-20 18:00', start(table('7'))],
    );

    const records = (await phone.restart()).records();
    expect(records.slice(0, -2)).toEqual(byId(history));
    expect(records.at(-1).tableLabel).toBe('7');
  });
});
