import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { exportPhoneBundles } from './phoneExport';

const FORBIDDEN_SOURCE =
  /^\/(dev|server|e2e)\/|\/__tests__\/|\/node_modules\/(react-native-web|expo-dev-client)\//;

const sourceMapPaths = exportPhoneBundles('all').filter(filePath => filePath.endsWith('.map'));
assert.equal(sourceMapPaths.length, 2, 'Expected one source map for Android and one for iOS');

for (const sourceMapPath of sourceMapPaths) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  assert.ok(sources.includes('/mobile/App.tsx'), `${sourceMapPath} does not list /mobile/App.tsx`);
  assert.deepEqual(
    sources.filter(source => FORBIDDEN_SOURCE.test(source)),
    [],
  );
}
console.log('The Android and iOS bundles export and contain no development code.');
