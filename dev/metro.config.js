/** Metro configuration of the browser preview. Phones use ../metro.config.js. */
const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {escapeRegExp} = require('lodash-es');

const {createPageServer} = require('./pageServer');

const projectRoot = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  resolver: {
    blockList: new RegExp(
      `^${escapeRegExp(projectRoot)}/(\\.[^/]+|android|ios|server|screenshots|test-results)/`,
    ),
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // The default is an absolute path, which would give each checkout its own
    // transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
  server: {
    enhanceMiddleware: metroMiddleware =>
      createPageServer(process.env.PUBLIC_URL).use(metroMiddleware),
  },
});
