import { z } from 'zod';

import { OperatorError } from './lib/errors.js';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an http(s) URL' });

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function isParsableDatabaseUrl(url: string): boolean {
  // node-postgres also accepts credentials without a host, for a Unix socket.
  return URL.canParse(url.replace('@/', '@localhost/'));
}

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string({ error: 'expected a postgres:// URL' })
      .regex(/^postgres(ql)?:\/\//, { abort: true })
      .refine(isParsableDatabaseUrl, {
        error: 'is not a valid URL; percent-encode characters such as # and / in the password',
      }),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    MARKET_CURRENCY: z
      .string()
      .refine((code) => Intl.supportedValuesOf('currency').includes(code), {
        error: (issue) =>
          `expected an ISO 4217 code such as SAR, received "${String(issue.input)}"`,
      })
      .default('SAR'),
    MARKET_TIME_ZONE: z
      .string()
      .refine(isTimeZone, {
        error: (issue) => `expected an IANA time zone, received "${String(issue.input)}"`,
      })
      .default('Asia/Riyadh'),
    PUBLIC_BASE_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')).optional(),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
    TRUST_PROXY: z.coerce
      .number({ error: 'expected the number of reverse proxies in front of the API' })
      .int()
      .min(0)
      .default(0),
    IMPORT_HOUR: z.coerce.number().int().min(0).max(23).default(6),
    PUSH_GATEWAY_URL: httpUrlSchema.optional(),
    PUSH_GATEWAY_SECRET: z.string().optional(),
    IOS_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, { error: 'expected <team id>.<bundle id>' })
      .optional(),
    ANDROID_PACKAGE_NAME: z.string().default('app.laqta'),
    ANDROID_CERTIFICATE_FINGERPRINTS: z
      .string()
      .transform((fingerprints) => fingerprints.split(',').map((value) => value.trim()))
      .optional(),
  })
  .refine((settings) => !settings.PUSH_GATEWAY_URL || settings.PUSH_GATEWAY_SECRET, {
    path: ['PUSH_GATEWAY_SECRET'],
    error: 'required when PUSH_GATEWAY_URL is set',
  });

export type Settings = z.infer<typeof settingsSchema>;
export type ApiSettings = Settings & { PUBLIC_BASE_URL: string };

/** Validates the environment. A variable set to the empty string counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    const causes = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new OperatorError(`Invalid settings. ${causes.join('; ')}`);
  }
  return result.data;
}

export function readApiSettings(environment: NodeJS.ProcessEnv): ApiSettings {
  const { PUBLIC_BASE_URL, ...settings } = readSettings(environment);
  if (!PUBLIC_BASE_URL) {
    throw new OperatorError('Invalid settings. PUBLIC_BASE_URL: the API needs it for shared links');
  }
  return { ...settings, PUBLIC_BASE_URL };
}
