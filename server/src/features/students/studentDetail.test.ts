import { describe, expect, it } from 'vitest';
import { seedSession } from '../../../testing/seedSessions';
import { CHECK_IN_ANSWERS, REVIEW_ANSWERS } from '../../../testing/seedStudent';
import { postSync } from '../../../testing/syncClient';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount, TestServer } from '../../../testing/testServer';
import type { StudentDetail, StudentPage } from './schemas';

const NOTE = { status: 'steady', note: 'Shy about reciting aloud.' };

interface DetailFixture extends TestServer {
  trainer: TestAccount;
  student: TestAccount;
  studentPath: string;
}

async function createDetailFixture(): Promise<DetailFixture> {
  const context = await createTestContext();
  const trainer = context.createTrainer();
  const student = context.createStudent({ closedWeekCount: 1, dayIndex: 2, finishedDayCount: 2 });
  return { ...context, trainer, student, studentPath: `/students/${student.id}` };
}

describe('GET /students/{studentId}', () => {
  it('returns the check-in, reviews and progress, and no completions, logs or counts', async () => {
    const { trainer, student, studentPath, dependencies } = await createDetailFixture();
    seedSession(dependencies, { trainer, student, startsAt: '2027-01-05T17:00:00Z' });

    expect((await trainer.client.get(studentPath)).body).toEqual({
      id: student.id,
      displayName: 'Amina',
      startDate: '2026-12-27',
      currentWeek: 2,
      daysFinished: 2,
      overallPercent: expect.closeTo(5.357) as number,
      streak: 9,
      nextSessionAt: '2027-01-05T17:00:00.000Z',
      checkInAnswers: CHECK_IN_ANSWERS,
      reviews: [
        {
          weekNumber: 1,
          answers: REVIEW_ANSWERS,
          submittedAt: '2027-01-03T09:00:00.000Z',
          isRead: false,
        },
      ],
      trainerNote: null,
    });
  });
});

describe.each([
  ['get', '', undefined],
  ['put', '/note', NOTE],
  ['put', '/reviews/1/read', undefined],
] as const)('access to %s /students/{studentId}%s', (method, pathSuffix, body) => {
  it.each<[string, number, (fixture: DetailFixture) => TestAccount]>([
    ['another trainer', 404, fixture => fixture.createTrainer()],
    ['an admin who is not her trainer', 404, fixture => fixture.createTrainer({ isAdmin: true })],
    ['a parent', 403, fixture => fixture.createParent()],
    ['the student', 403, fixture => fixture.student],
  ])('refuses %s with %i', async (_description, expectedStatus, getAccount) => {
    const fixture = await createDetailFixture();

    const response = await getAccount(fixture).client[method](
      `${fixture.studentPath}${pathSuffix}`,
      body,
    );

    expect(response.status).toBe(expectedStatus);
  });
});

describe('PUT /students/{studentId}/note', () => {
  it('replaces the previous note', async () => {
    const { trainer, studentPath } = await createDetailFixture();
    await trainer.client.put(`${studentPath}/note`, NOTE);

    const response = await trainer.client.put<StudentDetail>(`${studentPath}/note`, {
      status: 'thriving',
      note: ' Confident now. ',
    });

    expect(response.body.trainerNote).toEqual({
      status: 'thriving',
      note: 'Confident now.',
      updatedAt: '2027-01-04T09:00:00.000Z',
    });
  });

  it.each([
    [200, 200],
    [201, 400],
  ])('answers a note of %i characters with %i', async (characterCount, expectedStatus) => {
    const { trainer, studentPath } = await createDetailFixture();

    const response = await trainer.client.put(`${studentPath}/note`, {
      ...NOTE,
      note: '🌙'.repeat(characterCount),
    });

    expect(response.status).toBe(expectedStatus);
  });

  it('keeps the free text out of the responses to the student', async () => {
    const { trainer, student, studentPath } = await createDetailFixture();
    await trainer.client.put(`${studentPath}/note`, NOTE);

    const responses = await Promise.all([
      postSync(student),
      ...['/me', '/path', '/reviews'].map(path => student.client.get(path)),
    ]);

    expect(JSON.stringify(responses)).not.toContain(NOTE.note);
  });
});

describe('PUT /students/{studentId}/reviews/{weekNumber}/read', () => {
  it('clears the attentionReason unread_review', async () => {
    const { trainer, studentPath } = await createDetailFixture();

    await trainer.client.put(`${studentPath}/reviews/1/read`);

    const { body } = await trainer.client.get<StudentPage>('/students');
    expect(body.items[0]?.attentionReason).toBe('not_booked');
  });

  it('returns 404 for a week without a review', async () => {
    const { trainer, studentPath } = await createDetailFixture();

    expect((await trainer.client.put(`${studentPath}/reviews/2/read`)).status).toBe(404);
  });
});
