import { canJoinSession } from '@faseela/domain';
import { describe, expect, it } from 'vitest';
import { findOrCreateUser } from '../../src/features/account/service';
import type { Session } from '../../src/features/sessions/schemas';
import { createTestContext } from '../../testing/testContext';
import { DEMO_ACCOUNTS } from './accounts';
import { seedDemoData } from './seedDemoData';

describe('seedDemoData', () => {
  it.each([
    ['2027-01-04T00:01:00Z', 'Europe/London'],
    ['2027-01-10T23:58:00Z', 'Europe/London'],
    ['2027-03-28T00:58:00Z', 'Europe/London'],
    ['2027-03-12T16:41:00Z', 'America/Los_Angeles'],
    ['2027-07-04T09:58:00Z', 'Pacific/Kiritimati'],
    ['2027-12-31T18:14:00Z', 'Asia/Kathmandu'],
  ])('at %s in %s gives the demo student a joinable session', async (now, timezone) => {
    const { dependencies, signIn } = await createTestContext({ now });

    await seedDemoData(dependencies, timezone);

    const student = signIn(findOrCreateUser(dependencies, DEMO_ACCOUNTS.student.email));
    const { body: sessions } = await student.client.get<Session[]>('/sessions');
    expect(
      sessions.filter(({ startsAt }) => canJoinSession(new Date(startsAt), new Date(now))),
    ).toMatchObject([{ materials: [{ fileName: 'Before our session.txt' }] }]);
  });
});
