import { expect, test } from 'vitest';
import { isValidEmail, normalizeEmail } from './email.js';

test.each(['dana@example.com', '  Dana@Example.COM ', "d.o'brien+bi@mail.example.co.uk", 'jürgen@müller.example'])(
  'accepts %j',
  (email) => {
    expect(isValidEmail(email)).toBe(true);
  },
);

test.each([
  '',
  'dana',
  'dana@example',
  '@example.com',
  'dana@example..com',
  'dana@example.com,',
  'da na@example.com',
  'dana@a@example.com',
  'dana\u0000@example.com',
  'dana\u202e@example.com',
  '\ud800@example.com',
  `${'a'.repeat(250)}@example.com`,
])('rejects %j', (email) => {
  expect(isValidEmail(email)).toBe(false);
});

test('normalizes case and surrounding spaces', () => {
  expect(normalizeEmail('\t Dana@Example.COM\u00a0')).toBe('dana@example.com');
});
