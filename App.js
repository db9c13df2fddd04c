import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './src/components/CrashScreen.js';
import { LanguageProvider } from './src/context/LanguageContext.js';
import { QueryProvider } from './src/context/QueryProvider.js';
import { DeviceModulesContext, ServicesContext } from './src/context/ServicesContext.js';
import { SessionProvider } from './src/context/SessionContext.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { ThemeProvider } from './src/theme/index.js';

export default function App({ services, deviceModules }) {
  return (
    <ServicesContext value={services}>
      <DeviceModulesContext value={deviceModules}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <LanguageProvider>
                  <StatusBar style="auto" />
                  <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onError={(error) => services.crashReporter.captureException(error)}
                  >
                    <QueryProvider>
                      <SessionProvider>
                        <RootNavigator />
                      </SessionProvider>
                    </QueryProvider>
                  </ErrorBoundary>
                </LanguageProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DeviceModulesContext>
    </ServicesContext>
  );
}
