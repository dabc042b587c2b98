import { Email } from '@hk-life-q/contract';
import { z } from 'zod';

import { WEB_BUILD_DIR } from './paths';
import { StartupError } from './startup-error';

function address(protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> {
  return z
    .url({ protocol, error: `must be an address such as ${example}` })
    .optional();
}

function commaList(item: RegExp, example: string): z.ZodType<string[], string> {
  const error = `must be a comma-separated list such as ${example}`;
  return z
    .string()
    .transform(list => list.split(',').map(part => part.trim()))
    .pipe(z.array(z.string().regex(item, error)));
}

const Environment = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce
    .number('must be a number')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  WEB_DIR: z.string().default(WEB_BUILD_DIR),
  DATABASE_URL: address(
    /^postgres(ql)?$/,
    'postgres://user:password@host/database',
  ),
  PUBLIC_URL: address(/^https?$/, 'https://example.com'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  SMS_WEBHOOK_URL: address(/^https?$/, 'https://example.com/send'),
  SMS_WEBHOOK_TOKEN: z.string().optional(),
  SMS_COUNTRY_CODES: commaList(/^\+?\d{1,3}$/, '852,853').default(['852']),
  SMS_DAILY_CAP: z.coerce.number('must be a number').int().min(0).default(1000),
  S3_URL: address(/^https?$/, 'https://ACCESS_KEY:SECRET@host/bucket'),
  TRUST_PROXY: commaList(
    /^(loopback|[\da-f.:]+(\/\d+)?)$/i,
    'loopback,10.0.0.0/8',
  ).optional(),
  IOS_APP_ID: z.string().optional(),
  ANDROID_APP_ID: z.string().default('hk.lifeq.app'),
  ANDROID_CERT_SHA256: commaList(
    /^([\dA-F]{2}:){31}[\dA-F]{2}$/,
    'AB:CD:… (32 pairs)',
  ).optional(),
  ADMIN_EMAIL: Email.default('admin@example.com'),
  CONTACT_EMAIL: Email.optional(),
  MAIL_FROM: Email.optional(),
  RATE_LIMITS: z.enum(['on', 'off']).default('on'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).optional(),
});

const NEEDED_IN_PRODUCTION = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'SMTP_URL',
  'ADMIN_EMAIL',
];

export type Settings = z.output<typeof Environment> & {
  CONTACT_EMAIL: string;
  LOG_LEVEL: string;
  production: boolean;
  demo: boolean;
};

export function readSettings(
  environment: Record<string, string | undefined>,
  demo = false,
): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const { data, error } = Environment.safeParse(given);
  if (error) {
    throw new StartupError(
      error.issues
        .map(issue => `Bad setting ${String(issue.path[0])}: ${issue.message}`)
        .join('\n'),
    );
  }
  const production = data.NODE_ENV === 'production';
  if (production && demo) {
    throw new StartupError(
      '--demo is refused when NODE_ENV=production: its tokens are public.',
    );
  }
  const missing = NEEDED_IN_PRODUCTION.filter(name => !given[name]);
  if (production && missing.length > 0) {
    throw new StartupError(
      `NODE_ENV=production needs these settings: ${missing.join(', ')}`,
    );
  }
  return {
    ...data,
    CONTACT_EMAIL: data.CONTACT_EMAIL ?? data.ADMIN_EMAIL,
    LOG_LEVEL: data.LOG_LEVEL ?? (production ? 'info' : 'warn'),
    production,
    demo,
  };
}
