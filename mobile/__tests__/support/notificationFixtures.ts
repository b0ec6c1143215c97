import type {
  Agenda,
  LinkedStudent,
  Notification,
  NotificationContent,
  StudentDetail,
} from '../../src/api/generated';
import type { FakeHandlers } from './fakeApi';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeServices, type FakeServices } from './fakeServices';
import { createStudentHandlers, createUser } from './fixtures';
import { createSession } from './sessionFixtures';

export const PARENT_REMINDER: NotificationContent = {
  type: 'parent_reminder',
  parentName: 'Layla',
  presetId: 2,
};

export const TRAINER = createUser({ role: 'trainer', hasCheckedIn: false });
export const PARENT = createUser({ role: 'parent', hasCheckedIn: false });

/** What the trainer and the parent of Hafsa, whose id is `student-1`, receive. */
export function createTrainerAndParentHandlers(startsAt = '2027-01-10T11:00:00Z'): FakeHandlers {
  const progress = {
    displayName: 'Hafsa',
    currentWeek: 2,
    overallPercent: 4,
    streak: 7,
    nextSessionAt: startsAt,
  };
  const linkedStudent: LinkedStudent = {
    ...progress,
    studentId: 'student-1',
    status: null,
    remainingReminderCount: 3,
  };
  const studentDetail: StudentDetail = {
    ...progress,
    id: 'student-1',
    startDate: '2027-01-01',
    daysFinished: 0,
    checkInAnswers: {},
    reviews: [
      {
        weekNumber: 1,
        answers: ['First answer', 'Second answer', 'Third answer'],
        submittedAt: '2027-01-08T16:00:00Z',
        isRead: true,
      },
    ],
    trainerNote: null,
  };
  const agenda: Agenda = {
    defaultJoinUrl: null,
    sessions: [
      {
        ...createSession(startsAt),
        hasOwnJoinUrl: true,
        studentId: 'student-1',
        studentName: 'Hafsa',
        studentLocalStart: startsAt.slice(0, 16),
      },
    ],
  };
  return {
    'GET /parent/students': () => ({ data: [linkedStudent] }),
    'GET /students/student-1': () => ({ data: studentDetail }),
    'GET /agenda': () => ({ data: agenda }),
  };
}

/** A device, and a server that lists `contents` in pages until they are acknowledged. */
export function createNotificationServices(
  contents: NotificationContent[],
  permission?: FakeNotifications['state']['permission'],
): FakeServices & { notifications: FakeNotifications } {
  let undelivered = contents.map((content, index): Notification => ({
    id: `notification-${index}`,
    content,
    createdAt: '2027-01-08T16:00:00.000Z',
  }));
  const services = createFakeServices({
    ...createStudentHandlers(),
    ...createTrainerAndParentHandlers(),
    'GET /notifications': () => ({ data: undelivered.slice(0, 50) }),
    'POST /notifications/acknowledgements': ({ body }) => {
      const { notificationIds } = body as { notificationIds: string[] };
      undelivered = undelivered.filter(({ id }) => !notificationIds.includes(id));
      return { status: 204 };
    },
  });
  return { ...services, notifications: createFakeNotifications(permission) };
}
