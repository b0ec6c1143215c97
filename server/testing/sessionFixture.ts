import type { Session } from '../src/features/sessions/schemas';
import type { ApiResponse } from './apiClient';
import { seedSession, seedSlot, type SeededSession } from './seedSessions';
import { createTestContext } from './testContext';
import type { TestAccount, TestServer } from './testServer';

export interface SessionFixture extends TestServer {
  trainer: TestAccount;
  student: TestAccount;
  /** Returns the slotId. */
  addSlot: (startsAt: string) => string;
  addSession: (startsAt: string, student?: TestAccount) => SeededSession;
  /** Adds a slot at `startsAt`, and requests it for the fixture's student. */
  bookTime: (startsAt: string) => Promise<ApiResponse>;
  listSessions: () => Promise<Session[]>;
}

/** Starts a server with one trainer in London and one assigned student. */
export async function createSessionFixture({
  now = '2027-01-04T09:00:00Z',
  studentTimezone = 'Europe/London',
} = {}): Promise<SessionFixture> {
  const server = await createTestContext({ now });
  const trainer = server.createTrainer();
  const student = server.createStudent({ timezone: studentTimezone });
  const addSlot = (startsAt: string): string =>
    seedSlot(server.dependencies, { trainer, startsAt });
  return {
    ...server,
    trainer,
    student,
    addSlot,
    addSession: (startsAt, sessionStudent = student) =>
      seedSession(server.dependencies, { student: sessionStudent, trainer, startsAt }),
    bookTime: startsAt => student.client.post('/sessions/book', { slotId: addSlot(startsAt) }),
    listSessions: async () => (await student.client.get<Session[]>('/sessions')).body,
  };
}
