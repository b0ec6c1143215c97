import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MAX_RECORDING_BYTES } from '@faseela/domain';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createAudioFile, uploadRecording } from '../../testing/recordingUpload';
import { createTestContext } from '../../testing/testContext';
import type { TestServer } from '../../testing/testServer';

const FORM_TYPE = 'multipart/form-data; boundary=b';
const FILE_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.wav"\r\n\r\n';
const FIELD_HEADER = '--b\r\nContent-Disposition: form-data; name="id"\r\n\r\n';
const POLL_OPTIONS = { timeout: 10_000 };

/** Starts an upload whose body the test writes. It is chunked unless `headers` has a length. */
function openUpload(context: TestServer, headers: Record<string, number> = {}): ClientRequest {
  const { token } = context.createStudent();
  const upload = request(`${context.baseUrl}/recordings`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': FORM_TYPE, ...headers },
  });
  // These requests never end, so each one closes with a socket error.
  upload.on('error', () => undefined);
  onTestFinished(() => void upload.destroy());
  return upload;
}

async function waitForStatus(upload: ClientRequest): Promise<number | undefined> {
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  return response.statusCode;
}

const listFiles = (context: TestServer): Promise<string[]> =>
  context.dependencies.mediaStorage.listStorageKeys();

describe('receiveUpload', () => {
  it.each([
    { sizeBytes: MAX_RECORDING_BYTES, status: 201, fileCount: 1 },
    { sizeBytes: MAX_RECORDING_BYTES + 1, status: 413, fileCount: 0 },
  ])('returns $status for a file of $sizeBytes bytes', async ({ sizeBytes, status, fileCount }) => {
    const context = await createTestContext();
    const file = Buffer.concat([createAudioFile()], sizeBytes);

    const response = await uploadRecording(context.createStudent(), { file });

    expect(response.status).toBe(status);
    expect(await listFiles(context)).toHaveLength(fileCount);
  });

  it('returns 413 before the body arrives when Content-Length exceeds the limit', async () => {
    const context = await createTestContext();
    const upload = openUpload(context, { 'Content-Length': 2 * MAX_RECORDING_BYTES });

    upload.flushHeaders();

    expect(await waitForStatus(upload)).toBe(413);
  });

  it.each([
    ['file', FILE_HEADER],
    ['text', FIELD_HEADER],
  ])('returns 413 before an oversized chunked %s part ends', async (_partType, partHeader) => {
    const context = await createTestContext();
    const upload = openUpload(context);

    upload.write(partHeader);
    upload.write(Buffer.alloc(MAX_RECORDING_BYTES + 100_000));

    expect(await waitForStatus(upload)).toBe(413);
    expect(await listFiles(context)).toEqual([]);
  });

  it('deletes the partial file when the client disconnects', async () => {
    const context = await createTestContext();
    const upload = openUpload(context);
    upload.write(FILE_HEADER);
    upload.write(createAudioFile());
    await expect.poll(() => listFiles(context), POLL_OPTIONS).toHaveLength(1);

    upload.destroy();

    await expect.poll(() => listFiles(context), POLL_OPTIONS).toEqual([]);
  });

  it.each([
    ['an empty body', FORM_TYPE, ''],
    ['a body without parts', FORM_TYPE, 'plain text'],
    ['a missing boundary', 'multipart/form-data', `${FILE_HEADER}abc\r\n--b--`],
    ['a truncated part header', FORM_TYPE, FILE_HEADER.slice(0, 30)],
    ['a truncated file part', FORM_TYPE, `${FILE_HEADER}abc`],
    ['a truncated part after the file', FORM_TYPE, `${FILE_HEADER}abc\r\n${FIELD_HEADER}1`],
    ['no file part', FORM_TYPE, `${FIELD_HEADER}1\r\n--b--`],
    ['two file parts', FORM_TYPE, `${FILE_HEADER}abc\r\n${FILE_HEADER}def\r\n--b--`],
  ])('returns 400 and keeps no file for %s', async (_description, contentType, body) => {
    const context = await createTestContext();
    const init = { method: 'POST', headers: { 'Content-Type': contentType }, body };

    const response = await context.createStudent().client.fetch('/recordings', init);

    expect(response.status).toBe(400);
    expect(await listFiles(context)).toEqual([]);
  });

  it('returns 415 for a JSON body', async () => {
    const student = (await createTestContext()).createStudent();

    expect((await student.client.post('/recordings', {})).status).toBe(415);
  });

  it('returns 507 when the disk is full', async () => {
    const context = await createTestContext();
    const diskError = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    context.dependencies.mediaStorage.saveFile = async source => {
      await pipeline(source, new Writable({ write: (_chunk, _encoding, done) => done(diskError) }));
      throw new Error('pipeline was expected to reject');
    };

    expect((await uploadRecording(context.createStudent())).status).toBe(507);
  });

  it('returns 500 when the media directory is missing', async () => {
    const context = await createTestContext();
    rmSync(context.dependencies.mediaStorage.getFilePath(''), { recursive: true });

    const response = await uploadRecording(context.createStudent(), { file: createAudioFile(60) });

    expect(response.status).toBe(500);
  });
});
