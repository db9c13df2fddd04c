import * as Sentry from '@sentry/react-native';
import './crashReporter.js';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { sentryDsn: 'https://key@sentry.example/1' } },
}));

const [[options]] = Sentry.init.mock.calls;

test('starts Sentry without default personal data or breadcrumbs', () => {
  expect(options).toMatchObject({ enabled: true, sendDefaultPii: false, maxBreadcrumbs: 0 });
});

test("sends an event's exception without its user, request, breadcrumbs or extra data", () => {
  const exception = { values: [{ type: 'TypeError', value: 'undefined is not a function' }] };

  const sentEvent = options.beforeSend({
    exception,
    user: { id: 'installation-id' },
    request: { url: 'https://example.com/photos/aoi' },
    breadcrumbs: [{ message: 'Touch event within element: Kenji, 38' }],
    extra: { __serialized__: { body: 'See you on Sunday' } },
  });

  expect(sentEvent).toEqual({ exception });
});
