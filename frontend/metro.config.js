const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const workspace = path.resolve(__dirname, '..');

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(workspace, 'core'), path.join(workspace, 'node_modules')],
});

// Stamps the bundle so that a crash finds its source map, and leaves Sentry's browser parts out.
module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
  optionsFile: false,
});
