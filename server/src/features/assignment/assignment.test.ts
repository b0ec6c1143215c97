import { isNotNull, isNull } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import type { ApiResponse } from '../../../testing/apiClient';
import { seedSession } from '../../../testing/seedSessions';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount, TestServer } from '../../../testing/testServer';
import { notifications, recordings, sessions } from '../../db/schema';
import { approveTrainer } from '../account/trainerAccounts';
import type { StudentDetail } from '../students/schemas';

interface AssignmentFixture extends TestServer {
  oldTrainer: TestAccount;
  newTrainer: TestAccount;
  student: TestAccount;
  assignTrainer: (trainerId: string) => Promise<ApiResponse>;
}

async function createAssignmentFixture(): Promise<AssignmentFixture> {
  const context = await createTestContext();
  const oldTrainer = context.createTrainer();
  const student = context.createStudent();
  const admin = context.createTrainer({ isAdmin: true });
  return {
    ...context,
    oldTrainer,
    student,
    newTrainer: context.createTrainer({ displayName: 'Ustadha Halima' }),
    assignTrainer: trainerId =>
      admin.client.put(`/admin/students/${student.id}/trainer`, { trainerId }),
  };
}

describe('PUT /admin/students/{studentId}/trainer', () => {
  it('moves access from the old trainer to the new trainer', async () => {
    const { oldTrainer, newTrainer, student, assignTrainer } = await createAssignmentFixture();

    await assignTrainer(newTrainer.id);

    expect((await oldTrainer.client.get(`/students/${student.id}`)).status).toBe(404);
    expect((await newTrainer.client.get(`/students/${student.id}`)).status).toBe(200);
  });

  it('cancels future sessions and keeps past sessions', async () => {
    const { oldTrainer, newTrainer, student, assignTrainer, dependencies } =
      await createAssignmentFixture();
    seedSession(dependencies, { trainer: oldTrainer, student, startsAt: '2027-01-03T17:00:00Z' });
    seedSession(dependencies, { trainer: oldTrainer, student, startsAt: '2027-01-05T17:00:00Z' });

    await assignTrainer(newTrainer.id);

    expect(
      dependencies.database.select().from(sessions).where(isNull(sessions.cancelledAt)).all(),
    ).toMatchObject([{ startsAt: new Date('2027-01-03T17:00:00Z') }]);
  });

  it('ends every recording share', async () => {
    const { newTrainer, student, assignTrainer, dependencies, clock } =
      await createAssignmentFixture();
    const { database } = dependencies;
    database
      .insert(recordings)
      .values({
        id: 'recording-1',
        studentId: student.id,
        surahId: 1,
        storageKey: 'key-1',
        contentType: 'audio/mp4',
        sizeBytes: 1000,
        durationSec: 30,
        createdAt: clock.now(),
        sharedAt: clock.now(),
      })
      .run();

    await assignTrainer(newTrainer.id);

    expect(await database.$count(recordings, isNotNull(recordings.sharedAt))).toBe(0);
  });

  it('deletes the note of the old trainer', async () => {
    const { oldTrainer, newTrainer, student, assignTrainer } = await createAssignmentFixture();
    await oldTrainer.client.put(`/students/${student.id}/note`, {
      status: 'steady',
      note: 'Private',
    });

    await assignTrainer(newTrainer.id);

    const { body } = await newTrainer.client.get<StudentDetail>(`/students/${student.id}`);
    expect(body.trainerNote).toBeNull();
  });

  it('notifies the student and the trainer once when the request is repeated', async () => {
    const { newTrainer, student, assignTrainer, dependencies } = await createAssignmentFixture();

    await assignTrainer(newTrainer.id);
    await assignTrainer(newTrainer.id);

    expect(dependencies.database.select().from(notifications).all()).toMatchObject([
      {
        userId: student.id,
        senderId: newTrainer.id,
        content: { type: 'trainer_changed', trainerName: 'Ustadha Halima' },
      },
      { userId: newTrainer.id, senderId: student.id, content: { type: 'student_assigned' } },
    ]);
  });

  it('returns 404 when trainerId is a parent', async () => {
    const { assignTrainer, createParent } = await createAssignmentFixture();

    expect((await assignTrainer(createParent().id)).status).toBe(404);
  });

  it('returns 404 when the trainer has not signed in', async () => {
    const { assignTrainer, dependencies } = await createAssignmentFixture();

    expect((await assignTrainer(approveTrainer(dependencies, 'new@example.com').id)).status).toBe(
      404,
    );
  });
});
