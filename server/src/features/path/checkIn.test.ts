import { describe, expect, it } from 'vitest';
import { CHECK_IN_ANSWERS } from '../../../testing/seedStudent';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount } from '../../../testing/testServer';
import type { Path } from './schemas';

async function submitCheckIn(student: TestAccount): Promise<Path> {
  return (await student.client.put<Path>('/check-in', { answers: CHECK_IN_ANSWERS })).body;
}

describe('PUT /check-in', () => {
  it('opens week 1 and leaves week 2 locked', async () => {
    const { createUser } = await createTestContext();

    const path = await submitCheckIn(createUser({ role: 'student' }));

    expect(path.weeks.slice(0, 2).map(week => week.state)).toEqual(['open', 'locked']);
  });

  it('dates day 1 in the time zone of the student', async () => {
    const { createUser } = await createTestContext({ now: '2027-01-04T20:00:00Z' });

    const path = await submitCheckIn(createUser({ role: 'student', timezone: 'Pacific/Auckland' }));

    expect(path.weeks[0]?.openedOn).toBe('2027-01-05');
  });

  it('keeps the start date when it is repeated', async () => {
    const { createStudent, clock } = await createTestContext();
    const student = createStudent();
    clock.advanceTime({ days: 2 });

    expect((await submitCheckIn(student)).startDate).toBe('2027-01-04');
  });

  it('assigns the accepting trainer with the fewest students', async () => {
    const { createUser, createStudent, createTrainer } = await createTestContext();
    createStudent({ trainerId: createTrainer({ displayName: 'Loaded' }).id });
    createTrainer({ displayName: 'Not accepting', acceptingStudents: false });
    createTrainer({ displayName: '' });
    createTrainer({ displayName: 'Available' });

    const path = await submitCheckIn(createUser({ role: 'student' }));

    expect(path.trainerName).toBe('Available');
  });

  it('returns 400 naming the question with an unknown option', async () => {
    const student = (await createTestContext()).createUser({ role: 'student' });

    const response = await student.client.put('/check-in', {
      answers: { ...CHECK_IN_ANSWERS, prayersPerDay: 'six' },
    });

    expect(response.body.message).toMatch(/^answers\.prayersPerDay: /);
  });
});
