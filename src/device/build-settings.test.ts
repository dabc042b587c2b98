import { transformFileSync } from '@babel/core';

const environment = process.env;
afterEach(() => {
  process.env = environment;
});

function settingsBuiltAs(envName, variables) {
  process.env = variables;
  const { code } = transformFileSync(require.resolve('./build-settings'), {
    envName,
  });
  const settings = {};
  // eslint-disable-next-line no-new-func
  new Function('exports', 'process', code)(settings, undefined);
  return { ...settings };
}

test('a debug build reaches the local server, with crash reports off', () => {
  expect(settingsBuiltAs('development', {})).toEqual({
    SERVER_URL: 'http://localhost:3000',
    SENTRY_DSN: '',
  });
});

test('a release carries its settings', () => {
  expect(
    settingsBuiltAs('production', {
      SERVER_URL: ' https://Example.com/ ',
      APP_LINK_HOST: 'example.com',
      SENTRY_DSN: 'https://key@example.com/1',
    }),
  ).toEqual({
    SERVER_URL: 'https://example.com',
    SENTRY_DSN: 'https://key@example.com/1',
  });
});

test.each([
  [{}, 'needs SERVER_URL'],
  [{ SERVER_URL: 'http://example.com' }, 'starting with https://'],
  [{ SERVER_URL: 'example.com' }, 'no path'],
  [{ SERVER_URL: 'https://example.com/app/' }, 'no path'],
  [
    { SERVER_URL: 'https://example.com', APP_LINK_HOST: 'localhost' },
    'pod install',
  ],
])('a release with %j is refused', (variables, reason) => {
  expect(() => settingsBuiltAs('production', variables)).toThrow(reason);
});
