import type { NotificationContent } from '../../server/src/features/notifications/schemas';
import { sendNotification } from '../../server/src/features/notifications/service';
import { captureScreen } from '../support/capture';
import { getButton } from '../support/device';
import { createFamily, denyExactAlarms, setNotificationPermission } from '../support/familyFlows';
import { test } from '../support/fixtures';
import { openSettingsItem } from '../support/settingsFlows';

test('notifications of a trainer', async ({ page, server, openApp }) => {
  const { trainer, student } = createFamily(server);
  const studentId = student.id;
  const startsAt = '2027-01-12T17:00:00Z';
  const contents: NotificationContent[] = [
    { type: 'student_assigned', studentId, studentName: 'Fatimah az-Zahra bint Abdur-Rahman' },
    { type: 'sessions_booked', studentName: 'Hafsa', firstStartsAt: startsAt, sessionCount: 2 },
    {
      type: 'session_moved',
      studentName: 'Safiya',
      previousStartsAt: startsAt,
      startsAt: '2027-01-13T18:00:00Z',
    },
    { type: 'review_submitted', studentId, studentName: 'Amina', weekNumber: 2 },
  ];
  for (const content of contents) {
    sendNotification(server.dependencies, { userId: trainer.id, content });
  }
  await setNotificationPermission(page, 'granted');
  await openApp(trainer);
  await openSettingsItem(page, /^Notifications/);
  await captureScreen(page, 'notifications-trainer');
  await getButton(page, /^Messages/).click();
  await captureScreen(page, 'inbox-trainer');
});

test('the permission offer on a trainer’s home', async ({ page, server, openApp }) => {
  await openApp(createFamily(server).trainer);
  await getButton(page, 'Turn on notifications').waitFor();
  await captureScreen(page, 'students-permission');
});

test('notifications of a parent', async ({ page, server, openApp }) => {
  await openApp(createFamily(server).parent);
  await denyExactAlarms(page);
  await openSettingsItem(page, /^Notifications/);
  await captureScreen(page, 'notifications-parent');
  await page.getByRole('switch', { name: 'Before her next session' }).click();
  await getButton(page, /^Get reminders on time/).waitFor();
  await captureScreen(page, 'notifications-alarms');
});
