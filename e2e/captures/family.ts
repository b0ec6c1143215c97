import type { NotificationContent } from '../../server/src/features/notifications/schemas';
import { sendNotification } from '../../server/src/features/notifications/service';
import { seedParentLink, seedParentView } from '../../server/testing/seedFamily';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, getText, openTab } from '../support/device';
import {
  createFamily,
  enterInviteCode,
  openInviteScreen,
  openNotificationSettings,
  sendReminders,
  setNotificationPermission,
} from '../support/familyFlows';
import { test } from '../support/fixtures';
import { selectRadio } from '../support/formControls';
import { chooseTranslation } from '../support/settingsFlows';

const LONG_NAME = 'Fatimah az-Zahra bint Abdur-Rahman Osman';

test('parent home and reminders', async ({ page, server, openApp }) => {
  const { trainer, parent } = createFamily(server);
  const secondStudent = server.createStudent({
    displayName: 'Safiya',
    closedWeekCount: 14,
    dayIndex: 5,
    finishedDayCount: 5,
  });
  seedParentLink(server.dependencies, parent, secondStudent);
  seedParentView(server.dependencies, trainer, secondStudent, {
    status: 'thriving',
    sessionTimes: ['2027-01-10T11:00:00Z'],
  });
  await openApp(parent);
  await getText(page, 'Safiya').waitFor();
  await captureScreen(page, 'family');
  await getButton(page, 'Send reminder to Amina').click();
  await captureScreen(page, 'family-reminder');
  await getButton(page, 'Close').click();
  await sendReminders(page, 3);
  await getButton(page, 'Send reminder to Amina').click();
  await captureScreen(page, 'family-reminder-limit');
});

test('parent home with the dua', async ({ page, server, openApp }) => {
  await setNotificationPermission(page, 'granted');
  await openApp(createFamily(server).parent);
  await getText(page, 'Quran 14:40').waitFor();
  await captureScreen(page, 'family-dua');
  await chooseTranslation(page, /^Urdu/);
  await getText(page, /^Quran 14:40.*Maududi/).waitFor();
  await captureScreen(page, 'family-dua-urdu');
});

test('parent home with a long name and a new student, offline', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const trainer = server.createTrainer();
  const parent = server.createParent();
  const student = server.createStudent({ displayName: LONG_NAME, closedWeekCount: 23 });
  seedParentLink(server.dependencies, parent, student);
  seedParentLink(server.dependencies, parent, server.createStudent());
  seedParentView(server.dependencies, trainer, student, {
    status: 'needs_support',
    sessionTimes: ['2027-01-27T12:30:00Z'],
  });
  await openApp(parent);
  await getText(page, LONG_NAME).waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'family-long-name');
});

test('first run of a parent', async ({ page, server, openApp }) => {
  await captureLoadStates(page, 'family', '**/parent/students', () =>
    openApp(server.createParent()),
  );
  await getButton(page, 'Try again').click();
  await getText(page, 'Watch her grow').waitFor();
  await captureScreen(page, 'family-empty');
  await enterInviteCode(page, 'KMN234');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'family-add-student');
});

test('invite codes', async ({ page, context, server, openApp }) => {
  await openApp(server.createStudent());
  await captureLoadStates(page, 'invite', '**/invite-codes', () => openInviteScreen(page));
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'invite');
  await getButton(page, 'Make a code').click();
  await captureScreen(page, 'invite-code');
  for (let index = 1; index < 5; index += 1) {
    await getButton(page, 'Make another code').click();
    await page
      .getByLabel(/^Invite code/)
      .nth(index)
      .waitFor();
  }
  await getText(page, 'You have 5 codes already').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invite-limit');
  await getButton(page, /^Cancel code /)
    .last()
    .click();
  await captureScreen(page, 'invite-revoke');
  await getButton(page, 'Cancel code').click();
  await getText(page, 'Each code links one parent').waitFor();
  await context.setOffline(true);
  await getButton(page, 'Make another code').click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invite-offline');
});

test('linked parents and messages', async ({ page, server, openApp }) => {
  const { student } = createFamily(server);
  seedParentLink(server.dependencies, server.createParent({ displayName: LONG_NAME }), student);
  const contents: NotificationContent[] = [
    { type: 'trainer_changed', trainerName: 'Ustadha Maryam' },
    { type: 'session_cancelled', startsAt: '2027-01-10T11:00:00Z' },
    { type: 'parent_linked', parentName: LONG_NAME },
    { type: 'parent_reminder', parentName: 'Layla', presetId: 1 },
  ];
  for (const content of contents) {
    sendNotification(server.dependencies, { userId: student.id, content });
  }
  await openApp(student);
  await openTab(page, 'Progress');
  await getButton(page, /^Messages/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-family');
  const lastToast = getText(page, /^A note from Layla/);
  await lastToast.waitFor();
  await lastToast.waitFor({ state: 'detached' });
  await getButton(page, /^Messages/).click();
  await captureScreen(page, 'inbox');
  await getButton(page, 'Back').click();
  await openInviteScreen(page);
  await getText(page, 'never shown to a parent').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invite-linked');
  await getButton(page, `Unlink ${LONG_NAME}`).click();
  await captureScreen(page, 'invite-unlink');
});

test('notification settings', async ({ page, server, openApp }) => {
  await setNotificationPermission(page, 'denied');
  await openApp(server.createStudent());
  await openNotificationSettings(page);
  await captureScreen(page, 'notifications');
  await page.getByRole('switch', { name: 'Daily practice' }).click();
  await page.getByRole('switch', { name: 'Prayer times' }).click();
  await captureScreen(page, 'notifications-denied');
  await getButton(page, /^Reminder time/).click();
  await selectRadio(page, '30 minutes past');
  await captureScreen(page, 'notifications-time');
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'inbox-empty');
});
