import { captureScreen } from '../support/capture';
import { getButton, getText } from '../support/device';
import { test } from '../support/fixtures';
import { answerChoiceQuestions, requestSignInCode } from '../support/studentFlows';

test('sign-in', async ({ page, server, openApp }) => {
  await openApp();
  await getButton(page, 'Send me a code').waitFor();
  await captureScreen(page, 'sign-in');
  await getButton(page, 'Send me a code').click();
  await captureScreen(page, 'sign-in-invalid');
  const code = await requestSignInCode(
    page,
    server,
    'a.student.with.a.very.long.address@school.example.com',
  );
  await captureScreen(page, 'sign-in-code');
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await getText(page, 'Wrong or expired code').waitFor();
  await captureScreen(page, 'sign-in-code-wrong');
  await page.getByLabel('6-digit code').fill(code);
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'profile-invalid');
  await page.getByLabel('Your name').fill('Fatimah az-Zahra bint Abdur-Rahman Osman');
  await page.getByRole('radio', { name: 'Student' }).click();
  await captureScreen(page, 'profile');
});

test('sign-in offline', async ({ page, context, openApp }) => {
  await openApp();
  await page.getByLabel('Your e-mail').fill('yusra@example.com');
  await context.setOffline(true);
  await getButton(page, 'Send me a code').click();
  await captureScreen(page, 'sign-in-offline');
});

test('check-in', async ({ page, context, server, openApp }) => {
  await openApp(server.createUser({ role: 'student', displayName: 'Yusra' }));
  await getButton(page, 'I’m a parent, not a student').click();
  await captureScreen(page, 'profile-change-role');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'check-in-start');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'check-in-unanswered');
  await answerChoiceQuestions(page, 1);
  await page.getByRole('radio').nth(1).click();
  await captureScreen(page, 'check-in-choice');
  await answerChoiceQuestions(page, 5);
  await page.getByLabel('Your answer').fill('I would like to pray on time. '.repeat(11));
  await captureScreen(page, 'check-in-text-too-long');
  await page.getByLabel('Your answer').fill('To pray on time');
  await getButton(page, 'Continue').click();
  await page.getByLabel('Your answer').fill('Waking up for Fajr');
  await context.setOffline(true);
  await getButton(page, 'Start week 1').click();
  await captureScreen(page, 'check-in-offline');
});
