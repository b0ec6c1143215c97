import { useEffect, useState } from 'react';
import { startRuntime, type Runtime } from '../runtime/runtime';
import type { Services } from '../services/types';
import type { AuthState } from '../store/authStore';

type Launch =
  | { status: 'pending' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; retryLaunch: () => void };

async function launchApp(services: Services): Promise<Runtime> {
  const [runtime] = await Promise.all([startRuntime(services), services.device.loadFonts()]);

  // Set before the first render, so that a crash during it is reported with the user id.
  const reportUserId = ({ user }: AuthState): void =>
    services.crashReporter.setUserId(user?.id ?? null);
  reportUserId(runtime.authStore.getState());
  runtime.authStore.subscribe(reportUserId);
  return runtime;
}

/** Pending while the splash screen covers the loading of the fonts and the stored account. */
export function useLaunch(services: Services): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'pending' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let launchedRuntime: Runtime | undefined;
    launchApp(services).then(
      runtime => {
        launchedRuntime = runtime;
        setLaunch({ status: 'ready', runtime });
      },
      (error: unknown) => {
        services.crashReporter.reportError(error);
        setLaunch({ status: 'failed', retryLaunch: () => setRetryCount(retryCount + 1) });
      },
    );
    return () => {
      // Android unmounts the app with its activity and keeps the JavaScript runtime. An account
      // that stayed open would overwrite the queues of the next launch.
      void launchedRuntime?.authStore.getState().account?.closeAccount();
      setLaunch({ status: 'pending' });
    };
  }, [services, retryCount]);

  useEffect(() => {
    if (launch.status !== 'pending') {
      services.device.hideSplashScreen();
    }
  }, [services, launch.status]);

  return launch;
}
