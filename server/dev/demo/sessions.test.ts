import { canJoinSession } from '@faseela/domain';
import { describe, expect, it } from 'vitest';
import { createSessionFixture } from '../../testing/sessionFixture';
import { seedDemoSessions } from './sessions';

describe('seedDemoSessions', () => {
  it.each(['2027-01-04T00:01:00Z', '2027-01-08T16:41:00Z', '2027-01-10T23:58:00Z'])(
    'at %s gives the demo student a session that she can join',
    async now => {
      const { createParent, createStudent, dependencies, listSessions, student, trainer } =
        await createSessionFixture({ now });

      await seedDemoSessions(dependencies, {
        trainer,
        student,
        admin: trainer,
        parent: createParent(),
        advancedStudent: createStudent(),
      });

      const sessions = await listSessions();
      expect(
        sessions.filter(({ startsAt }) => canJoinSession(new Date(startsAt), new Date(now))),
      ).toMatchObject([{ materials: [{ fileName: 'Before our session.txt' }] }]);
    },
  );
});
