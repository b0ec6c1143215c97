import { expect, type Locator, type Page } from '@playwright/test';
import { weeks } from '../../server/src/db/schema';
import type { TestServer } from '../../server/testing/testServer';
import { getButton } from './device';

export function getAyah(page: Page, ayahNumber: number): Locator {
  return getButton(page, new RegExp(`^Ayah ${ayahNumber}:`));
}

export async function scrollToAyah(page: Page, ayahNumber: number): Promise<void> {
  await page.mouse.move(195, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    expect(await page.locator(`[aria-label^="Ayah ${ayahNumber}:"]`).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
}

export async function goToAyah(page: Page, ayahNumberText: string): Promise<void> {
  await getButton(page, 'Go to ayah').click();
  await page.getByLabel('Ayah number').fill(ayahNumberText);
  await getButton(page, 'Show ayah').click();
}

/** Gives every week `surahIds`. Call it before the app launches. */
export function setWeekSurahs(server: TestServer, surahIds: number[]): void {
  server.dependencies.database.update(weeks).set({ surahIds }).run();
}

export async function waitForCachedSurahs(
  page: Page,
  language: string,
  surahCount: number,
): Promise<void> {
  await page.waitForFunction(
    expected =>
      Object.keys(localStorage).filter(
        key =>
          key.includes(':cache:surah:') &&
          localStorage.getItem(key)?.includes(`"language":"${expected.language}"`),
      ).length === expected.surahCount,
    { language, surahCount },
  );
}
