import {recordCount} from '../src/domain/recordCount';
import {CloudError} from '../src/services/CloudError';

const LATE_FAILURES = ['unreachable', 'full', 'refused'];

/**
 * A `BackupStore` over a map. As with iCloud, handing a file over succeeds
 * with no network, and what became of it shows only in the list.
 */
export function createMemoryBackupStore() {
  const files = new Map();

  async function reach(method) {
    await store.beforeCall(method);
    if (store.state === 'hanging') {
      await new Promise(() => {});
    }
    if (store.state === 'signedOut' && method !== 'isAvailable') {
      throw new CloudError('signedOut');
    }
    if (store.state === 'available') {
      files.forEach(file => (file.uploaded = true));
    }
  }

  const store = {
    /** By id, each with its `text`. */
    files,
    /** `available`, `signedOut`, `slow`, `hanging`, `unreachable`, `full` or `refused`. */
    state: 'available',
    /** Change it for a reinstall, or for another phone. */
    installation: 'first',
    /** A call waits for the promise that this returns. */
    beforeCall: () => {},

    async isAvailable() {
      await reach('isAvailable');
      return store.state !== 'signedOut';
    },

    async list() {
      await reach('list');
      return [...files].map(([id, file]) => ({
        id,
        createdAt: file.createdAt,
        recordCount: file.recordCount,
        mine: file.installation === store.installation,
        uploaded: file.uploaded,
        ...(!file.uploaded &&
          LATE_FAILURES.includes(store.state) && {failure: store.state}),
      }));
    },

    async upload(file) {
      await reach('upload');
      const label = {
        createdAt: new Date(file.exportedAt).toISOString(),
        recordCount: recordCount(file),
        installation: store.installation,
      };
      files.set(Object.values(label).join('_'), {
        ...label,
        text: JSON.stringify(file),
        uploaded: false,
      });
    },

    async download(id) {
      await reach('download');
      if (store.state === 'unreachable' || !files.has(id)) {
        throw new CloudError(files.has(id) ? 'unreachable' : 'refused');
      }
      return files.get(id).text;
    },

    async remove(id) {
      await reach('remove');
      files.delete(id);
    },
  };
  return store;
}
