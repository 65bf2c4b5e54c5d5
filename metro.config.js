const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

const IGNORED_DIRECTORIES = [
  '.cache',
  '.dev-data',
  'screenshots',
  'server',
  'test-results',
];

function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  // src/native/.babelrc.js inlines BERM_API_URL, so a new value must miss the cache.
  cacheVersion: process.env.BERM_API_URL ?? '',
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
