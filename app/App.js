import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FatalError } from './src/components/FatalError.js';
import { FeedbackProvider } from './src/components/FeedbackProvider.js';
import { ClockProvider } from './src/contexts/ClockContext.js';
import { ServicesContext, useServices, useSession } from './src/contexts/ServicesContext.js';
import { SharingProvider } from './src/contexts/SharingContext.js';
import { StoreContext, useSettings } from './src/contexts/StoreContext.js';
import { ThemeProvider } from './src/contexts/ThemeProvider.js';
import { useAppFonts } from './src/hooks/useAppFonts.js';
import { useAutomaticSync } from './src/hooks/useAutomaticSync.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { CrashScreen } from './src/screens/settings/CrashScreen.js';
import { getServices } from './src/services/getServices.js';

function LoadedApp() {
  useAutomaticSync();

  return (
    <ThemeProvider themeSetting={useSettings().theme}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <ClockProvider>
          <SharingProvider>
            <FeedbackProvider>
              <RootNavigator />
            </FeedbackProvider>
          </SharingProvider>
        </ClockProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
function AppLoader() {
  const { session } = useServices();
  const { store, loadError } = useSession();
  const isReady = useAppFonts() && Boolean(store ?? loadError);

  useEffect(() => {
    session.load();
  }, [session]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (loadError) {
    return (
      <ThemeProvider themeSetting="system">
        <FatalError reason="loadFailed" onRetry={session.load} />
      </ThemeProvider>
    );
  }
  return (
    <StoreContext value={store}>
      <LoadedApp />
    </StoreContext>
  );
}

/** `adapters` provides everything that only a device can do; see `index.js`. */
export function App({ adapters }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={getServices(adapters)}>
            <AppLoader />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
