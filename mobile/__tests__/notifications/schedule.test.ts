import { PRAYERS } from '@faseela/domain';
import {
  planParentNotifications,
  planStudentNotifications,
  planTrainerNotifications,
  type ScheduleInput,
} from '../../src/notifications/schedule';
import type { NotificationPreferences } from '../../src/store/notificationStore';
import { createContent } from '../support/fixtures';

const PRAYER_SCHEDULE: ScheduleInput['prayerSchedule'] = {
  hasLocation: true,
  isPaused: false,
  listPrayerTimes: date =>
    PRAYERS.map((prayer, index) => ({ prayer, time: new Date(`${date}T${14 + index}:00Z`) })),
};

function createProgramme(
  openedOn: string,
  finishedDayIndexes: number[] = [],
): ScheduleInput['programme'] {
  const [week] = createContent().weeks;
  return {
    openWeek: week
      ? { week, openedOn, dayIndex: 1, daysFinished: 0, canSubmitReview: false }
      : null,
    completedPracticeIds: new Set(finishedDayIndexes),
  };
}

function createInput(
  preferences: Partial<NotificationPreferences>,
  overrides: Partial<ScheduleInput> = {},
): ScheduleInput {
  return {
    now: new Date('2027-01-08T16:41:00Z'),
    preferences: {
      isPracticeEnabled: false,
      practiceTime: { hours: 18, minutes: 30 },
      isSessionEnabled: false,
      isPrayerEnabled: false,
      ...preferences,
    },
    programme: createProgramme('2027-01-08'),
    sessions: [
      { startsAt: '2027-01-09T10:00:00Z', status: 'cancelled' },
      { startsAt: '2027-01-10T11:00:00Z', status: 'scheduled' },
    ],
    prayerSchedule: PRAYER_SCHEDULE,
    ...overrides,
  };
}

describe('planStudentNotifications', () => {
  it('plans nothing without an opt-in', () => {
    expect(planStudentNotifications(createInput({}))).toEqual([]);
  });

  it('keeps the wall-clock practice time across a daylight saving change', () => {
    const input = createInput(
      { isPracticeEnabled: true },
      { now: new Date('2027-03-27T09:00:00Z') },
    );

    const times = planStudentNotifications(input).map(({ timestamp }) =>
      new Date(timestamp).toISOString(),
    );

    expect(times.slice(0, 2)).toEqual(['2027-03-27T18:30:00.000Z', '2027-03-28T17:30:00.000Z']);
  });

  it('skips the practice reminder of a finished day', () => {
    const input = createInput(
      { isPracticeEnabled: true },
      { programme: createProgramme('2027-01-08', [1]) },
    );

    expect(planStudentNotifications(input)[0]?.id).toBe('practice:2027-01-09');
  });

  it('skips a practice time that has passed', () => {
    const input = createInput({ isPracticeEnabled: true, practiceTime: { hours: 7, minutes: 0 } });

    expect(planStudentNotifications(input)[0]?.id).toBe('practice:2027-01-09');
  });

  it('names the review after day 7', () => {
    const input = createInput(
      { isPracticeEnabled: true },
      { programme: createProgramme('2027-01-01', [7]) },
    );

    expect(planStudentNotifications(input)[0]?.body).toBe(
      'Your weekly review is ready when you are.',
    );
  });

  it('plans no practice reminder without an open week', () => {
    const programme = { openWeek: null, completedPracticeIds: new Set<number>() };

    expect(
      planStudentNotifications(createInput({ isPracticeEnabled: true }, { programme })),
    ).toEqual([]);
  });

  it('plans a reminder 15 minutes before each scheduled session', () => {
    expect(planStudentNotifications(createInput({ isSessionEnabled: true }))).toMatchObject([
      {
        id: 'session:2027-01-10T11:00:00Z',
        body: 'It starts at 11:00 am.',
        timestamp: Date.parse('2027-01-10T10:45:00Z'),
      },
    ]);
  });

  it('starts with the next prayer', () => {
    expect(planStudentNotifications(createInput({ isPrayerEnabled: true }))[0]).toMatchObject({
      id: 'prayer:2027-01-08:maghrib',
      body: 'Maghrib begins at 5:00 pm.',
    });
  });

  it('plans no prayer reminder while prayer is paused', () => {
    const prayerSchedule = { ...PRAYER_SCHEDULE, isPaused: true };

    expect(
      planStudentNotifications(createInput({ isPrayerEnabled: true }, { prayerSchedule })),
    ).toEqual([]);
  });

  it('plans at most 50 triggers', () => {
    const sessions = Array.from({ length: 10 }, (_, index) => ({
      startsAt: `2027-01-${10 + index}T11:00:00Z`,
      status: 'scheduled' as const,
    }));
    const input = createInput(
      { isPracticeEnabled: true, isSessionEnabled: true, isPrayerEnabled: true },
      { sessions, now: new Date('2027-01-08T01:00:00Z') },
    );

    expect(planStudentNotifications(input)).toHaveLength(50);
  });
});

describe('planTrainerNotifications', () => {
  it('skips a cancelled session', () => {
    const plan = planTrainerNotifications(createInput({ isSessionEnabled: true }), [
      { startsAt: '2027-01-09T10:00:00Z', status: 'cancelled', studentName: 'Hafsa' },
    ]);

    expect(plan).toEqual([]);
  });
});

describe('planParentNotifications', () => {
  it('gives two sessions at the same time different ids', () => {
    const plan = planParentNotifications(createInput({ isSessionEnabled: true }), [
      { studentId: 'student-1', displayName: 'Hafsa', nextSessionAt: '2027-01-09T10:00:00Z' },
      { studentId: 'student-2', displayName: 'Amina', nextSessionAt: '2027-01-09T10:00:00Z' },
    ]);

    expect(plan.map(({ id }) => id)).toEqual([
      'session:2027-01-09T10:00:00Z:student-1',
      'session:2027-01-09T10:00:00Z:student-2',
    ]);
  });
});
