import {aDown, aFile, aShift} from '../../test/records';

const shift = aShift('14:00', '17:00');

/** A closed shift on 2026-06-12, with a gap from 15:00 to 16:30. */
export const THREE_DOWN_DAY = aFile([
  shift,
  aDown(shift, '14:00', '14:30', {tableLabel: '12'}),
  aDown(shift, '14:30', '15:00', {tableLabel: '13'}),
  aDown(shift, '16:30', '17:00', {tableLabel: '20'}),
]);
