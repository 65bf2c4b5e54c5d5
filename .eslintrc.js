const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Release code must not import dev/.',
};
const NATIVE_IMPORTS = {
  group: ['**/native/*'],
  message: 'Only index.js imports src/native/. Use DeviceServices.',
};
const PHONE_ONLY_LIBRARIES = {
  group: [
    '@d11/react-native-fast-image',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    'react-native-background-fetch',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-webview',
  ],
  message: 'Only src/native/ imports phone-only libraries.',
};
const SCREEN_IMPORTS = {
  group: ['**/screens/**'],
  message: 'Only navigation/ and other screens import screens/.',
};
const STATE_IMPORTS = {
  group: ['**/stores/**', '**/components/**'],
  message: 'api/ and domain/ import neither stores/ nor components/.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-*', '@react-*/*'],
  message: 'domain/ holds pure functions and imports no React.',
};

const SHARED_RESTRICTIONS = [DEV_IMPORTS, NATIVE_IMPORTS, PHONE_ONLY_LIBRARIES];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/playwright-report/',
    '/test-results/',
    '/src/api/schema.d.ts',
  ],
  overrides: [
    restrictImports(['src/**'], SHARED_RESTRICTIONS),
    restrictImports(['index.js', 'src/native/**'], [DEV_IMPORTS]),
    restrictImports(
      ['src/{components,contexts,forms,push,stores,tasks,theme}/**'],
      [...SHARED_RESTRICTIONS, SCREEN_IMPORTS],
    ),
    restrictImports(
      ['src/api/**'],
      [...SHARED_RESTRICTIONS, SCREEN_IMPORTS, STATE_IMPORTS],
    ),
    restrictImports(
      ['src/domain/**'],
      [...SHARED_RESTRICTIONS, SCREEN_IMPORTS, STATE_IMPORTS, REACT_IMPORTS],
    ),
  ],
};
