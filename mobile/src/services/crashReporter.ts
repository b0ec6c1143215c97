import {
  captureException,
  init,
  setUser,
  type ErrorEvent,
  type Exception,
  type ReactNativeOptions,
} from '@sentry/react-native';
import appConfig from '../../app.json';

export interface CrashReporter {
  /** Null while nobody is signed in. */
  setUserId: (userId: string | null) => void;
  reportError: (error: unknown) => void;
}

const BUNDLE_FILE_NAMES = ['app:///index.android.bundle', 'app:///main.jsbundle'];

/** Removes the message, which can quote user text, and keeps the code locations. */
function scrubException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  // `error.stack` starts with the message, and the SDK parses some of its lines as frames.
  const frames = stacktrace?.frames
    ?.filter(frame => frame.colno !== undefined && BUNDLE_FILE_NAMES.includes(frame.filename ?? ''))
    .map(frame => ({
      filename: frame.filename,
      function: value.includes(frame.function ?? '') ? undefined : frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames?.length ? { frames } : undefined,
  };
}

/** Copies the allowed fields, so that a field added by a later SDK version is not sent. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    debug_meta: event.debug_meta,
    user: { id: event.user?.id },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

/** Also reports uncaught errors and unhandled rejections. Without `dsn` nothing is started. */
export function createNativeCrashReporter(
  { dsn, transport }: Pick<ReactNativeOptions, 'dsn' | 'transport'> = {
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  },
): CrashReporter {
  if (!dsn) {
    return { setUserId: () => undefined, reportError: () => undefined };
  }
  init({
    dsn,
    transport,
    release: `${appConfig.expo.slug}@${appConfig.expo.version}`,
    // Events of the Android and iOS SDKs bypass beforeSend, and hold exception messages and the
    // device's identifier, locale and time zone. Those SDKs are therefore never started.
    enableNative: false,
    enableNativeNagger: false,
    // Hermes tracks rejections itself, so the SDK's Promise polyfill is not needed.
    patchGlobalPromise: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return {
    setUserId: userId => setUser(userId === null ? null : { id: userId }),
    reportError: error => void captureException(error),
  };
}
