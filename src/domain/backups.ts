import type {Instant, Ledger, Month, Records} from '../types/records';
import type {BackupInfo} from '../types/services';
import {localDate, monthOf} from './calendar';
import {monthsOf} from './ledger';
import {remember} from './remember';
import {msOf} from './time';

const NEWEST_KEPT = 10;
const REMINDER_DAYS = 14;

export const newestFirst = <T extends {createdAt: Instant}>(backups: T[]) =>
  [...backups].sort((a, b) => msOf(b.createdAt) - msOf(a.createdAt));

/**
 * This installation's backups beyond the newest ten and one for each month.
 * Only a backup that iCloud has counts towards those.
 */
export function backupsToThin(backups: BackupInfo[], justMade: BackupInfo) {
  const uploadedIn: Month[] = [];
  return newestFirst(backups.filter(backup => backup.mine)).filter(backup => {
    const month = monthOf(localDate(msOf(backup.createdAt)));
    const isSpare =
      uploadedIn.length >= NEWEST_KEPT && uploadedIn.includes(month);
    if (backup.uploaded) {
      uploadedIn.push(month);
    }
    return (
      isSpare &&
      backup.id !== justMade.id &&
      backup.recordCount <= justMade.recordCount
    );
  });
}

const shiftChanges = remember(({shifts}: Records) => {
  const changes = shifts
    .filter(shift => !shift.deleted)
    .map(shift => ({date: shift.workDate, at: msOf(shift.updatedAt)}));
  return {
    changes,
    latest: changes.reduce((latest, {at}) => Math.max(latest, at), -Infinity),
  };
});

/** True once 14 work days are in no backup or full export. */
export function isBackupDue(ledger: Ledger, exportedUpTo: Instant | null) {
  const safeUpTo = exportedUpTo ? msOf(exportedUpTo) : -Infinity;
  const dates = new Set<string>();
  return monthsOf(ledger).some(({records}) => {
    const {changes, latest} = shiftChanges(records);
    if (latest > safeUpTo) {
      changes
        .filter(({at}) => at > safeUpTo)
        .forEach(({date}) => dates.add(date));
    }
    return dates.size >= REMINDER_DAYS;
  });
}
