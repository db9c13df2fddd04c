import 'react-native-gesture-handler/jestSetup';

// setUpNativeTests.js inspects the rendered tree after each test, and then unmounts it.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  '@gorhom/bottom-sheet',
  () => jest.requireActual('./mocks/bottomSheet.js').bottomSheetMock,
);

// The test renderer has no layout. These sizes make FlashList render about 25 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2400 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-clipboard', () => {
  let clipboardText = '';
  return {
    getStringAsync: async () => clipboardText,
    setStringAsync: async (text) => {
      clipboardText = text;
      return true;
    },
  };
});
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageCode: 'en' }]);
  return { getLocales, useLocales: getLocales };
});
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: jest.requireActual('./mocks/appState.js').appStateMock,
}));
