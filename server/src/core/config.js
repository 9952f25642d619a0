import { z } from 'zod';
import { createConfigurationError } from './errors.js';
import { buildLinkConfig, checkAndroidVariables, linkVariables } from './linkConfig.js';
import { createListSchema } from './validation.js';

const DATABASE_URL_ERROR =
  'must have the form postgres://user:password@host:port/database, with the password URL-encoded';
// The address of a Unix socket can have a user and no host, which the URL standard does not allow.
const isDatabaseUrl = (text) => /^postgres(ql)?:\/\//.test(text) && URL.canParse(text.replace('@/', '@localhost/'));

const PROXY_ERROR = 'must be comma-separated IP addresses, CIDR ranges other than /0, or "loopback"';
const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const isProxyAddress = (text) => proxySchema.safeParse(text).success && !text.endsWith('/0');

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string('is required, as postgres://user:password@host:port/database')
      .refine(isDatabaseUrl, DATABASE_URL_ERROR),
    JWT_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(4000),
    TRUST_PROXY: createListSchema(isProxyAddress, PROXY_ERROR).optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
      .default('info'),
    LLM_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
    LLM_MODEL: z.string().optional(),
    LLM_API_KEY: z.string().optional(),
    LLM_TEMPERATURE: z.coerce.number('must be a number from 0 to 2').min(0).max(2).optional(),
    LLM_TIMEOUT_SECONDS: z.coerce.number('must be a number from 1 to 600').min(1).max(600).default(60),
    ...linkVariables,
  })
  .superRefine(checkAndroidVariables)
  .refine((environment) => !environment.LLM_BASE_URL || environment.LLM_MODEL, {
    path: ['LLM_MODEL'],
    error: 'is required when LLM_BASE_URL is set',
  });

/** Returns the validated configuration. A blank variable in `environment` counts as unset. */
export function loadConfig(environment) {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim())),
  );
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
    throw createConfigurationError(problems.join('; '));
  }
  const { data } = result;
  return {
    databaseUrl: data.DATABASE_URL,
    jwtSecret: data.JWT_SECRET,
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY ?? false,
    logLevel: data.LOG_LEVEL,
    ...buildLinkConfig(data),
    model: data.LLM_BASE_URL
      ? {
          baseUrl: data.LLM_BASE_URL,
          name: data.LLM_MODEL,
          apiKey: data.LLM_API_KEY,
          temperature: data.LLM_TEMPERATURE,
          timeoutMs: data.LLM_TIMEOUT_SECONDS * 1000,
        }
      : null,
  };
}
