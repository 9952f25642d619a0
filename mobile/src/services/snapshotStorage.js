import { createTaskQueue } from './taskQueue.js';

const KEY_PREFIX = 'snapshot/';
// Android's AsyncStorage holds 6 MB in total and 2 MB per entry, and one UTF-16 code unit takes up to 3 bytes there.
export const MAX_TOTAL_LENGTH = 1_500_000;
export const MAX_ENTRY_LENGTH = 500_000;

/** Returns `{ key, data, fetchedAt }` for a stored record, or null if it is corrupt. */
function parseRecord(record) {
  try {
    const { key, json, fetchedAt } = JSON.parse(record);
    const data = JSON.parse(json);
    const isValid = typeof key === 'string' && Number.isFinite(fetchedAt) && typeof data === 'object' && data !== null;
    return isValid ? { key, data, fetchedAt } : null;
  } catch {
    return null;
  }
}

/**
 * Keeps `{ key, json, fetchedAt }` records in `storage` (AsyncStorage) for one scope at a time. When the total exceeds
 * `MAX_TOTAL_LENGTH`, the records that were fetched longest ago are evicted. Snapshots are only a cache, so a storage
 * failure (a full disk, for example) resolves to undefined and never rejects.
 */
export function createSnapshotStorage(storage) {
  const enqueueTask = createTaskQueue();
  const runTask = (task) => enqueueTask(task).catch(() => undefined);
  const metadataByStorageKey = new Map();

  const getStorageKey = (scope, key) => `${KEY_PREFIX}${scope}/${key}`;
  const listStorageKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

  async function removeRecords(storageKeys) {
    for (const storageKey of storageKeys) metadataByStorageKey.delete(storageKey);
    if (storageKeys.length > 0) await storage.multiRemove(storageKeys);
  }

  function listEvictedKeys(newStorageKey, newLength) {
    const newestFirst = [...metadataByStorageKey]
      .filter(([storageKey]) => storageKey !== newStorageKey)
      .sort(([, first], [, second]) => second.fetchedAt - first.fetchedAt);
    let totalLength = newLength;
    return newestFirst.filter(([, { length }]) => (totalLength += length) > MAX_TOTAL_LENGTH).map(([key]) => key);
  }

  return {
    /** Resolves to the snapshots of `scope`, and deletes corrupt records and those of every other scope. */
    loadSnapshots: (scope) =>
      runTask(async () => {
        const snapshots = [];
        const invalidKeys = [];
        for (const [storageKey, record] of await storage.multiGet(await listStorageKeys())) {
          const snapshot = parseRecord(record);
          if (snapshot && storageKey === getStorageKey(scope, snapshot.key)) {
            snapshots.push(snapshot);
            metadataByStorageKey.set(storageKey, { length: record.length, fetchedAt: snapshot.fetchedAt });
          } else {
            invalidKeys.push(storageKey);
          }
        }
        await removeRecords(invalidKeys);
        return snapshots;
      }),

    saveSnapshot: (scope, { key, data, fetchedAt }) =>
      runTask(async () => {
        const storageKey = getStorageKey(scope, key);
        const record = JSON.stringify({ key, json: JSON.stringify(data), fetchedAt });
        if (record.length > MAX_ENTRY_LENGTH) return removeRecords([storageKey]);
        await removeRecords(listEvictedKeys(storageKey, record.length));
        await storage.setItem(storageKey, record);
        metadataByStorageKey.set(storageKey, { length: record.length, fetchedAt });
      }),

    deleteSnapshot: (scope, key) => runTask(() => removeRecords([getStorageKey(scope, key)])),
    deleteAllSnapshots: () => runTask(async () => removeRecords(await listStorageKeys())),
  };
}
