import { PRIVATE_TRAINER_NOTE } from '../../server/testing/seedFamily';
import { REVIEW_ANSWERS } from '../../server/testing/seedStudent';
import { getButton, getText, openTab, recordDeviceEffects, restartApp } from '../support/device';
import {
  createFamily,
  enterInviteCode,
  openInviteScreen,
  openNotificationSettings,
  sendReminders,
  setNotificationPermission,
} from '../support/familyFlows';
import { expect, test } from '../support/fixtures';
import { chooseTranslation } from '../support/settingsFlows';
import { finishDay, openWeek } from '../support/studentFlows';

const EXPECTED_NOTIFICATIONS = [
  'notification A note from Layla: Thinking of you. Got a moment for today’s practice?',
  'notification A note from Layla: I’m proud of you. Keep going, one small step at a time.',
  'notification A note from Layla: You’re in my duas today. I’m here if you need me.',
];

function filterEffects(effects: string[], prefix: string): string[] {
  return effects.filter(effect => effect.startsWith(prefix));
}

test('acceptance 7: a code links once and is then reported as used', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  await openApp(server.createStudent());
  await openInviteScreen(page);
  await getButton(page, 'Make a code').click();
  const code = (await page.getByLabel(/^Invite code/).textContent()) ?? '';
  const parentPage = await openSecondDevice(server.createParent());

  await enterInviteCode(parentPage, code);
  await expect(parentPage.getByRole('heading', { name: 'Amina' })).toBeVisible();
  await expect(getButton(page, 'Unlink Layla')).toBeVisible();

  await enterInviteCode(parentPage, code);
  await expect(parentPage.getByRole('alert')).toContainText('That code has already been used');
});

test('acceptance 8: the card shows progress and no private text', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(createFamily(server).parent);

  for (const expectedText of ['Week 3 of 24', '10%', /^Steady$/, '17 days', 'Tomorrow, 10:00 am']) {
    await expect(getText(page, expectedText)).toBeVisible();
  }
  for (const privateText of [...REVIEW_ANSWERS, PRIVATE_TRAINER_NOTE]) {
    expect(await page.content()).not.toContain(privateText);
  }
});

test('acceptance 9: the fourth reminder is refused and three are displayed', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  const { student, parent } = createFamily(server);
  const effects = recordDeviceEffects(page);
  await setNotificationPermission(page, 'granted');
  await openApp(student);
  const parentPage = await openSecondDevice(parent);

  await sendReminders(parentPage, 3);
  await getButton(parentPage, 'Send reminder to Amina').click();

  await expect(getButton(parentPage, 'Send')).toBeDisabled();
  await expect(getText(parentPage, 'You can send her another tomorrow')).toBeVisible();
  await expect.poll(() => filterEffects(effects, 'notification')).toEqual(EXPECTED_NOTIFICATIONS);
});

test('acceptance 9: reminders sent while her app is closed are displayed at launch', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  const { student, parent } = createFamily(server);
  const effects = recordDeviceEffects(page);
  await sendReminders(await openSecondDevice(parent), 3);
  await parent.client.post(`/parent/students/${student.id}/reminders`, { presetId: 1 });

  await setNotificationPermission(page, 'granted');
  await openApp(student);

  await expect.poll(async () => (await student.client.get('/notifications')).body).toEqual([]);
  expect(filterEffects(effects, 'notification')).toEqual(EXPECTED_NOTIFICATIONS);
});

test('keeps a reminder in the inbox across a restart when notifications are denied', async ({
  page,
  server,
  openApp,
}) => {
  const { student, parent } = createFamily(server);
  await setNotificationPermission(page, 'denied');
  await openApp(student);
  await parent.client.post(`/parent/students/${student.id}/reminders`, { presetId: 2 });
  await getText(page, 'A note from Layla').waitFor();

  await restartApp(page);
  await openTab(page, 'Progress');
  await getButton(page, /^Messages.*1 new/).click();

  await expect(getButton(page, /I’m proud of you/)).toBeVisible();
});

test('leaving the inbox clears the unread count', async ({ page, server, openApp }) => {
  const { student, parent } = createFamily(server);
  await parent.client.post(`/parent/students/${student.id}/reminders`, { presetId: 2 });
  await openApp(student);
  await openTab(page, 'Progress');
  await getButton(page, /^Messages.*1 new/).click();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Messages/)).not.toContainText('1 new');
});

test('unlinking removes her card from the parent’s home', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  const { student, parent } = createFamily(server);
  await openApp(student);
  await openInviteScreen(page);

  await getButton(page, 'Unlink Layla').click();
  await getButton(page, 'Unlink').click();
  await page.getByRole('alertdialog').waitFor({ state: 'detached' });

  await expect(getText(await openSecondDevice(parent), 'Watch her grow')).toBeVisible();
});

test('finishing the day removes today’s practice reminder', async ({ page, server, openApp }) => {
  const effects = recordDeviceEffects(page);
  const getSchedule = (): string | undefined => filterEffects(effects, 'schedule').at(-1);
  await openApp(server.createStudent());
  await openNotificationSettings(page);
  await page.getByRole('switch', { name: 'Daily practice' }).click();
  await expect.poll(getSchedule).toContain('[practice:2027-01-08');

  await restartApp(page);
  await openWeek(page, 1);
  await finishDay(page, 1);

  await expect.poll(getSchedule).toContain('[practice:2027-01-09');
});

test('the parent’s dua follows her translation', async ({ page, server, openApp }) => {
  await openApp(createFamily(server).parent);
  await getText(page, 'make me an establisher of prayer').waitFor();

  await chooseTranslation(page, /^French/);

  await expect(getText(page, 'mon Seigneur')).toBeVisible();
});
