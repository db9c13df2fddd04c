import { registerRootComponent } from 'expo';
import { browserLocalPersistence, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { TextInput } from 'react-native';
import App from '../../App.js';
import { encodeJpeg } from '../../src/services/device/encodeJpeg.js';
import { pickPhoto } from '../../src/services/device/pickPhoto.js';
import { createDevApp } from '../createDevApp.js';
import { createFakeDeviceModules } from '../deviceModules.fake.js';
import { BrowserDatePicker } from './BrowserDatePicker.fake.js';

const FAKE_STATE_STORAGE_KEY = 'hidamari-preview:fakeState';

const readStoredOverrides = () => JSON.parse(sessionStorage.getItem(FAKE_STATE_STORAGE_KEY)) ?? {};

function subscribeToConnectivity(listener) {
  const abortController = new AbortController();
  const reportConnectivity = () => listener(navigator.onLine);
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, reportConnectivity, { signal: abortController.signal });
  }
  return () => abortController.abort();
}

export function renderPreviewApp({ host, ports }) {
  // BottomSheetTextInput calls this method, which react-native-web has only under its former name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

  const { services, fakeState, fakeServicesClient } = createDevApp({
    host,
    ports,
    authPersistence: browserLocalPersistence,
    initialFakeState: readStoredOverrides(),
  });
  const deviceModules = createFakeDeviceModules({
    fakeState,
    fakeServicesClient,
    overrides: {
      DateTimePicker: BrowserDatePicker,
      pickPhoto,
      encodeJpeg,
      subscribeToConnectivity,
    },
  });
  const { auth, firestore } = services.apiClient;

  // The handle through which browser tests and the screenshot script drive the page.
  window.hidamariPreview = {
    services,
    async signIn(email, password) {
      return (await signInWithEmailAndPassword(auth, email, password)).user.uid;
    },
    signOut: () => signOut(auth),
    closeListeners: () => disableNetwork(firestore),
    setFakeState(changes) {
      const overrides = { ...readStoredOverrides(), ...changes };
      sessionStorage.setItem(FAKE_STATE_STORAGE_KEY, JSON.stringify(overrides));
      fakeState.setOverrides(overrides);
    },
    setNextPhoto: deviceModules.setNextPhoto,
    getOpenSettingsCount: deviceModules.getOpenSettingsCount,
  };

  registerRootComponent(function PreviewApp() {
    return <App services={services} deviceModules={deviceModules} />;
  });
}
