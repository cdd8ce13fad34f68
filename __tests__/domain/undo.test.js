import {planCatchUp} from '../../src/domain/catchUpSave';
import {deleteEntry, planEntry} from '../../src/domain/entryEdit';
import {applyChange} from '../../src/domain/ledger';
import {savePayCheck} from '../../src/domain/payCheck';
import {restoredLedger} from '../../src/domain/restore';
import {undoOf} from '../../src/domain/revisions';
import {deleteShift, setTips} from '../../src/domain/shiftEdit';
import {earlierStarts} from '../../src/domain/tappedLate';
import {
  exported,
  finished,
  ledgerOf,
  momentAt,
  picked,
  planTap,
} from '../../test/ledgers';
import {aDown, aShift, at, HOUR} from '../../test/records';
import {CLOCK_OUT, END, START_BREAK, table} from '../../test/taps';

const NOW = '07-01 01:00';
const moment = momentAt(NOW);
const shift = aShift('07-01 00:02');
const done = aDown(shift, '07-01 00:02', '07-01 00:30');
const ledger = ledgerOf(shift, done, aDown(shift, '07-01 00:30'));

const moved = {
  activity: table('9', {event: 'Cash'}),
  note: '',
  start: picked('06-30 23:40'),
  end: picked('07-01 00:30'),
};
const missed = {
  start: at('06-30 10:00'),
  slots: [{activity: table('1'), ms: HOUR}],
};

const CHANGES = {
  'Clock Out': planTap(ledger, NOW, CLOCK_OUT).change,
  'End Down': planTap(ledger, NOW, END).change,
  'a break': planTap(ledger, NOW, START_BREAK).change,
  'a Clock In moved into the month before': earlierStarts(
    ledger,
    shift,
    moment.now,
  )[0].change,
  'an edit that extends the shift': planEntry(ledger, done, moved, moment)
    .placements[0].change,
  'a catch-up': planCatchUp(ledger, missed, moment).change,
  'deleting an entry': deleteEntry(done, moment.now),
  'deleting a shift': deleteShift(ledger, shift, moment.now),
  tips: setTips(shift, {tips: 12000}, moment.now),
  'a pay check': savePayCheck(
    ledger,
    {from: '2026-07-01', to: '2026-07-15'},
    {lines: []},
    moment,
  ),
};

const apartFromUpdates = version =>
  JSON.parse(
    JSON.stringify(exported(version), (key, value) =>
      key === 'updatedAt' ? undefined : value,
    ),
  );

describe.each(Object.entries(CHANGES))('undoing %s', (_, change) => {
  const changed = applyChange(ledger, change);
  const undone = applyChange(changed, undoOf(change, moment.now));

  test('puts the records back', () => {
    expect(apartFromUpdates(changed)).not.toEqual(apartFromUpdates(ledger));
    expect(apartFromUpdates(undone)).toEqual(apartFromUpdates(ledger));
  });

  test('outlasts a Merge of a file made just before it', () => {
    const merged = finished(restoredLedger(undone, exported(changed), 'merge'));
    expect(exported(merged)).toEqual(exported(undone));
  });
});
