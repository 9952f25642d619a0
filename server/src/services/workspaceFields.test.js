import { expect, test } from 'vitest';
import { parseWorkspaceFields } from './workspaceFields.js';

test.each([
  ['name', '  Cafe\u0301 Nord ', 'Café Nord'],
  ['currency', 'jpy', 'JPY'],
  ['timeZone', 'europe/berlin', 'Europe/Berlin'],
  ['timeZone', 'Asia/Kolkata', 'Asia/Kolkata'],
  ['timeZone', 'utc', 'UTC'],
  ['platformUrl', 'HTTPS://BI.Example.com:443/', 'https://bi.example.com'],
  ['platformUrl', 'https://example.com/bi/', 'https://example.com/bi'],
  ['platformUrl', '', null],
])('normalizes %s %j to %j', (field, value, expectedValue) => {
  expect(parseWorkspaceFields({ [field]: value })).toEqual({ [field]: expectedValue });
});

test.each([
  ['name', '  ', 'must not be empty'],
  ['name', 'x'.repeat(201), 'at most 200 characters'],
  ['name', 'Retail\u001b[2J', 'control characters'],
  ['name', '7fcb1c99-f369-4ef1-8edd-5624bb7c2fd3', 'must not be a UUID'],
  ['companyName', 'Example\nLtd', 'control characters'],
  ['currency', '$', 'ISO 4217'],
  ['currency', 'EUE', 'ISO 4217'],
  ['timeZone', 'Mars/Olympus', 'IANA'],
  ['timeZone', 'BST', 'IANA'],
  ['timeZone', '+02:00', 'IANA'],
  ['platformUrl', 'bi.example.com', 'http or https'],
  ['platformUrl', 'javascript:alert(1)', 'http or https'],
  ['platformUrl', 'https://user:password@bi.example.com', 'no credentials'],
  ['platformUrl', 'https://bi.example.com/?tenant=1', 'query'],
])('rejects %s %j', (field, value, expectedMessage) => {
  expect(() => parseWorkspaceFields({ [field]: value })).toThrow(expectedMessage);
});
