import { Email } from '@hk-life-q/contract';
import { z } from 'zod';

import { WEB_BUILD_DIR } from './paths';
import { StartupError } from './startup-error';

function address(protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> {
  return z
    .url({ protocol, error: `must be an address such as ${example}` })
    .optional();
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
        .map(issue => `Bad setting ${issue.path.join('.')}: ${issue.message}`)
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
