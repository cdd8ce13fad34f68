import type {KeyValueStorage} from '../../types/services';

const KEY = 'installation';

/**
 * When storage fails, the id lasts for this launch only and the stored one is
 * left alone. Backups still work then, which is when they matter most. Later
 * launches take them for another installation's, and so never thin them.
 */
export function createInstallationId(
  storage: KeyValueStorage,
  newId: () => string,
) {
  let id: string | undefined;

  async function load() {
    try {
      const stored = await storage.getItem(KEY);
      id ??= stored ?? newId();
      if (stored === null) {
        await storage.setMany({[KEY]: id});
      }
    } catch {
      id ??= newId();
    }
    return id;
  }

  return async () => id ?? load();
}
