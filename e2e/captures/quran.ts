import type { Page } from '@playwright/test';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, getText, restartApp } from '../support/device';
import { test } from '../support/fixtures';
import { getAyah, goToAyah, setWeekSurahs, waitForCachedSurahs } from '../support/libraryFlows';
import { openTool } from '../support/studentFlows';

/** These have the tanween, hamza and superscript alef forms that the server converts. */
const TYPOGRAPHY_SURAHS = {
  1: 'Al-Fatihah',
  93: 'Ad-Duhaa',
  97: 'Al-Qadr',
  104: 'Al-Humazah',
  105: 'Al-Fil',
};

async function selectTextSize(page: Page, sizeName: string): Promise<void> {
  await getButton(page, 'Text size').click();
  await page.getByRole('radio', { name: sizeName, exact: true }).click();
  await getButton(page, 'Close').click();
}

test('quran reader', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ closedWeekCount: 2 }));
  await openTool(page, 'Quran');
  await getAyah(page, 5).waitFor();
  await captureScreen(page, 'quran');
  await getAyah(page, 3).click();
  await captureScreen(page, 'quran-translation');
  await getButton(page, 'Close translation').click();
  await getButton(page, 'Text size').click();
  await captureScreen(page, 'quran-text-size');
  await getButton(page, 'Close').click();
  await getButton(page, 'Choose a surah').click();
  await captureScreen(page, 'quran-surahs');
  await getButton(page, 'Close').click();
  await getButton(page, 'Hide the words to memorise').click();
  await getButton(page, 'Reveal ayah 1').click();
  await getButton(page, 'I have read this').click();
  await captureScreen(page, 'quran-memorize');
});

test('going to an ayah', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ closedWeekCount: 22 }));
  await openTool(page, 'Quran');
  await getAyah(page, 5).waitFor();
  await captureScreen(page, 'quran-long');
  await goToAyah(page, '20');
  await captureScreen(page, 'quran-ayah-number-invalid');
});

test('quran before the surah arrives', async ({ page, server, openApp }) => {
  await captureLoadStates(page, 'quran', /\/surahs\//, async () => {
    await openApp(server.createStudent());
    await openTool(page, 'Quran');
  });
});

test('quran in Urdu', async ({ page, server, openApp }) => {
  const student = server.createStudent();
  await openApp(student);
  await waitForCachedSurahs(page, 'en', 24);
  await student.client.patch('/me/settings', { translationLanguage: 'ur' });
  await page.route(/\/surahs\//, route => route.abort());
  await restartApp(page);
  await openTool(page, 'Quran');
  await getAyah(page, 2).click();
  await getText(page, 'The Urdu translation will download').waitFor();
  await captureScreen(page, 'quran-translation-pending');
  await page.unroute(/\/surahs\//);
  await restartApp(page);
  await openTool(page, 'Quran');
  await getAyah(page, 7).click();
  await getText(page, 'Maududi').waitFor();
  await captureScreen(page, 'quran-urdu');
});

for (const sizeName of ['Small', 'Largest']) {
  test(`short surahs at the size ${sizeName}`, async ({ page, server, openApp }) => {
    await openApp(server.createStudent({ closedWeekCount: 20 }));
    await openTool(page, 'Quran');
    await selectTextSize(page, sizeName);
    for (const [surahId, name] of Object.entries(TYPOGRAPHY_SURAHS)) {
      await getButton(page, 'Choose a surah').click();
      await page.getByRole('radio', { name }).click();
      await getAyah(page, 1).waitFor();
      await captureScreen(page, `quran-${surahId}-${sizeName.toLowerCase()}`);
    }
  });

  test(`ayah 2:255 at the size ${sizeName}`, async ({ page, server, openApp }) => {
    setWeekSurahs(server, [2]);
    await openApp(server.createStudent());
    await openTool(page, 'Quran');
    await selectTextSize(page, sizeName);
    await goToAyah(page, '255');
    await getAyah(page, 255).waitFor();
    await captureScreen(page, `quran-2-255-${sizeName.toLowerCase()}`);
  });
}
