import {Buffer} from 'node:buffer';

/** Android cannot read back a value that is larger. */
const LARGEST_VALUE = 2 * 1024 * 1024;

const bytesIn = pairs =>
  [...pairs].reduce(
    (sum, [key, text]) => sum + Buffer.byteLength(key + text),
    0,
  );

/** AsyncStorage over a map. As on a phone, each batch call is atomic. */
export function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));

  async function call(method, keys, work) {
    storage.calls.push({method, keys});
    await storage.beforeCall({method, keys});
    if (storage.failsWhen({method, keys})) {
      throw new Error(`${method} failed`);
    }
    return work();
  }

  const storage = {
    values,
    /** Every call so far, as `{method, keys}`. */
    calls: [],
    bytesWritten: 0,
    /** In bytes. A write that would pass it fails, as on a full disk. */
    capacity: Infinity,
    /** A call that this picks is rejected, and has no effect. */
    failsWhen: () => false,
    /** A call waits for the promise that this returns. */
    beforeCall: () => {},

    getAllKeys: () => call('getAllKeys', [], () => [...values.keys()]),

    getItem: key =>
      call('getItem', [key], () => {
        if (Buffer.byteLength(values.get(key) ?? '') > LARGEST_VALUE) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        return values.get(key) ?? null;
      }),

    setMany(batch) {
      const pairs = Object.entries(batch);
      return call('setMany', Object.keys(batch), () => {
        const isFull =
          storage.capacity < Infinity &&
          bytesIn(new Map([...values, ...pairs])) > storage.capacity;
        if (isFull) {
          throw new Error('database or disk is full');
        }
        pairs.forEach(([key, text]) => values.set(key, text));
        storage.bytesWritten += bytesIn(pairs);
      });
    },

    removeMany: keys =>
      call('removeMany', keys, () => keys.forEach(key => values.delete(key))),
  };
  return storage;
}
