import { MAX_MATERIAL_BYTES } from '@faseela/domain';
import contentDisposition from 'content-disposition';
import { describe, expect, it } from 'vitest';
import { seedMaterial } from '../../../testing/seedSessions';
import { createSessionFixture } from '../../../testing/sessionFixture';
import type { TestAccount } from '../../../testing/testServer';
import { enrollments } from '../../db/schema';
import type { Material } from './schemas';

const TUESDAY = '2027-01-05T17:00:00Z';
const PDF_CONTENT = '%PDF-1.4\nLesson notes';

function uploadMaterial(
  trainer: TestAccount,
  sessionId: string,
  fileName = 'Notes.pdf',
  content = PDF_CONTENT,
): Promise<Response> {
  const body = new FormData();
  body.append('fileName', fileName);
  body.append('file', new Blob([Buffer.from(content, 'latin1')]));
  return trainer.client.fetch(`/sessions/${sessionId}/materials`, { method: 'POST', body });
}

describe('POST /sessions/{sessionId}/materials', () => {
  it.each([
    ['Notes.PDF', 'application/pdf', PDF_CONTENT],
    ['Photo.jpg', 'image/jpeg', '\xff\xd8\xff\xe0\0\x10JFIF'],
    ['Recitation.m4a', 'audio/mp4', '\0\0\0\x18ftypmp42\0\0\0\0isommp42'],
    ['Plan.doc', 'application/msword', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0\0\0\0'],
    ['Notes.txt', 'text/plain', 'Read the surah twice.'],
    ['UTF-16.txt', 'text/plain', '\xff\xfeH\0i\0'],
  ])('stores %s as %s', async (fileName, contentType, content) => {
    const { addSession, listSessions, trainer } = await createSessionFixture();

    await uploadMaterial(trainer, addSession(TUESDAY).id, fileName, content);

    expect(await listSessions()).toMatchObject([{ materials: [{ fileName, contentType }] }]);
  });

  it.each([
    ['an executable named as a PDF', 415, 'Notes.pdf', 'MZ\x90\0'],
    ['binary content named as text', 415, 'Notes.txt', 'MZ\x90\0'],
    ['a video named as audio', 415, 'Lesson.m4a', '\0\0\0\x18ftypmp42hdlr\0\0\0\0\0\0\0\0vide'],
    ['an HTML page', 415, 'Notes.html', '<html></html>'],
    ['an empty file', 400, 'Notes.txt', ''],
    ['a blank fileName', 400, ' ', PDF_CONTENT],
    ['a file over 25 MB', 413, 'Notes.pdf', PDF_CONTENT.padEnd(MAX_MATERIAL_BYTES + 1)],
  ])(
    'answers %s with %i and keeps no file',
    async (_description, expectedStatus, fileName, content) => {
      const { addSession, dependencies, trainer } = await createSessionFixture();

      const response = await uploadMaterial(trainer, addSession(TUESDAY).id, fileName, content);

      expect(response.status).toBe(expectedStatus);
      expect(await dependencies.mediaStorage.listStorageKeys()).toEqual([]);
    },
  );

  it('removes separators and control characters from fileName', async () => {
    const { addSession, trainer } = await createSessionFixture();

    const response = await uploadMaterial(trainer, addSession(TUESDAY).id, 'Week 1/2\r\n.pdf');

    expect(await response.json()).toMatchObject({ fileName: 'Week 1_2.pdf' });
  });

  it('stores 10 of 12 concurrent uploads', async () => {
    const { addSession, dependencies, trainer } = await createSessionFixture();
    const session = addSession(TUESDAY);

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => uploadMaterial(trainer, session.id)),
    );

    expect(responses.filter(response => response.status === 409)).toHaveLength(2);
    expect(await dependencies.mediaStorage.listStorageKeys()).toHaveLength(10);
  });

  it('returns 404 to another trainer', async () => {
    const { addSession, createTrainer } = await createSessionFixture();

    expect((await uploadMaterial(createTrainer(), addSession(TUESDAY).id)).status).toBe(404);
  });
});

describe('GET /materials/{materialId}', () => {
  it('sends a file with an Arabic name as an attachment under that name', async () => {
    const { addSession, student, trainer } = await createSessionFixture();
    const upload = await uploadMaterial(trainer, addSession(TUESDAY).id, 'ورقة "1".pdf');
    const material = (await upload.json()) as Material;

    const response = await student.client.fetch(`/materials/${material.id}`);

    expect(
      contentDisposition.parse(response.headers.get('Content-Disposition') ?? ''),
    ).toMatchObject({
      type: 'attachment',
      parameters: { filename: 'ورقة "1".pdf' },
    });
  });

  it('sends the content after the session has ended', async () => {
    const { addSession, clock, dependencies, student } = await createSessionFixture();
    const material = await seedMaterial(
      dependencies,
      addSession(TUESDAY),
      'Notes.pdf',
      PDF_CONTENT,
    );
    clock.advanceTime({ days: 6 });

    const response = await student.client.fetch(`/materials/${material.id}`);

    expect(await response.text()).toBe(PDF_CONTENT);
  });

  it.each(['createStudent', 'createParent', 'createTrainer'] as const)(
    'returns 404 to an account from %s',
    async factoryName => {
      const fixture = await createSessionFixture();
      const material = await seedMaterial(fixture.dependencies, fixture.addSession(TUESDAY));

      const response = await fixture[factoryName]().client.get(`/materials/${material.id}`);

      expect(response.status).toBe(404);
    },
  );

  it('returns 404 to the trainer after the student is reassigned', async () => {
    const { addSession, dependencies, trainer } = await createSessionFixture();
    const material = await seedMaterial(dependencies, addSession(TUESDAY));

    dependencies.database.update(enrollments).set({ trainerId: null }).run();

    expect((await trainer.client.get(`/materials/${material.id}`)).status).toBe(404);
  });
});

describe('DELETE /materials/{materialId}', () => {
  it('deletes the row and the file', async () => {
    const { addSession, dependencies, listSessions, trainer } = await createSessionFixture();
    const material = await seedMaterial(dependencies, addSession(TUESDAY));

    await trainer.client.delete(`/materials/${material.id}`);

    expect(await listSessions()).toMatchObject([{ materials: [] }]);
    expect(await dependencies.mediaStorage.listStorageKeys()).toEqual([]);
  });

  it('returns 403 to the student', async () => {
    const { addSession, dependencies, student } = await createSessionFixture();
    const material = await seedMaterial(dependencies, addSession(TUESDAY));

    expect((await student.client.delete(`/materials/${material.id}`)).status).toBe(403);
  });
});
