import { z } from 'zod';
import { OperationError } from './errors.js';

const MAX_NAME_LENGTH = 200;

/** A name that an administrator types: one line, trimmed. */
export const nameSchema = z
  .string('is required')
  .trim()
  .normalize()
  .min(1, 'must not be empty')
  .max(MAX_NAME_LENGTH, `must have at most ${MAX_NAME_LENGTH} characters`)
  .refine((name) => !/[\p{Cc}\p{Cs}]/u.test(name), 'must not contain control characters');

/** Returns a schema that splits comma-separated text into trimmed entries, each of which must pass `isValidEntry`. */
export const createListSchema = (isValidEntry, message) =>
  z
    .string()
    .transform((text) => text.split(',').map((entry) => entry.trim()))
    .refine((entries) => entries.every(isValidEntry), message);

/** Returns `value` as parsed by `schema`, or throws an OperationError whose message starts with `label`. */
export function parseField(label, schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) throw new OperationError('invalid_request', `${label} ${result.error.issues[0].message}.`);
  return result.data;
}
