import type { NotificationContent } from '../api/generated';
import { notificationCopy, REMINDER_PRESETS } from '../i18n/notifications';
import type { SystemNotification } from '../services/notifications';
import { formatDate } from '../utils/dateFormat';

const CONTENT_TYPES: Record<NotificationContent['type'], true> = {
  parent_reminder: true,
  parent_linked: true,
  session_cancelled: true,
  trainer_changed: true,
  week_published: true,
};

/** A newer server can send a type that this version of the app has no text for. */
export function canFormatNotification(content: NotificationContent): boolean {
  return content.type in CONTENT_TYPES;
}

export function formatNotification(
  content: NotificationContent,
): Pick<SystemNotification, 'title' | 'body' | 'target'> {
  const copy = notificationCopy.messages;
  switch (content.type) {
    case 'parent_reminder': {
      const preset = REMINDER_PRESETS.find(({ id }) => id === content.presetId);
      return {
        title: copy.formatReminderTitle(content.parentName),
        body: (preset ?? REMINDER_PRESETS[0]).message,
        target: 'Path',
      };
    }
    case 'parent_linked':
      return {
        title: copy.formatLinkedTitle(content.parentName),
        body: copy.linkedBody,
        target: 'InviteParent',
      };
    case 'session_cancelled':
      return {
        title: copy.cancelledTitle,
        body: copy.formatCancelledBody(
          formatDate(content.startsAt, 'weekdayDayMonth'),
          formatDate(content.startsAt, 'time'),
        ),
        target: 'Sessions',
      };
    case 'trainer_changed':
      return content.trainerName === null
        ? { title: copy.noTrainerTitle, body: copy.noTrainerBody, target: 'Sessions' }
        : {
            title: copy.formatTrainerTitle(content.trainerName),
            body: copy.trainerBody,
            target: 'Sessions',
          };
    case 'week_published':
      return {
        title: copy.formatWeekTitle(content.weekNumber),
        body: copy.weekBody,
        target: 'Path',
      };
  }
}
