import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { useServer } from './support/test-server';

const mails = [];
const texts = [];
let gatewayStatus = 200;

const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  async onData(stream, { envelope }, done) {
    mails.push({
      to: envelope.rcptTo.map(recipient => recipient.address),
      // Without the soft line breaks of quoted-printable.
      source: (await text(stream)).replaceAll('=\r\n', ''),
    });
    done();
  },
});
const gateway = createServer(async (request, response) => {
  texts.push(await json(request));
  response.writeHead(gatewayStatus).end();
});

beforeAll(() =>
  Promise.all(
    [smtp.server, gateway].map(listener =>
      once(listener.listen(0, '127.0.0.1'), 'listening'),
    ),
  ),
);
afterAll(() => {
  smtp.close();
  gateway.close();
});

const { guest } = useServer(() => ({
  SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  SMS_WEBHOOK_URL: `http://127.0.0.1:${gateway.address().port}/send`,
  PUBLIC_URL: 'https://life-q.example',
  RATE_LIMITS: 'on',
  LOG_LEVEL: 'silent',
}));

test('the email goes over SMTP with a link to the public address and a code that works', async () => {
  await guest.ok('POST /auth/email-link', { email: 'mei@example.com' });
  const { to, source } = mails.at(-1);
  expect(to).toEqual(['mei@example.com']);
  expect(source).toContain('https://life-q.example/links/sign-in?token');
  const [, code] = source.match(/code is (\d{6})/);
  expect(
    await guest.outcome('POST /auth/verify', {
      email: 'mei@example.com',
      code,
    }),
  ).toBe('200');
});

test("the text goes to the operator's gateway in the reader's language", async () => {
  await guest.ok(
    'POST /auth/phone/start',
    { phone: '6123 4567' },
    { 'accept-language': 'zh-HK,en;q=0.8' },
  );
  expect(texts.at(-1).to).toBe('+85261234567');
  const [, code] = texts.at(-1).text.match(/驗證碼是 (\d{6})/);
  expect(
    await guest.outcome('POST /auth/verify', { phone: '61234567', code }),
  ).toBe('200');
});

test('a failing gateway is a clear error, and its failures do not use up the allowance', async () => {
  gatewayStatus = 502;
  for (let tries = 0; tries < 6; tries++) {
    expect(
      await guest.outcome('POST /auth/phone/start', { phone: '5123 4567' }),
    ).toBe('503 code_not_sent');
  }
  gatewayStatus = 200;
  expect(
    await guest.outcome('POST /auth/phone/start', { phone: '5123 4567' }),
  ).toBe('200');
});

test('one address gets five codes in a quarter of an hour, however they are asked for', async () => {
  const outcomes = await Promise.all(
    Array.from({ length: 8 }, () =>
      guest.outcome('POST /auth/email-link', { email: 'flooded@example.com' }),
    ),
  );
  expect(outcomes.sort()).toEqual([
    ...Array(5).fill('200'),
    ...Array(3).fill('429 too_many_codes'),
  ]);
});
