import { renderAsync } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { deleteApp, getApp } from 'firebase/app';
import { AppRegistry } from 'react-native';
import appConfig from '../../app.config.js';
import { addCleanupTask } from '../support/app/cleanupTasks.js';
import { pressControl, waitForText } from '../support/app/interactions.js';

const FIREBASE_SETTINGS = { apiKey: 'test-key', projectId: 'demo-entry', appId: 'test-app' };

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: {} },
}));

// On Android this package requires its native module on import, and jest-expo has no mock of it.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function setFirebaseSettings(firebase) {
  Constants.expoConfig = { ...appConfig, extra: { supportEmail: 'help@example.com', firebase } };
}

// The production entry has no emulator address, so no request may leave this test.
beforeEach(() => {
  globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  globalThis.XMLHttpRequest = jest.fn();
});

test('refuses to start without the Firebase settings, and names those that are missing', () => {
  setFirebaseSettings({ projectId: FIREBASE_SETTINGS.projectId });

  // Jest caches a module whose evaluation threw, so this attempt has its own registry.
  jest.isolateModules(() => {
    jest.requireMock('expo-constants').default.expoConfig = Constants.expoConfig;
    expect(() => jest.requireActual('../../index.js')).toThrow(
      'Firebase settings are missing: set FIREBASE_API_KEY, FIREBASE_APP_ID and build again.',
    );
  });
});

test('mounts on the real services and device modules, without a request while signed out', async () => {
  setFirebaseSettings(FIREBASE_SETTINGS);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index.js');
  addCleanupTask(() => deleteApp(getApp()));
  // Expo registers an error screen under the same name first.
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  const RootComponent = getRootComponent();

  await renderAsync(<RootComponent />);
  await pressControl('Sign up');

  await waitForText('I have children');
  expect(getApp().options).toEqual(FIREBASE_SETTINGS);
  expect(fetch).not.toHaveBeenCalled();
  expect(XMLHttpRequest).not.toHaveBeenCalled();
});
