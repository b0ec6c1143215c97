import type { Page } from '@playwright/test';
import { getButton, openTab } from './device';
import { selectRadio } from './formControls';

export async function openNextDraft(page: Page): Promise<void> {
  await openTab(page, 'Programme');
  await getButton(page, /Draft/).first().click();
}

export async function openPeople(page: Page): Promise<void> {
  await openTab(page, 'Programme');
  await selectRadio(page, 'People');
}
