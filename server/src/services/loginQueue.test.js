import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { runInLoginQueue } from './loginQueue.js';

test('a flood from one source neither refuses nor delays a login from another', async () => {
  const checkedSources = [];
  const logInFrom = (source) => runInLoginQueue(source, () => setImmediate(checkedSources.push(source)));
  const flood = Promise.allSettled(Array.from({ length: 600 }, () => logInFrom('192.0.2.1')));

  await logInFrom('192.0.2.2');

  expect(checkedSources.indexOf('192.0.2.2')).toBeLessThanOrEqual(2);
  expect((await flood).at(-1).reason).toMatchObject({ statusCode: 503 });
});
