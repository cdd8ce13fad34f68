import type {Instant} from '../../types/records';

/** A backup's name says all this, so that listing downloads nothing. */
interface BackupLabel {
  createdAt: Instant;
  recordCount: number;
  installation: string;
}

const BACKUP_NAME =
  /^Downbook_(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)_(\d+)-records_([\w-]+)\.json$/;

export function backupName({
  createdAt,
  recordCount,
  installation,
}: BackupLabel) {
  // The Files app does not allow a colon in a name.
  const time = new Date(createdAt).toISOString().replaceAll(':', '');
  return `Downbook_${time}_${recordCount}-records_${installation}.json`;
}

/** Null for any other file: the dealer can put anything in the folder. */
export function parseBackupName(name: string): BackupLabel | null {
  const [, dateAndHour, minute, second, count, installation] =
    BACKUP_NAME.exec(name) ?? [];
  const time = Date.parse(`${dateAndHour}:${minute}:${second}`);
  if (!installation || Number.isNaN(time)) {
    return null;
  }
  return {
    createdAt: new Date(time).toISOString(),
    recordCount: Number(count),
    installation,
  };
}
