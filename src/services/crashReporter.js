import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

const { sentryDsn } = Constants.expoConfig.extra;

// Runs on import, so that errors in modules imported later are reported too.
Sentry.init({
  dsn: sentryDsn,
  enabled: Boolean(sentryDsn),
  sendDefaultPii: false,
  // Breadcrumbs record URLs, tapped labels and log output, which can identify members.
  maxBreadcrumbs: 0,
  // `extra` holds the fields of a thrown object, and `user` the id of the installation.
  beforeSend: ({ breadcrumbs, extra, request, user, ...event }) => event,
});

export const crashReporter = { captureException: (error) => Sentry.captureException(error) };
