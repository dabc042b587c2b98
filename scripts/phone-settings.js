// A Babel plugin that writes the build settings into src/device/build-settings.ts.

const ORIGIN = /^https?:\/\/[^\s/?#@]+$/;

function refuse(problem) {
  throw new Error(`${problem} See docs/phones.md.`);
}

function readServerUrl({ SERVER_URL = '', APP_LINK_HOST }, isRelease) {
  const url = SERVER_URL.trim().replace(/\/+$/, '').toLowerCase();
  if (url && !(ORIGIN.test(url) && URL.canParse(url))) {
    refuse(
      'SERVER_URL must be an address with no path, as https://example.com.',
    );
  }
  if (isRelease && !url.startsWith('https://')) {
    refuse('A release needs SERVER_URL, starting with https://.');
  }
  // Xcode sets this to the host that `pod install` was given.
  if (isRelease && APP_LINK_HOST && APP_LINK_HOST !== new URL(url).hostname) {
    refuse(
      'Run `pod install` again with this SERVER_URL, or links will not open.',
    );
  }
  return url;
}

module.exports = ({ types }) => ({
  name: 'phone-settings',
  visitor: {
    MemberExpression(path, { file }) {
      const { envName } = file.opts;
      // Tests choose their server as they run.
      if (envName === 'test') {
        return;
      }
      if (path.matchesPattern('process.env.SERVER_URL')) {
        const url = readServerUrl(process.env, envName !== 'development');
        path.replaceWith(types.stringLiteral(url));
      } else if (path.matchesPattern('process.env.SENTRY_DSN')) {
        path.replaceWith(types.stringLiteral(process.env.SENTRY_DSN ?? ''));
      }
    },
  },
});

/** Metro's cache cannot see the environment, and would keep an old address. */
module.exports.cacheVersion = ['SERVER_URL', 'SENTRY_DSN', 'APP_LINK_HOST']
  .map(name => process.env[name])
  .join();
