import { describe, expect, it } from 'vitest';
import { seedParentLink } from '../../../testing/seedFamily';
import { CHECK_IN_ANSWERS, REVIEW_ANSWERS } from '../../../testing/seedStudent';
import { createSessionFixture } from '../../../testing/sessionFixture';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount, TestServer } from '../../../testing/testServer';
import { assignStudent } from '../assignment/service';
import type { Notification, NotificationContent } from './schemas';

const TUESDAY = '2027-01-05T17:00:00.000Z';
const THURSDAY = '2027-01-07T17:00:00.000Z';

interface ReviewFixture extends TestServer, Record<'trainer' | 'student' | 'parent', TestAccount> {
  submitReview: () => Promise<unknown>;
  unlinkParent: () => Promise<unknown>;
}

/** A student on day 7 of week 1, with a trainer and a linked parent. */
async function createReviewFixture(): Promise<ReviewFixture> {
  const server = await createTestContext();
  const trainer = server.createTrainer();
  const student = server.createStudent({ dayIndex: 7 });
  const parent = server.createParent();
  const linkId = seedParentLink(server.dependencies, parent, student);
  return {
    ...server,
    trainer,
    student,
    parent,
    submitReview: () => student.client.put('/reviews/1', { answers: REVIEW_ANSWERS }),
    unlinkParent: () => student.client.delete(`/parent-links/${linkId}`),
  };
}

async function fetchContents(user: TestAccount): Promise<NotificationContent[]> {
  const { body } = await user.client.get<Notification[]>('/notifications');
  return body.map(({ content }) => content);
}

describe('notifications to a trainer', () => {
  it('report a booking', async () => {
    const { bookTime, trainer } = await createSessionFixture();

    await bookTime(TUESDAY);

    expect(await fetchContents(trainer)).toEqual([
      { type: 'sessions_booked', studentName: 'Amina', firstStartsAt: TUESDAY, sessionCount: 1 },
    ]);
  });

  it('report a batch of bookings once, with the earliest time', async () => {
    const { addSlot, student, trainer } = await createSessionFixture();

    await student.client.post('/sessions/book-batch', {
      slotIds: [THURSDAY, TUESDAY].map(addSlot),
    });

    expect(await fetchContents(trainer)).toEqual([
      { type: 'sessions_booked', studentName: 'Amina', firstStartsAt: TUESDAY, sessionCount: 2 },
    ]);
  });

  it('report both times of a moved session', async () => {
    const { addSession, addSlot, student, trainer } = await createSessionFixture();
    const { id } = addSession(TUESDAY);

    await student.client.put(`/sessions/${id}/slot`, { slotId: addSlot(THURSDAY) });

    expect(await fetchContents(trainer)).toEqual([
      {
        type: 'session_moved',
        studentName: 'Amina',
        previousStartsAt: TUESDAY,
        startsAt: THURSDAY,
      },
    ]);
  });

  it('omit a move to the same slot', async () => {
    const { addSession, student, trainer } = await createSessionFixture();
    const { id, slotId } = addSession(TUESDAY);

    await student.client.put(`/sessions/${id}/slot`, { slotId });

    expect(await fetchContents(trainer)).toEqual([]);
  });

  it('report the assignment at check-in', async () => {
    const { createTrainer, createUser } = await createTestContext();
    const trainer = createTrainer();
    const student = createUser({ role: 'student', displayName: 'Hafsa' });

    await student.client.put('/check-in', { answers: CHECK_IN_ANSWERS });

    expect(await fetchContents(trainer)).toEqual([
      { type: 'student_assigned', studentId: student.id, studentName: 'Hafsa' },
    ]);
  });

  it('report a reassignment', async () => {
    const { createTrainer, dependencies, student } = await createReviewFixture();
    const newTrainer = createTrainer();

    assignStudent(dependencies, student.id, newTrainer.id);

    expect(await fetchContents(newTrainer)).toEqual([
      { type: 'student_assigned', studentId: student.id, studentName: 'Amina' },
    ]);
  });

  it('report a repeated review once', async () => {
    const { student, submitReview, trainer } = await createReviewFixture();

    await submitReview();
    await submitReview();

    expect(await fetchContents(trainer)).toEqual([
      { type: 'review_submitted', studentId: student.id, studentName: 'Amina', weekNumber: 1 },
    ]);
  });

  it('are withdrawn when the student is reassigned', async () => {
    const { dependencies, student, submitReview, trainer } = await createReviewFixture();
    await submitReview();

    assignStudent(dependencies, student.id, null);

    expect(await fetchContents(trainer)).toEqual([]);
  });
});

describe('notifications to a parent', () => {
  it('report a closed week with only the name and weekNumber', async () => {
    const { parent, submitReview } = await createReviewFixture();

    await submitReview();

    expect(await fetchContents(parent)).toEqual([
      { type: 'week_closed', studentName: 'Amina', weekNumber: 1 },
    ]);
  });

  it('omit a week that closes after an unlink', async () => {
    const { parent, submitReview, unlinkParent } = await createReviewFixture();
    await unlinkParent();

    await submitReview();

    expect(await fetchContents(parent)).toEqual([]);
  });

  it('are withdrawn by an unlink', async () => {
    const { parent, submitReview, unlinkParent } = await createReviewFixture();
    await submitReview();

    await unlinkParent();

    expect(await fetchContents(parent)).toEqual([]);
  });

  it('remain when the other parent is unlinked', async () => {
    const { createParent, dependencies, student, submitReview, unlinkParent } =
      await createReviewFixture();
    const remainingParent = createParent();
    seedParentLink(dependencies, remainingParent, student);
    await submitReview();

    await unlinkParent();

    expect(await fetchContents(remainingParent)).toHaveLength(1);
  });
});
