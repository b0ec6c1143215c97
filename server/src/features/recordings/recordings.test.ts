import { MAX_RECORDING_BYTES_PER_STUDENT } from '@faseela/domain';
import { describe, expect, it } from 'vitest';
import { uploadRecording } from '../../../testing/recordingUpload';
import { createTestContext } from '../../../testing/testContext';
import { recordings } from '../../db/schema';
import type { RecordingPage } from './schemas';

const id = '7b0c9a52-3f1e-4d6a-9c57-0e8f2a41b6d3';

describe('POST /recordings', () => {
  it('returns the recording, unshared', async () => {
    const student = (await createTestContext()).createStudent();

    expect(await uploadRecording(student, { id, surahId: 113, durationSec: 30 })).toEqual({
      status: 201,
      body: {
        id,
        surahId: 113,
        durationSec: 30,
        createdAt: '2027-01-04T08:00:00.000Z',
        isShared: false,
      },
    });
  });

  it('stores one file for concurrent uploads of one id', async () => {
    const { createStudent, dependencies } = await createTestContext();
    const student = createStudent();

    const responses = await Promise.all([1, 2, 3].map(() => uploadRecording(student, { id })));

    expect(responses.map(response => response.status)).toEqual([201, 201, 201]);
    expect(await dependencies.mediaStorage.listStorageKeys()).toHaveLength(1);
  });

  it("returns 400 for the id of another student's recording", async () => {
    const { createStudent } = await createTestContext();
    await uploadRecording(createStudent(), { id });

    expect((await uploadRecording(createStudent(), { id })).status).toBe(400);
  });

  it("clamps createdAt to the server's time", async () => {
    const student = (await createTestContext()).createStudent();

    const { body } = await uploadRecording(student, { createdAt: '2030-01-01T00:00:00Z' });

    expect(body.createdAt).toBe('2027-01-04T09:00:00.000Z');
  });

  it.each([
    ['id', 'recording-1'],
    ['surahId', 115],
    ['durationSec', 0],
    ['durationSec', 601],
    ['createdAt', 'yesterday'],
  ])('returns 400 naming %s when it is %s', async (fieldName, value) => {
    const student = (await createTestContext()).createStudent();

    expect(await uploadRecording(student, { [fieldName]: value })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(`${fieldName}:`) as string },
    });
  });

  it.each(['M4A ', 'mp42', 'isom'])('serves an MP4 file of brand "%s" as audio', async brand => {
    const student = (await createTestContext()).createStudent();
    const file = Buffer.concat([Buffer.from(`\0\0\0\x18ftyp${brand}`)], 2000);
    await uploadRecording(student, { id, file });

    const response = await student.client.fetch(`/recordings/${id}`);

    expect(response.headers.get('Content-Type')).toBe('audio/mp4');
  });

  it.each([
    ['soun', 201],
    ['vide', 415],
  ])('answers an MP4 file that has a "%s" track with %i', async (handlerType, expectedStatus) => {
    const student = (await createTestContext()).createStudent();
    const file = Buffer.from(`\0\0\0\x18ftypmp42hdlr\0\0\0\0\0\0\0\0${handlerType}`);

    expect((await uploadRecording(student, { file })).status).toBe(expectedStatus);
  });

  it.each(['', 'plain text', '%PDF-1.7'])('returns 415 and keeps no file for "%s"', async text => {
    const { createStudent, dependencies } = await createTestContext();

    const response = await uploadRecording(createStudent(), { file: Buffer.from(text) });

    expect(response.status).toBe(415);
    expect(await dependencies.mediaStorage.listStorageKeys()).toEqual([]);
  });

  it('returns 413 when the quota would be exceeded', async () => {
    const { createStudent, dependencies } = await createTestContext();
    const student = createStudent();
    await uploadRecording(student);
    const sizeBytes = MAX_RECORDING_BYTES_PER_STUDENT - 1;
    dependencies.database.update(recordings).set({ sizeBytes }).run();

    expect(await uploadRecording(student)).toMatchObject({
      status: 413,
      body: { code: 'recording_quota_exceeded' },
    });
  });

  it('returns 403 for a parent', async () => {
    const parent = (await createTestContext()).createParent();

    expect((await uploadRecording(parent)).status).toBe(403);
  });
});

describe('GET /recordings', () => {
  it("lists only the caller's recordings, newest first", async () => {
    const { createStudent } = await createTestContext();
    const student = createStudent();
    await uploadRecording(student, { surahId: 112, createdAt: '2027-01-02T08:00:00Z' });
    await uploadRecording(student, { surahId: 113, createdAt: '2027-01-03T08:00:00Z' });
    await uploadRecording(createStudent(), { surahId: 114 });

    const { body } = await student.client.get<RecordingPage>('/recordings');

    expect(body.recordings.map(recording => recording.surahId)).toEqual([113, 112]);
  });

  it('pages through recordings that have the same createdAt', async () => {
    const student = (await createTestContext()).createStudent();
    await Promise.all([1, 2, 3].map(surahId => uploadRecording(student, { surahId })));

    const { body: firstPage } = await student.client.get<RecordingPage>('/recordings?limit=2');
    const { body: lastPage } = await student.client.get<RecordingPage>(
      `/recordings?limit=2&cursor=${firstPage.nextCursor}`,
    );

    const listedRecordings = [...firstPage.recordings, ...lastPage.recordings];
    expect(listedRecordings.map(recording => recording.surahId).sort()).toEqual([1, 2, 3]);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('returns 400 for a malformed cursor', async () => {
    const student = (await createTestContext()).createStudent();

    expect((await student.client.get('/recordings?cursor=abc')).status).toBe(400);
  });
});

describe('GET /recordings/{recordingId}', () => {
  it.each(['createStudent', 'createParent', 'createTrainer'] as const)(
    'returns 404 for another account from %s',
    async factoryName => {
      const context = await createTestContext();
      await uploadRecording(context.createStudent(), { id });

      expect((await context[factoryName]().client.get(`/recordings/${id}`)).status).toBe(404);
    },
  );

  it('returns 401 without a token', async () => {
    const { createStudent, anonymousClient } = await createTestContext();
    await uploadRecording(createStudent(), { id });

    expect((await anonymousClient.get(`/recordings/${id}`)).status).toBe(401);
  });
});

describe('DELETE /recordings/{recordingId}', () => {
  it('removes the file and the record', async () => {
    const { createStudent, dependencies } = await createTestContext();
    const student = createStudent();
    await uploadRecording(student, { id });

    await student.client.delete(`/recordings/${id}`);

    expect((await student.client.get<RecordingPage>('/recordings')).body.recordings).toEqual([]);
    expect(await dependencies.mediaStorage.listStorageKeys()).toEqual([]);
  });

  it('discards an upload that finishes after the deletion', async () => {
    const { createStudent, dependencies } = await createTestContext();
    const student = createStudent();
    await student.client.delete(`/recordings/${id}`);

    expect((await uploadRecording(student, { id })).status).toBe(410);
    expect(await dependencies.mediaStorage.listStorageKeys()).toEqual([]);
  });

  it("returns 404 and keeps another student's recording", async () => {
    const { createStudent } = await createTestContext();
    const owner = createStudent();
    await uploadRecording(owner, { id });

    expect((await createStudent().client.delete(`/recordings/${id}`)).status).toBe(404);
    expect((await owner.client.fetch(`/recordings/${id}`)).status).toBe(200);
  });
});
