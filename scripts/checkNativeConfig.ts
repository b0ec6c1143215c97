import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PREBUILD_INPUT_PATHS = [
  'package.json',
  'mobile/package.json',
  'mobile/app.json',
  'mobile/assets',
  'mobile/plugins',
  'dev/package.json',
  'dev/app.config.js',
];

const REQUESTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];

/** Declared by a library or by Expo's template, and removed when Gradle merges the manifests. */
const BLOCKED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'ACTIVITY_RECOGNITION',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'faseela-prebuild-'));

function generateNativeProjects(): void {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(inputPath, join(temporaryDirectory, inputPath), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(temporaryDirectory, 'node_modules'), 'junction');
  for (const projectName of ['mobile', 'dev']) {
    execSync('npx expo prebuild --no-install', {
      cwd: join(temporaryDirectory, projectName),
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
      stdio: 'pipe',
    });
  }
}

/** Returns the file's text without the whitespace between XML elements. */
function readGeneratedFile(filePath: string): string {
  return readFileSync(join(temporaryDirectory, filePath), 'utf8').replaceAll(/>\s+</g, '><');
}

function listMatches(filePath: string, pattern: RegExp): string[] {
  return [...readGeneratedFile(filePath).matchAll(pattern)].map(([, group = '']) => group).sort();
}

function assertContains(filePath: string, ...expectedTexts: string[]): void {
  for (const expectedText of expectedTexts) {
    assert.ok(
      readGeneratedFile(filePath).includes(expectedText),
      `${filePath} does not contain ${expectedText}`,
    );
  }
}

function assertExists(filePath: string): void {
  assert.ok(existsSync(join(temporaryDirectory, filePath)), `${filePath} does not exist`);
}

function checkAndroidProject(): void {
  const manifestPath = 'mobile/android/app/src/main/AndroidManifest.xml';
  assert.deepEqual(
    listMatches(manifestPath, /<uses-permission [^>]*?\.(\w+)"(?![^>]*"remove")/g),
    REQUESTED_PERMISSIONS,
  );
  assert.deepEqual(
    listMatches(manifestPath, /<uses-permission [^>]*?\.(\w+)"[^>]*"remove"/g),
    BLOCKED_PERMISSIONS,
  );
  assert.deepEqual(listMatches(manifestPath, /(<service|usesCleartextTraffic)/g), []);
  assertContains(manifestPath, 'android:allowBackup="false"');

  const resources = 'mobile/android/app/src/main/res';
  assertContains(`${resources}/values/strings.xml`, 'supportsRTL" translatable="false">false<');
  assertContains(`${resources}/mipmap-anydpi-v26/ic_launcher.xml`, '<foreground', '<monochrome');
  assertContains(`${resources}/values/colors.xml`, '"splashscreen_background">#FFFBF1');
  assertContains(`${resources}/values-night/colors.xml`, '"splashscreen_background">#0F1B2A');
  assertExists(`${resources}/drawable-xxxhdpi/ic_notification.png`);

  const [repositoryPath] = listMatches('mobile/android/gradle.properties', /"url":"(.+?)"/g);
  assertExists(`mobile/android/app/${repositoryPath}/app/notifee/core`);
}

function checkIosProject(): void {
  const plistPath = 'mobile/ios/Faseela/Info.plist';
  assert.deepEqual(listMatches(plistPath, /<key>NS(\w+)UsageDescription</g), [
    'LocalNetwork',
    'LocationWhenInUse',
    'Microphone',
    'Motion',
  ]);
  // Expo applies the plugin of expo-dev-client wherever the package resolves, linked or not.
  assertContains(
    'mobile/ios/Faseela.xcodeproj/project.pbxproj',
    'Strip Local Network Keys for Release',
  );
  assertContains(
    plistPath,
    '<key>NSLocationWhenInUseUsageDescription</key><string>Faseela uses your location',
    '<key>NSMicrophoneUsageDescription</key><string>Faseela uses the microphone',
    '<key>NSMotionUsageDescription</key><string>Faseela uses your phone’s compass',
    '<key>UIBackgroundModes</key><array><string>fetch</string><string>processing</string></array>',
    '<string>com.expo.modules.backgroundtask.processing</string>',
    '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
    '<key>ExpoLocalization_supportsRTL</key><false/>',
    '<key>UIApplicationSceneManifest</key>',
  );

  const images = 'mobile/ios/Faseela/Images.xcassets';
  assertExists(`${images}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`);
  assertExists(`${images}/SplashScreenLogo.imageset/dark_image.png`);
}

function checkDevProjects(): void {
  assertContains('dev/android/app/src/debug/AndroidManifest.xml', 'usesCleartextTraffic="true"');
  assertExists('dev/android/app/src/main/res/drawable-xxxhdpi/ic_notification.png');
  assertContains('dev/ios/FaseelaDev/Info.plist', '<key>NSAllowsArbitraryLoads</key><true/>');
}

try {
  generateNativeProjects();
  checkAndroidProject();
  checkIosProject();
  checkDevProjects();
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
console.log('The generated Android and iOS projects have the expected configuration.');
