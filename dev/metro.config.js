/** Metro configuration of the browser preview. */
const {mergeConfig} = require('@react-native/metro-config');

const phoneConfig = require('../metro.config');
const {createPageServer} = require('./pageServer');

module.exports = mergeConfig(phoneConfig, {
  resolver: {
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
