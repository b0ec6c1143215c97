import { DEMO_ACCOUNTS } from '../../server/dev/demo/accounts';
import { seedDemoData } from '../../server/dev/demo/seedDemoData';
import { setPublishedWeeks } from '../../server/testing/seedStudent';
import { openNextDraft, openPeople } from '../support/adminFlows';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, getText, openTab } from '../support/device';
import { test } from '../support/fixtures';
import { getField, selectRadio } from '../support/formControls';

test('programme, preview and publication', async ({ page, server, openApp }) => {
  await seedDemoData(server.dependencies);
  await openApp(server.createUser({ email: DEMO_ACCOUNTS.admin.email }));
  await openTab(page, 'Programme');
  await getText(page, '22 weeks published').waitFor();
  await captureScreen(page, 'programme');
  await openNextDraft(page);
  await getButton(page, 'Publish week 23').waitFor();
  await captureScreen(page, 'week-editor');
  await getButton(page, 'Add a practice').scrollIntoViewIfNeeded();
  await captureScreen(page, 'week-editor-days');
  await getButton(page, 'Preview as a student').click();
  for (const sectionName of ['Days', 'Hadith', 'Seerah']) {
    await selectRadio(page, sectionName);
    await captureScreen(page, `week-preview-${sectionName.toLowerCase()}`);
  }
  await getButton(page, 'Back').click();
  await getButton(page, 'Publish week 23').click();
  await captureScreen(page, 'week-publish-dialog');
  await getButton(page, 'Publish').click();
  await getButton(page, 'Unpublish week 23').click();
  await captureScreen(page, 'week-unpublish-dialog');
});

test('week text editors', async ({ page, server, openApp }) => {
  setPublishedWeeks(server.dependencies, 1);
  await openApp(server.createTrainer({ isAdmin: true }));
  await openNextDraft(page);
  await getButton(page, /^Hadith/i).click();
  await captureScreen(page, 'hadith-editor');
  await getField(page, 'Number in the source').fill('');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'hadith-editor-invalid');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'editor-discard-dialog');
  await getButton(page, 'Keep editing').click();
  await getField(page, 'Number in the source').fill('1');
  await getButton(page, 'Save').click();
  await getButton(page, /^Seerah chapter/i).click();
  await captureScreen(page, 'chapter-editor');
  await getButton(page, 'Save').click();
  await getButton(page, /^Surahs/i).click();
  await captureScreen(page, 'overview-editor');
  await getButton(page, 'Add a surah').click();
  await captureScreen(page, 'surah-picker');
  await getButton(page, 'Close').click();
  await getButton(page, /^Remove/).click();
  await getField(page, 'Title').fill('');
  await getButton(page, 'Save').click();
  await getText(page, 'To publish, add a title and a surah.').waitFor();
  await captureScreen(page, 'week-editor-incomplete');
});

test('a week with the longest text, offline', async ({ page, context, server, openApp }) => {
  setPublishedWeeks(server.dependencies, 1);
  await openApp(server.createTrainer({ isAdmin: true }));
  await openNextDraft(page);
  await getButton(page, 'Edit title and introduction').click();
  await getField(page, 'Title').fill('Remembering Him, morning-night');
  await getField(page, 'Introduction').fill(
    'Tie one small habit to a meal.'.padEnd(300, ' Keep it up.'),
  );
  await getButton(page, 'Save').click();
  await getButton(page, 'Publish week 2').waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'week-editor-long-offline');

  await getButton(page, 'Publish week 2').click();
  await getButton(page, 'Publish').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'week-publish-offline');
});

test('a trainer who lost her access', async ({ page, server, openApp }) => {
  const trainer = server.createTrainer({ displayName: 'Ustadha Halima' });
  const admin = server.createTrainer({ isAdmin: true });
  await openApp(admin);
  await openPeople(page);
  await getText(page, 'Every student has a trainer.').waitFor();
  await captureScreen(page, 'people-nobody-waiting');

  await admin.client.delete(`/admin/trainers/${trainer.id}`);
  await getButton(page, /^Ustadha Halima/).click();
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'trainer-missing');
});

test('practice editor', async ({ page, server, openApp }) => {
  setPublishedWeeks(server.dependencies, 1);
  server.createStudent();
  await openApp(server.createTrainer({ isAdmin: true }));
  await openNextDraft(page);
  await getButton(page, /Required/)
    .first()
    .click();
  await selectRadio(page, 'Prayer');
  await captureScreen(page, 'practice-editor');
  await getButton(page, 'Delete practice').scrollIntoViewIfNeeded();
  await captureScreen(page, 'practice-editor-end');
  await getButton(page, 'Delete practice').click();
  await captureScreen(page, 'practice-delete-dialog');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Add a practice').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, /Published/).click();
  await getText(page, 'A student has opened this week').waitFor();
  await captureScreen(page, 'week-editor-opened');
  await getButton(page, /Required/)
    .first()
    .click();
  await captureScreen(page, 'practice-editor-locked');
});

test('people', async ({ page, server, openApp }) => {
  await seedDemoData(server.dependencies);
  server.createStudent({
    trainerId: null,
    displayName: 'Fatimah az-Zahra bint Abdur-Rahman Osman',
  });
  server.createTrainer({
    displayName: '',
    email: 'umm.abdurrahman.alkhwarizmi@madrasah.example.com',
  });
  await openApp(server.createUser({ email: DEMO_ACCOUNTS.admin.email }));
  await openPeople(page);
  await getButton(page, 'Assign Hana').waitFor();
  await captureScreen(page, 'people');
  await getButton(page, 'Approve a trainer').click();
  await captureScreen(page, 'trainer-approval');
  await getButton(page, 'Back').click();
  await getButton(page, /umm.abdurrahman/).click();
  await getText(page, 'once she has signed in').waitFor();
  await captureScreen(page, 'trainer-detail-empty');
  await getButton(page, 'Back').click();
  await getButton(page, /^Ustadha Maryam/).click();
  await getButton(page, 'Move Amina').waitFor();
  await captureScreen(page, 'trainer-detail');
  await page.getByRole('switch').click();
  await captureScreen(page, 'admin-role-dialog');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Remove access').click();
  await captureScreen(page, 'trainer-removal-dialog');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Move Amina').click();
  await selectRadio(page, /^Ustadha Sumayya/);
  await captureScreen(page, 'assignment-sheet');
});

test('admin screens without data', async ({ page, server, openApp }) => {
  const admin = server.createTrainer({ isAdmin: true, email: 'maryam@example.com' });
  server.createStudent();
  await openApp(admin);
  await captureLoadStates(page, 'programme', '**/admin/**', () => openTab(page, 'Programme'));
  await page.reload();
  await captureLoadStates(page, 'people', '**/admin/trainers*', () => openPeople(page));
  await getButton(page, 'Try again').click();
  await captureLoadStates(page, 'trainer-detail', '**/admin/trainers/*', () =>
    getButton(page, /Ustadha Maryam/).click(),
  );
  await getButton(page, 'Try again').click();
  await getButton(page, 'Move Amina').click();
  await captureScreen(page, 'assignment-sheet-empty');
  await page.reload();
  await openTab(page, 'Programme');
  await captureLoadStates(page, 'week-editor', '**/admin/weeks/1', () =>
    getButton(page, /^1 /).click(),
  );
});
