import type {Change, Moment, Revision, Stamped} from '../types/records';
import {msOf} from './time';

export type Fields<T> = Omit<T, keyof Stamped>;

/** An optional field that is not used is left out. */
export const withoutUnset = <T extends object>(value: T) =>
  Object.fromEntries(
    Object.entries(value).filter(([, field]) => field !== undefined),
  ) as T;

export function create<T extends Stamped>(
  fields: Fields<T>,
  {now, newId}: Moment,
): Revision<T> {
  const at = new Date(now).toISOString();
  const record = {
    id: newId(),
    ...fields,
    createdAt: at,
    updatedAt: at,
    deleted: false,
  };
  return {before: null, after: withoutUnset(record) as T};
}

/** `updatedAt` rises even if the clock went back, so that Merge keeps the edit. */
export function revise<T extends Stamped>(
  record: T,
  patch: NoInfer<Partial<T>>,
  now: number,
): Revision<T> {
  const updatedAt = new Date(
    Math.max(now, msOf(record.updatedAt) + 1),
  ).toISOString();
  return {
    before: record,
    after: withoutUnset({...record, ...patch, updatedAt}),
  };
}

export const discard = <T extends Stamped>(record: T, now: number) =>
  revise(record, {...record, deleted: true}, now);

function reverse<T extends Stamped>({before, after}: Revision<T>, now: number) {
  const gone = discard(after, now);
  return before
    ? {before: after, after: {...before, updatedAt: gone.after.updatedAt}}
    : gone;
}

/** An undo is a newer change, not a return to an older version. */
export const undoOf = (change: Change, now: number): Change => ({
  shifts: change.shifts?.map(revision => reverse(revision, now)),
  entries: change.entries?.map(revision => reverse(revision, now)),
  payChecks: change.payChecks?.map(revision => reverse(revision, now)),
});
