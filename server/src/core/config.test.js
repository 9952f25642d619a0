import { expect, test } from 'vitest';
import { loadConfig } from './config.js';

const DATABASE_URL = 'postgres://daymark@db.example.com/daymark';

test('has safe defaults, and treats a blank variable as unset', () => {
  expect(loadConfig({ DATABASE_URL, PORT: ' ', JWT_SECRET: '', LLM_BASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    jwtSecret: undefined,
    trustProxy: false,
    model: null,
  });
});

test('accepts a Unix socket address and a list of proxies', () => {
  const databaseUrl = 'postgresql://daymark@/daymark?host=/run/postgresql';
  expect(loadConfig({ DATABASE_URL: databaseUrl, TRUST_PROXY: 'loopback, 10.0.0.0/8,::1' })).toMatchObject({
    databaseUrl,
    trustProxy: ['loopback', '10.0.0.0/8', '::1'],
  });
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://db.example.com/daymark'],
  ['DATABASE_URL', 'postgres://daymark:secret#1@db.example.com/daymark'],
  ['JWT_SECRET', 'secret'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['PORT', '80.5'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRUST_PROXY', '10.0.0.1,proxy.example.com'],
  ['LOG_LEVEL', 'verbose'],
  ['LLM_BASE_URL', 'ftp://model.example.com'],
  ['LLM_TEMPERATURE', 'low'],
])('names %s, without its value, when it is %j', (name, value) => {
  const load = () => loadConfig({ DATABASE_URL, [name]: value });
  expect(load).toThrow(`${name}: `);
  expect(load).not.toThrow('secret');
});

test('requires LLM_MODEL with LLM_BASE_URL', () => {
  expect(() => loadConfig({ DATABASE_URL, LLM_BASE_URL: 'https://model.example.com/v1' })).toThrow('LLM_MODEL: ');
});
