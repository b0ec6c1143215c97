import type { CrashReporter } from '@faseela/mobile/src/services/crashReporter';

export function createBrowserCrashReporter(): CrashReporter {
  return {};
}
