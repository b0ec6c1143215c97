import { deviceClock } from '@faseela/mobile/src/services/clock';
import { nativeDevice } from '@faseela/mobile/src/services/device';
import { asyncKeyValueStorage } from '@faseela/mobile/src/services/keyValueStorage';
import { socketRealtime } from '@faseela/mobile/src/services/realtime';
import type { Services } from '@faseela/mobile/src/services/types';
import { getAdapter } from 'axios';
import { createBrowserAudioPlayer } from './audioPlayer';
import { createBrowserAudioRecorder } from './audioRecorder';
import { createBrowserCompass } from './compass';
import { createBrowserCrashReporter } from './crashReporter';
import { createBrowserGeolocation } from './geolocation';
import { browserHaptics } from './haptics';
import { browserLinks } from './links';
import { createBrowserMaterialFiles } from './materialFiles';
import { browserNetwork } from './network';
import { createBrowserNotifications } from './notifications';
import { createBrowserRecordingFiles } from './recordingFiles';
import { browserTokenStorage } from './tokenStorage';

/** Uses the app's own adapter where its library runs in a browser, and a stand-in elsewhere. */
export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpAdapter: getAdapter('xhr'),
    clock: deviceClock,
    device: nativeDevice,
    haptics: browserHaptics,
    links: browserLinks,
    network: browserNetwork,
    realtime: socketRealtime,
    audioPlayer: createBrowserAudioPlayer(),
    audioRecorder: createBrowserAudioRecorder(),
    compass: createBrowserCompass(),
    crashReporter: createBrowserCrashReporter(),
    geolocation: createBrowserGeolocation(),
    materialFiles: createBrowserMaterialFiles(),
    notifications: createBrowserNotifications(),
    recordingFiles: createBrowserRecordingFiles(),
    storage: asyncKeyValueStorage,
    tokenStorage: browserTokenStorage,
  };
}
