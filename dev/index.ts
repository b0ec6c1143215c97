import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Each root imports modules that fail on the other platform, so only one of them is loaded.
registerRootComponent(
  lazy(() => (Platform.OS === 'web' ? import('./BrowserRoot') : import('./PhoneRoot'))),
);
