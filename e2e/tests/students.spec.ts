import { seedSession } from '../../server/testing/seedSessions';
import { getButton, getText } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getField, selectRadio } from '../support/formControls';

test('clears "New review" once the trainer has read the review', async ({
  page,
  server,
  openApp,
}) => {
  const trainer = server.createTrainer();
  server.createStudent({ closedWeekCount: 1 });
  await openApp(trainer);

  await getButton(page, /^Amina.*New review/).click();
  await getButton(page, /^Week 1 review/).click();
  await expect(getText(page, 'I read the surah every evening')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Amina.*Not booked/)).toBeVisible();
});

test('saves a status with a private note', async ({ page, server, openApp }) => {
  const trainer = server.createTrainer();
  server.createStudent();
  await openApp(trainer);
  await getButton(page, /^Amina/).click();

  await getButton(page, 'Set her status').click();
  await selectRadio(page, /^Thriving/);
  await getField(page, 'Private note').fill('Ready for a longer surah.');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Update her status')).toBeVisible();
  await expect(getText(page, 'Ready for a longer surah.')).toBeVisible();
});

test('opens the next session of a student in another time zone', async ({
  page,
  server,
  openApp,
}) => {
  const trainer = server.createTrainer();
  const student = server.createStudent({ timezone: 'Asia/Karachi' });
  seedSession(server.dependencies, { trainer, student, startsAt: '2027-01-10T10:00:00Z' });
  await openApp(trainer);
  await getButton(page, /^Amina/).click();

  await getButton(page, /Sun, 10:00 am Sunday 3:00\spm for her/).click();

  await expect(getButton(page, 'Cancel session')).toBeVisible();
});
