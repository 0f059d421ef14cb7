function startApp(sentryDsn: string | undefined) {
  jest.resetModules();
  jest.doMock('react-native-config', () => ({ SENTRY_DSN: sentryDsn }));
  const { reportCrash } = require('./crashReports') as typeof import('./crashReports');
  reportCrash(new Error('Broken'));
  return require('@sentry/react-native') as Record<'init' | 'captureException', jest.Mock>;
}

test('without a DSN, Sentry is never started or called', () => {
  const sentry = startApp(undefined);
  expect(sentry.init).not.toHaveBeenCalled();
  expect(sentry.captureException).not.toHaveBeenCalled();
});

test('a report holds the error, and nothing that was typed, tapped or requested', () => {
  const sentry = startApp('https://key@sentry.test/1');
  const [options] = sentry.init.mock.calls[0];
  const said = { message: 'a private message' };
  const event = {
    exception: 'Broken',
    breadcrumbs: [said],
    extra: said,
    request: said,
    user: said,
  };
  expect(options.beforeSend(event)).toEqual({ exception: 'Broken' });
  expect(options).toMatchObject({
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    sendDefaultPii: false,
  });
  expect(sentry.captureException).toHaveBeenCalledWith(new Error('Broken'));
});
