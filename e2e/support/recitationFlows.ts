import { expect, type Page } from '@playwright/test';
import { getButton, openTab } from './device';

export async function openSurahList(page: Page): Promise<void> {
  await openTab(page, 'Practise');
  await getButton(page, /^Recitation/).click();
}

/** Opens the Recitation screen for Al-Fatihah, the surah of week 1. */
export async function openRecorder(page: Page): Promise<void> {
  await openSurahList(page);
  await getButton(page, /^1 Al-Fatihah/).click();
}

/** `minDurationSec` must be under a minute. */
export async function waitForTimer(page: Page, minDurationSec: number): Promise<void> {
  const readSeconds = async (): Promise<number> =>
    Number((await page.getByRole('timer').innerText()).slice(-2));
  await expect
    .poll(readSeconds, { intervals: [100], timeout: 60_000 })
    .toBeGreaterThanOrEqual(minDurationSec);
}

/** Records Chromium's fake microphone in real time, and leaves the recording unsaved. */
export async function recordAudio(page: Page, minDurationSec: number): Promise<void> {
  await page.context().grantPermissions(['microphone']);
  await getButton(page, 'Start recording').click();
  await waitForTimer(page, minDurationSec);
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Save take').waitFor();
}

/** Passes once the browser has decoded and played at least a second of audio. */
export async function expectPlaybackProgress(page: Page): Promise<void> {
  await expect(page.getByRole('slider', { name: 'Playback position' })).toHaveAttribute(
    'aria-valuetext',
    /^0:(?!00)/,
  );
}
