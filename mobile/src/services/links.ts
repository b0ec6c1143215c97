import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

export interface Links {
  openInAppBrowser(url: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
  shareText(message: string): Promise<unknown>;
}

export const nativeLinks: Links = {
  openInAppBrowser: url => openBrowserAsync(url),
  openSystemSettings: openSettings,
  shareText: message => Share.share({ message }),
};
