import assert from 'node:assert/strict';
import {backUp} from '../../src/store/backingUp';
import {undo} from '../../src/store/editing';
import {logLive} from '../../src/store/logging';
import {undoRestore} from '../../src/store/restoring';
import {fromFile, idle} from '../phone';
import {HOUR, MINUTE, ms} from '../records';
import {CLOCK_IN, CLOCK_OUT, END, start} from '../taps';
import {CLOCK_CHANGES, travelTo} from '../zones';
import {ACTIVITIES, choose, editSteps, jot} from './editSteps';

/** Taps, takes each suggestion, and gives the times that were agreed on. */
function tap(phone, action) {
  const answers = {};
  for (let asked; (asked = phone.dispatch(logLive(action, answers)));) {
    assert(!answers[asked.about], 'A question was asked twice');
    answers[asked.about] = asked.forgotten.suggested;
  }
  const shiftEnd = ms(answers.shiftEnd ?? phone.clock.now());
  return {shiftEnd, entryEnd: ms(answers.entryEnd ?? shiftEnd)};
}

/** A line that starts now, under the id that the app has just made. */
const opened = ({phone, paper}, fields) => ({
  id: phone.records().find(({id}) => !paper.line(id))?.id,
  start: phone.clock.now(),
  end: null,
  ...fields,
});

const closed = (line, end) =>
  line ? [{...line, end: Math.max(line.start, end)}] : [];

async function restore({phone, paper, files}, choice, mode) {
  const file = choose(files, choice);
  if (file) {
    await phone.restore(fromFile(file.text), mode);
    const open = phone
      .records()
      .filter(({clockOut, end}) => clockOut === null || end === null);
    paper.restore(file.lines, mode, line =>
      open.some(({id}) => id === line.id),
    );
  }
}

/** Each does one thing to the app and to the paper log. */
export const steps = {
  ...editSteps,

  clockIn(world) {
    tap(world.phone, CLOCK_IN);
    if (!world.paper.openShift()) {
      world.paper.write([opened(world, {type: 'shift'})]);
    }
  },

  start(world, choice) {
    const {phone, paper} = world;
    const activity = choose(ACTIVITIES, choice);
    const {entryEnd} = tap(phone, start(activity));
    if (paper.openShift()) {
      paper.write([
        ...closed(paper.openEntry(), entryEnd),
        opened(world, {...jot(activity), shiftId: paper.openShift().id}),
      ]);
    }
  },

  end({phone, paper}) {
    const {entryEnd} = tap(phone, END);
    if (paper.openShift() && paper.openEntry()) {
      paper.write(closed(paper.openEntry(), entryEnd));
    }
  },

  clockOut({phone, paper}) {
    const {shiftEnd, entryEnd} = tap(phone, CLOCK_OUT);
    if (paper.openShift()) {
      paper.write([
        ...closed(paper.openShift(), shiftEnd),
        ...closed(paper.openEntry(), entryEnd),
      ]);
    }
  },

  undo({phone, paper}) {
    phone.dispatch(undo());
    paper.undo();
  },

  async exportAll({phone, paper, files}) {
    files.push({text: await phone.exportAll(), lines: paper.kept()});
  },

  backUp: ({phone}) => phone.dispatch(backUp()),
  merge: (world, choice) => restore(world, choice, 'merge'),
  replace: (world, choice) => restore(world, choice, 'replace'),

  async undoRestore({phone, paper}) {
    await phone.dispatch(undoRestore());
    paper.undoRestore();
  },

  async restart(world) {
    await idle();
    world.phone = await world.phone.restart();
    world.paper.restart();
  },

  jumpClock: ({phone}, choice, size) =>
    phone.clock.advance(
      size * choose([MINUTE, MINUTE, -MINUTE, HOUR, -HOUR], choice),
    ),

  changeZone: (_, choice) =>
    travelTo(choose(Object.keys(CLOCK_CHANGES), choice)),
};
