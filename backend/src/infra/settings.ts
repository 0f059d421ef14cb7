import { resolve } from 'node:path';
import * as z from 'zod';
import { email } from '@respite/core/api/fields';
import { SetupError } from './setup-error';

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const origin = (example: string): z.ZodType<string> =>
  address(/^https?$/, example)
    .pipe(z.string().regex(/^\w+:\/\/[^/?#]+\/?$/, 'must have no path'))
    .transform((url) => new URL(url).origin);

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

const commaList = (item: RegExp, example: string): z.ZodType<string[]> =>
  z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine((list) => list.every((entry) => item.test(entry)), `must look like ${example}`);

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const secretKey = z.string().min(32, 'must have 32 characters or more');

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(4000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: wholeNumber(1, 65535).optional(),
  PUBLIC_URL: origin('https://respite.example.com').optional(),
  DATA_DIR: z
    .string()
    .default('./respite-data')
    .transform((path) => resolve(path)),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/respite').optional(),
  REDIS_URL: address(/^rediss?$/, 'redis://host:6379').optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  S3_ENDPOINT: origin('https://s3.example.com').optional(),
  S3_BUCKET: z
    .string()
    .regex(/^[a-z0-9][a-z0-9.-]{1,61}[a-z0-9]$/, 'must be a bucket name such as respite-files')
    .optional(),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
  TURN_URL: commaList(/^turns?:[^\s/]+$/, 'turn:relay.example.com:3478').optional(),
  TURN_SECRET: z.string().optional(),
  SECRET_KEY: secretKey.optional(),
  NEW_SECRET_KEY: secretKey.optional(),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(1200),
  OPERATOR_EMAIL: email.optional(),
  SENTRY_DSN: address(/^https?$/, 'https://key@sentry.example.com/1').optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must look like ABCDE12345.app.respite')
    .optional(),
  ANDROID_PACKAGE: z.string().default('app.respite'),
  ANDROID_CERT_SHA256: commaList(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, '14:6D:…:E5').optional(),
});

export type Settings = z.output<typeof schema>;
export type Environment = Record<string, string | undefined>;
type Name = keyof Settings;

const ALL_OR_NONE: Name[][] = [
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'],
  ['TURN_URL', 'TURN_SECRET'],
];
const NEEDED_IN_PUBLIC: Name[] = [
  'DATABASE_URL',
  'SMTP_URL',
  'SECRET_KEY',
  'TURN_URL',
  'TURN_SECRET',
];

const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/.test(host);

/** Reachable from this machine only, and so a trial. */
export function isTrial({ HOST, PUBLIC_URL }: Settings): boolean {
  return isLoopback(HOST) && (!PUBLIC_URL || isLoopback(new URL(PUBLIC_URL).hostname));
}

export function publicUrlOf({ HOST, PUBLIC_URL }: Settings, port: number): string {
  return PUBLIC_URL ?? `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${port}`;
}

/** Settings that are allowed, but are seldom what was meant. */
export function doubtsAbout(settings: Settings): string[] {
  const { PUBLIC_URL, REDIS_URL, S3_ENDPOINT } = settings;
  return [
    !isTrial(settings) &&
      !PUBLIC_URL?.startsWith('https:') &&
      'PUBLIC_URL is not an https address. Mailed links name it, and phones and cameras need https.',
    REDIS_URL &&
      !S3_ENDPOINT &&
      'REDIS_URL is set and S3_ENDPOINT is not, so all instances must share one DATA_DIR.',
  ].filter((doubt) => typeof doubt === 'string');
}

export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: settings, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new SetupError(`Bad setting. ${faults.join('; ')}`);
  }
  const missing = (names: Name[]): Name[] => names.filter((name) => !settings[name]);
  if (!isTrial(settings) && missing(NEEDED_IN_PUBLIC).length > 0) {
    throw new SetupError(
      `HOST or PUBLIC_URL is not loopback, so these settings are needed: ${missing(NEEDED_IN_PUBLIC).join(', ')}.`,
    );
  }
  for (const group of ALL_OR_NONE) {
    const absent = missing(group);
    if (absent.length > 0 && absent.length < group.length) {
      throw new SetupError(`${group.join(', ')} go together. Missing: ${absent.join(', ')}.`);
    }
  }
  return settings;
}
