import type { AxiosAdapter } from 'axios';
import type { AudioPlayer } from './audioPlayer';
import type { AudioRecorder } from './audioRecorder';
import type { Clock } from './clock';
import type { Compass } from './compass';
import type { CrashReporter } from './crashReporter';
import type { Device } from './device';
import type { Geolocation } from './geolocation';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { MaterialFiles } from './materialFiles';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Realtime } from './realtime';
import type { RecordingFiles } from './recordingFiles';
import type { TokenStorage } from './tokenStorage';

/** Everything that the app reaches outside JavaScript. An entry point passes it to App. */
export interface Services {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  clock: Clock;
  device: Device;
  haptics: Haptics;
  links: Links;
  network: Network;
  realtime: Realtime;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  compass: Compass;
  crashReporter: CrashReporter;
  geolocation: Geolocation;
  materialFiles: MaterialFiles;
  notifications: Notifications;
  recordingFiles: RecordingFiles;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
