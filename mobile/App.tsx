import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { useLaunch } from './src/hooks/useLaunch';
import { RuntimeContext } from './src/hooks/useRuntime';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Runtime } from './src/runtime/runtime';
import { watchDeviceStatus } from './src/runtime/watchDeviceStatus';
import { CrashScreen } from './src/screens/recovery/CrashScreen';
import { RecoveryScreen } from './src/screens/recovery/RecoveryScreen';
import type { Services } from './src/services/types';
import { ThemeProvider } from './src/theme';

interface AppProps {
  services: Services;
  /** Rendered above the screens, inside the app's providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  const launch = useLaunch(services);
  const systemScheme = useSystemScheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {launch.status === 'ready' && (
          <LaunchedApp runtime={launch.runtime}>{children}</LaunchedApp>
        )}
        {launch.status === 'failed' && (
          <ThemeProvider scheme={systemScheme}>
            <RecoveryScreen failure="launch" onRetry={launch.retryLaunch} />
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function useSystemScheme(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

function LaunchedApp({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactNode {
  const appearance = useStore(runtime.appearanceStore, state => state.appearance);
  const systemScheme = useSystemScheme();
  useEffect(() => watchDeviceStatus(runtime), [runtime]);
  useEffect(() => runtime.services.device.setAppearance(appearance), [runtime, appearance]);
  return (
    <RuntimeContext value={runtime}>
      <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
        {/* The runtime is outside the boundary: a second one would write to the same action queue. */}
        <ErrorBoundary onError={runtime.services.crashReporter.reportError} fallback={CrashScreen}>
          <RootNavigator />
          {children}
          <ToastHost />
        </ErrorBoundary>
      </ThemeProvider>
    </RuntimeContext>
  );
}
