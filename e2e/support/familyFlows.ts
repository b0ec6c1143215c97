import type { Page } from '@playwright/test';
import { seedParentLink, seedParentView } from '../../server/testing/seedFamily';
import type { TestAccount, TestServer } from '../../server/testing/testServer';
import { getButton, openTab } from './device';

/** Amina, in week 3 with a status and a session tomorrow, linked to her parent Layla. */
export function createFamily(
  server: TestServer,
): Record<'trainer' | 'student' | 'parent', TestAccount> {
  const trainer = server.createTrainer();
  const student = server.createStudent({ closedWeekCount: 2, dayIndex: 4, finishedDayCount: 3 });
  const parent = server.createParent();
  seedParentLink(server.dependencies, parent, student);
  seedParentView(server.dependencies, trainer, student, { sessionTimes: ['2027-01-09T10:00:00Z'] });
  return { trainer, student, parent };
}

/** Call it before the app opens. */
export async function setNotificationPermission(
  page: Page,
  permission: 'granted' | 'denied',
): Promise<void> {
  await page.addInitScript(value => {
    if (location.protocol === 'http:') {
      localStorage.setItem('permission:notifications', value);
    }
  }, permission);
}

/** Simulates the default of Android 14. The app reads it at its next permission check. */
export async function denyExactAlarms(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('permission:alarms', 'denied'));
}

export async function openInviteScreen(page: Page): Promise<void> {
  await openTab(page, 'Progress');
  await getButton(page, /^Invite a parent/).click();
}

/** Requires an empty inbox. */
export async function openNotificationSettings(page: Page): Promise<void> {
  await openTab(page, 'Progress');
  await getButton(page, /^Messages/).click();
  await getButton(page, 'Choose your reminders').click();
}

export async function enterInviteCode(page: Page, code: string): Promise<void> {
  await getButton(page, 'Add student').click();
  await page.getByLabel('Her invite code').fill(code);
  await getButton(page, 'Link to her').click();
}

export async function sendReminders(page: Page, reminderCount: number): Promise<void> {
  for (let index = 0; index < reminderCount; index += 1) {
    await getButton(page, 'Send reminder to Amina').click();
    await page.getByRole('radio').nth(index).click();
    await getButton(page, 'Send').click();
    await page.getByRole('radiogroup').waitFor({ state: 'detached' });
  }
}
