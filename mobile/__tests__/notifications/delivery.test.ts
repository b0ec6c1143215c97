import type { NotificationContent } from '../../src/api/generated';
import {
  deliverNotifications,
  deliverNotificationsInBackground,
} from '../../src/notifications/delivery';
import { readInbox } from '../../src/notifications/inbox';
import type { ScheduledNotification } from '../../src/services/notifications';
import { createNotificationServices, PARENT_REMINDER } from '../support/notificationFixtures';
import { startSignedInRuntime } from '../support/signedInRuntime';

const ACKNOWLEDGEMENT_ROUTE = 'POST /notifications/acknowledgements';

describe('notification delivery', () => {
  it('displays a reminder from the background task', async () => {
    const services = createNotificationServices([PARENT_REMINDER]);
    await startSignedInRuntime(services);

    await deliverNotificationsInBackground(services);

    expect(services.notifications.state.displayed).toEqual([
      {
        id: 'notification-0',
        channelId: 'messages',
        title: 'A note from Layla',
        body: 'I’m proud of you. Keep going, one small step at a time.',
        target: { screen: 'Path' },
      },
    ]);
  });

  it('sends no request from the background task while signed out', async () => {
    const services = createNotificationServices([PARENT_REMINDER]);

    await deliverNotificationsInBackground(services);

    expect(services.api.requests).toEqual([]);
  });

  it('displays once when the app and the background task fetch concurrently', async () => {
    const services = createNotificationServices([PARENT_REMINDER]);
    const { account } = await startSignedInRuntime(services);

    await Promise.all([
      deliverNotifications(services, account),
      deliverNotificationsInBackground(services),
    ]);

    expect(services.notifications.state.displayed).toHaveLength(1);
  });

  it('displays once when the acknowledgement fails and the app restarts', async () => {
    const services = createNotificationServices([PARENT_REMINDER]);
    const workingHandlers = { ...services.api.handlers };
    services.api.handlers[ACKNOWLEDGEMENT_ROUTE] = () => ({ status: 500 });
    await startSignedInRuntime(services);
    await expect(deliverNotificationsInBackground(services)).rejects.toThrow();
    Object.assign(services.api.handlers, workingHandlers);

    await deliverNotifications(services, (await startSignedInRuntime(services)).account);

    expect(services.notifications.state.displayed).toHaveLength(1);
  });

  it('does not acknowledge a notification that could not be stored', async () => {
    const services = createNotificationServices([PARENT_REMINDER], 'denied');
    const { account } = await startSignedInRuntime(services);
    services.storage.setItem = () => Promise.reject(new Error('Storage is full'));

    await expect(deliverNotifications(services, account)).rejects.toThrow('Storage is full');

    expect(services.api.requests.map(request => request.route)).toEqual(['GET /notifications']);
  });

  it('keeps every page of a backlog that the system did not display', async () => {
    const services = createNotificationServices(
      Array.from({ length: 60 }, () => PARENT_REMINDER),
      'denied',
    );
    const { account } = await startSignedInRuntime(services);

    await deliverNotifications(services, account);

    expect(await readInbox(services, account)).toHaveLength(60);
  });

  it('drops a background response that arrives after sign-out', async () => {
    const services = createNotificationServices([]);
    const { runtime } = await startSignedInRuntime(services);
    services.api.handlers['GET /notifications'] = async () => {
      await runtime.authentication.signOut();
      return { data: [{ id: 'late', content: PARENT_REMINDER }] };
    };

    await deliverNotificationsInBackground(services);

    expect(services.notifications.state.displayed).toEqual([]);
  });

  it.each<[NotificationContent, string[]]>([
    [
      { type: 'session_cancelled', startsAt: '2027-01-10T11:00:00.000Z' },
      ['practice:2027-01-09', 'session:2027-01-12T17:00:00.000Z'],
    ],
    [{ type: 'trainer_changed', trainerName: 'Ustadha Hana' }, ['practice:2027-01-09']],
  ])('after %j keeps the triggers %j', async (content, expectedIds) => {
    const services = createNotificationServices([content]);
    await startSignedInRuntime(services);
    await services.notifications.replaceScheduledNotifications(
      [
        'practice:2027-01-09',
        'session:2027-01-10T11:00:00.000Z',
        'session:2027-01-12T17:00:00.000Z',
      ].map(id => ({ id }) as ScheduledNotification),
    );

    await deliverNotificationsInBackground(services);

    expect(services.notifications.state.scheduled.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('erases the inbox at sign-out', async () => {
    const services = createNotificationServices([PARENT_REMINDER]);
    const { runtime, account } = await startSignedInRuntime(services);
    await deliverNotifications(services, account);

    await runtime.authentication.signOut();

    expect(await readInbox(services, account)).toEqual([]);
  });

  it('skips a notification type that a newer server has added', async () => {
    const unknownContent = { type: 'future_type' } as unknown as typeof PARENT_REMINDER;
    const services = createNotificationServices([unknownContent, PARENT_REMINDER]);
    const { account } = await startSignedInRuntime(services);

    await deliverNotifications(services, account);

    expect(services.notifications.state.displayed).toMatchObject([{ id: 'notification-1' }]);
  });
});
