import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Toast } from '~/components/Toast';
import { ServicesContext, type CrashLog, type Services } from '~/services';
import { CrashScreen } from './root/CrashScreen';
import { SignInGate } from './root/SignInGate';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** The app, on whatever services an entry point hands it. */
export function createApp(
  crashLog: CrashLog,
  createServices: (crashLog: CrashLog) => Services,
): ComponentType {
  let services: Services | undefined;
  // Made inside the error boundary, so that a missing setting is named on screen.
  const getServices = (): Services => (services ??= createServices(crashLog));

  function Connected(): ReactNode {
    return (
      <ServicesContext value={getServices()}>
        <SignInGate />
        <Toast />
      </ServicesContext>
    );
  }

  return function App(): ReactNode {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    if (!fontsLoaded && !fontError) return null;
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar />
          <ErrorBoundary FallbackComponent={CrashScreen} onError={crashLog.record}>
            <Connected />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
