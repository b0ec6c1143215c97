import { randomUUID } from 'expo-crypto';
import { loadAsync } from 'expo-font';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, AppState } from 'react-native';
import type { AppearanceState } from '../store/appearanceStore';
import { fontFiles } from '../theme/fontFiles';

export interface Device {
  createUuid(): string;
  /** ISO 3166-1 alpha-2, from the phone's region setting. */
  getRegionCode(): string | null;
  loadFonts(): Promise<void>;
  hideSplashScreen(): void;
  /** Themes what the system draws inside the app: menus, pickers and the share sheet. */
  setAppearance(appearance: AppearanceState['appearance']): void;
  /** Each watch function returns the function that stops it. */
  watchForeground(listener: (isForeground: boolean) => void): () => void;
  watchReducedMotion(listener: (isMotionReduced: boolean) => void): () => void;
}

export const nativeDevice: Device = {
  createUuid: randomUUID,
  getRegionCode: () => getLocales()[0].regionCode,
  loadFonts: () => loadAsync(fontFiles),
  hideSplashScreen: hide,
  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
  watchReducedMotion(listener) {
    void AccessibilityInfo.isReduceMotionEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
    return () => subscription.remove();
  },
};
