import type { Recording, RecordingPage } from '../../server/src/features/recordings/schemas';
import { createAudioFile, uploadRecording } from '../../server/testing/recordingUpload';
import { seedParentLink } from '../../server/testing/seedFamily';
import type { TestAccount } from '../../server/testing/testServer';
import {
  getButton,
  getText,
  recordDeviceEffects,
  restartApp,
  waitForCachedQueries,
} from '../support/device';
import { expect, test } from '../support/fixtures';
import { expectPlaybackProgress, openRecorder, recordAudio } from '../support/recitationFlows';

async function listRecordings(student: TestAccount): Promise<Recording[]> {
  return (await student.client.get<RecordingPage>('/recordings')).body.recordings;
}

test('acceptance 6: a 30 s offline recording uploads, plays back and is denied to a parent', async ({
  page,
  context,
  server,
  openApp,
  openSecondDevice,
}) => {
  const student = server.createStudent();
  const parent = server.createParent();
  seedParentLink(server.dependencies, parent, student);
  await openApp(student);
  await openRecorder(page);
  await waitForCachedQueries(page, 'path', 'content');
  await context.setOffline(true);

  await recordAudio(page, 30);
  await getButton(page, 'Save take').click();
  await restartApp(page);
  await openRecorder(page);
  await expect(getText(page, /0:3\d · Uploads when online/)).toBeVisible();
  await context.setOffline(false);
  await expect(getText(page, /0:3\d · Backed up/)).toBeVisible();

  const recordings = await listRecordings(student);
  expect(recordings).toHaveLength(1);
  const recordingPath = `/recordings/${recordings[0]?.id}`;
  const audioBytes = Buffer.from(await (await student.client.fetch(recordingPath)).arrayBuffer());
  const decodedAudio = await page.evaluate(async base64 => {
    const { buffer } = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
    const audio = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(buffer);
    const hasSound = audio.getChannelData(0).some(sample => sample > 0.05);
    return { durationSec: audio.duration, hasSound };
  }, audioBytes.toString('base64'));
  expect(decodedAudio.durationSec).toBeGreaterThan(25);
  expect(decodedAudio.hasSound).toBe(true);

  const secondPage = await openSecondDevice(server.signIn(student));
  await openRecorder(secondPage);
  await getButton(secondPage, /^Play Today/).click();
  await expectPlaybackProgress(secondPage);
  expect((await parent.client.get(recordingPath)).status).toBe(404);
});

test('sends a deletion that was made offline', async ({ page, context, server, openApp }) => {
  const student = server.createStudent();
  await uploadRecording(student);
  await openApp(student);
  await openRecorder(page);
  await getButton(page, /^Options for/).click();
  await context.setOffline(true);

  await getButton(page, 'Delete take').click();
  await getButton(page, 'Yes, delete it').click();
  await expect(getText(page, 'No takes yet')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => server.dependencies.mediaStorage.listStorageKeys()).toEqual([]);
});

test('plays a shared recording for her trainer', async ({
  page,
  server,
  openApp,
  openSecondDevice,
}) => {
  const trainer = server.createTrainer();
  const student = server.createStudent({ displayName: 'Amina', trainerId: trainer.id });
  await uploadRecording(student, { durationSec: 20, file: createAudioFile(20) });
  await openApp(student);
  await openRecorder(page);

  await getButton(page, /^Options for/).click();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  const trainerPage = await openSecondDevice(trainer);
  await getButton(trainerPage, /Amina/).click();
  await getButton(trainerPage, 'Play Al-Fatihah').click();

  await expectPlaybackProgress(trainerPage);
});

test('seeks to the pressed position', async ({ page, server, openApp }) => {
  const student = server.createStudent();
  await uploadRecording(student, { durationSec: 250, file: createAudioFile(250) });
  await openApp(student);
  await openRecorder(page);
  await getButton(page, /^Play /).click();
  await expectPlaybackProgress(page);

  await page.getByRole('slider').click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^2:\d\d of 4:10/);
});

test('links to the system settings when the microphone is denied', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const deviceEffects = recordDeviceEffects(page);
  await context.grantPermissions([]);
  await openApp(server.createStudent());
  await openRecorder(page);

  await getButton(page, 'Start recording').click();
  await getButton(page, 'Open settings').click();

  await expect.poll(() => deviceEffects).toContain('open system settings');
});
