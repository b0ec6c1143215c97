import { screen } from '@testing-library/react-native';
import type { NotificationContent } from '../../src/api/generated';
import { createUser } from '../support/fixtures';
import { createNotificationServices, PARENT_REMINDER } from '../support/notificationFixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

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
    services.notifications.emitPress('Sessions');

    await renderApp(services, createUser());

    expect(await screen.findByRole('tab', { name: 'Sessions' })).toBeSelected();
  });
});
