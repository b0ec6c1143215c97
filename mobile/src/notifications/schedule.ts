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
import type { AgendaSession, ParentView, Session } from '../api/generated';
import type { PrayerSchedule } from '../hooks/usePrayerSchedule';
import { notificationCopy } from '../i18n/notifications';
import { prayerCopy } from '../i18n/prayer';
import type { NotificationTarget, ScheduledNotification } from '../services/notifications';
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

export interface ScheduleContext {
  now: Date;
  preferences: NotificationPreferences;
}

export interface ScheduleInput extends ScheduleContext {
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
      target: { screen: 'Path' },
      timestamp: set(convertToDate(date), preferences.practiceTime).getTime(),
    }));
}

function createSessionReminder(
  startsAt: string,
  title: string,
  target: NotificationTarget,
): ScheduledNotification {
  return {
    id: SESSION_REMINDER_ID_PREFIX + startsAt,
    channelId: 'sessions',
    title,
    body: copy.formatSessionBody(formatDate(startsAt, 'time')),
    target,
    timestamp: subMinutes(startsAt, SESSION_REMINDER_LEAD_MINUTES).getTime(),
  };
}

function listSessionReminders({ preferences, sessions }: ScheduleInput): ScheduledNotification[] {
  if (!preferences.isSessionEnabled || !sessions) {
    return [];
  }
  return sessions
    .filter(session => session.status === 'scheduled')
    .map(({ startsAt }) =>
      createSessionReminder(startsAt, copy.sessionTitle, { screen: 'Sessions' }),
    );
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
      target: { screen: 'Prayer' },
      timestamp: time.getTime(),
    })),
  );
}

/** The cap drops the last of `reminders` first. */
function selectFutureTriggers(
  reminders: ScheduledNotification[],
  now: Date,
): ScheduledNotification[] {
  return reminders.filter(({ timestamp }) => timestamp > now.getTime()).slice(0, MAX_TRIGGER_COUNT);
}

export function planStudentNotifications(input: ScheduleInput): ScheduledNotification[] {
  const today = convertToLocalDate(input.now);
  const reminders = [
    ...listPracticeReminders(input, today),
    ...listSessionReminders(input),
    ...listPrayerReminders(input, today),
  ];
  return selectFutureTriggers(reminders, input.now);
}

/** `sessions` must be in order of startsAt. */
export function planTrainerNotifications(
  { now, preferences }: ScheduleContext,
  sessions: readonly Pick<AgendaSession, 'startsAt' | 'status' | 'studentName'>[],
): ScheduledNotification[] {
  const reminders = sessions
    .filter(session => session.status === 'scheduled')
    .map(({ startsAt, studentName }) =>
      createSessionReminder(startsAt, copy.formatTrainerSessionTitle(studentName), {
        screen: 'Agenda',
      }),
    );
  return preferences.isSessionEnabled ? selectFutureTriggers(reminders, now) : [];
}

export function planParentNotifications(
  { now, preferences }: ScheduleContext,
  students: readonly Pick<ParentView, 'studentId' | 'displayName' | 'nextSessionAt'>[],
): ScheduledNotification[] {
  const reminders = students.flatMap(({ studentId, displayName, nextSessionAt }) => {
    if (nextSessionAt === null) {
      return [];
    }
    const title = copy.formatParentSessionTitle(displayName);
    const reminder = createSessionReminder(nextSessionAt, title, { screen: 'Family' });
    // Two students with different trainers can have the same nextSessionAt.
    return { ...reminder, id: `${reminder.id}:${studentId}` };
  });
  return preferences.isSessionEnabled ? selectFutureTriggers(reminders, now) : [];
}
