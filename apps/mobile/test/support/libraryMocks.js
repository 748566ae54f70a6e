/* global jest */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The library's mock always renders a modal's content; this one renders it only while presented.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: require('./FakeSheetModal').FakeSheetModal,
  BottomSheetModalProvider: require('./FakeSheetModal').FakeSheetProvider,
  useBottomSheetModal: require('./FakeSheetModal').useFakeSheetModal,
}));

// Nothing has a size in Jest, so FlashList would render no row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// Screen tests check where a screen navigates to. The browser tests run the real router.
jest.mock('expo-router', () => ({
  router: Object.fromEntries(
    [
      'push',
      'replace',
      'navigate',
      'back',
      'dismissTo',
      'dismissAll',
      'canDismiss',
      'setParams',
      'canGoBack',
    ].map((name) => [name, jest.fn(() => true)]),
  ),
  useIsFocused: () => true,
  usePathname: jest.fn(() => '/'),
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));
jest.mock('expo-router/react-navigation', () => {
  const navigation = { dispatch: jest.fn() };
  return { usePreventRemove: jest.fn(), useNavigation: () => navigation };
});
