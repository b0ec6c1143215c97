import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastHost } from './src/components/ToastHost';
import { useLaunch } from './src/hooks/useLaunch';
import { RuntimeContext } from './src/hooks/useRuntime';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Runtime } from './src/runtime/runtime';
import { watchDeviceStatus } from './src/runtime/watchDeviceStatus';
import type { Services } from './src/services/types';
import { ThemeProvider } from './src/theme';

interface AppProps {
  services: Services;
  /** Rendered above the screens, inside the app's providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  const runtime = useLaunch(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {runtime && <LaunchedApp runtime={runtime}>{children}</LaunchedApp>}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LaunchedApp({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactNode {
  const appearance = useStore(runtime.appearanceStore, state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => watchDeviceStatus(runtime), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
        <RootNavigator />
        {children}
        <ToastHost />
      </ThemeProvider>
    </RuntimeContext>
  );
}
