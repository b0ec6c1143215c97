import type { CrashReporter } from '../../src/services/crashReporter';

export function createFakeCrashReporter(): CrashReporter {
  return { setUserId: jest.fn(), reportError: jest.fn() };
}
