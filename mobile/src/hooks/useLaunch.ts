import { useEffect, useState } from 'react';
import { startRuntime, type Runtime } from '../runtime/runtime';
import type { Services } from '../services/types';

/** Returns null while the splash screen covers the loading of the fonts and the stored account. */
export function useLaunch(services: Services): Runtime | null {
  const [result, setResult] = useState<{ runtime: Runtime } | { error: unknown } | null>(null);

  useEffect(() => {
    Promise.all([startRuntime(services), services.device.loadFonts()]).then(
      ([runtime]) => setResult({ runtime }),
      (error: unknown) => setResult({ error }),
    );
  }, [services]);

  useEffect(() => {
    if (result) {
      services.device.hideSplashScreen();
    }
  }, [services, result]);

  if (result && 'error' in result) {
    throw result.error;
  }
  return result?.runtime ?? null;
}
