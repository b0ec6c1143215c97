import type { Page } from '@playwright/test';
import { getButton } from './device';
import { selectRadio } from './formControls';

export async function openSettingsItem(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, name).click();
}

/** Starts and ends on a screen that has the Settings button. */
export async function chooseTranslation(page: Page, languageName: RegExp): Promise<void> {
  await openSettingsItem(page, /^Quran translation/);
  await selectRadio(page, languageName);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
}
