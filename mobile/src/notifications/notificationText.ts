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
  sessions_booked: true,
  session_moved: true,
  student_assigned: true,
  review_submitted: true,
  week_closed: true,
};

/** A newer server can send a type that this version of the app has no text for. */
export function canFormatNotification(content: NotificationContent): boolean {
  return content.type in CONTENT_TYPES;
}

function formatSessionTime(startsAt: string): string {
  return notificationCopy.messages.formatDayAndTime(
    formatDate(startsAt, 'weekdayDayMonth'),
    formatDate(startsAt, 'time'),
  );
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
        target: { screen: 'Path' },
      };
    }
    case 'parent_linked':
      return {
        title: copy.formatLinkedTitle(content.parentName),
        body: copy.linkedBody,
        target: { screen: 'InviteParent' },
      };
    case 'session_cancelled':
      return {
        title: copy.cancelledTitle,
        body: copy.formatCancelledBody(formatSessionTime(content.startsAt)),
        target: { screen: 'Sessions' },
      };
    case 'trainer_changed':
      return content.trainerName === null
        ? { title: copy.noTrainerTitle, body: copy.noTrainerBody, target: { screen: 'Sessions' } }
        : {
            title: copy.formatTrainerTitle(content.trainerName),
            body: copy.trainerBody,
            target: { screen: 'Sessions' },
          };
    case 'week_published':
      return {
        title: copy.formatWeekTitle(content.weekNumber),
        body: copy.weekBody,
        target: { screen: 'Path' },
      };
    case 'sessions_booked':
      return {
        title: copy.formatBookedTitle(content.studentName, content.sessionCount),
        body: copy.formatBookedBody(formatSessionTime(content.firstStartsAt), content.sessionCount),
        target: { screen: 'Agenda' },
      };
    case 'session_moved':
      return {
        title: copy.formatMovedTitle(content.studentName),
        body: copy.formatMovedBody(
          formatSessionTime(content.startsAt),
          formatSessionTime(content.previousStartsAt),
        ),
        target: { screen: 'Agenda' },
      };
    case 'student_assigned':
      return {
        title: copy.formatAssignedTitle(content.studentName),
        body: copy.assignedBody,
        target: { screen: 'StudentDetail', params: { studentId: content.studentId } },
      };
    case 'review_submitted': {
      const { studentId, studentName, weekNumber } = content;
      return {
        title: copy.formatReviewTitle(studentName, weekNumber),
        body: copy.reviewBody,
        target: { screen: 'StudentReview', params: { studentId, weekNumber } },
      };
    }
    case 'week_closed':
      return {
        title: copy.formatClosedTitle(content.studentName, content.weekNumber),
        body: copy.closedBody,
        target: { screen: 'Family' },
      };
  }
}
