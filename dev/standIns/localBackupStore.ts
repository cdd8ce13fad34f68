import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {recordCount} from '../../src/domain/recordCount';
import {CloudError} from '../../src/services/CloudError';
import {pause} from '../../src/services/pacing';
import type {
  BackupInfo,
  BackupStore,
  CloudFailure,
} from '../../src/types/services';
import {knobs} from './knobs';

// Apart from the app's storage, so that they outlive a reinstall.
const files = createAsyncStorage('preview-icloud-files');
const uploads = createAsyncStorage('preview-icloud-uploads');

const LATE_FAILURES: Partial<Record<typeof knobs.cloud, CloudFailure>> = {
  offline: 'unreachable',
  full: 'full',
  refusing: 'refused',
};

async function reach() {
  if (knobs.cloud === 'signed out') {
    throw new CloudError('signedOut');
  }
  if (knobs.cloud === 'slow') {
    await pause(25_000);
  }
}

/** As in iCloud, a write always succeeds, and the upload's fate shows in the list. */
async function describe(id: string): Promise<BackupInfo> {
  const [createdAt = '', count, installation] = id.split('_');
  const failure = (await uploads.getItem(id))
    ? undefined
    : LATE_FAILURES[knobs.cloud];
  if (!failure) {
    await uploads.setItem(id, 'done');
  }
  return {
    id,
    createdAt,
    recordCount: Number(count),
    mine: Number(installation) === knobs.installation,
    uploaded: !failure,
    failure,
  };
}

export const localBackupStore: BackupStore = {
  isAvailable: async () => knobs.cloud !== 'signed out',
  async list() {
    await reach();
    return Promise.all((await files.getAllKeys()).map(describe));
  },
  async upload(file) {
    await reach();
    await files.setItem(
      `${file.exportedAt}_${recordCount(file)}_${knobs.installation}`,
      JSON.stringify(file),
    );
  },
  async download(id) {
    await reach();
    if (knobs.cloud === 'offline') {
      throw new CloudError('unreachable');
    }
    const text = await files.getItem(id);
    if (text === null || knobs.cloud === 'refusing') {
      throw new CloudError('refused');
    }
    return text;
  },
  async remove(id) {
    await reach();
    await files.removeItem(id);
  },
};
