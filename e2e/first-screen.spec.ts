import {
  FIRST_SCREEN_LIMIT_KB,
  firstScreenKb,
} from '../test-support/first-screen';
import { expect, test } from './support/fixtures';

test('the first screen is small, and is sent compressed under a strict content policy', async ({
  server,
}) => {
  expect(firstScreenKb()).toBeLessThanOrEqual(FIRST_SCREEN_LIMIT_KB);
  const page = await server.guest.call('GET /app/');
  expect(page.headers.get('content-security-policy')).toContain(
    "default-src 'self'",
  );
  const script = await server.guest.call(
    `GET ${page.body.match(/src="([^"]+\.js)"/)[1]}`,
  );
  expect(script.headers.get('content-encoding')).toBe('gzip');
});
