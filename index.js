// Imported first: this starts Sentry before any other module is evaluated.
import { crashReporter } from './src/services/crashReporter.js';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App.js';
import { createApiClient } from './src/api/createApiClient.js';
import { readAppInfo, readFirebaseConfig } from './src/services/appConfig.js';
import { authPersistence } from './src/services/authPersistence.js';
import { createBillingService } from './src/services/billingService.js';
import { nativeDeviceModules } from './src/services/nativeDeviceModules.js';
import { createPushService } from './src/services/pushService.js';

preventAutoHideAsync();

const firebaseConfig = readFirebaseConfig(Constants.expoConfig);
const apiClient = createApiClient({ firebaseConfig, authPersistence });
const services = {
  apiClient,
  appInfo: readAppInfo(Constants.expoConfig),
  billingService: createBillingService(),
  crashReporter,
  pushService: createPushService(apiClient),
};

function ProductionApp() {
  return <App services={services} deviceModules={nativeDeviceModules} />;
}

registerRootComponent(ProductionApp);
