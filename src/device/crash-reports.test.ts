function startWith(dsn) {
  jest.resetModules();
  process.env.SENTRY_DSN = dsn;
  const { reportCrash, startCrashReports } = require('./crash-reports');
  startCrashReports();
  reportCrash(new Error('boom'));
  return require('@sentry/react-native');
}

test('with no address, nothing is started or sent', () => {
  const sentry = startWith('');
  expect(sentry.init).not.toHaveBeenCalled();
  expect(sentry.captureException).not.toHaveBeenCalled();
});

test('a report keeps the stack and loses all that a person typed', () => {
  const sentry = startWith('http://key@localhost/1');
  const typed = 'A123456(3)';
  const frame = { function: 'saveDraft', lineno: 7 };
  const report = sentry.init.mock.lastCall[0].beforeSend({
    message: typed,
    user: { email: typed },
    request: { url: `/search?q=${typed}` },
    breadcrumbs: [{ message: typed }],
    extra: { body: typed },
    contexts: { device: { name: typed, model: 'Phone' }, axios: { typed } },
    exception: {
      values: [
        {
          type: 'SyntaxError',
          value: `Unexpected token in "${typed}"`,
          mechanism: { type: 'generic', data: { typed } },
          stacktrace: {
            frames: [
              { ...frame, filename: `app.js?${typed}`, vars: { typed } },
            ],
          },
        },
      ],
    },
  });

  expect(sentry.captureException).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(report)).not.toContain(typed);
  expect(report.exception.values).toMatchObject([
    { type: 'SyntaxError', stacktrace: { frames: [frame] } },
  ]);
});
