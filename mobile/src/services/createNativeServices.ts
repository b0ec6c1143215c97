import { getAdapter } from 'axios';
import { nativeAudioPlayer } from './audioPlayer';
import { nativeAudioRecorder } from './audioRecorder';
import { deviceClock } from './clock';
import { nativeCompass } from './compass';
import { createNativeCrashReporter } from './crashReporter';
import { nativeDevice } from './device';
import { nativeGeolocation } from './geolocation';
import { nativeHaptics } from './haptics';
import { asyncKeyValueStorage } from './keyValueStorage';
import { nativeLinks } from './links';
import { nativeMaterialFiles } from './materialFiles';
import { nativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { socketRealtime } from './realtime';
import { nativeRecordingFiles } from './recordingFiles';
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
    audioPlayer: nativeAudioPlayer,
    audioRecorder: nativeAudioRecorder,
    compass: nativeCompass,
    crashReporter: createNativeCrashReporter(),
    geolocation: nativeGeolocation,
    materialFiles: nativeMaterialFiles,
    notifications: createNativeNotifications(),
    recordingFiles: nativeRecordingFiles,
    storage: asyncKeyValueStorage,
    tokenStorage: keychainTokenStorage,
  };
}
