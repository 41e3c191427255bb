const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { watchFolders } = require('../../apps/mobile/metro.config');

// A debug build requests /index.bundle, which is index.ts in this project root.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.dirname(__dirname), ...watchFolders],
});
