import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/launch/ErrorBoundary';
import LanguageProvider from './components/launch/LanguageProvider';
import ModelErrorScreen from './components/launch/ModelErrorScreen';
import useLaunch from './components/launch/useLaunch';
import StorageNotice from './components/storage/StorageNotice';
import RootStack from './navigation/RootStack';
import StoreProvider from './store/StoreProvider';

SplashScreen.preventAutoHideAsync();

/** `dependencies` are the device's services (see deviceDependencies.js) or stand-ins for them. */
export default function App(dependencies) {
  const { stores, isReady, isModelValid } = useLaunch(dependencies);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider stores={stores}>
          <LanguageProvider>
            <StatusBar style="dark" />
            {isModelValid ? (
              <ErrorBoundary>
                {(shouldOpenProcedure) => (
                  <>
                    <RootStack shouldOpenProcedure={shouldOpenProcedure} />
                    <StorageNotice />
                  </>
                )}
              </ErrorBoundary>
            ) : (
              <ModelErrorScreen />
            )}
          </LanguageProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
