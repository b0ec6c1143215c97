import { act, screen } from '@testing-library/react-native';
import type { Services } from '../../src/services/types';
import { createFakeAudioRecorder } from '../support/fakeAudioRecorder';
import { createFakeRecordingFiles } from '../support/fakeRecordingFiles';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import {
  createContent,
  createPractice,
  createStudentHandlers,
  createUser,
} from '../support/fixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

function createServices(overrides: Partial<Services> = {}): FakeServices {
  const practices = [
    createPractice({ id: 1, type: 'recite', refId: '1' }),
    createPractice({ id: 2 }),
  ];
  const weeks = [{ number: 1, title: 'Week title', introduction: '', surahIds: [1], practices }];
  return { ...createFakeServices(createStudentHandlers(createContent({ weeks }))), ...overrides };
}

async function openRecitationScreen(services: Services): Promise<void> {
  await renderApp(services, createUser());
  await pressControl('button', 'Continue');
  await pressControl('button', /^Practice 1/);
}

async function startRecording(services: Services, durationMs: number): Promise<void> {
  await openRecitationScreen(services);
  await pressControl('button', 'Start recording');
  await advanceTime(durationMs);
}

describe('RecitationScreen', () => {
  it('ticks the source practice when a recording is saved', async () => {
    await startRecording(createServices(), 3000);

    await pressControl('button', 'Stop recording');
    await pressControl('button', 'Save take');
    await pressControl('button', 'Back');

    expect(screen.getByRole('checkbox', { name: 'Practice 1' })).toBeChecked();
  });

  it('stops at 10 minutes and keeps the recording', async () => {
    await startRecording(createServices(), 605_000);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:00 of 10:00' });
  });

  it('keeps the recording when the system pauses the recorder', async () => {
    const audioRecorder = createFakeAudioRecorder({ interruptAfterMs: 5000 });

    await startRecording(createServices({ audioRecorder }), 8000);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:00 of 0:05' });
  });

  it('keeps the recording when the app enters the background', async () => {
    const services = createServices();
    const watchForeground = jest.spyOn(services.device, 'watchForeground');
    await startRecording(services, 3000);

    act(() => watchForeground.mock.calls.forEach(([listener]) => listener(false)));

    expect(await screen.findByText(/^Recording was interrupted/)).toBeOnTheScreen();
  });

  it('releases the playback of a draft that is deleted', async () => {
    const playback = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(), release: jest.fn() };
    const audioPlayer = { openPlayback: () => Promise.resolve(playback) };
    await startRecording(createServices({ audioPlayer }), 3000);
    await pressControl('button', 'Stop recording');
    await pressControl('button', 'Play your new take');

    await pressControl('button', 'Delete');
    await pressControl('button', 'Yes, delete it');

    expect(playback.release).toHaveBeenCalledTimes(1);
  });

  it('restores a draft after an unmount without confirmation', async () => {
    const services = createServices();
    await startRecording(services, 3000);
    await pressControl('button', 'Stop recording');
    screen.unmount();
    await advanceTime(1000);

    await openRecitationScreen(services);

    expect(screen.getByRole('button', { name: 'Save take' })).toBeOnTheScreen();
  });

  it('rejects a 28-byte file', async () => {
    const recordingFiles = createFakeRecordingFiles({ sizeBytes: 28 });
    await startRecording(createServices({ recordingFiles }), 3000);

    await pressControl('button', 'Stop recording');

    expect(await screen.findByText('That didn’t record')).toBeOnTheScreen();
  });

  it.each([
    ['an active recording', []],
    ['a draft', ['Stop recording']],
  ])('leaves no file when %s is discarded', async (_description, buttonNames) => {
    const fileUris = new Set<string>();
    const recordingFiles = createFakeRecordingFiles({ fileUris });
    const storeFile = jest.spyOn(recordingFiles, 'storeFile');
    await startRecording(createServices({ recordingFiles }), 3000);

    for (const buttonName of [...buttonNames, 'Back', 'Discard take']) {
      await pressControl('button', buttonName);
    }
    await advanceTime(1000);

    expect(storeFile).toHaveBeenCalledTimes(1);
    expect(fileUris.size).toBe(0);
  });

  it.each([
    ['an active recording', []],
    ['a draft', ['Stop recording']],
  ])('restores %s after an expired sign-in', async (_description, buttonNames) => {
    const services = createServices();
    const watchConnection = jest.spyOn(services.network, 'watchConnection');
    await startRecording(services, 3000);
    for (const buttonName of buttonNames) {
      await pressControl('button', buttonName);
    }
    services.api.handlers['GET /recordings'] = () => ({
      status: 401,
      data: { code: 'unauthorized' },
    });
    act(() =>
      [false, true].forEach(isConnected => watchConnection.mock.lastCall?.[0](isConnected)),
    );
    await screen.findByText('Please sign in again.');
    delete services.api.handlers['GET /recordings'];
    screen.unmount();

    await openRecitationScreen(services);

    expect(screen.getByRole('button', { name: 'Save take' })).toBeOnTheScreen();
  });

  it.each([
    [0, 'another phone deleted', { status: 410, data: { code: 'recording_deleted' } }],
    [1, 'a restored server lacks', { status: 201 }],
  ])('keeps %i files of a recording that %s', async (expectedCount, _description, response) => {
    const fileUris = new Set<string>();
    const services = createServices({ recordingFiles: createFakeRecordingFiles({ fileUris }) });
    const handleUpload = jest.fn(() => response).mockReturnValueOnce({ status: 201 });
    services.api.handlers['POST /recordings'] = handleUpload;
    services.api.handlers['GET /recordings'] = () => ({
      data: { recordings: [], nextCursor: null },
    });
    await startRecording(services, 3000);
    await pressControl('button', 'Stop recording');
    await pressControl('button', 'Save take');

    await pressControl('button', 'Back');
    await pressControl('button', /^Practice 1/);

    expect(handleUpload).toHaveBeenCalledTimes(2);
    expect(fileUris.size).toBe(expectedCount);
  });

  it('streams a recording from the second page with the bearer token', async () => {
    const services = createServices();
    const recording = { id: 'a', surahId: 1, durationSec: 30, createdAt: '2027-01-08T07:12:00Z' };
    services.api.handlers['GET /recordings'] = ({ config }) => ({
      data: config.url?.endsWith('cursor=next')
        ? { recordings: [recording], nextCursor: null }
        : { recordings: [], nextCursor: 'next' },
    });
    await openRecitationScreen(services);

    await pressControl('button', 'Play Today, 7:12 am');

    expect(services.audioPlayer.openPlayback).toHaveBeenCalledWith(
      { uri: 'http://localhost/recordings/a', headers: { Authorization: 'Bearer token-user-1' } },
      expect.any(Function),
    );
  });
});
