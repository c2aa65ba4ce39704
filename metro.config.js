// Fast Refresh calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const {getSentryExpoConfig} = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that match a bundle to its source map.
module.exports = getSentryExpoConfig(__dirname);
