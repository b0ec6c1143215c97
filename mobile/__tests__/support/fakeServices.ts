import { randomUUID } from 'node:crypto';
import type { Services } from '../../src/services/types';
import { convertToLocalDate } from '../../src/utils/deviceDate';
import { createFakeApi, type FakeApi, type FakeHandlers } from './fakeApi';
import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeAudioRecorder } from './fakeAudioRecorder';
import { createFakeCompass } from './fakeCompass';
import { createFakeCrashReporter } from './fakeCrashReporter';
import { createFakeGeolocation } from './fakeGeolocation';
import { createFakeMaterialFiles } from './fakeMaterialFiles';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeRecordingFiles } from './fakeRecordingFiles';
import { createFakeStorage, createFakeTokenStorage } from './fakeStorage';

export type FakeServices = Services & { api: FakeApi };

const watchNothing = (): (() => void) => jest.fn();

export function createFakeServices(handlers?: FakeHandlers): FakeServices {
  const api = createFakeApi(handlers);
  return {
    api,
    apiUrl: 'http://localhost',
    httpAdapter: api.adapter,
    clock: {
      getNow: () => new Date(),
      getToday: () => convertToLocalDate(new Date()),
      getTimezone: () => 'Europe/London',
    },
    device: {
      createUuid: randomUUID,
      getRegionCode: () => 'GB',
      loadFonts: () => Promise.resolve(),
      hideSplashScreen: jest.fn(),
      setAppearance: jest.fn(),
      watchForeground: watchNothing,
      watchReducedMotion(listener) {
        listener(true);
        return watchNothing();
      },
    },
    haptics: { playTap: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    links: {
      openInAppBrowser: jest.fn(() => Promise.resolve()),
      openSystemSettings: jest.fn(() => Promise.resolve()),
      shareText: jest.fn(() => Promise.resolve()),
    },
    network: { watchConnection: watchNothing },
    realtime: { connectSocket: watchNothing },
    audioPlayer: createFakeAudioPlayer(),
    audioRecorder: createFakeAudioRecorder(),
    compass: createFakeCompass(),
    crashReporter: createFakeCrashReporter(),
    geolocation: createFakeGeolocation(),
    materialFiles: createFakeMaterialFiles(),
    notifications: createFakeNotifications(),
    recordingFiles: createFakeRecordingFiles(),
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
  };
}
