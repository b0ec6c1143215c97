import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Each root imports modules that fail on the other platform, so only one of them is loaded.
// The import does not wait for a render, because the background task runs without one.
const rootModule = Platform.OS === 'web' ? import('./BrowserRoot') : import('./PhoneRoot');

registerRootComponent(lazy(() => rootModule));
