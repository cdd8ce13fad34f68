import {settingsChanged} from '../../src/store/settingsSlice';
import {workedShift} from '../../test/histories';
import {flagsOn} from '../../test/ledgers';
import {createMemoryStorage} from '../../test/memoryStorage';
import {fromFile, launch} from '../../test/phone';
import {aFile, SETTINGS, storedValues} from '../../test/records';
import {CLOCK_IN} from '../../test/taps';

const may = workedShift('05-10 10:00', 3);
const june = workedShift('06-10 10:00', 3);
const SOUND = storedValues([...may, ...june], {theme: 'tournament'});

const launchOn = (values, faults) =>
  launch({
    storage: Object.assign(createMemoryStorage({...SOUND, ...values}), faults),
  });

const setAside = ({storage}) =>
  [...storage.values]
    .filter(([key]) => key.startsWith('corrupt/'))
    .map(([, text]) => text);

test.each([
  ['cut short', SOUND['entries/2026-05'].slice(0, 400)],
  ['empty', ''],
  ['not a list', '{"entries":3}'],
])(
  'a value that is %s is set aside, and it alone starts empty',
  async (_, text) => {
    const phone = await launchOn({'entries/2026-05': text});
    expect(phone.status().foundDamage).toBe(true);
    expect(phone.records()).toEqual([may[0], ...june]);

    const restarted = await phone.restart();
    expect(restarted.status().foundDamage).toBe(false);
    expect(restarted.records()).toEqual([may[0], ...june]);
    expect(setAside(restarted)).toEqual([text]);
  },
);

test.each([
  ['a time that is none', {...may[2], start: 'noon'}],
  ['no id', {...may[2], id: undefined}],
  ['nothing in it', null],
])('a record with %s does not take its neighbours with it', async (_, bad) => {
  const text = JSON.stringify([may[1], bad, may[3]]);
  const phone = await (await launchOn({'entries/2026-05': text})).restart();
  expect(phone.records()).toEqual([may[0], may[1], may[3], ...june]);
  expect(setAside(phone)).toEqual([text]);
});

test('downs whose shift was damaged are flagged, until a Merge brings it back', async () => {
  const phone = await launchOn({'shifts/2026-05': '[{'});
  expect(flagsOn(phone.ledger(), '2026-05-10').map(({code}) => code)).toEqual(
    Array(3).fill('noShift'),
  );
  await phone.restore(fromFile(aFile(may)), 'merge');
  expect(flagsOn(phone.ledger(), '2026-05-10')).toEqual([]);
});

test('damaged settings go back to the defaults, and cost no record', async () => {
  const phone = await launchOn({settings: '{"theme'});
  expect(phone.settings()).toEqual(SETTINGS);
  expect(phone.records()).toEqual([...may, ...june]);
  expect(setAside(phone)).toEqual(['{"theme']);
});

test('a value that is damaged twice is set aside twice', async () => {
  const phone = await launchOn({'entries/2026-05': 'first'});
  phone.storage.values.set('entries/2026-05', 'second');
  expect(setAside(await phone.restart())).toEqual(['first', 'second']);
});

test('on a full disk a damaged value stays where it is until it can be set aside', async () => {
  const phone = await launchOn({'shifts/2026-06': '[{'}, {capacity: 0});
  await phone.log(['18:00', CLOCK_IN]);
  expect(phone.storage.values.get('shifts/2026-06')).toBe('[{');

  phone.storage.capacity = Infinity;
  await phone.resume();
  expect(setAside(phone)).toEqual(['[{']);
  expect((await phone.restart()).records()).toEqual(phone.records());
});

test('storage written by a newer version is left untouched', async () => {
  const newer = {'format/2': '2', 'entries/2026-06': 'a shape from the future'};
  const phone = await launchOn(newer);
  expect(phone.status().phase).toBe('newerFormat');

  phone.dispatch(settingsChanged({theme: 'standard'}));
  await phone.log(['18:00', CLOCK_IN]);
  await expect(
    phone.restore(fromFile(aFile(may)), 'replace'),
  ).rejects.toThrow();
  await phone.resume();
  expect(phone.status().phase).toBe('newerFormat');
  expect(Object.fromEntries(phone.storage.values)).toEqual({
    ...SOUND,
    ...newer,
  });
});
