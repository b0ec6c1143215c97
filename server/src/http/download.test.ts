import { describe, expect, it } from 'vitest';
import { createAudioFile, uploadRecording } from '../../testing/recordingUpload';
import { createTestContext } from '../../testing/testContext';

/** Stores a file of 8,044 bytes and requests it with `headers`. */
async function downloadFile(headers: Record<string, string> = {}): Promise<Response> {
  const student = (await createTestContext()).createStudent();
  const { body } = await uploadRecording(student);
  return student.client.fetch(`/recordings/${body.id}`, { headers });
}

describe('sendStoredFile', () => {
  it('sends the stored bytes', async () => {
    const response = await downloadFile();

    expect(Buffer.from(await response.arrayBuffer())).toEqual(createAudioFile());
  });

  it('declares the type and Range support, and forbids caching', async () => {
    const response = await downloadFile();

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'accept-ranges': 'bytes',
      'cache-control': 'no-store',
      'content-length': '8044',
      'content-type': 'audio/wav',
    });
  });

  it.each([
    ['bytes=0-1', 206, 'bytes 0-1/8044', 2],
    ['bytes=8000-', 206, 'bytes 8000-8043/8044', 44],
    ['bytes=-4', 206, 'bytes 8040-8043/8044', 4],
    ['bytes=8044-', 416, 'bytes */8044', 0],
  ])('answers Range %s with %i', async (range, status, contentRange, byteCount) => {
    const response = await downloadFile({ Range: range });

    expect(response.status).toBe(status);
    expect(response.headers.get('Content-Range')).toBe(contentRange);
    expect((await response.arrayBuffer()).byteLength).toBe(byteCount);
  });

  it('returns 404 when the file is missing from the storage', async () => {
    const { createStudent, dependencies } = await createTestContext();
    const student = createStudent();
    const { body } = await uploadRecording(student);
    await dependencies.mediaStorage.deleteFiles(await dependencies.mediaStorage.listStorageKeys());

    expect((await student.client.get(`/recordings/${body.id}`)).status).toBe(404);
  });
});
