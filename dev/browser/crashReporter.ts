import type { CrashReporter } from '@faseela/mobile/src/services/crashReporter';
import { logDeviceEffect } from './deviceLog';

export function createBrowserCrashReporter(): CrashReporter {
  let currentUserId: string | null = null;
  return {
    setUserId: userId => {
      currentUserId = userId;
    },
    reportError: error =>
      logDeviceEffect(`crash report for user ${currentUserId}: ${String(error)}`),
  };
}
