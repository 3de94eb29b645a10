import { configure } from '@testing-library/react-native';

import { resetApp } from './resetApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-video', () => {
  const player = { status: 'readyToPlay', addListener: () => ({ remove() {} }) };
  return { useVideoPlayer: jest.fn(() => player), VideoView: 'VideoView' };
});
jest.mock('expo-router', () => require('./routerMock'));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');

// FlashList draws no rows until it has measured itself, and its own Jest setup is broken.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureContainer = () => ({ x: 0, y: 0, width: 400, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureContainer,
    measureFirstChildLayout: measureContainer,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
  };
});

configure({ asyncUtilTimeout: 10_000 });
beforeEach(resetApp);
