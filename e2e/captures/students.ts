import { DEMO_ACCOUNTS } from '../../server/dev/demo/accounts';
import { seedDemoData } from '../../server/dev/demo/seedDemoData';
import { assignStudent } from '../../server/src/features/assignment/service';
import { seedSession } from '../../server/testing/seedSessions';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, getText } from '../support/device';
import { test } from '../support/fixtures';
import { getField, selectRadio } from '../support/formControls';

const LONG_TEXT = 'I kept going even on the days when it felt hard. '.repeat(21);

test('students and one student', async ({ page, context, server, openApp }) => {
  await seedDemoData(server.dependencies);
  await openApp(server.createUser({ email: DEMO_ACCOUNTS.trainer.email }));
  await getButton(page, /^Hafsa/).waitFor();
  await captureScreen(page, 'students');

  await context.setOffline(true);
  await captureScreen(page, 'students-offline');
  await getButton(page, /^Zaynab/).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'student-offline');
  await getButton(page, 'Back').click();
  await context.setOffline(false);
  await getButton(page, /^Hafsa/).click();
  await getButton(page, /^Week 7 review/).waitFor();
  await captureScreen(page, 'student-overview');
  await page.getByLabel('Week 24, locked').scrollIntoViewIfNeeded();
  await captureScreen(page, 'student-overview-end');
  await selectRadio(page, 'Check-in');
  await captureScreen(page, 'student-check-in');
  await selectRadio(page, 'Reviews');
  await captureScreen(page, 'student-reviews');
  await getButton(page, /^Week 7 review/).click();
  await captureScreen(page, 'student-review');
  await getButton(page, 'Update her status').click();
  await captureScreen(page, 'student-status');
});

test('a student with the longest name and text', async ({ page, context, server, openApp }) => {
  const trainer = server.createTrainer();
  const student = server.createStudent({
    displayName: 'Fatimah az-Zahra bint Abdur-Rahman Osman',
    dayIndex: 7,
  });
  await student.client.put('/reviews/1', {
    answers: Array<string>(3).fill(LONG_TEXT.slice(0, 1000)),
  });
  await openApp(trainer);
  await getField(page, 'Search by name').fill('Maryam');
  await captureScreen(page, 'students-no-match');
  await getField(page, 'Search by name').fill('zahra');
  await captureScreen(page, 'students-search');
  await getButton(page, /^Fatimah/).click();
  await getButton(page, /^Week 1 review/).click();
  await captureScreen(page, 'student-review-long');
  await getButton(page, 'Set her status').click();
  await selectRadio(page, /^Needs support/);
  await getField(page, 'Private note').fill(LONG_TEXT.slice(0, 200));
  await context.setOffline(true);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'student-status-offline');
});

test('students without data', async ({ page, server, openApp }) => {
  const trainer = server.createTrainer();
  const student = server.createStudent();
  seedSession(server.dependencies, { trainer, student, startsAt: '2027-01-10T11:00:00Z' });
  await captureLoadStates(page, 'students', '**/students', () => openApp(trainer));
  await getButton(page, 'Try again').click();
  await captureLoadStates(page, 'student', '**/students/*', () =>
    getButton(page, /^Amina/).click(),
  );
  await getButton(page, 'Try again').click();
  await selectRadio(page, 'Reviews');
  await captureScreen(page, 'student-reviews-empty');
  assignStudent(server.dependencies, student.id, null);
  await getText(page, 'She is no longer your student').waitFor();
  await captureScreen(page, 'student-reassigned');
  await getButton(page, 'Back to your students').click();
  await getText(page, 'No students yet').waitFor();
  await captureScreen(page, 'students-empty');
});
