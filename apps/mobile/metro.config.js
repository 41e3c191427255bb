const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { INLINED_VARIABLE_NAMES, readReleaseSettings } = require('./scripts/releaseSettings');

const repositoryRoot = path.resolve(__dirname, '../..');
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Metro cannot resolve a file outside these directories, which keeps dev/ out of a release.
  watchFolders: [
    __dirname,
    ...['libs', 'node_modules'].map((name) => path.join(repositoryRoot, name)),
  ],
  // A cached transform is valid for one set of inlined values only.
  cacheVersion: INLINED_VARIABLE_NAMES.map((name) => process.env[name]).join(),
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) readReleaseSettings(process.env);
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
