import {backupsToThin, newestFirst} from '../domain/backups';
import {msOf} from '../domain/time';
import type {ExportFile} from '../types/exportFile';
import type {Instant} from '../types/records';
import type {BackupInfo, BackupStore} from '../types/services';
import {CloudError} from './CloudError';
import {pause} from './pacing';

const QUERY_LIMIT_MS = 20_000;
const TRANSFER_LIMIT_MS = 90_000;
const CONFIRMATION_WAITS_MS = [0, 1000, 2000, 4000];

/** iCloud calls can hang for good after an account change. */
function within<T>(ms: number, call: Promise<T>) {
  return new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(new CloudError('unreachable')), ms);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const failureOf = (error: unknown) =>
  error instanceof CloudError ? error.failure : 'refused';

export type CloudBackups = ReturnType<typeof createCloudBackups>;

/** A `BackupStore` with time limits, confirmation of uploads, and thinning. */
export function createCloudBackups(store: BackupStore) {
  const list = async () =>
    newestFirst(await within(QUERY_LIMIT_MS, store.list()));
  const remove = (id: string) => within(QUERY_LIMIT_MS, store.remove(id));
  const isAvailable = () => within(QUERY_LIMIT_MS, store.isAvailable());
  const findOwn = async (exportedAt: Instant) =>
    (await list()).find(
      ({mine, createdAt}) => mine && msOf(createdAt) === msOf(exportedAt),
    );

  async function confirm(exportedAt: Instant) {
    for (const wait of CONFIRMATION_WAITS_MS) {
      await pause(wait);
      const backup = await findOwn(exportedAt);
      if (backup?.uploaded) {
        return backup;
      }
      if (backup?.failure === 'full' || backup?.failure === 'refused') {
        // Or every refused attempt would leave a copy on the phone.
        await Promise.allSettled([remove(backup.id)]);
      }
      if (backup?.failure) {
        throw new CloudError(backup.failure);
      }
    }
    throw new CloudError('unreachable');
  }

  return {
    list,
    isAvailable,
    download: (id: string) => within(TRANSFER_LIMIT_MS, store.download(id)),

    /** Resolves once iCloud has the backup. A file from an earlier try is not sent again. */
    async send(exportedAt: Instant, makeFile: () => Promise<ExportFile>) {
      if (!(await isAvailable())) {
        throw new CloudError('signedOut');
      }
      if (await findOwn(exportedAt)) {
        return confirm(exportedAt);
      }
      const file = await makeFile();
      await within(TRANSFER_LIMIT_MS, store.upload(file));
      return confirm(file.exportedAt);
    },

    /** What cannot be removed now is left for the next backup. */
    async thin(justMade: BackupInfo) {
      const backups = await list().catch(() => []);
      await Promise.allSettled(
        backupsToThin(backups, justMade).map(({id}) => remove(id)),
      );
    },
  };
}
