import assert from 'node:assert/strict';
import {BREAK} from '../../src/domain/activity';
import {beginCatchUp, roomForSlot, withSlot} from '../../src/domain/catchUp';
import {planCatchUp} from '../../src/domain/catchUpSave';
import {deleteEntry, planEntry} from '../../src/domain/entryEdit';
import {deleteShift, planShift} from '../../src/domain/shiftEdit';
import {earlierStarts} from '../../src/domain/tappedLate';
import {commit, consult} from '../../src/store/editing';
import {untouched} from '../ledgers';
import {at, MINUTE} from '../records';
import {mix, still, table} from '../taps';
import {clash, endOf} from './paperLog';

const SLOT = 30 * MINUTE;
export const ACTIVITIES = [
  table('412'),
  still('412'),
  mix('88', 'HORSE'),
  BREAK,
];

export const choose = (list, choice) => list[choice % list.length];

export const jot = activity => ({
  type: activity.downType ?? 'break',
  table: activity.tableLabel,
});

const recordFor = (phone, {id}) =>
  phone.records().find(record => record.id === id);

const timeFields = ({start, end}) => ({
  start: untouched(at(start)),
  end: untouched(at(end)),
});

/** The shift's line once it holds these times, if that is a change. */
function shiftAround(paper, id, {start, end}) {
  const shift = paper.line(id);
  if (!shift) {
    return [{id, type: 'shift', start, end}];
  }
  const wider = {
    ...shift,
    start: Math.min(start, shift.start),
    end: end === null || shift.end === null ? null : Math.max(end, shift.end),
  };
  return wider.start === shift.start && wider.end === shift.end ? [] : [wider];
}

/** Saves an edit that the app allows, once the paper log agrees that it may. */
function save({phone, paper}, change, lines) {
  const old = new Map(paper.kept().map(line => [line.id, line]));
  paper.write(lines);
  for (const line of lines) {
    const was = old.get(line.id);
    for (const peer of paper.peersOf(line).filter(each => clash(line, each))) {
      assert(was && clash(was, old.get(peer.id)), 'An edit brought an overlap');
    }
    for (const edge of ['start', 'end']) {
      assert(
        line[edge] === null ||
          line[edge] === was?.[edge] ||
          line[edge] <= phone.clock.now(),
        'An edit put a time in the future',
      );
    }
  }
  phone.dispatch(commit(change, 'entrySaved'));
}

async function saveEntry(world, edited, activity, line, choice) {
  const {phone, paper} = world;
  const draft = {...timeFields(line), activity, note: ''};
  const {placements} = await phone.dispatch(
    consult((ledger, moment) => planEntry(ledger, edited, draft, moment)),
  );
  if (placements.length > 0) {
    const {way, change} = choose(placements, choice);
    const {id, shiftId} = change.entries[0].after;
    const shifts = ['extend', 'create'].includes(way)
      ? shiftAround(paper, shiftId, line)
      : [];
    save(world, change, [...shifts, {...line, ...jot(activity), id, shiftId}]);
  }
  return placements.length > 0;
}

/** Each takes the world and two numbers that make its choices. */
export const editSteps = {
  async backfill(world, choice, size) {
    const {phone, paper} = world;
    const start = phone.clock.now() - size * MINUTE;
    const line = {start, end: start + SLOT};
    const hasRoom =
      line.end <= phone.clock.now() &&
      !paper.entries().some(entry => clash(entry, line)) &&
      paper
        .shifts()
        .filter(shift => clash(shift, line))
        .every(shift => shift.start <= start && line.end <= endOf(shift));
    const isSaved = await saveEntry(
      world,
      undefined,
      choose(ACTIVITIES, choice),
      line,
      choice,
    );
    assert(isSaved || !hasRoom, 'A backfill with room for it was blocked');
  },

  async editEntry(world, choice, size) {
    const line = choose(world.paper.entries(), choice);
    if (line) {
      const edge = line.end === null ? 'start' : choose(['start', 'end'], size);
      const moved = {...line, [edge]: line[edge] + ((size % 91) - 45) * MINUTE};
      await saveEntry(
        world,
        recordFor(world.phone, line),
        choose(ACTIVITIES, size),
        moved,
        choice,
      );
    }
  },

  async editShift(world, choice, size) {
    const {phone, paper} = world;
    const line = choose(paper.shifts(), choice);
    if (!line) {
      return;
    }
    const moved = {...line, start: line.start - (size - 200) * MINUTE};
    const draft = {...timeFields(moved), note: '', venue: ''};
    const {change, faults} = await phone.dispatch(
      consult((ledger, moment) =>
        planShift(ledger, recordFor(phone, line), draft, moment),
      ),
    );
    const adopted = paper
      .entries()
      .filter(entry => !paper.shifts().some(({id}) => id === entry.shiftId))
      .filter(
        entry => moved.start <= entry.start && endOf(entry) <= endOf(moved),
      )
      .map(entry => ({...entry, shiftId: line.id}));
    if (faults.length === 0) {
      save(world, change, [moved, ...adopted]);
    }
  },

  remove({phone, paper}, choice) {
    const line = choose(paper.kept(), choice);
    if (line) {
      const record = recordFor(phone, line);
      const now = phone.clock.now();
      phone.dispatch(
        line.type === 'shift'
          ? commit(deleteShift(phone.ledger(), record, now), 'shiftDeleted')
          : commit(deleteEntry(record, now), 'entryDeleted'),
      );
      paper.write(
        [line, ...paper.entriesOf(line)].map(each => ({
          ...each,
          deleted: true,
        })),
      );
    }
  },

  tapLate(world, choice) {
    const {phone, paper} = world;
    const line = paper.openEntry();
    if (!line) {
      return;
    }
    const offers = earlierStarts(
      phone.ledger(),
      recordFor(phone, line),
      phone.clock.now(),
    );
    const minutes = choose([5, 10, 15], choice);
    const {change} = offers.find(({step}) => step === minutes);
    const moved = {...line, start: line.start - minutes * MINUTE};
    const neighbours = paper
      .shifts()
      .filter(({id}) => id === line.shiftId)
      .flatMap(shift => [
        ...shiftAround(paper, shift.id, moved),
        ...paper
          .entriesOf(shift)
          .filter(
            entry => moved.start < endOf(entry) && endOf(entry) <= line.start,
          )
          .map(entry => ({...entry, end: moved.start})),
      ]);
    if (change) {
      save(world, change, [moved, ...neighbours]);
    }
  },

  async catchUp(world, choice, size) {
    const {phone, paper} = world;
    const now = phone.clock.now();
    const shift = choose(
      [undefined, paper.openShift(), ...paper.shifts()],
      choice,
    );
    const running =
      shift && paper.entriesOf(shift).find(entry => entry.end === null);
    const start =
      running?.start ??
      (shift ? paper.lastActivity(shift) : now - size * MINUTE);

    let draft = shift
      ? beginCatchUp(phone.ledger(), recordFor(phone, shift), undefined, SLOT)
      : {start: at(start), slots: []};
    const rows = running ? [{...running, end: start + SLOT}] : [];
    for (let tap = 0; tap <= size % 5; tap++) {
      const activity = choose(ACTIVITIES, size + tap);
      const ms = roomForSlot(phone.ledger(), draft, SLOT, now);
      const from = rows.at(-1)?.end ?? start;
      draft = withSlot(draft, {activity, ms});
      rows.push(
        ...(ms > 0 ? [{...jot(activity), start: from, end: from + ms}] : []),
      );
    }
    const {change, faults} = await phone.dispatch(
      consult((ledger, moment) => planCatchUp(ledger, draft, moment)),
    );
    if (faults.length === 0 && rows.length > 0) {
      const shiftId = shift?.id ?? change.shifts[0].after.id;
      const lines = rows.map((row, index) => ({
        id: change.entries[index].after.id,
        ...row,
        shiftId,
        end: row.end > now ? null : row.end,
      }));
      const {end} = lines.at(-1);
      save(world, change, [
        ...shiftAround(paper, shiftId, {start, end}),
        ...lines,
      ]);
    }
  },
};
