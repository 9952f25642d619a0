import { createFakeApi } from '../../../dev/fakeApi.js';
import { createStandIns } from '../../../dev/standIns/index.js';

/** Returns the part of the localStorage interface that the stand-ins use. */
export function createMemoryStorage() {
  const values = new Map();
  return { getItem: (key) => values.get(key) ?? null, setItem: (key, value) => values.set(key, value) };
}

/**
 * Returns `{ api, storage, services, controls }`: the stand-ins in front of the fake API. Passing an earlier device
 * relaunches it, with the same server and keychain.
 */
export function createTestDevice({ api = createFakeApi(), storage = createMemoryStorage() } = {}) {
  return { api, storage, ...createStandIns({ storage, apiUrl: 'https://api.test', fetch: api.fetch }) };
}

/** Answers each later biometric prompt with `outcome`, until the returned function is called. */
export function answerPrompts({ controls: { biometrics } }, outcome) {
  return biometrics.prompt.subscribe(({ message }) => message !== null && biometrics.answerPrompt(outcome));
}
