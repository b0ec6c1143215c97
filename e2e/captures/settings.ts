import type { Locator, Page } from '@playwright/test';
import { captureScreen } from '../support/capture';
import { getButton, getText } from '../support/device';
import { test } from '../support/fixtures';
import { selectRadio } from '../support/formControls';
import { openSettingsItem } from '../support/settingsFlows';
import { openWeek, requestSignInCode } from '../support/studentFlows';

const LONG_NAME = 'Fatimah az-Zahra bint Abdulrahman Qasimi';
const LONG_EMAIL = 'fatimah.az.zahra.bint.abdulrahim@school.example.com';

async function captureAt(locator: Locator, name: string): Promise<void> {
  await locator.scrollIntoViewIfNeeded();
  await captureScreen(locator.page(), name);
}

async function captureAfterPress(page: Page, button: string | RegExp, name: string): Promise<void> {
  await getButton(page, button).click();
  await captureScreen(page, name);
}

test('student settings', async ({ page, context, server, openApp }) => {
  await openApp(server.createStudent({ email: 'amina@example.com' }));
  await captureAfterPress(page, 'Settings', 'settings');
  await captureAfterPress(page, /^Quran translation/, 'settings-translation');
  await getButton(page, 'Close').click();
  await captureAt(getText(page, /^Faseela \d/), 'settings-end');
  await captureAfterPress(page, 'Sign out', 'settings-sign-out');
  await getButton(page, 'Stay signed in').click();
  await getButton(page, 'Back').click();
  await openWeek(page, 1);
  await context.setOffline(true);
  await page.getByRole('checkbox').first().check();
  await getButton(page, 'Back').click();
  await openSettingsItem(page, 'Sign out');
  await captureAt(getButton(page, 'Sign out anyway'), 'settings-sign-out-unsynced');
});

test('parent settings', async ({ page, server, openApp }) => {
  await openApp(server.createParent({ email: 'layla@example.com' }));
  await captureAfterPress(page, 'Settings', 'settings-parent');
  await captureAfterPress(page, 'Delete account', 'deletion-parent');
});

test('trainer settings', async ({ page, server, openApp }) => {
  await openApp(server.createTrainer({ email: 'maryam@example.com', isAdmin: true }));
  await captureAfterPress(page, 'Settings', 'settings-trainer');
  await captureAfterPress(page, 'Delete account', 'deletion-trainer');
});

test('long name', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ displayName: LONG_NAME, email: LONG_EMAIL }));
  await captureAfterPress(page, 'Settings', 'settings-long-name');
  await captureAfterPress(page, 'Change your name', 'settings-name');
});

test('last admin', async ({ page, server, openApp }) => {
  await openApp(server.createTrainer({ displayName: '', email: LONG_EMAIL, isAdmin: true }));
  await openSettingsItem(page, 'Delete account');
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await captureAt(page.getByRole('alert'), 'deletion-last-admin');
});

test('new account settings', async ({ page, server, openApp }) => {
  await openApp(server.createUser({ email: 'yusra@example.com' }));
  await captureAfterPress(page, 'Settings', 'settings-new-account');
  await captureAfterPress(page, 'Credits', 'credits');
  await captureAt(getText(page, 'Sunan Ibn Majah'), 'credits-sources');
});

test('who sees what', async ({ page, openApp }) => {
  await openApp();
  await captureAfterPress(page, 'How we keep things private', 'privacy-student');
  await selectRadio(page, 'Parent');
  await captureScreen(page, 'privacy-parent');
  await selectRadio(page, 'Trainer');
  await captureAt(getButton(page, 'Read the full privacy notice'), 'privacy-trainer-end');
});

test('safeguarding and deletion', async ({ page, context, server, openApp }) => {
  await openApp(server.createStudent());
  await openSettingsItem(page, /^Talk to someone else/);
  await captureScreen(page, 'safeguarding');
  await captureAfterPress(page, 'Send message', 'safeguarding-empty');
  await page.getByLabel('Your message').fill('Something is on my mind. '.repeat(80));
  await context.setOffline(true);
  await captureAfterPress(page, 'Send message', 'safeguarding-offline');
  await context.setOffline(false);
  await getButton(page, 'Send message').click();
  await captureAt(getText(page, 'Your message is sent'), 'safeguarding-sent');
  await getButton(page, 'Done').click();
  await captureAfterPress(page, 'Delete account', 'deletion');
});

test('recovery after a crash', async ({ page, server, openApp }) => {
  // An unknown role has no navigator, so rendering throws.
  await page.route('**/me', route => route.fulfill({ json: { role: 'unknown' } }));
  await openApp(server.createStudent());
  await captureAt(getText(page, 'Something went wrong'), 'recovery');
});

test('recovery after a failed launch', async ({ page, openApp }) => {
  await page.addInitScript(() => {
    Storage.prototype.removeItem = () => {
      throw new Error('Simulated storage failure');
    };
  });
  await openApp();
  await captureAt(getText(page, 'Faseela couldn’t open'), 'recovery-launch');
});

test('public pages', async ({ page, server }) => {
  server.createParent({ email: LONG_EMAIL });
  await page.goto(`${server.baseUrl}/privacy`);
  await captureScreen(page, 'page-privacy');
  await page.getByRole('link', { name: 'Delete an account' }).click();
  await captureScreen(page, 'page-deletion');
  const code = await requestSignInCode(page, server, LONG_EMAIL);
  await page.getByLabel('6-digit code').fill('123');
  await captureAfterPress(page, 'Delete my account', 'page-deletion-code');
  await page.getByLabel('6-digit code').fill(code);
  await captureAfterPress(page, 'Delete my account', 'page-deletion-done');
});
