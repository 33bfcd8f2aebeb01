import * as Sentry from '@sentry/react-native';

import { initializeCrashReporting } from './crashReporting';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

function getSentryOptions() {
  initializeCrashReporting('https://key@sentry.test/1');
  return jest.mocked(Sentry.init).mock.lastCall?.[0];
}

function scrubEvent(event: Sentry.Event) {
  return getSentryOptions()?.beforeSend?.({ ...event, type: undefined }, {});
}

beforeEach(() => jest.clearAllMocks());

test('Sentry does not start without a DSN', () => {
  initializeCrashReporting(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('personal data and breadcrumbs are not collected', () => {
  expect(getSentryOptions()).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
});

test('an event loses its user, request, extra data and breadcrumbs', () => {
  const event = scrubEvent({
    release: '1.0.0',
    user: { username: 'Maya' },
    request: { url: '/products?exclude=peanuts' },
    extra: { displayName: 'Maya' },
    breadcrumbs: [{ data: { url: '/products?q=celiac' } }],
  });

  expect(event).toEqual({ release: '1.0.0' });
});

test.each([
  ['GET /products?q=gluten%20free&exclude=soy', 'GET /products'],
  ['No route for shelflight://results?q=gluten free bars', 'No route for shelflight://results'],
  ['Invalid header Bearer abc.123 in request', 'Invalid header Bearer [Filtered] in request'],
  ['Did you forget a provider? See the docs.', 'Did you forget a provider? See the docs.'],
])('the text "%s" is sent as "%s"', (text, expectedText) => {
  const event = scrubEvent({ message: text, exception: { values: [{ value: text }] } });

  expect(event).toEqual({
    message: expectedText,
    exception: { values: [{ value: expectedText }] },
  });
});
