import { describe, expect, it } from 'vitest';
import type { ApiResponse } from '../../../testing/apiClient';
import { REVIEW_ANSWERS, setPublishedWeeks } from '../../../testing/seedStudent';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount } from '../../../testing/testServer';
import type { Path } from './schemas';

function submitReview(
  student: TestAccount,
  weekNumber: number,
  answers = REVIEW_ANSWERS,
): Promise<ApiResponse<Path>> {
  return student.client.put(`/reviews/${weekNumber}`, { answers });
}

const listStates = (path: Path, weekCount: number): string[] =>
  path.weeks.slice(0, weekCount).map(week => week.state);

describe('PUT /reviews/{weekNumber}', () => {
  it('closes the week and opens the next on day 7', async () => {
    const student = (await createTestContext()).createStudent({ dayIndex: 7 });

    const response = await submitReview(student, 1);

    expect(listStates(response.body, 3)).toEqual(['closed', 'open', 'locked']);
  });

  it('returns 409 on day 6 with an unfinished day', async () => {
    const student = (await createTestContext()).createStudent({ dayIndex: 6, finishedDayCount: 6 });

    expect(await submitReview(student, 1)).toMatchObject({
      status: 409,
      body: { code: 'review_not_open' },
    });
  });

  it('succeeds on day 1 when all seven days are finished', async () => {
    const student = (await createTestContext()).createStudent({ finishedDayCount: 7 });

    expect((await submitReview(student, 1)).status).toBe(200);
  });

  it('returns 409 for a locked week', async () => {
    const student = (await createTestContext()).createStudent({ dayIndex: 7 });

    expect((await submitReview(student, 2)).status).toBe(409);
  });

  it('returns the same path when it is repeated', async () => {
    const student = (await createTestContext()).createStudent({ dayIndex: 7 });
    const firstResponse = await submitReview(student, 1);

    expect(await submitReview(student, 1)).toEqual(firstResponse);
  });

  it('returns 409 for different answers to a closed week', async () => {
    const student = (await createTestContext()).createStudent({ closedWeekCount: 1 });

    const response = await submitReview(student, 1, REVIEW_ANSWERS.toReversed());

    expect(response).toMatchObject({ status: 409, body: { code: 'review_already_submitted' } });
  });

  it.each([
    ['19 characters and padding', ` ${'a'.repeat(19)} `, 400],
    ['20 characters', 'a'.repeat(20), 200],
    ['1000 astral characters', '🌙'.repeat(1000), 200],
    ['1001 characters', 'a'.repeat(1001), 400],
  ])('validates an answer of %s', async (_description, answer, expectedStatus) => {
    const student = (await createTestContext()).createStudent({ dayIndex: 7 });

    expect((await submitReview(student, 1, [answer, answer, answer])).status).toBe(expectedStatus);
  });

  it('opens no week when the next is unpublished', async () => {
    const student = (await createTestContext({ publishedWeekCount: 1 })).createStudent({
      dayIndex: 7,
    });

    const response = await submitReview(student, 1);

    expect(listStates(response.body, 2)).toEqual(['closed', 'locked']);
  });

  it('completes the programme with week 24', async () => {
    const student = (await createTestContext()).createStudent({ closedWeekCount: 23, dayIndex: 7 });

    expect((await submitReview(student, 24)).body.status).toBe('completed');
  });
});

describe('GET /path', () => {
  it('opens a newly published week on the date of the read', async () => {
    const { createStudent, dependencies, clock } = await createTestContext({
      publishedWeekCount: 1,
    });
    const student = createStudent({ closedWeekCount: 1 });
    setPublishedWeeks(dependencies, 2);
    clock.advanceTime({ days: 5 });

    const response = await student.client.get<Path>('/path');

    expect(response.body.weeks[1]).toMatchObject({ state: 'open', openedOn: '2027-01-09' });
  });
});

describe('GET /reviews', () => {
  it('returns only the reviews of the signed-in student', async () => {
    const { createStudent } = await createTestContext();
    createStudent({ closedWeekCount: 2 });
    const student = createStudent({ closedWeekCount: 1 });

    const response = await student.client.get('/reviews');

    expect(response.body).toEqual([
      { weekNumber: 1, answers: REVIEW_ANSWERS, submittedAt: '2027-01-04T09:00:00.000Z' },
    ]);
  });
});
