import { act, screen } from '@testing-library/react-native';
import type { NotificationContent, User } from '../../src/api/generated';
import { deliverNotificationsInBackground } from '../../src/notifications/delivery';
import type { Services } from '../../src/services/types';
import { createUser } from '../support/fixtures';
import {
  createNotificationServices,
  createTrainerAndParentHandlers,
  PARENT,
  PARENT_REMINDER,
  TRAINER,
} from '../support/notificationFixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const STUDENT = { studentId: 'student-1', studentName: 'Hafsa' };
const SUNDAY = '2027-01-10T11:00:00Z';
const BOOKING = {
  type: 'sessions_booked',
  studentName: 'Hafsa',
  firstStartsAt: SUNDAY,
  sessionCount: 1,
} as const;
const ASSIGNMENT = { type: 'student_assigned', ...STUDENT } as const;
const REVIEW = { type: 'review_submitted', ...STUDENT, weekNumber: 1 } as const;
const CLOSED_WEEK = { type: 'week_closed', studentName: 'Hafsa', weekNumber: 1 } as const;

async function openNotificationSettings(services: Services, user: User): Promise<void> {
  await renderApp(services, user);
  await pressControl('button', 'Settings');
  await pressControl('button', /^Notifications/);
}

async function enableSessionReminders(services: Services, user: User): Promise<void> {
  await openNotificationSettings(services, user);
  await pressControl('switch', /^Before (each|her next) session/);
}

async function pressInboxEntry(user: User, content: NotificationContent): Promise<void> {
  await openNotificationSettings(createNotificationServices([content]), user);
  await pressControl('button', /^Messages/);
  await pressControl('button', /Hafsa/);
}

describe('notification text', () => {
  it.each<[NotificationContent, string, string]>([
    [BOOKING, 'Hafsa booked a session', 'It’s on Sun 10 January at 11:00 am.'],
    [
      { ...BOOKING, sessionCount: 2 },
      'Hafsa booked 2 sessions',
      'First on Sun 10 January at 11:00 am.',
    ],
    [
      {
        type: 'session_moved',
        studentName: 'Hafsa',
        previousStartsAt: '2027-01-09T10:00:00Z',
        startsAt: SUNDAY,
      },
      'Hafsa moved a session',
      'Now Sun 10 January at 11:00 am, instead of Sat 9 January at 10:00 am.',
    ],
    [ASSIGNMENT, 'Hafsa is your student now', 'Her check-in is ready to read.'],
    [REVIEW, 'Hafsa sent her week\u00A01 review', 'It’s ready for you to read.'],
  ])('for a trainer formats %j', async (content, title, body) => {
    const services = createNotificationServices([content]);

    await renderApp(services, TRAINER);

    expect(services.notifications.state.displayed).toMatchObject([{ title, body }]);
  });

  it('for a parent names the closed week', async () => {
    const services = createNotificationServices([CLOSED_WEEK]);

    await renderApp(services, PARENT);

    expect(services.notifications.state.displayed).toMatchObject([
      { title: 'Hafsa finished week\u00A01' },
    ]);
  });
});

describe('notifications without the system permission', () => {
  it.each<[NotificationContent, RegExp]>([
    [{ type: 'parent_linked', parentName: 'Layla' }, /^Layla is now linked to you/],
    [
      { type: 'session_cancelled', startsAt: '2027-01-10T11:00:00Z' },
      /Sun 10 January at 11:00 am won’t go ahead/,
    ],
    [{ type: 'trainer_changed', trainerName: 'Ustadha Hana' }, /^Ustadha Hana is your trainer now/],
  ])('announces %j inside the app', async (content, expectedText) => {
    await renderApp(createNotificationServices([content], 'denied'), createUser());

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('announces the second notification after the first toast', async () => {
    const services = createNotificationServices(
      [PARENT_REMINDER, { type: 'week_published', weekNumber: 2 }],
      'denied',
    );
    await renderApp(services, createUser());
    await screen.findByText(/^A note from Layla/);

    await advanceTime(4000);

    expect(screen.getByText(/^Week 2 is ready/)).toBeOnTheScreen();
  });

  it('counts an announced notification as unread on Progress', async () => {
    await renderApp(createNotificationServices([PARENT_REMINDER], 'denied'), createUser());

    await pressControl('tab', 'Progress');

    expect(await screen.findByText('1 new')).toBeOnTheScreen();
  });
});

describe('a press on a notification', () => {
  it('opens its target after a cold start', async () => {
    const services = createNotificationServices([]);
    services.notifications.emitPress({ screen: 'Sessions' });

    await renderApp(services, createUser());

    expect(await screen.findByRole('tab', { name: 'Sessions' })).toBeSelected();
  });

  it('opens the agenda for a booking', async () => {
    await pressInboxEntry(TRAINER, BOOKING);

    expect(screen.getByRole('tab', { name: 'Sessions' })).toBeSelected();
  });

  it('opens the student for an assignment', async () => {
    await pressInboxEntry(TRAINER, ASSIGNMENT);

    expect(screen.getByRole('radio', { name: 'Check-in' })).toBeOnTheScreen();
  });

  it('opens the answers for a review', async () => {
    await pressInboxEntry(TRAINER, REVIEW);

    expect(screen.getByText('First answer')).toBeOnTheScreen();
  });

  it('opens the parent’s home for a closed week', async () => {
    await pressInboxEntry(PARENT, CLOSED_WEEK);

    expect(screen.getByRole('heading', { name: 'Your family' })).toBeOnTheScreen();
  });
});

describe.each([
  { user: TRAINER, title: 'Your session with Hafsa is soon' },
  { user: PARENT, title: 'Hafsa’s session is soon' },
])('session reminders of a $user.role', ({ user, title }) => {
  it('are not scheduled without the opt-in', async () => {
    const services = createNotificationServices([]);

    await renderApp(services, user);

    expect(services.notifications.state.scheduled).toEqual([]);
  });

  it('are scheduled 15 minutes before the session after the opt-in', async () => {
    const services = createNotificationServices([], 'undetermined');

    await enableSessionReminders(services, user);

    expect(services.notifications.state.scheduled).toMatchObject([
      { title, timestamp: Date.parse('2027-01-10T10:45:00Z') },
    ]);
  });

  it('follow a moved session in the background task', async () => {
    const services = createNotificationServices([]);
    await enableSessionReminders(services, user);
    Object.assign(services.api.handlers, createTrainerAndParentHandlers('2027-01-12T17:00:00Z'));

    await deliverNotificationsInBackground(services);

    expect(services.notifications.state.scheduled).toMatchObject([
      { timestamp: Date.parse('2027-01-12T16:45:00Z') },
    ]);
  });
});

describe('an unlink', () => {
  it('cancels the parent’s reminder in the background task', async () => {
    const services = createNotificationServices([]);
    await enableSessionReminders(services, PARENT);
    services.api.handlers['GET /parent/students'] = () => ({ data: [] });

    await deliverNotificationsInBackground(services);

    expect(services.notifications.state.scheduled).toEqual([]);
  });
});

describe('PermissionOffer', () => {
  it('leaves the parent’s home after a refusal', async () => {
    await renderApp(createNotificationServices([], 'denied'), PARENT);

    await pressControl('button', 'Turn on notifications');

    expect(screen.queryByText(/notifications/i)).toBeNull();
  });
});

describe('ExactAlarmRow', () => {
  const name = /^Get reminders on time/;

  it('opens the alarm settings', async () => {
    const services = createNotificationServices([]);
    services.notifications.state.hasAlarmPermission = false;
    await enableSessionReminders(services, TRAINER);

    await pressControl('button', name);

    expect(services.notifications.state.hasAlarmPermission).toBe(true);
  });

  it('recreates the triggers on return from the alarm settings', async () => {
    const services = createNotificationServices([]);
    const watchForeground = jest.spyOn(services.device, 'watchForeground');
    services.notifications.state.hasAlarmPermission = false;
    await enableSessionReminders(services, TRAINER);
    await pressControl('button', name);
    act(() => watchForeground.mock.lastCall?.[0](false));
    services.notifications.state.scheduled = [];

    act(() => watchForeground.mock.lastCall?.[0](true));
    await advanceTime(0);

    expect(services.notifications.state.scheduled).toHaveLength(1);
  });

  it('is hidden while exact alarms are allowed', async () => {
    await enableSessionReminders(createNotificationServices([]), TRAINER);

    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  it('is hidden without an opt-in', async () => {
    const services = createNotificationServices([]);
    services.notifications.state.hasAlarmPermission = false;

    await openNotificationSettings(services, TRAINER);

    expect(screen.queryByRole('button', { name })).toBeNull();
  });
});
