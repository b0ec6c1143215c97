import type { Page } from '@playwright/test';
import { getButton } from './device';

export async function openSettingsItem(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, name).click();
}
