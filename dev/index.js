import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from '../App.js';
import { authPersistence } from '../src/services/authPersistence.js';
import { nativeDeviceModules } from '../src/services/nativeDeviceModules.js';
import { createDevApp } from './createDevApp.js';
import { applyFakeState } from './device/applyFakeState.js';
import { BASE_PORTS, getPorts } from './ports.js';

// The stack runs on the machine that serves this bundle, with its ports shifted like Metro's.
const [host, metroPort] = Constants.expoConfig.hostUri.split(':');
const ports = getPorts(Number(metroPort) - BASE_PORTS.metro);

const { services, fakeState } = createDevApp({ host, ports, authPersistence });
const deviceModules = applyFakeState(nativeDeviceModules, fakeState);

function DevApp() {
  return <App services={services} deviceModules={deviceModules} />;
}

registerRootComponent(DevApp);
