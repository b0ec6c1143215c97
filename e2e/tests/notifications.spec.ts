import { seedParentLink } from '../../server/testing/seedFamily';
import { seedSlot } from '../../server/testing/seedSessions';
import { REVIEW_ANSWERS } from '../../server/testing/seedStudent';
import { getButton, getText, recordDeviceEffects } from '../support/device';
import { createFamily, denyExactAlarms } from '../support/familyFlows';
import { expect, test } from '../support/fixtures';
import { openSettingsItem } from '../support/settingsFlows';

test('a trainer opens a review from its notification', async ({ page, server, openApp }) => {
  const trainer = server.createTrainer();
  const student = server.createStudent({ dayIndex: 7 });
  await openApp(trainer);
  await openSettingsItem(page, /^Notifications/);
  await getButton(page, /^Messages/).click();

  await student.client.put('/reviews/1', { answers: REVIEW_ANSWERS });
  await getButton(page, /Amina sent her week\s1 review/).click();

  await expect(getText(page, 'I read the surah every evening')).toBeVisible();
});

test('a booking schedules the trainer’s reminder', async ({ page, server, openApp }) => {
  const trainer = server.createTrainer();
  const student = server.createStudent();
  const slotId = seedSlot(server.dependencies, { trainer, startsAt: '2027-01-10T11:00:00Z' });
  const effects = recordDeviceEffects(page);
  await openApp(trainer);
  await openSettingsItem(page, /^Notifications/);
  await page.getByRole('switch', { name: 'Before each session' }).click();

  await student.client.post('/sessions/book', { slotId });

  await expect
    .poll(() => effects)
    .toContain('schedule notifications [session:2027-01-10T11:00:00.000Z]');
});

test('a parent is told when a week closes', async ({ page, server, openApp }) => {
  const student = server.createStudent({ dayIndex: 7 });
  const parent = server.createParent();
  seedParentLink(server.dependencies, parent, student);
  await openApp(parent);
  await getText(page, 'Week 1 of 24').waitFor();

  await student.client.put('/reviews/1', { answers: REVIEW_ANSWERS });

  await expect(getText(page, 'Amina finished week 1')).toBeVisible();
  await expect(getText(page, 'Week 2 of 24')).toBeVisible();
});

test('an opt-in without exact alarms offers the system’s settings', async ({
  page,
  server,
  openApp,
}) => {
  const effects = recordDeviceEffects(page);
  await openApp(createFamily(server).parent);
  await denyExactAlarms(page);
  await openSettingsItem(page, /^Notifications/);

  await page.getByRole('switch', { name: 'Before her next session' }).click();
  await getButton(page, /^Get reminders on time/).click();

  await expect.poll(() => effects).toContain('open alarm settings');
});
