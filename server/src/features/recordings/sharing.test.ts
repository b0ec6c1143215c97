import { describe, expect, it } from 'vitest';
import { uploadRecording } from '../../../testing/recordingUpload';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount, TestServer } from '../../../testing/testServer';
import type { RecordingPage } from './schemas';

const id = '7b0c9a52-3f1e-4d6a-9c57-0e8f2a41b6d3';

interface SharingFixture {
  context: TestServer;
  trainer: TestAccount;
  student: TestAccount;
  listPath: string;
}

/** The student has two recordings and shares the one named `id`. */
async function createSharingFixture(): Promise<SharingFixture> {
  const context = await createTestContext();
  const trainer = context.createTrainer();
  const student = context.createStudent({ trainerId: trainer.id });
  await uploadRecording(student);
  await uploadRecording(student, { id });
  await student.client.put(`/recordings/${id}/share`);
  return { context, trainer, student, listPath: `/students/${student.id}/recordings` };
}

describe('recording shares', () => {
  it('lists only the shared recording for her trainer', async () => {
    const { trainer, listPath } = await createSharingFixture();

    const { body } = await trainer.client.get<RecordingPage>(listPath);

    expect(body.recordings).toMatchObject([{ id, isShared: true }]);
  });

  it('streams the shared recording to her trainer', async () => {
    const { trainer, listPath } = await createSharingFixture();

    const response = await trainer.client.fetch(`${listPath}/${id}`);

    expect((await response.arrayBuffer()).byteLength).toBe(8044);
  });

  it("keeps the owner's route closed to her trainer", async () => {
    const { trainer } = await createSharingFixture();

    expect((await trainer.client.get(`/recordings/${id}`)).status).toBe(404);
  });

  it('returns 404 to her trainer after she stops sharing', async () => {
    const { trainer, student, listPath } = await createSharingFixture();

    await student.client.delete(`/recordings/${id}/share`);

    expect((await trainer.client.get(`${listPath}/${id}`)).status).toBe(404);
  });

  it('returns 404 to an admin who is not her trainer', async () => {
    const { context, listPath } = await createSharingFixture();
    const admin = context.createTrainer({ isAdmin: true });

    expect((await admin.client.get(listPath)).status).toBe(404);
    expect((await admin.client.get(`${listPath}/${id}`)).status).toBe(404);
  });

  it("returns 404 when a student shares another student's recording", async () => {
    const { context } = await createSharingFixture();

    expect((await context.createStudent().client.put(`/recordings/${id}/share`)).status).toBe(404);
  });

  it('returns 403 when the student has no trainer', async () => {
    const student = (await createTestContext()).createStudent({ trainerId: null });
    await uploadRecording(student, { id });

    expect((await student.client.put(`/recordings/${id}/share`)).status).toBe(403);
  });
});
