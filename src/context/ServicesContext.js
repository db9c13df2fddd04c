import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);
export const DeviceModulesContext = createContext(null);

/** Returns `{ apiClient, billingService, pushService, crashReporter, appInfo }`. */
export function useServices() {
  return useContext(ServicesContext);
}

export function useApiClient() {
  return useServices().apiClient;
}

/** Returns the modules with native code that the entry point passed to App. */
export function useDeviceModules() {
  return useContext(DeviceModulesContext);
}
