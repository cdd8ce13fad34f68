import {applyChange} from '../../src/domain/ledger';
import {
  checkPay,
  deletePayCheck,
  payCheckFor,
  savedPayChecks,
  savePayCheck,
} from '../../src/domain/payCheck';
import {restoredLedger} from '../../src/domain/restore';
import {workedDays, workedShift} from '../../test/histories';
import {
  exported,
  finished,
  LATER,
  ledgerOf,
  logsOf,
  momentAt,
  readExport,
} from '../../test/ledgers';
import {aBreak, aDown, aShift, ms} from '../../test/records';
import {mix, still} from '../../test/taps';

const PERIOD = {from: '2026-06-01', to: '2026-06-14'};

// 96.50 hours, with 131 downs and 22 mixed ones.
const fortnight = ledgerOf(
  workedDays(8, 16),
  workedShift('06-12 10:00', 3),
  workedShift('06-13 10:00', 22, mix('88', 'HORSE')),
  aShift('06-14 02:00', '06-14 22:00'),
);

const terms = (plain, mixed, fields) => ({
  hourlyRate: 1250,
  lines: [
    {mixed: false, rate: 1500, ...plain},
    {mixed: true, rate: 2000, ...mixed},
  ],
  ...fields,
});
const STUB = terms(
  {stubDowns: 128},
  {stubDowns: 22},
  {stubHourHundredths: 9650},
);

const check = (payTerms, ledger = fortnight) =>
  checkPay(logsOf(ledger, PERIOD), payTerms, ms(LATER));
const save = (ledger, scope, payTerms) =>
  applyChange(ledger, savePayCheck(ledger, scope, payTerms, momentAt(LATER)));

test('96.50 h at $12.50, 131 downs at $15 and 22 mixed at $20 come to $3,611.25', () => {
  expect(check(terms())).toMatchObject({
    earned: 361125,
    isPending: false,
    hasStub: false,
    differences: [],
  });
});

test('a stub with 128 and 22 is 3 downs short, $45.00', () => {
  expect(check(STUB).differences).toEqual([
    {unit: 'downs', side: 'short', count: 3, amount: 4500},
  ]);
});

test('downs paid on the wrong line do not cancel out, and hours are checked too', () => {
  expect(
    check(terms({stubDowns: 133}, {stubDowns: 20}, {stubHourHundredths: 9600}))
      .differences,
  ).toEqual([
    {unit: 'downs', side: 'short', count: 2, amount: 4000},
    {unit: 'downs', side: 'over', count: 2, amount: 3000},
    {unit: 'hours', side: 'short', count: 50, amount: 625},
  ]);
});

test('a missing rate is pending, and a rate of zero is not', () => {
  expect(check(terms({}, {rate: undefined, stubDowns: 21}))).toMatchObject({
    isPending: true,
    lines: [{earned: 196500}, {earned: null}],
    differences: [{count: 1, amount: null}],
  });
  expect(check(terms({}, {}, {hourlyRate: undefined}))).toMatchObject({
    isPending: true,
    wage: null,
  });
  expect(check(terms({}, {rate: 0}))).toMatchObject({
    isPending: false,
    earned: 317125,
  });
});

test('a Still counts on the line of the down that it continues', () => {
  const shift = aShift('10:00', '13:00');
  const ledger = ledgerOf(
    shift,
    aDown(shift, '10:00', '10:30', mix('88', 'HORSE', {event: 'Event 12'})),
    aBreak(shift, '10:30', '11:00'),
    aDown(shift, '11:00', '11:30', still('88')),
    aDown(shift, '11:30', '12:00', still('88')),
    aDown(shift, '12:00', '12:30', {event: 'event 12'}),
    aDown(shift, '12:30', '13:00', still('12')),
  );
  expect(
    check({lines: [{event: 'EVENT 12 ', mixed: true, rate: 2000}]}, ledger)
      .lines,
  ).toMatchObject([
    {event: 'Event 12', mixed: true, downs: 3, earned: 6000},
    {mixed: false, downs: 2, earned: null},
  ]);
});

test('a pay check is saved once for a period and venue', () => {
  const ledger = [
    [PERIOD, STUB],
    [{...PERIOD, venue: 'Annex'}, terms()],
    [
      {...PERIOD, venue: 'annex'},
      {hourlyRate: 900, lines: []},
    ],
  ].reduce((soFar, saving) => save(soFar, ...saving), fortnight);
  const atAnnex = payCheckFor(ledger, {...PERIOD, venue: 'ANNEX'});
  expect(atAnnex).toMatchObject({hourlyRate: 900, lines: []});
  expect(
    savedPayChecks(applyChange(ledger, deletePayCheck(atAnnex, ms(LATER)))),
  ).toMatchObject([STUB]);
});

test('the result survives export and Replace', () => {
  const file = readExport(
    JSON.stringify(exported(save(fortnight, PERIOD, STUB))),
  );
  const restored = finished(restoredLedger({}, file, 'replace'));
  expect(check(payCheckFor(restored, PERIOD), restored)).toEqual(check(STUB));
});
