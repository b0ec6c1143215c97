import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { seedSession, seedSlot } from '../../server/testing/seedSessions';
import {
  getButton,
  getText,
  openTab,
  recordDeviceEffects,
  restartApp,
  waitForCachedQueries,
} from '../support/device';
import { expect, test } from '../support/fixtures';
import { getField, selectCheckboxes, selectRadio } from '../support/formControls';
import { createBookableTrainer, pickMaterial } from '../support/sessionFlows';

const FRIDAY_START = '2027-01-08T16:45:00Z';
const SUNDAY_START = '2027-01-10T11:00:00Z';
const SUNDAY_SLOT_NAME = 'Sunday 10 January, 10:00 am';

async function selectSundaySlot(page: Page): Promise<void> {
  await openTab(page, 'Sessions');
  await getButton(page, 'Pick a time, This week').click();
  await selectRadio(page, SUNDAY_SLOT_NAME);
}

test('acceptance 4: a second booking on the same day is refused', async ({
  page,
  server,
  openApp,
}) => {
  const trainer = await createBookableTrainer(server);
  const student = server.createStudent();
  // Without the socket, the picker does not learn of the booking from the second device.
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await openApp(student);
  await selectSundaySlot(page);
  const slotId = seedSlot(server.dependencies, { trainer, startsAt: SUNDAY_START });
  await student.client.post('/sessions/book', { slotId });

  await getButton(page, 'Book this time').click();

  await expect(page.getByRole('alert')).toHaveText(
    'You already have a session that day. Pick a different day.',
  );
  await expect(page.getByRole('radio', { name: /^Sunday/ })).toHaveCount(0);
  expect((await student.client.get('/sessions')).body).toHaveLength(1);
});

test('acceptance 5: of two students who tap the same slot, one sees the taken message', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  const trainer = await createBookableTrainer(server);
  await openApp(server.createStudent());
  const pages = [page, await openSecondDevice(server.createStudent())];
  await Promise.all(pages.map(selectSundaySlot));

  await Promise.all(pages.map(devicePage => getButton(devicePage, 'Book this time').click()));

  const outcomes = await Promise.all(
    pages.map(devicePage =>
      getText(devicePage, /^(10:00 – 11:00 am|That time was just taken)$/).textContent(),
    ),
  );
  expect(outcomes.sort()).toEqual(['10:00 – 11:00 am', 'That time was just taken']);
  expect((await trainer.client.get('/agenda')).body).toHaveProperty('sessions.length', 1);
});

test('moves a session, then books the same times next week', async ({ page, server, openApp }) => {
  const trainer = await createBookableTrainer(server);
  const student = server.createStudent();
  seedSession(server.dependencies, { student, trainer, startsAt: FRIDAY_START });
  seedSession(server.dependencies, { student, trainer, startsAt: SUNDAY_START });
  await openApp(student);
  await openTab(page, 'Sessions');

  await getButton(page, /^Change time/).click();
  await selectRadio(page, SUNDAY_SLOT_NAME);
  await getButton(page, 'Move to this time').click();
  await getText(page, 'Friday 4:45 pm and Sunday 10:00 am are both free again.').waitFor();
  await getButton(page, 'Same times').click();

  await expect(getButton(page, 'Change time of Friday 15 January, 4:45 pm')).toBeVisible();
  await expect(getButton(page, 'Change time of Sunday 17 January, 10:00 am')).toBeVisible();
});

test('offline, refuses a booking and still shows her session after a restart', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const trainer = await createBookableTrainer(server);
  const student = server.createStudent();
  seedSession(server.dependencies, { student, trainer, startsAt: FRIDAY_START });
  await openApp(student);
  await selectSundaySlot(page);
  await waitForCachedQueries(page, 'sessions', 'path');
  await context.setOffline(true);

  await getButton(page, 'Book this time').click();
  await expect(page.getByRole('alert')).toContainText('This needs a connection');

  await restartApp(page);
  await openTab(page, 'Sessions');
  await expect(getText(page, '4:45 – 5:45 pm')).toBeVisible();
});

test('a link, a material and a cancellation reach the student without a refresh', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  const trainer = server.createTrainer();
  const student = server.createStudent();
  seedSession(server.dependencies, { student, trainer, startsAt: FRIDAY_START });
  const effects = recordDeviceEffects(page);
  await openApp(student);
  await openTab(page, 'Sessions');
  const trainerPage = await openSecondDevice(trainer);
  await openTab(trainerPage, 'Sessions');

  await getButton(trainerPage, /^Add a join link/).click();
  await getField(trainerPage, 'Join link').fill('Join me: Meet.example.com/Room1 ');
  await getButton(trainerPage, 'Save').click();
  await getButton(page, 'Join session').click();
  await expect.poll(() => effects).toContain('open browser https://meet.example.com/Room1');

  await getButton(trainerPage, /^Amina/).click();
  await pickMaterial(trainerPage, 'ورقة "1".pdf');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Open ورقة "1".pdf').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toBe('%PDF-1.4\n');

  await getButton(trainerPage, 'Cancel session').click();
  await getButton(trainerPage, 'Yes, cancel it').click();
  await expect(getText(trainerPage, 'Nothing booked yet')).toBeVisible();
  await expect(
    getText(page, 'Your session on Friday 8 January, 4:45 pm was cancelled.'),
  ).toBeVisible();
});

test('a student books from the times that a new trainer offers', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  await openApp(server.createTrainer());
  await openTab(page, 'Availability');
  await getButton(page, 'Add weekly times').click();
  await selectRadio(page, 'am');
  await selectCheckboxes(page, 'Saturday', 'Sunday', '9 am', '10 am');
  await getButton(page, 'Add 4 times').click();
  await getButton(page, 'Remove Sunday 9:00 am').click();
  await getButton(page, 'Remove').click();
  await selectRadio(page, 'By date');
  await getButton(page, 'Clear day, Saturday 9 January').click();
  await getButton(page, 'Clear day').click();
  await getText(page, '1 free · 0 booked').waitFor();

  const studentPage = await openSecondDevice(server.createStudent());
  await selectSundaySlot(studentPage);
  await getButton(studentPage, 'Book this time').click();

  await expect(getText(page, '0 free · 1 booked')).toBeVisible();
});
