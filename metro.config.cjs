const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the debug ids that match crash reports to their source maps.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Without 'module', @hookform/resolvers resolves to CommonJS and pulls in second copies of
// react-hook-form and valibot.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = config;
