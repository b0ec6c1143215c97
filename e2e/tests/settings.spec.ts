import type { Page } from '@playwright/test';
import { postSync } from '../../server/testing/syncClient';
import type { TestAccount, TestServer } from '../../server/testing/testServer';
import { getButton, getText, waitForCachedQueries } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openSettingsItem } from '../support/settingsFlows';
import { openWeek, requestSignInCode, signInByEmail } from '../support/studentFlows';

const readDeviceStorage = (page: Page): Promise<string> =>
  page.evaluate(() => JSON.stringify(localStorage));

/** Goes offline, then queues a tick and writes a review draft. Starts and ends on the Path. */
async function createUnsyncedWork(page: Page): Promise<void> {
  await openWeek(page, 1);
  await waitForCachedQueries(page, 'path', 'content');
  await page.context().setOffline(true);
  await page.getByRole('checkbox').first().check();
  await getButton(page, 'Write review').click();
  await page.getByLabel('Your answer').fill('A private thought');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
}

async function switchAccount(page: Page, server: TestServer, account: TestAccount): Promise<void> {
  await openSettingsItem(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await page.context().setOffline(false);
  await signInByEmail(page, server, account.email);
  await getButton(page, /^Week 1,/).waitFor();
}

async function countCompletions(student: TestAccount): Promise<number> {
  return (await postSync(student)).snapshot.completedPracticeIds.length;
}

test.describe('two sisters on one phone', () => {
  test('the second sees nothing of the first', async ({ page, server, openApp }) => {
    await openApp(server.createStudent({ displayName: 'Amina', dayIndex: 7 }));
    await createUnsyncedWork(page);

    await switchAccount(page, server, server.createStudent({ displayName: 'Safiya', dayIndex: 7 }));

    await expect(page.getByText('Amina')).toHaveCount(0);
    await openWeek(page, 1);
    await expect(page.getByRole('checkbox').first()).not.toBeChecked();
    await getButton(page, 'Write review').click();
    await expect(page.getByLabel('Your answer')).toHaveValue('');
  });

  test('a queued action is sent only under the token of its own account', async ({
    page,
    server,
    openApp,
  }) => {
    const firstSister = server.createStudent({ dayIndex: 7 });
    const secondSister = server.createStudent({ displayName: 'Safiya' });
    await openApp(firstSister);
    await createUnsyncedWork(page);

    await switchAccount(page, server, secondSister);
    await switchAccount(page, server, firstSister);

    await expect.poll(() => countCompletions(firstSister)).toBe(1);
    expect(await countCompletions(secondSister)).toBe(0);
  });
});

test('deletion erases the account from both of its devices', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  const student = server.createStudent({ dayIndex: 7 });
  const secondPage = await openSecondDevice(server.signIn(student));
  await createUnsyncedWork(secondPage);
  await openApp(student);

  await openSettingsItem(page, 'Delete account');
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await getButton(page, 'Send me a code').waitFor();
  await secondPage.context().setOffline(false);

  await expect.poll(() => readDeviceStorage(page)).not.toContain(student.id);
  await expect.poll(() => readDeviceStorage(secondPage)).not.toContain(student.id);
});

test('the web page deletes an account with an e-mailed code', async ({ page, server }) => {
  const parent = server.createParent();
  await page.goto(`${server.baseUrl}/delete-account`);

  await page.getByLabel('6-digit code').fill(await requestSignInCode(page, server, parent.email));
  await getButton(page, 'Delete my account').click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  expect((await parent.client.get('/me')).body.code).toBe('account_deleted');
});

test('"Talk to someone else" e-mails the safeguarding address', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(server.createStudent());
  await openSettingsItem(page, /^Talk to someone else/);

  await page.getByLabel('Your message').fill('Something worried me today.');
  await getButton(page, 'Send message').click();

  await expect(getText(page, 'Your message is sent')).toBeVisible();
  expect(server.sentMail).toMatchObject([
    {
      to: 'safeguarding@example.com',
      text: expect.stringContaining('Something worried me today.'),
    },
  ]);
});

test('saves the name and the translation language to the account', async ({
  page,
  server,
  openApp,
}) => {
  const student = server.createStudent();
  await openApp(student);

  await openSettingsItem(page, 'Change your name');
  await page.getByRole('textbox').fill(' Amina  Noor ');
  await getButton(page, 'Save').click();
  await getButton(page, /^Quran translation/).click();
  await page.getByRole('radio', { name: 'Urdu' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Quran translation.*Urdu/)).toBeVisible();
  expect((await student.client.get('/me')).body).toMatchObject({
    displayName: 'Amina Noor',
    translationLanguage: 'ur',
  });
});
