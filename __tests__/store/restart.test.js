import {planEntry} from '../../src/domain/entryEdit';
import {runningIn} from '../../src/domain/running';
import {planShift, setTips} from '../../src/domain/shiftEdit';
import {commit, consult, undo} from '../../src/store/editing';
import {settingsChanged} from '../../src/store/settingsSlice';
import {workedDays, workedShift} from '../../test/histories';
import {flagsOn, jotted, picked, totalsOn, untouched} from '../../test/ledgers';
import {fromFile, idle, launch, launchWith} from '../../test/phone';
import {aFile, aShift, HOUR, MINUTE} from '../../test/records';
import {CLOCK_IN, EVENING, END, mix, start, table} from '../../test/taps';

describe('after a restart', () => {
  test('a whole shift and the theme are there', async () => {
    const phone = await launch({backupStore: null});
    phone.dispatch(settingsChanged({theme: 'tournament'}));
    await phone.log(...EVENING);

    const restarted = await phone.restart();
    expect(restarted.records()).toEqual(phone.records());
    expect(restarted.settings().theme).toBe('tournament');
    expect(totalsOn(restarted.ledger())).toMatchObject({
      downs: 3,
      shiftMs: 2 * HOUR,
      breakMs: 20 * MINUTE,
      dealingMs: 100 * MINUTE,
    });
  });

  test('an undone Clock Out is still undone', async () => {
    const phone = await launch();
    await phone.log(...EVENING);
    phone.dispatch(undo());
    phone.dispatch(undo());
    await idle();

    const ledger = (await phone.restart()).ledger();
    expect(runningIn(ledger).shift).toBeDefined();
    expect(jotted(ledger).at(-1)).toBe('19:20- mix 13 HORSE');
  });

  test('a down ended in 1970 is flagged, and its export restores', async () => {
    const phone = await launch();
    await phone.log(
      ['18:00', CLOCK_IN],
      ['18:30', start(table('12'))],
      [0, END],
    );
    phone.clock.set('19:00');

    const restarted = await phone.restart();
    expect(jotted(restarted.ledger())).toEqual(['18:30-18:30 table 12']);
    expect(flagsOn(restarted.ledger(), '2026-06-12', '19:00')).toMatchObject([
      {code: 'noLength'},
    ]);
    const other = await launch();
    await other.restore(fromFile(await restarted.exportAll()), 'replace');
    expect(other.records()).toEqual(phone.records());
  });

  test.each([
    ['over 500 days', () => workedDays(500, 16)],
    [
      'in one month, with long notes',
      () => workedShift('01-01 10:00', 8000, {note: '東'.repeat(200)}),
    ],
  ])(
    '8,000 entries %s are all there, though no value may pass 2 MiB',
    async (_, history) => {
      const phone = await launch();
      await phone.restore(fromFile(aFile(history())), 'replace');

      const restarted = await phone.restart();
      expect(restarted.status().unreadable).toEqual([]);
      expect(restarted.records().filter(record => record.kind)).toHaveLength(
        8000,
      );
    },
  );

  test('a shift moved into the month before has taken its entries along', async () => {
    const [shift, ...downs] = workedShift('06-01 00:30', 2);
    const phone = await launchWith([shift, ...downs]);
    const draft = {
      start: picked('05-31 23:30'),
      end: untouched(shift.clockOut),
      note: '',
      venue: '',
    };
    const {change} = await phone.dispatch(
      consult((ledger, moment) => planShift(ledger, shift, draft, moment)),
    );
    phone.dispatch(commit(change, 'shiftSaved'));
    await idle();

    const restarted = await phone.restart();
    expect(restarted.records()).toHaveLength(3);
    expect(totalsOn(restarted.ledger(), '2026-05-31').downs).toBe(2);
  });

  test('text that was pasted past its limit has not cost the record', async () => {
    const long = 'x'.repeat(3000);
    const times = {start: picked('09:00'), end: picked('10:00')};
    const phone = await launch();
    const {change} = await phone.dispatch(
      consult((ledger, moment) =>
        planShift(
          ledger,
          undefined,
          {...times, note: long, venue: long},
          moment,
        ),
      ),
    );
    phone.dispatch(commit(change, 'shiftSaved'));
    const draft = {
      ...times,
      activity: mix(long, long, {event: long}),
      note: long,
    };
    const {placements} = await phone.dispatch(
      consult((ledger, moment) => planEntry(ledger, undefined, draft, moment)),
    );
    phone.dispatch(commit(placements[0].change, 'entrySaved'));
    await idle();

    const [, entry] = (await phone.restart()).records();
    expect(entry).toMatchObject({
      tableLabel: 'x'.repeat(20),
      gameLabel: 'x'.repeat(30),
      note: 'x'.repeat(200),
    });
  });

  test.each([
    ['07-12 11:59', true],
    ['07-12 12:01', false],
  ])(
    'on %s, whether a down deleted at noon on 06-12 is still stored',
    async (time, isStored) => {
      const [shift, ...downs] = workedShift('08:00', 2);
      const phone = await launchWith([shift, ...downs]);
      await phone.deleteEntry(downs[0]);
      phone.clock.set(time);

      const {storage} = await phone.restart();
      expect(storage.values.get('entries/2026-06').includes(downs[0].id)).toBe(
        isStored,
      );
    },
  );

  test('the currency is the one in which the first amount was entered', async () => {
    const shift = aShift('06-11 10:00', '06-11 18:00');
    const home = await launchWith([shift]);
    home.dispatch(
      commit(setTips(shift, {tips: 100}, home.clock.now()), 'tipsSaved'),
    );
    await idle();

    const abroad = await launch({
      storage: home.storage,
      readLocale: () => ({currency: 'EUR'}),
    });
    abroad.dispatch(
      commit(
        setTips(abroad.records()[0], {tips: 200}, abroad.clock.now()),
        'tipsSaved',
      ),
    );
    expect(abroad.settings().currency).toBe('USD');
  });
});
