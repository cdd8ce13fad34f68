import type {Activity, ActivityType} from '../types/records';
import {cleanLabel, cleanText, sameLabel} from './labels';
import {MAX_LENGTH} from './limits';

export const DOWN_TYPES = ['table', 'still', 'mix'] as const;

export const BREAK: Activity = {
  kind: 'break',
  downType: null,
  tableLabel: '',
  gameLabel: null,
  event: undefined,
};

export const blankDown = (event?: string): Activity => ({
  kind: 'down',
  downType: 'table',
  tableLabel: '',
  gameLabel: null,
  event,
});

export const isDown = (activity: Activity) => activity.kind === 'down';

export const typeOf = (activity: Activity): ActivityType =>
  activity.kind === 'break' ? 'break' : (activity.downType ?? 'table');

/** The activity alone, as it is stored. */
export const cleanActivity = (activity: Activity): Activity =>
  isDown(activity)
    ? {
        kind: 'down',
        downType: activity.downType ?? 'table',
        tableLabel: cleanText(activity.tableLabel, MAX_LENGTH.table),
        gameLabel: cleanText(activity.gameLabel, MAX_LENGTH.game) || null,
        event: cleanLabel(activity.event),
      }
    : BREAK;

/** A shift's downs, with each Still read as the down that it continues. */
export function resolveStills(activities: readonly Activity[]) {
  const downs: Activity[] = [];
  activities.filter(isDown).forEach(down => {
    const continued = downs.at(-1);
    downs.push(
      down.downType === 'still'
        ? {
            ...down,
            downType: continued?.downType ?? (down.gameLabel ? 'mix' : 'table'),
            event: down.event ?? continued?.event,
          }
        : down,
    );
  });
  return downs;
}

export function stillAfter(activities: readonly Activity[]): Activity | null {
  const last = activities.filter(isDown).at(-1);
  return last ? {...cleanActivity(last), downType: 'still'} : null;
}

/** "B7" gives "B8", and "09" gives "10". */
function nextNumber(table: string) {
  const next = table.replace(/\d{1,9}(?=\D*$)/, digits =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
  return next !== table && next.length <= MAX_LENGTH.table ? next : null;
}

/** Where the line led from this table last time, or else the next number. */
export function nextAfter(activities: readonly Activity[]): Activity | null {
  const downs = resolveStills(activities);
  const last = downs.at(-1);
  if (!last?.tableLabel) {
    return null;
  }
  const isHere = (down?: Activity) =>
    sameLabel(down?.tableLabel, last.tableLabel);
  const followed = downs
    .filter(
      (down, at) => down.tableLabel && !isHere(down) && isHere(downs[at - 1]),
    )
    .at(-1);
  const tableLabel = followed?.tableLabel ?? nextNumber(last.tableLabel);
  return tableLabel === null
    ? null
    : cleanActivity({...(followed ?? last), tableLabel, event: last.event});
}
