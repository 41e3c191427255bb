require('react-native-reanimated').setUpTests();

// The default scheduler is a timer, which would update components after act() has returned.
require('@tanstack/react-query').notifyManager.setScheduler(queueMicrotask);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
