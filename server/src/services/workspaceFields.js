import { z } from 'zod';
import { nameSchema, parseField } from '../core/validation.js';

const workspaceNameSchema = nameSchema.refine((name) => !z.guid().safeParse(name).success, 'must not be a UUID');

const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'must be an ISO 4217 code, such as USD or EUR');

function resolveTimeZone(timeZone) {
  try {
    const resolvedName = new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
    if (resolvedName === 'UTC' || resolvedName.toLowerCase() === timeZone.toLowerCase()) return resolvedName;
    // Intl also accepts ambiguous abbreviations: it reads BST as Asia/Dhaka.
    return timeZone.includes('/') ? timeZone : null;
  } catch {
    return null;
  }
}

const timeZoneSchema = z
  .string()
  .trim()
  .transform(resolveTimeZone)
  .pipe(z.string('must be an IANA name, such as Europe/Berlin or UTC'));

const baseUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL, such as https://bi.example.com' })
  .max(500, 'must have at most 500 characters')
  .transform((text) => new URL(text))
  .refine(
    (url) => !(url.username || url.password || url.search || url.hash),
    'must have no credentials, query or fragment',
  )
  .transform((url) => url.origin + url.pathname.replace(/\/+$/, ''));

/** Validates and normalizes the fields of a workspace. An undefined field stays so; an empty `platformUrl` is null. */
export function parseWorkspaceFields({ name, companyName, currency, timeZone, platformUrl }) {
  return {
    name: parseField('The workspace name', workspaceNameSchema.optional(), name),
    companyName: parseField('The company name', nameSchema.optional(), companyName),
    currency: parseField(`The currency "${currency}"`, currencySchema.optional(), currency),
    timeZone: parseField(`The time zone "${timeZone}"`, timeZoneSchema.optional(), timeZone),
    platformUrl: parseField('The platform URL', baseUrlSchema.nullish(), platformUrl === '' ? null : platformUrl),
  };
}
