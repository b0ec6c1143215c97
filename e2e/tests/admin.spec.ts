import { setPublishedWeeks } from '../../server/testing/seedStudent';
import { openNextDraft, openPeople } from '../support/adminFlows';
import { getButton, getText, openTab } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getField, selectRadio } from '../support/formControls';
import { signInByEmail } from '../support/studentFlows';

test('publishing turns "Next week coming soon" into an open week without a refresh', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  setPublishedWeeks(server.dependencies, 3);
  const studentPage = await openSecondDevice(server.createStudent({ closedWeekCount: 3 }));
  await expect(getText(studentPage, 'Next week coming soon')).toBeVisible();
  await openApp(server.createTrainer({ isAdmin: true }));

  await openNextDraft(page);
  await getButton(page, 'Publish week 4').click();
  await getButton(page, 'Publish').click();

  await expect(getButton(studentPage, /^Week 4, open/)).toBeVisible();
  await expect(getText(studentPage, 'Next week coming soon')).toBeHidden();
});

test('shows a new practice in the preview of a draft', async ({ page, server, openApp }) => {
  setPublishedWeeks(server.dependencies, 1);
  await openApp(server.createTrainer({ isAdmin: true }));
  await openNextDraft(page);

  await getButton(page, 'Add a practice').click();
  await selectRadio(page, 'Quran');
  await getButton(page, /^Opens/i).click();
  await getField(page, 'Search').fill('al falaq');
  await selectRadio(page, /^Al-Falaq/);
  await getField(page, 'Title').fill('Read Al-Falaq at dawn');
  await getField(page, 'Minutes').fill('١٢');
  await getButton(page, 'Save').click();
  await getButton(page, 'Preview as a student').click();

  await expect(getButton(page, 'Read Al-Falaq at dawn Quran · 12 min')).toBeVisible();
});

test('signs in an approved e-mail as a trainer', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  await openApp(server.createTrainer({ isAdmin: true }));
  await openPeople(page);

  await getButton(page, 'Approve a trainer').click();
  await getField(page, 'Her e-mail').fill('Halima@Example.com ');
  await getButton(page, 'Approve').click();
  await getButton(page, /halima@example.com/).waitFor();
  const trainerPage = await openSecondDevice();
  await signInByEmail(trainerPage, server, 'halima@example.com');

  await expect(getText(trainerPage, 'You have been approved as a trainer.')).toBeVisible();
});

test('assigns a student from the waiting list', async ({ page, server, openApp }) => {
  server.createStudent();
  await openApp(server.createTrainer({ isAdmin: true }));
  await openPeople(page);

  await getButton(page, 'Assign Amina').click();
  await selectRadio(page, /^Ustadha Maryam/);
  await getButton(page, 'Confirm trainer').click();
  await openTab(page, 'Students');

  await expect(getButton(page, /^Amina Week/)).toBeVisible();
});

test('signs a trainer out when her access is removed', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  const trainerPage = await openSecondDevice(server.createTrainer());
  await getText(trainerPage, 'No students yet').waitFor();
  await openApp(server.createTrainer({ isAdmin: true, displayName: 'Ustadha Sumayya' }));
  await openPeople(page);

  await getButton(page, /^Ustadha Maryam/).click();
  await getButton(page, 'Remove access').click();
  await getButton(page, 'Remove trainer').click();

  await expect(trainerPage.getByLabel('Your e-mail')).toBeVisible();
});

test('focuses the first invalid field of an editor', async ({ page, server, openApp }) => {
  setPublishedWeeks(server.dependencies, 1);
  await openApp(server.createTrainer({ isAdmin: true }));
  await openNextDraft(page);
  await getButton(page, /^Hadith/i).click();
  await getField(page, 'Meaning').fill('');
  await getField(page, 'Number in the source').fill('');

  await getButton(page, 'Save').click();

  await expect(getField(page, 'Meaning')).toBeFocused();
});
