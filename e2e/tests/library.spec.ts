import type { Page } from '@playwright/test';
import { postSync } from '../../server/testing/syncClient';
import { getButton, getText, restartApp, waitForCachedQueries } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  getAyah,
  goToAyah,
  scrollToAyah,
  setWeekSurahs,
  waitForCachedSurahs,
} from '../support/libraryFlows';
import { openTool, openWeek } from '../support/studentFlows';

async function openQuranPractice(page: Page): Promise<void> {
  await openWeek(page, 1);
  await getButton(page, /^Read Al-Fatihah/).click();
}

test('steps from the translation of a pressed ayah to the next', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(server.createStudent());
  await openQuranPractice(page);

  await getAyah(page, 3).click();
  await getButton(page, 'Next ayah').click();

  await expect(getText(page, 'Sovereign of the Day of Recompense')).toBeVisible();
});

test('ticks the Quran practice from the reader', async ({ page, server, openApp }) => {
  await openApp(server.createStudent());
  await openQuranPractice(page);

  await getButton(page, 'I have read this').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('checkbox', { name: 'Read Al-Fatihah' })).toBeChecked();
});

test('reveals only the pressed ayah in memorize mode', async ({ page, server, openApp }) => {
  await openApp(server.createStudent());
  await openQuranPractice(page);

  await getButton(page, 'Hide the words to memorise').click();
  await getButton(page, 'Reveal ayah 2').click();

  await expect(getButton(page, /^Ayah \d:/)).toHaveAccessibleName(/^Ayah 2:/);
});

test('opens an unread surah offline in the changed language', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const student = server.createStudent();
  await openApp(student);
  await waitForCachedSurahs(page, 'en', 24);
  await student.client.patch('/me/settings', { translationLanguage: 'fr' });
  await restartApp(page);
  await waitForCachedSurahs(page, 'fr', 24);
  await waitForCachedQueries(page, 'path', 'content');

  await context.setOffline(true);
  await restartApp(page);
  await openQuranPractice(page);
  await getAyah(page, 4).click();

  await expect(getText(page, 'Maître du Jour de la rétribution')).toBeVisible();
});

test('lays out more of Al-Baqarah as it scrolls', async ({ page, server, openApp }) => {
  setWeekSurahs(server, [2]);
  await openApp(server.createStudent());
  await openTool(page, 'Quran');
  await getAyah(page, 1).waitFor();
  await expect(getAyah(page, 30)).toHaveCount(0);

  await scrollToAyah(page, 30);

  await expect(getAyah(page, 30)).toBeVisible();
});

test('scrolls to an ayah that is not laid out yet', async ({ page, server, openApp }) => {
  setWeekSurahs(server, [2]);
  await openApp(server.createStudent());
  await openTool(page, 'Quran');

  await goToAyah(page, '60');

  await expect(getAyah(page, 60)).toBeInViewport();
});

test('returns to the selected ayah after it is scrolled away', async ({
  page,
  server,
  openApp,
}) => {
  setWeekSurahs(server, [2]);
  await openApp(server.createStudent());
  await openTool(page, 'Quran');
  await getAyah(page, 2).click();
  await scrollToAyah(page, 30);

  await goToAyah(page, '2');

  await expect(getAyah(page, 2)).toBeInViewport();
});

test('syncs Memorized for a dua found by unvowelled Arabic', async ({ page, server, openApp }) => {
  const student = server.createStudent();
  await openApp(student);
  await openTool(page, 'Duas');

  await page.getByLabel('Search duas').fill('اعوذ');
  await getButton(page, /^When you are angry/).click();
  await page.getByRole('switch', { name: 'Memorized' }).click();

  await expect
    .poll(async () => (await postSync(student)).snapshot.duaStates)
    .toEqual([{ duaId: 'when-angry', memorizedOn: '2027-01-08', lastPractisedOn: null }]);
});

test('opens a past hadith from the archive', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ closedWeekCount: 1 }));
  await openTool(page, 'Hadith');

  await page.getByRole('radio', { name: 'Past weeks' }).click();
  await getButton(page, /Intention/).click();

  await expect(page.getByRole('heading', { name: 'Intention' })).toBeVisible();
});
