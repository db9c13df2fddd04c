import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { discardPersistedQueries } from '../storage/queryPersistence.js';
import { Screen } from './Screen.js';
import { StateView } from './StateView.js';

/** The fallback of the root error boundary. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  useEffect(() => {
    hideSplashScreen();
    // If cached data caused the crash, every retry and restart would repeat it.
    discardPersistedQueries();
  }, []);
  return (
    <Screen>
      <StateView
        art="cloud-with-rain"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
