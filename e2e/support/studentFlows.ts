import type { Page } from '@playwright/test';
import { REVIEW_ANSWERS } from '../../server/testing/seedStudent';
import type { TestAccount, TestServer } from '../../server/testing/testServer';
import { getButton, openTab } from './device';

export async function requestSignInCode(
  page: Page,
  server: TestServer,
  email: string,
): Promise<string> {
  await page.getByLabel('Your e-mail').fill(email);
  await getButton(page, 'Send me a code').click();
  await page.getByLabel('6-digit code').waitFor();
  return /\d{6}/.exec(server.sentMail.at(-1)?.text ?? '')?.[0] ?? '';
}

export async function signInByEmail(page: Page, server: TestServer, email: string): Promise<void> {
  const code = await requestSignInCode(page, server, email);
  await page.getByLabel('6-digit code').fill(code);
}

export async function answerChoiceQuestions(page: Page, questionCount: number): Promise<void> {
  for (let index = 0; index < questionCount; index += 1) {
    await page.getByRole('radio').nth(1).click();
    await getButton(page, 'Continue').click();
  }
}

export async function openWeek(page: Page, weekNumber: number): Promise<void> {
  await getButton(page, new RegExp(`^Week ${weekNumber},`)).click();
}

export async function finishDay(page: Page, dayIndex: number): Promise<void> {
  await page.getByRole('tab', { name: `Day ${dayIndex}` }).click();
  for (const checkbox of await page.getByRole('checkbox').all()) {
    await checkbox.check();
  }
}

/** Starts on the Week screen. */
export async function writeReview(page: Page): Promise<void> {
  await getButton(page, 'Write review').click();
  for (const answer of REVIEW_ANSWERS) {
    await page.getByLabel('Your answer').fill(answer);
    await getButton(page, /^(Continue|Send review)$/).click();
  }
}

/** Delays the page's review of week 1 until another device has sent `answer` for each prompt. */
export async function sendReviewFromOtherDeviceFirst(
  page: Page,
  student: TestAccount,
  answer: string,
): Promise<void> {
  await page.route('**/reviews/1', async route => {
    await student.client.put('/reviews/1', { answers: [answer, answer, answer] });
    await route.continue();
  });
}

export async function openTool(page: Page, toolName: string): Promise<void> {
  await openTab(page, 'Practise');
  await getButton(page, new RegExp(`^${toolName},`)).click();
}
