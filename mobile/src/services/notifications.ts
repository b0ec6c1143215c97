import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event as NotifeeEvent,
  type Notification as NotifeeNotification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { notificationCopy } from '../i18n/notifications';
import { createPressEmitter } from '../notifications/pressEmitter';
import { createTaskQueue } from '../notifications/taskQueue';
import { lightColors } from '../theme/colors';
import { registerBackgroundTask, unregisterBackgroundTask } from './backgroundTask';

/** The screen that a press on the notification opens. */
export type NotificationTarget =
  | { screen: 'Path' | 'Sessions' | 'Prayer' | 'InviteParent' | 'Agenda' | 'Family' }
  | { screen: 'StudentDetail'; params: { studentId: string } }
  | { screen: 'StudentReview'; params: { studentId: string; weekNumber: number } };

export interface SystemNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channelId: 'messages' | 'practice' | 'sessions' | 'prayers';
  /** `title` and `body` can appear on the lock screen, so they hold nothing private. */
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends SystemNotification {
  /** Epoch milliseconds. */
  timestamp: number;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Resolves to false without a prompt once the system no longer shows one. */
  requestPermission(): Promise<boolean>;
  /** False while Android's "Alarms & reminders" is off, its default from Android 14. */
  canScheduleExactAlarms(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  /** Resolves to false, and displays nothing, when the app or the channel is not permitted. */
  displayNotification(notification: SystemNotification): Promise<boolean>;
  /** Cancels every pending trigger and schedules `notifications`. Calls apply in order. */
  replaceScheduledNotifications(notifications: readonly ScheduledNotification[]): Promise<void>;
  cancelScheduledNotifications(idPrefix: string): Promise<void>;
  /** Lets the system run the background task periodically. */
  startBackgroundDelivery(): Promise<void>;
  /** Removes the displayed and the scheduled notifications, and stops the background task. */
  cancelAllNotifications(): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that stops it. */
  watchPresses(listener: (target: NotificationTarget) => void): () => void;
}

/** notifee throws for a past timestamp, so a trigger that is due sooner than this is skipped. */
const MIN_TRIGGER_DELAY_MS = 1000;

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android notifee parses the text as HTML, and it can contain another user's name. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Also creates the Android channel, which has no effect when the channel exists. */
async function prepareNotification(notification: SystemNotification): Promise<NotifeeNotification> {
  const { id, channelId, target } = notification;
  const body = escapeText(notification.body);
  await notifee.createChannel({
    id: channelId,
    name: notificationCopy.channelNames[channelId],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(notification.title),
    body,
    data: { target: JSON.stringify(target) },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      visibility: AndroidVisibility.PRIVATE,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: channelId },
  };
}

async function hasPermission(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

async function displayNotification(notification: SystemNotification): Promise<boolean> {
  const preparedNotification = await prepareNotification(notification);
  if (!(await hasPermission()) || (await notifee.isChannelBlocked(notification.channelId))) {
    return false;
  }
  await notifee.displayNotification(preparedNotification);
  return true;
}

/** On iOS notifee reports `android.alarm` as enabled. */
async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function replaceTriggers(notifications: readonly ScheduledNotification[]): Promise<void> {
  // An inexact alarm can be an hour late, but notifee drops an exact one that is not permitted.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.cancelTriggerNotifications();
  for (const { timestamp, ...notification } of notifications) {
    const preparedNotification = await prepareNotification(notification);
    if (timestamp > Date.now() + MIN_TRIGGER_DELAY_MS) {
      await notifee.createTriggerNotification(preparedNotification, {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type: alarmType },
      });
    }
  }
}

async function cancelTriggers(idPrefix: string): Promise<void> {
  const triggerIds = await notifee.getTriggerNotificationIds();
  for (const triggerId of triggerIds.filter(id => id.startsWith(idPrefix))) {
    await notifee.cancelTriggerNotification(triggerId);
  }
}

/** Call it at module scope: Android runs notifee's background handler without mounting the app. */
export function createNativeNotifications(): Notifications {
  const pressEmitter = createPressEmitter();
  const enqueueTask = createTaskQueue();
  // iOS reports the launching press as an event. Android can return it again for each query.
  let shouldQueryInitialPress = Platform.OS === 'android';

  function emitPress(notification: NotifeeNotification | undefined): void {
    const serializedTarget = notification?.data?.target;
    if (typeof serializedTarget === 'string') {
      pressEmitter.emitPress(JSON.parse(serializedTarget) as NotificationTarget);
    }
  }

  function handleEvent({ type, detail }: NotifeeEvent): void {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    hasPermission,
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    canScheduleExactAlarms,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    displayNotification: notification => enqueueTask(() => displayNotification(notification)),
    replaceScheduledNotifications: notifications =>
      enqueueTask(() => replaceTriggers(notifications)),
    cancelScheduledNotifications: idPrefix => enqueueTask(() => cancelTriggers(idPrefix)),
    startBackgroundDelivery: () => enqueueTask(registerBackgroundTask),
    cancelAllNotifications: () =>
      enqueueTask(async () => {
        await notifee.cancelAllNotifications();
        await unregisterBackgroundTask();
      }),
    watchPresses(listener) {
      if (shouldQueryInitialPress) {
        shouldQueryInitialPress = false;
        void notifee.getInitialNotification().then(press => emitPress(press?.notification));
      }
      return pressEmitter.watchPresses(listener);
    },
  };
}
