import type {Ledger, Records} from '../types/records';
import {monthsOf} from './ledger';
import {remember} from './remember';

export const openIn = remember(({shifts, entries}: Records) => ({
  shifts: shifts.filter(shift => shift.clockOut === null && !shift.deleted),
  entries: entries.filter(entry => entry.end === null && !entry.deleted),
}));

/** The open shift and the open entry, with the months that hold them. */
export const runningIn = remember((ledger: Ledger) => {
  const holders = monthsOf(ledger).filter(({records}) => {
    const {shifts, entries} = openIn(records);
    return shifts.length + entries.length > 0;
  });
  return {
    months: holders.map(({month}) => month),
    shift: holders.flatMap(({records}) => openIn(records).shifts).at(0),
    entry: holders.flatMap(({records}) => openIn(records).entries).at(0),
  };
});
