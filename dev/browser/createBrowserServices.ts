import { deviceClock } from '@faseela/mobile/src/services/clock';
import { nativeDevice } from '@faseela/mobile/src/services/device';
import { asyncKeyValueStorage } from '@faseela/mobile/src/services/keyValueStorage';
import { socketRealtime } from '@faseela/mobile/src/services/realtime';
import type { Services } from '@faseela/mobile/src/services/types';
import { getAdapter } from 'axios';
import { browserAudioPlayer } from './audioPlayer';
import { browserAudioRecorder } from './audioRecorder';
import { browserCompass } from './compass';
import { createBrowserCrashReporter } from './crashReporter';
import { browserGeolocation } from './geolocation';
import { browserHaptics } from './haptics';
import { browserLinks } from './links';
import { createBrowserMaterialFiles } from './materialFiles';
import { browserNetwork } from './network';
import { createBrowserNotifications } from './notifications';
import { browserRecordingFiles } from './recordingFiles';
import { browserTokenStorage } from './tokenStorage';

/** Uses the app's own adapter where its library runs in a browser, and a stand-in elsewhere. */
export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpAdapter: getAdapter('xhr'),
    clock: deviceClock,
    device: { ...nativeDevice, setAppearance: () => undefined },
    haptics: browserHaptics,
    links: browserLinks,
    network: browserNetwork,
    realtime: socketRealtime,
    audioPlayer: browserAudioPlayer,
    audioRecorder: browserAudioRecorder,
    compass: browserCompass,
    crashReporter: createBrowserCrashReporter(),
    geolocation: browserGeolocation,
    materialFiles: createBrowserMaterialFiles(),
    notifications: createBrowserNotifications(),
    recordingFiles: browserRecordingFiles,
    storage: asyncKeyValueStorage,
    tokenStorage: browserTokenStorage,
  };
}
