import fc from 'fast-check';
import { expect, test } from 'vitest';
import { escapeControlCharacters } from './terminalText.js';

test('escapes terminal sequences and bidirectional overrides, and keeps lines and letters', () => {
  expect(escapeControlCharacters('Łódź\u001b[2J\u009b\r\u202e\n東京')).toBe(
    'Łódź\\u001b[2J\\u009b\\u000d\\u202e\n東京',
  );
});

test('keeps JSON text equivalent', () => {
  const characterArbitrary = fc.oneof(fc.nat(0xa0), fc.nat(0xffff)).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: characterArbitrary }), (text) => {
      const escapedJson = escapeControlCharacters(JSON.stringify(text));
      expect(escapedJson).not.toMatch(/\p{Cc}/u);
      expect(JSON.parse(escapedJson)).toBe(text);
    }),
    { seed: 1 },
  );
});
