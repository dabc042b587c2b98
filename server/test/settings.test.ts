import { expect, test } from 'vitest';

import { readSettings } from '../src/settings';

test('the defaults listen on loopback, with rate limits on', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    RATE_LIMITS: 'on',
    ADMIN_EMAIL: 'admin@example.com',
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://localhost/db'],
  ['PUBLIC_URL', 'example.com'],
  ['SMTP_URL', 'mail.example.com'],
  ['ADMIN_EMAIL', 'admin'],
  ['RATE_LIMITS', 'maybe'],
])('a bad %s is named', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`Bad setting ${name}`);
});

test('production names what it lacks, and refuses --demo', () => {
  expect(() =>
    readSettings({ NODE_ENV: 'production', PUBLIC_URL: 'https://example.com' }),
  ).toThrow('DATABASE_URL, SMTP_URL, ADMIN_EMAIL');
  expect(() => readSettings({ NODE_ENV: 'production' }, true)).toThrow(
    '--demo is refused',
  );
});
