import isEqual from 'fast-deep-equal';
import type {ExportFile} from '../types/exportFile';
import type {Ledger, Records, Stamped, Versioned} from '../types/records';
import type {Settings} from '../types/settings';
import {noRecords, RECORD_KINDS, shiftOf} from './ledger';
import {holdsMoney} from './money';
import {keepNewer, newestById, reconcile} from './reconcile';
import {withoutUnset} from './revisions';
import {visitEach, type Work} from './work';

export type RestoreMode = 'replace' | 'merge';

export interface RestoreEffect {
  added: number;
  changed: number;
  removed: number;
}

const recordsIn = ({shifts, entries, payChecks = []}: ExportFile): Records => ({
  shifts,
  entries,
  payChecks,
  purged: [],
});

/** The deletions that persist through a Replace: ids that exist in neither `ledger` nor `file`. */
function* collectTombstones(ledger: Ledger, file: Records): Work<Versioned[]> {
  const months = Object.values(ledger);
  const tombstones = yield* newestById(months, 'purged');
  for (const kind of RECORD_KINDS) {
    for (const records of months) {
      yield* visitEach<Stamped>(records[kind], ({id, updatedAt, deleted}) => {
        if (deleted) {
          keepNewer(tombstones, {id, updatedAt});
        } else {
          // Undo and Merge can undelete a record that was already purged.
          tombstones.delete(id);
        }
      });
    }
    yield* visitEach<Stamped>(file[kind], ({id}) => tombstones.delete(id));
  }
  return [...tombstones.values()];
}

export function* restoredLedger(
  ledger: Ledger,
  file: ExportFile,
  mode: RestoreMode,
): Work<Ledger> {
  const incoming = recordsIn(file);
  return mode === 'merge'
    ? yield* reconcile(ledger, incoming)
    : yield* reconcile(
        {},
        {...incoming, purged: yield* collectTombstones(ledger, incoming)},
      );
}

/** A restored ledger, with what was logged while it was being made. Entries bring their shift. */
export function* withChangesSince(
  began: Ledger,
  latest: Ledger,
  restored: Ledger,
): Work<Ledger> {
  const beyond = <T>(old: T[], list: T[]) =>
    list.filter(record => !old.includes(record));
  const changes = Object.entries(latest)
    .filter(([month, records]) => records !== began[month])
    .map(([month, records]): Records => {
      const old = began[month] ?? noRecords();
      const entries = beyond(old.entries, records.entries);
      return {
        shifts: [
          ...beyond(old.shifts, records.shifts),
          ...entries.flatMap(entry => shiftOf(latest, entry) ?? []),
        ],
        entries,
        payChecks: beyond(old.payChecks, records.payChecks),
        purged: [],
      };
    });
  return changes.length > 0 ? yield* reconcile(restored, ...changes) : restored;
}

function* effectOf(before: Ledger, after: Ledger): Work<RestoreEffect> {
  const effect = {added: 0, changed: 0, removed: 0};
  for (const kind of RECORD_KINDS) {
    const old: Map<string, Stamped> = yield* newestById(
      Object.values(before),
      kind,
    );
    for (const records of Object.values(after)) {
      yield* visitEach<Stamped>(records[kind], record => {
        if (record.deleted) {
          return;
        }
        const was = old.get(record.id);
        old.delete(record.id);
        if (!was || was.deleted) {
          effect.added += 1;
        } else if (!isEqual(was, record)) {
          effect.changed += 1;
        }
      });
    }
    effect.removed += [...old.values()].filter(
      record => !record.deleted,
    ).length;
  }
  return effect;
}

/** What each way of restoring would do, found by doing it aside. */
export function* previewRestore(
  ledger: Ledger,
  file: ExportFile,
): Work<Record<RestoreMode, RestoreEffect>> {
  return {
    merge: yield* effectOf(
      ledger,
      yield* restoredLedger(ledger, file, 'merge'),
    ),
    replace: yield* effectOf(
      ledger,
      yield* restoredLedger(ledger, file, 'replace'),
    ),
  };
}

/** The backup's time and switch describe this phone, so no file sets them. */
export const replacedSettings = (
  local: Partial<Settings>,
  incoming: Partial<Settings>,
) =>
  withoutUnset({
    ...incoming,
    lastBackupAt: local.lastBackupAt,
    backupAtClockOut: local.backupAtClockOut,
  });

const bringsMoney = (file: ExportFile) =>
  file.settings.currency !== undefined && holdsMoney(recordsIn(file));

/** Amounts in two currencies cannot be summed. */
export const mixesCurrencies = (
  ledger: Ledger,
  local: Settings,
  file: ExportFile,
) =>
  bringsMoney(file) &&
  local.currency !== undefined &&
  local.currency !== file.settings.currency &&
  Object.values(ledger).some(holdsMoney);

/** Local settings stay, but amounts bring their currency with them. */
export const mergedSettings = (local: Partial<Settings>, file: ExportFile) =>
  bringsMoney(file) && local.currency !== file.settings.currency
    ? {...local, currency: file.settings.currency}
    : local;
