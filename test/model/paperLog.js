export const endOf = line => line.end ?? Infinity;

export const clash = (a, b) =>
  a.id !== b.id && Math.max(a.start, b.start) < Math.min(endOf(a), endOf(b));

/**
 * The record as a flat list of lines, `{id, shiftId, type, table, start, end}`,
 * in milliseconds. It knows no months or storage, and shares no code with the app.
 */
export function createPaperLog(clock) {
  let lines = new Map();
  let beforeLastAction = [];
  let beforeRestore = null;

  const kept = () => [...lines.values()].filter(line => !line.deleted);
  const shifts = () => kept().filter(line => line.type === 'shift');
  const entries = () => kept().filter(line => line.type !== 'shift');
  const isOpen = line => line.end === null;

  function put(line) {
    const last = lines.get(line.id)?.version ?? -Infinity;
    lines.set(line.id, {...line, version: Math.max(clock.now(), last + 1)});
    beforeRestore = null;
  }

  function closeAllButLatest(wins) {
    const latestLast = list =>
      list
        .filter(isOpen)
        .sort((a, b) => a.start - b.start || wins(a) - wins(b));
    const close = (line, end) =>
      lines.set(line.id, {...line, end, version: line.version + 1});
    latestLast(shifts())
      .slice(0, -1)
      .forEach(shift => close(shift, log.lastActivity(shift)));

    const running = latestLast(entries());
    const survivor = running.findLast(
      entry =>
        !shifts().some(shift => shift.id === entry.shiftId && !isOpen(shift)),
    );
    running
      .filter(entry => entry !== survivor)
      .forEach(entry => close(entry, entry.start));
  }

  const log = {
    kept,
    shifts,
    entries,
    line: id => lines.get(id),
    openShift: () => shifts().find(isOpen),
    openEntry: () => entries().find(isOpen),
    entriesOf: shift => entries().filter(entry => entry.shiftId === shift.id),
    peersOf: line => (line.type === 'shift' ? shifts() : entries()),
    lastActivity: shift =>
      Math.max(
        shift.start,
        ...log.entriesOf(shift).map(entry => entry.end ?? entry.start),
      ),

    /** One action of the dealer's. */
    write(changed) {
      beforeLastAction = changed.map(
        line => lines.get(line.id) ?? {...line, deleted: true},
      );
      changed.forEach(put);
    },

    undo: () => beforeLastAction.splice(0).forEach(put),

    /** `wins` decides between open lines that began at the same moment. */
    restore(copy, mode, wins) {
      beforeRestore = new Map(lines);
      beforeLastAction = [];
      if (mode === 'replace') {
        [...kept(), ...copy].forEach(({id}) => lines.delete(id));
      }
      copy
        .filter(
          line => line.version > (lines.get(line.id)?.version ?? -Infinity),
        )
        .forEach(line => lines.set(line.id, line));
      closeAllButLatest(wins);
    },

    undoRestore() {
      lines = beforeRestore ?? lines;
      beforeRestore = null;
    },

    restart() {
      beforeLastAction = [];
    },
  };
  return log;
}
