import {BREAK} from '../src/domain/activity';

export const table = (tableLabel, fields) => ({
  kind: 'down',
  downType: 'table',
  tableLabel,
  gameLabel: null,
  ...fields,
});

export const mix = (tableLabel, gameLabel, fields) =>
  table(tableLabel, {downType: 'mix', gameLabel, ...fields});

export const still = (tableLabel, fields) =>
  table(tableLabel, {downType: 'still', ...fields});

export const start = activity => ({type: 'start', activity});
export const CLOCK_IN = {type: 'clockIn'};
export const CLOCK_OUT = {type: 'clockOut'};
export const START_BREAK = start(BREAK);
export const END = {type: 'end'};

/** Two hours, with three downs and a break of 20 minutes. */
export const EVENING = [
  ['18:00', CLOCK_IN],
  ['18:00', start(table('12'))],
  ['18:30', start(still('12'))],
  ['19:00', START_BREAK],
  ['19:20', start(mix('13', 'HORSE'))],
  ['20:00', CLOCK_OUT],
];
