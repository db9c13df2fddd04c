import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// On iOS the default polls a Google URL every minute, for a field that the app does not read.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(isOnline)` now and on every change. Returns an unsubscribe. */
export function subscribeToConnectivity(listener) {
  // isConnected is null until the first check, which counts as online.
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
  // iOS does not report a change that happens while the app is in the background.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}
