import { groupSessionsByWeek } from '../../src/utils/sessionSchedule';
import { createSession } from '../support/sessionFixtures';

const FRIDAY = new Date('2027-01-08T16:41:00Z');

describe('groupSessionsByWeek', () => {
  it('lists this week, next week and later weeks that have a session', () => {
    const sessions = [createSession('2027-01-02T10:00:00Z'), createSession('2027-01-26T10:00:00Z')];

    expect(groupSessionsByWeek(sessions, FRIDAY).map(week => week.weekStart)).toEqual([
      '2027-01-04',
      '2027-01-11',
      '2027-01-25',
    ]);
  });

  it('treats a cached scheduled session as finished once it has ended', () => {
    const session = createSession('2027-01-08T15:41:00Z');

    expect(groupSessionsByWeek([session], FRIDAY)[0]?.finishedSessions).toEqual([session]);
  });

  it('keeps a session that is in progress when the week changes', () => {
    const session = createSession('2027-01-10T23:30:00Z');

    const [week] = groupSessionsByWeek([session], new Date('2027-01-11T00:10:00Z'));

    expect(week?.upcomingSessions).toEqual([session]);
  });

  it('does not count a cancelled session as booked', () => {
    const session = createSession('2027-01-10T10:00:00Z', { status: 'cancelled' });

    expect(groupSessionsByWeek([session], FRIDAY)[0]).toMatchObject({
      bookedCount: 0,
      cancelledSessions: [session],
    });
  });

  it('omits a cancelled session whose time is booked again', () => {
    const startsAt = '2027-01-10T10:00:00Z';
    const sessions = [createSession(startsAt, { status: 'cancelled' }), createSession(startsAt)];

    expect(groupSessionsByWeek(sessions, FRIDAY)[0]?.cancelledSessions).toEqual([]);
  });
});
