const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspace = path.resolve(__dirname, '..');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  watchFolders: [path.join(workspace, 'core'), path.join(workspace, 'node_modules')],
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
