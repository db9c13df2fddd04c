import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceModules } from '../../../context/ServicesContext.js';

/** Asks for the camera on mount, and once more after each visit to the system settings. */
export function useCameraPermission() {
  const { requestCameraPermission, openSettings } = useDeviceModules();
  const [isGranted, setIsGranted] = useState(null);
  const [isInSettings, setIsInSettings] = useState(false);

  useEffect(() => {
    if (!isInSettings) {
      requestCameraPermission().then(setIsGranted);
      return undefined;
    }
    // On Android the request itself leaves the foreground, so asking on every return would loop.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setIsInSettings(false);
    });
    return () => subscription.remove();
  }, [isInSettings, requestCameraPermission]);

  return {
    isGranted: isGranted === true,
    isDenied: isGranted === false,
    openSettings: () => {
      setIsInSettings(true);
      openSettings();
    },
  };
}
