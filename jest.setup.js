/* eslint-env jest */
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

// A first render loads React Native lazily, which is slow on a busy machine.
require('@testing-library/react-native').configure({asyncUtilTimeout: 15000});

beforeEach(async () => {
  require('@tanstack/react-query').onlineManager.setOnline(true);
  require('./src/api/queryClient').queryClient.clear();
  require('./src/stores/feedback').hideToast();
  await require('./src/storage').storage.clear();
});

// TanStack Query notifies components from a timer, outside React's act().
require('@tanstack/react-query').notifyManager.setNotifyFunction(notify => {
  require('@testing-library/react-native').act(notify);
});
