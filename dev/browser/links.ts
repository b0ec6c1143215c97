import type { Links } from '@faseela/mobile/src/services/links';
import { logDeviceEffect } from './deviceLog';

export const browserLinks: Links = {
  openInAppBrowser: url => Promise.resolve(logDeviceEffect(`open browser ${url}`)),
  openSystemSettings: () => Promise.resolve(logDeviceEffect('open system settings')),
  shareText: message => Promise.resolve(logDeviceEffect(`share ${message}`)),
};
