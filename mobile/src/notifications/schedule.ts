import {
  addDaysToDate,
  calculateDayIndex,
  getReviewDate,
  isDayFinished,
  listConsecutiveDates,
  type LocalDate,
} from '@faseela/domain';
import { set } from 'date-fns/set';
import { subMinutes } from 'date-fns/subMinutes';
import type { Session } from '../api/generated';
import type { PrayerSchedule } from '../hooks/usePrayerSchedule';
import { notificationCopy } from '../i18n/notifications';
import { prayerCopy } from '../i18n/prayer';
import type { ScheduledNotification } from '../services/notifications';
import type { NotificationPreferences } from '../store/notificationStore';
import { formatDate } from '../utils/dateFormat';
import { convertToDate, convertToLocalDate } from '../utils/deviceDate';
import type { Programme } from '../utils/programme';

export const SESSION_REMINDER_LEAD_MINUTES = 15;
/** Followed by the session's `startsAt`, which is all that its cancellation notification has. */
export const SESSION_REMINDER_ID_PREFIX = 'session:';

/** Android holds 50 pending triggers and iOS 64. */
const MAX_TRIGGER_COUNT = 50;
const SCHEDULED_DAY_COUNT = 7;

export interface ScheduleInput {
  now: Date;
  preferences: NotificationPreferences;
  programme: Pick<Programme, 'openWeek' | 'completedPracticeIds'> | undefined;
  sessions: readonly Pick<Session, 'startsAt' | 'status'>[] | undefined;
  prayerSchedule: PrayerSchedule;
}

const copy = notificationCopy.scheduled;

function listPracticeReminders(
  { preferences, programme }: ScheduleInput,
  today: LocalDate,
): ScheduledNotification[] {
  if (!preferences.isPracticeEnabled || !programme?.openWeek) {
    return [];
  }
  const { week, openedOn } = programme.openWeek;
  const isAfterWeek = (date: LocalDate): boolean => date > getReviewDate(openedOn);
  const isFinished = (date: LocalDate): boolean =>
    isDayFinished(
      week.practices,
      programme.completedPracticeIds,
      calculateDayIndex(openedOn, date),
    );

  return listConsecutiveDates(today, SCHEDULED_DAY_COUNT)
    .filter(date => isAfterWeek(date) || !isFinished(date))
    .map(date => ({
      id: `practice:${date}`,
      channelId: 'practice',
      title: copy.practiceTitle,
      body: isAfterWeek(date) ? copy.reviewBody : copy.practiceBody,
      target: 'Path',
      timestamp: set(convertToDate(date), preferences.practiceTime).getTime(),
    }));
}

function listSessionReminders({ preferences, sessions }: ScheduleInput): ScheduledNotification[] {
  if (!preferences.isSessionEnabled || !sessions) {
    return [];
  }
  return sessions
    .filter(session => session.status === 'scheduled')
    .map(({ startsAt }) => ({
      id: SESSION_REMINDER_ID_PREFIX + startsAt,
      channelId: 'sessions',
      title: copy.sessionTitle,
      body: copy.formatSessionBody(formatDate(startsAt, 'time')),
      target: 'Sessions',
      timestamp: subMinutes(startsAt, SESSION_REMINDER_LEAD_MINUTES).getTime(),
    }));
}

function listPrayerReminders(
  { preferences, prayerSchedule }: ScheduleInput,
  today: LocalDate,
): ScheduledNotification[] {
  if (!preferences.isPrayerEnabled || prayerSchedule.isPaused) {
    return [];
  }
  // At high latitudes the previous date's Isha can begin after midnight.
  return listConsecutiveDates(addDaysToDate(today, -1), SCHEDULED_DAY_COUNT + 1).flatMap(date =>
    prayerSchedule.listPrayerTimes(date).map(({ prayer, time }) => ({
      id: `prayer:${date}:${prayer}`,
      channelId: 'prayers',
      title: copy.formatPrayerTitle(prayerCopy.names[prayer]),
      body: copy.formatPrayerBody(prayerCopy.names[prayer], formatDate(time, 'time')),
      target: 'Prayer',
      timestamp: time.getTime(),
    })),
  );
}

/** Returns single future triggers with stable ids. The cap drops the latest prayers first. */
export function planNotifications(input: ScheduleInput): ScheduledNotification[] {
  const today = convertToLocalDate(input.now);
  return [
    ...listPracticeReminders(input, today),
    ...listSessionReminders(input),
    ...listPrayerReminders(input, today),
  ]
    .filter(({ timestamp }) => timestamp > input.now.getTime())
    .slice(0, MAX_TRIGGER_COUNT);
}
