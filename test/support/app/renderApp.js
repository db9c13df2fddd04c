import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import App from '../../../App.js';
import { createDevApp } from '../../../dev/createDevApp.js';
import { createFakeDeviceModules } from '../../../dev/deviceModules.fake.js';
import { createI18n } from '../../../src/locales/createI18n.js';
import { authPersistence } from '../../../src/services/authPersistence.js';
import { openStorage } from '../../../src/storage/openStorage.js';
import { addCleanupTask, unmountAndCleanUp } from './cleanupTasks.js';
import { flushListenStream, setRunningFirestore } from './flushListenStream.js';
import * as interactions from './interactions.js';
import { setAppState } from './mocks/appState.js';
import { operationFaults } from './network.js';
import { readStoredText } from './readStoredText.js';

function waitForStoredText(text) {
  return waitFor(async () => {
    if (!(await readStoredText()).includes(text)) {
      throw new Error(`No AsyncStorage value contains "${text}"`);
    }
  });
}

async function launchApp({ member, fakeState }) {
  const devApp = createDevApp({ authPersistence, initialFakeState: fakeState });
  const { apiClient } = devApp.services;
  const deviceModules = createFakeDeviceModules(devApp);

  setRunningFirestore(apiClient.firestore);
  addCleanupTask(async () => {
    // The emulator keeps the queries of a closed stream, and evaluates them again on each write.
    await flushListenStream();
    setRunningFirestore(null);
    devApp.dispose();
    await deleteApp(apiClient.app);
  });

  if (member) await signInWithEmailAndPassword(apiClient.auth, member.email, member.password);
  await renderAsync(<App services={devApp.services} deviceModules={deviceModules} />);
  return { ...devApp, deviceModules };
}

/**
 * Mounts the real App as a fresh install, on the emulators and the fakes, in place of any app that
 * the test rendered earlier. docs/testing.md lists the controls.
 */
export async function renderApp({ member, language = 'en', fakeState, faults, stored = {} } = {}) {
  await unmountAndCleanUp();
  await AsyncStorage.clear();
  for (const [name, value] of Object.entries(stored)) {
    await (await openStorage(`member:${member.uid}`)).write(name, value);
  }
  getLocales.mockReturnValue([{ languageCode: language }]);
  setAppState('active');
  faults?.(operationFaults.controls);

  let overrides = { ...fakeState };
  let instance = await launchApp({ member, fakeState: overrides });

  async function setFakeState(changes) {
    overrides = { ...overrides, ...changes };
    instance.fakeState.setOverrides(changes);
  }

  async function restartApp() {
    await unmountAndCleanUp();
    instance = await launchApp({ fakeState: overrides });
  }

  return {
    ...interactions,
    ...operationFaults.controls,
    t: createI18n(language).t,
    setFakeState,
    goOffline: () => setFakeState({ isOffline: true }),
    goOnline: () => setFakeState({ isOffline: false }),
    setNextPhoto: (photo) => instance.deviceModules.setNextPhoto(photo),
    getOpenSettingsCount: () => instance.deviceModules.getOpenSettingsCount(),
    getServices: () => instance.services,
    setAppState,
    waitForStoredText,
    restart: restartApp,
  };
}
