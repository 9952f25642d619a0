import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { createSnapshotStorage, MAX_ENTRY_LENGTH, MAX_TOTAL_LENGTH } from '../../src/services/snapshotStorage.js';

const SCOPE = 'user/workspace';

const buildSnapshot = (key, length, fetchedAt = 1) => ({ key, data: { text: 'x'.repeat(length) }, fetchedAt });
const loadKeys = async () =>
  (await createSnapshotStorage(AsyncStorage).loadSnapshots(SCOPE)).map(({ key }) => key).sort();

test.each([
  '{"key":"corrupt","js',
  'null',
  '{"key":"corrupt","json":"{","fetchedAt":1}',
  '{"key":"corrupt","json":"null","fetchedAt":1}',
  '{"key":"corrupt","json":"{}","fetchedAt":"yesterday"}',
  '{"key":"other","json":"{}","fetchedAt":1}',
])('the corrupt record %s is deleted, and the others load', async (record) => {
  await createSnapshotStorage(AsyncStorage).saveSnapshot(SCOPE, buildSnapshot('intact', 1));
  await AsyncStorage.setItem(`snapshot/${SCOPE}/corrupt`, record);

  expect(await loadKeys()).toEqual(['intact']);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
});

test("loading a scope deletes other scopes' records and nothing else", async () => {
  await createSnapshotStorage(AsyncStorage).saveSnapshot('otherUser/workspace', buildSnapshot('kpis', 1));
  await AsyncStorage.setItem('persist:preferences', '{}');

  expect(await loadKeys()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['persist:preferences']);
});

test('the record that was fetched longest ago is evicted first', async () => {
  const storage = createSnapshotStorage(AsyncStorage);
  for (const [key, fetchedAt] of Object.entries({ a: 2, b: 1, c: 3, d: 4 })) {
    await storage.saveSnapshot(SCOPE, buildSnapshot(key, MAX_TOTAL_LENGTH * 0.3, fetchedAt));
  }

  expect(await loadKeys()).toEqual(['a', 'c', 'd']);
});

test('a failed write does not reject or block later writes', async () => {
  const storage = createSnapshotStorage(AsyncStorage);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await Promise.all(['a', 'b'].map((key) => storage.saveSnapshot(SCOPE, buildSnapshot(key, 1))));

  expect(await loadKeys()).toEqual(['b']);
});

test('any sequence of saves and relaunches stays within the limits, and keeps the last record if it fits', async () => {
  const stepArbitrary = fc.record({
    key: fc.constantFrom(...'abcdefgh'),
    length: fc.constantFrom(10, 300_000, 490_000, MAX_ENTRY_LENGTH),
    isRelaunch: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 12, maxLength: 12 }), async (steps) => {
    await AsyncStorage.clear();
    let storage = createSnapshotStorage(AsyncStorage);
    for (const [index, { key, length, isRelaunch }] of steps.entries()) {
      if (isRelaunch) {
        storage = createSnapshotStorage(AsyncStorage);
        await storage.loadSnapshots(SCOPE);
      }
      await storage.saveSnapshot(SCOPE, buildSnapshot(key, length, index));

      const records = new Map(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
      expect([...records.values()].reduce((total, record) => total + record.length, 0)).toBeLessThanOrEqual(
        MAX_TOTAL_LENGTH,
      );
      expect(records.has(`snapshot/${SCOPE}/${key}`)).toBe(length < MAX_ENTRY_LENGTH);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 12 });
});
