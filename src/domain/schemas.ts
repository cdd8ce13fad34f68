import * as z from 'zod/mini';
import type {Records} from '../types/records';
import type {DeviceState, Settings} from '../types/settings';
import {
  DOWN_MINUTES,
  MAX_AMOUNT,
  MAX_LENGTH,
  MAX_PAY_LINES,
  MAX_SHIFT_NOTE,
} from './limits';

const text = (most: number) => z.string().check(z.maxLength(most));
const id = text(100).check(z.minLength(1));
// A year of margin keeps every zone's reading of a time within four digits.
const instant = z.iso.datetime({offset: true}).check(z.regex(/^(?!0000|9999)/));
const date = z.iso.date();
const label = z.optional(text(MAX_LENGTH.label));
const amount = z.optional(z.int().check(z.gte(0), z.lte(MAX_AMOUNT)));
const stamps = {createdAt: instant, updatedAt: instant, deleted: z.boolean()};

const shiftSchema = z.object({
  id,
  clockIn: instant,
  clockOut: z.nullable(instant),
  workDate: date,
  note: text(MAX_SHIFT_NOTE),
  venue: label,
  tips: amount,
  tipOut: amount,
  ...stamps,
});

const entrySchema = z
  .object({
    id,
    shiftId: z.nullable(id),
    kind: z.enum(['down', 'break']),
    downType: z.nullable(z.enum(['table', 'still', 'mix'])),
    tableLabel: text(MAX_LENGTH.table),
    gameLabel: z.nullable(text(MAX_LENGTH.game)),
    event: label,
    start: instant,
    end: z.nullable(instant),
    backfilled: z.boolean(),
    note: text(MAX_LENGTH.note),
    ...stamps,
  })
  .check(
    z.refine(entry => entry.kind === 'break' || entry.downType !== null, {
      path: ['downType'],
    }),
  );

const payCheckSchema = z.object({
  id,
  from: date,
  to: date,
  venue: label,
  hourlyRate: amount,
  stubHourHundredths: amount,
  lines: z
    .array(
      z.object({
        event: label,
        mixed: z.boolean(),
        rate: amount,
        stubDowns: amount,
      }),
    )
    .check(z.maxLength(MAX_PAY_LINES)),
  ...stamps,
});

/** Validates records from both storage and export files. */
export const recordSchemas: {
  [C in keyof Records]: z.ZodMiniType<Records[C][number]>;
} = {
  shifts: shiftSchema,
  // Most records are entries, and a compiled schema is 8 times faster without a JIT.
  entries: z.compile(entrySchema),
  payChecks: payCheckSchema,
  purged: z.object({id, updatedAt: instant}),
};

export const settingsSchema = z.object({
  theme: z.enum(['standard', 'tournament']),
  defaultDownMinutes: z
    .int()
    .check(z.gte(DOWN_MINUTES.min), z.lte(DOWN_MINUTES.max)),
  autoEndDown: z.boolean(),
  lastBackupAt: z.nullable(instant),
  backupAtClockOut: z.optional(z.boolean()),
  currency: z.optional(z.string().check(z.regex(/^[A-Z]{3}$/))),
  paySchedule: z.optional(
    z.object({
      every: z.enum(['week', 'twoWeeks', 'halfMonth', 'month']),
      anchor: date,
    }),
  ),
}) satisfies z.ZodMiniType<Settings>;

const deviceSchema = z.object({
  pendingBackup: z.nullable(
    z.object({exportedAt: instant, outdated: z.boolean()}),
  ),
  lastBackupRecords: z.nullable(z.int()),
  exportedUpTo: z.nullable(instant),
  undoableCopy: z.nullable(z.string()),
  unsettled: z.boolean(),
}) satisfies z.ZodMiniType<DeviceState>;

/** The values that are stored beside the records. Each holds only what was set. */
export const preferenceSchemas = {
  settings: z.partial(settingsSchema),
  device: z.partial(deviceSchema),
  open: z.partial(z.object({months: z.array(z.string())})),
};

const anyList = z.custom<unknown[]>(Array.isArray);

/** An export file, before its records are looked at one by one. */
export const envelopeSchema = z.object({
  exportedAt: instant,
  shifts: anyList,
  entries: anyList,
  payChecks: z.optional(anyList),
  settings: settingsSchema,
});

export const versionSchema = z.object({schemaVersion: z.number()});
