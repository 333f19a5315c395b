const { getDefaultConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Sentry's wrapper adds the debug ID that links a bundle to its source map.
module.exports = withSentryConfig(getDefaultConfig(__dirname));
