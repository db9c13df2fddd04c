import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createQueryClient } from '../storage/queryClient.js';
import { useDeviceModules } from './ServicesContext.js';

export function QueryProvider({ children }) {
  const { subscribeToConnectivity } = useDeviceModules();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [subscribeToConnectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
