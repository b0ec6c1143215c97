import type { Locator, Page } from '@playwright/test';
import { getButton, openTab } from './device';

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openNextDraft(page: Page): Promise<void> {
  await openTab(page, 'Programme');
  await getButton(page, /Draft/).first().click();
}

export async function openPeople(page: Page): Promise<void> {
  await openTab(page, 'Programme');
  await selectOption(page, 'People');
}
