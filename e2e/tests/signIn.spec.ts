import { getButton, getText, restartApp } from '../support/device';
import { expect, test } from '../support/fixtures';
import { answerChoiceQuestions, requestSignInCode, signInByEmail } from '../support/studentFlows';

test('acceptance 1: sign-up and the check-in open week 1 and leave week 2 locked', async ({
  page,
  server,
  openApp,
}) => {
  await openApp();
  await signInByEmail(page, server, 'Yusra@Example.com ');
  await page.getByLabel('Your name').fill('Yusra');
  await page.getByRole('radio', { name: 'Student' }).click();
  await getButton(page, 'Continue').click();
  await getText(page, 'How old are you?').waitFor();

  await answerChoiceQuestions(page, 6);
  await page.getByLabel('Your answer').fill('To pray on time');
  await getButton(page, 'Continue').click();
  await page.getByLabel('Your answer').fill('Mornings');
  await getButton(page, 'Start week 1').click();

  await expect(getButton(page, /^Week 1, open/)).toBeVisible();
  await expect(getButton(page, /^Week 2, locked/)).toBeVisible();
});

test('accepts a pasted code with surrounding text', async ({ page, server, openApp }) => {
  const student = server.createStudent();
  await openApp();
  const code = await requestSignInCode(page, server, student.email);

  await page
    .getByLabel('6-digit code')
    .fill(`Your Faseela code is ${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getText(page, 'Salam, Amina')).toBeVisible();
});

test('resumes the check-in at the first unanswered question', async ({ page, server, openApp }) => {
  await openApp(server.createUser({ role: 'student', displayName: 'Yusra' }));
  await answerChoiceQuestions(page, 2);

  await restartApp(page);

  await expect(getText(page, '3 of 8')).toBeVisible();
});

test('signs out when the token is revoked', async ({ page, server, openApp }) => {
  const student = server.createStudent();
  await student.client.post('/auth/sign-out');

  await openApp(student);

  await expect(getButton(page, 'Send me a code')).toBeVisible();
});
