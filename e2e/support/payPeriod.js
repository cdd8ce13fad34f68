import {aDown, aFile, aShift, HOUR, MINUTE, ms} from '../../test/records';

const DOWN_MS = 30 * MINUTE;

function createShift(date, hours, tableCount, mixCount) {
  const clockIn = ms(`${date} 15:00`);
  const shift = aShift(clockIn, clockIn + hours * HOUR);
  const downs = Array.from({length: tableCount + mixCount}, (_, index) =>
    aDown(shift, clockIn + index * DOWN_MS, clockIn + (index + 1) * DOWN_MS, {
      downType: index < tableCount ? 'table' : 'mix',
      tableLabel: String(400 + index),
      event: 'Event 12',
    }),
  );
  return [shift, ...downs];
}

/** June 2026: 96.50 hours, 131 Table downs and 22 Mix downs. */
export const PAY_PERIOD = aFile([
  ...createShift('06-01', 10, 16, 0),
  ...createShift('06-02', 10, 12, 4),
  ...createShift('06-03', 8, 13, 0),
  ...createShift('06-04', 11, 10, 8),
  ...createShift('06-05', 10, 16, 0),
  ...createShift('06-08', 9, 14, 0),
  ...createShift('06-09', 10, 10, 6),
  ...createShift('06-10', 11, 17, 0),
  ...createShift('06-11', 9, 10, 4),
  ...createShift('06-12', 8.5, 13, 0),
]);

/** Starts on Totals, and ends on the unsaved pay check. The stub is 3 downs short. */
export async function fillPayCheck(app) {
  await app.tapButton(/^Pay check/);
  await app.getField('Hourly rate').fill('$12.50');
  const lines = [
    {name: 'Event 12', rate: '15', stubDowns: '128'},
    {name: 'Event 12 · mixed', rate: '20', stubDowns: '22'},
  ];
  for (const {name, rate, stubDowns} of lines) {
    const group = app.page.getByRole('group', {name, exact: true});
    await group.getByLabel('Rate per down').fill(rate);
    await group.getByLabel('Downs on stub').fill(stubDowns);
  }
}
