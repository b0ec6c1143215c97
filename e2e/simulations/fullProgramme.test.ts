import { addDaysToDate, calculateStreak } from '@faseela/domain';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { Content, LinkedStudent, Path } from '../../mobile/src/api/generated';
import { listActivityDates } from '../../mobile/src/sync/reducer';
import { buildProgramme } from '../../mobile/src/utils/programme';
import { seedParentLink } from '../../server/testing/seedFamily';
import { listDayCompletions, REVIEW_ANSWERS } from '../../server/testing/seedStudent';
import { startTestServer } from '../../server/testing/testServer';
import { startSimulatedDevice } from './simulatedDevice';

// London's clocks go back on 2026-10-25 and forward on 2027-03-28; the programme spans both.
const START_DATE = '2026-10-19';
const DAY_COUNT = 168;
/** Every 29th day has no activity; its practices are completed on the next day. */
const IDLE_DAY_INTERVAL = 29;

const isIdleDay = (dayOffset: number): boolean =>
  dayOffset % IDLE_DAY_INTERVAL === IDLE_DAY_INTERVAL - 1;

/** 00:30 in London, which in summer time is still the previous date in UTC. */
function getPracticeTime(dayOffset: number): string {
  const date = addDaysToDate(START_DATE, dayOffset);
  return `${date}T00:30:00${date <= '2026-10-25' || date > '2027-03-28' ? '+01:00' : 'Z'}`;
}

function getExpectedFigures(dayOffset: number): {
  currentWeek: number;
  overallPercent: number;
  streak: number;
} {
  const finishedDayCount = isIdleDay(dayOffset) ? dayOffset : dayOffset + 1;
  return {
    currentWeek: Math.floor(dayOffset / 7) + 1,
    overallPercent: Math.floor((finishedDayCount * 100) / DAY_COUNT),
    streak: Math.min((dayOffset % IDLE_DAY_INTERVAL) + 1, IDLE_DAY_INTERVAL - 1),
  };
}

describe('a student who completes all 24 weeks', () => {
  it('has the expected week, percentage and streak on every day, in the app and on the parent card', async () => {
    const server = await startTestServer({ now: getPracticeTime(0) });
    onTestFinished(server.stopServer);
    const student = server.createStudent();
    const parent = server.createParent();
    seedParentLink(server.dependencies, parent, student);
    const device = await startSimulatedDevice(server, student);
    const syncEngine = device.getSyncEngine();
    const content = (await student.client.get<Content>('/content')).body;

    async function practiseOnDay(dayOffset: number): Promise<void> {
      const weekNumber = Math.floor(dayOffset / 7) + 1;
      const dayIndex = (dayOffset % 7) + 1;
      if (dayIndex === 1 && weekNumber > 1) {
        await student.client.put(`/reviews/${weekNumber - 1}`, { answers: REVIEW_ANSWERS });
      }
      if (!isIdleDay(dayOffset)) {
        const dayIndexes = isIdleDay(dayOffset - 1) ? [dayIndex - 1, dayIndex] : [dayIndex];
        dayIndexes
          .flatMap(index => listDayCompletions(server.dependencies, weekNumber, index))
          .forEach(syncEngine.enqueueAction);
      }
      await syncEngine.flushQueue();
    }

    async function readFigures(): Promise<unknown[]> {
      const path = (await student.client.get<Path>('/path')).body;
      const { practiceState } = syncEngine.store.getState();
      const today = device.clock.getToday();
      const programme = buildProgramme(path, content, practiceState.completedPracticeIds, today);
      const appFigures = {
        currentWeek: path.currentWeek,
        overallPercent: Math.floor(programme?.overallPercent ?? NaN),
        streak: calculateStreak(listActivityDates(practiceState), today),
      };
      return [appFigures, ...(await parent.client.get<LinkedStudent[]>('/parent/students')).body];
    }

    for (let dayOffset = 0; dayOffset < DAY_COUNT; dayOffset += 1) {
      server.clock.setTime(getPracticeTime(dayOffset));
      await practiseOnDay(dayOffset);

      const expectedFigures = getExpectedFigures(dayOffset);
      expect(await readFigures(), getPracticeTime(dayOffset)).toMatchObject([
        expectedFigures,
        expectedFigures,
      ]);
    }
    await student.client.put('/reviews/24', { answers: REVIEW_ANSWERS });

    expect(await readFigures()).toMatchObject([{ overallPercent: 100 }, { overallPercent: 100 }]);
    expect((await student.client.get<Path>('/path')).body.status).toBe('completed');
  }, 180_000);
});
