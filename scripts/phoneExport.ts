import { execSync } from 'node:child_process';
import { listFiles } from './listFiles';

/** Exports the production app, with source maps, to mobile/dist and returns the files' paths. */
export function exportPhoneBundles(platform: 'all' | 'android'): string[] {
  // hermesc has no build for Linux on Arm.
  const bytecodeFlag =
    process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  execSync(`npx expo export --platform ${platform} --source-maps ${bytecodeFlag}`, {
    cwd: 'mobile',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });
  return listFiles('mobile/dist');
}
