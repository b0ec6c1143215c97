import type { Locator, Page } from '@playwright/test';

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function selectRadio(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function selectCheckboxes(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
}
