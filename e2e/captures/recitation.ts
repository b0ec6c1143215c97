import type { Page } from '@playwright/test';
import { createAudioFile, uploadRecording } from '../../server/testing/recordingUpload';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, getText } from '../support/device';
import { test } from '../support/fixtures';
import {
  expectPlaybackProgress,
  openRecorder,
  openSurahList,
  recordAudio,
  waitForTimer,
} from '../support/recitationFlows';

const LONG_TRAINER_NAME = 'Ustadha Fatimah az-Zahra bint Abdullah';

/** Scrolls again after each change of viewport size that a capture makes. */
async function scrollToSharedRecordings(page: Page): Promise<void> {
  await page.getByRole('heading', { name: 'Shared recordings' }).evaluate(heading => {
    addEventListener('resize', () => heading.scrollIntoView());
  });
}

test('recording and saved recordings', async ({ page, context, server, openApp }) => {
  server.createTrainer({ displayName: LONG_TRAINER_NAME });
  const student = server.createStudent({ closedWeekCount: 6 });
  for (const createdAt of ['2027-01-07T18:12:00Z', '2026-12-28T12:40:00Z']) {
    await uploadRecording(student, { createdAt, durationSec: 42, file: createAudioFile(42) });
  }
  await context.grantPermissions(['microphone']);
  await openApp(student);
  await openSurahList(page);
  await captureScreen(page, 'recitation-surahs');
  await getButton(page, /^1 Al-Fatihah/).click();
  await captureScreen(page, 'recitation-ready');
  // With reduced motion the meter polls at the fake microphone's beep interval and looks flat.
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await getButton(page, 'Start recording').click();
  await waitForTimer(page, 12);
  await captureScreen(page, 'recitation-recording');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await getButton(page, 'Stop recording').click();
  await captureScreen(page, 'recitation-draft');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'recitation-discard');
  await getButton(page, 'Stay here').click();
  await context.setOffline(true);
  await getButton(page, 'Save take').click();
  await getButton(page, /^Hide the words/).click();
  await getButton(page, /^Play Today/).click();
  await expectPlaybackProgress(page);
  await captureScreen(page, 'recitation-playing-offline');
  await getButton(page, /^Options for 28 December/).click();
  await page.getByRole('switch').click();
  await getText(page, 'Take saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'recitation-options-offline');
  await context.setOffline(false);
  await page.getByRole('switch').click();
  await captureScreen(page, 'recitation-options');
  await getButton(page, 'Delete take').click();
  await captureScreen(page, 'recitation-delete');
});

test('microphone and upload failures', async ({ page, context, server, openApp }) => {
  await context.grantPermissions([]);
  await openApp(server.createStudent());
  await openRecorder(page);
  await captureScreen(page, 'recitation-empty');
  await getButton(page, 'Start recording').click();
  await getButton(page, 'Open settings').waitFor();
  await captureScreen(page, 'recitation-denied');

  await page.reload();
  await openRecorder(page);
  await recordAudio(page, 2);
  await page.route('**/recordings', route =>
    route.fulfill({
      status: 413,
      json: { code: 'recording_quota_exceeded', message: 'Simulated failure' },
    }),
  );
  await getButton(page, 'Save take').click();
  await getText(page, 'Not backed up yet').waitFor();
  await getText(page, 'Take saved').waitFor({ state: 'hidden' });
  await getButton(page, /^Options for/).click();
  await captureScreen(page, 'recitation-upload-failed');
});

test('recitation before data arrives', async ({ page, server, openApp }) => {
  await captureLoadStates(page, 'recitation', /\/(recordings|surahs)/, async () => {
    await openApp(server.createStudent());
    await openRecorder(page);
  });
});

test('recitation of a short surah', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ closedWeekCount: 4 }));
  await openSurahList(page);
  await getButton(page, /Al-Kawthar/).click();
  await captureScreen(page, 'recitation-short-surah');
});

test('shared recordings', async ({ page, context, server, openApp }) => {
  const trainer = server.createTrainer();
  const student = server.createStudent({ displayName: 'Amina' });
  for (const surahId of [1, 112, 113, 114]) {
    const { body } = await uploadRecording(student, {
      surahId,
      durationSec: 20,
      file: createAudioFile(20),
    });
    await student.client.put(`/recordings/${body.id}/share`);
  }
  await openApp(trainer);
  await getButton(page, /Amina/).click();
  await getButton(page, /^Play /)
    .first()
    .click();
  await expectPlaybackProgress(page);
  await scrollToSharedRecordings(page);
  await captureScreen(page, 'recitation-shared');
  await captureLoadStates(page, 'recitation-read-along', '**/surahs/*', () =>
    getButton(page, /^Read along/)
      .first()
      .click(),
  );
  await getButton(page, 'Try again').click();
  await getText(page, /^Ayah 1 of/).waitFor();
  await captureScreen(page, 'recitation-read-along');
  await getButton(page, 'Close').click();
  await context.setOffline(true);
  await getButton(page, /^Play /)
    .first()
    .click();
  await getText(page, /couldn’t play/).waitFor();
  await captureScreen(page, 'recitation-shared-offline');
});

test('shared recordings before data arrives, and empty', async ({ page, server, openApp }) => {
  const trainer = server.createTrainer();
  server.createStudent({ displayName: 'Amina' });
  await captureLoadStates(page, 'recitation-shared', '**/recordings', async () => {
    await openApp(trainer);
    await getButton(page, /Amina/).click();
    await scrollToSharedRecordings(page);
  });
  await getButton(page, 'Try again').click();
  await getText(page, /will appear here/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'recitation-shared-empty');
});
