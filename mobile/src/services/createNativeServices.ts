import { getAdapter } from 'axios';
import { createNativeAudioPlayer } from './audioPlayer';
import { createNativeAudioRecorder } from './audioRecorder';
import { deviceClock } from './clock';
import { createNativeCompass } from './compass';
import { createNativeCrashReporter } from './crashReporter';
import { nativeDevice } from './device';
import { createNativeGeolocation } from './geolocation';
import { nativeHaptics } from './haptics';
import { asyncKeyValueStorage } from './keyValueStorage';
import { nativeLinks } from './links';
import { createNativeMaterialFiles } from './materialFiles';
import { nativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { socketRealtime } from './realtime';
import { createNativeRecordingFiles } from './recordingFiles';
import { keychainTokenStorage } from './tokenStorage';
import type { Services } from './types';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpAdapter: getAdapter('xhr'),
    clock: deviceClock,
    device: nativeDevice,
    haptics: nativeHaptics,
    links: nativeLinks,
    network: nativeNetwork,
    realtime: socketRealtime,
    audioPlayer: createNativeAudioPlayer(),
    audioRecorder: createNativeAudioRecorder(),
    compass: createNativeCompass(),
    crashReporter: createNativeCrashReporter(),
    geolocation: createNativeGeolocation(),
    materialFiles: createNativeMaterialFiles(),
    notifications: createNativeNotifications(),
    recordingFiles: createNativeRecordingFiles(),
    storage: asyncKeyValueStorage,
    tokenStorage: keychainTokenStorage,
  };
}
