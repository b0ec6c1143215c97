import { PRAYERS, type PrayerStatus } from '@faseela/domain';
import { duas, type UserRow } from '../../src/db/schema';
import type { Dependencies } from '../../src/dependencies';
import { getLocalDate } from '../../src/utils/timezone';
import { rewindClock, seedActions, type ActionPayload } from '../../testing/seedStudent';

/** Indexed by the number of days before today. */
const RECENT_DAYS: { prayerStatuses: PrayerStatus[]; sunnahCount: number; dhikrCount: number }[] = [
  { prayerStatuses: ['on_time'], sunnahCount: 2, dhikrCount: 21 },
  {
    prayerStatuses: ['on_time', 'on_time', 'on_time', 'on_time', 'on_time'],
    sunnahCount: 5,
    dhikrCount: 33,
  },
  {
    prayerStatuses: ['on_time', 'late', 'on_time', 'on_time', 'missed'],
    sunnahCount: 3,
    dhikrCount: 33,
  },
  {
    prayerStatuses: ['late', 'on_time', 'late', 'on_time', 'on_time'],
    sunnahCount: 6,
    dhikrCount: 12,
  },
  {
    prayerStatuses: ['missed', 'on_time', 'on_time', 'on_time', 'late'],
    sunnahCount: 1,
    dhikrCount: 33,
  },
  { prayerStatuses: ['late', 'on_time', 'on_time', 'on_time'], sunnahCount: 0, dhikrCount: 0 },
  {
    prayerStatuses: ['on_time', 'late', 'on_time', 'on_time', 'on_time'],
    sunnahCount: 4,
    dhikrCount: 33,
  },
];

/** Adds a week of prayer, tasbih and sunnah logs, and the library progress of the closed weeks. */
export function seedToolHistory(
  dependencies: Dependencies,
  student: UserRow,
  closedWeekCount: number,
): void {
  RECENT_DAYS.forEach(({ prayerStatuses, sunnahCount, dhikrCount }, dayOffset) => {
    const pastDependencies = rewindClock(dependencies, student, dayOffset);
    const prayerDate = getLocalDate(pastDependencies.clock.now(), student.timezone);
    seedActions(pastDependencies, student, [
      ...PRAYERS.map((prayer, index): ActionPayload => ({
        type: 'prayer_status',
        prayerDate,
        prayer,
        status: prayerStatuses[index] ?? null,
      })),
      ...Array<ActionPayload>(sunnahCount).fill({ type: 'sunnah_tap' }),
      ...Array<ActionPayload>(dhikrCount).fill({ type: 'dhikr_tap', dhikrId: 'subhanallah' }),
    ]);
  });

  const closedWeekNumbers = Array.from({ length: closedWeekCount }, (_, index) => index + 1);
  const practisedDuas = dependencies.database
    .select({ duaId: duas.id })
    .from(duas)
    .orderBy(duas.position)
    .limit(closedWeekCount * 3)
    .all();
  seedActions(rewindClock(dependencies, student, RECENT_DAYS.length - 1), student, [
    ...closedWeekNumbers.map((weekNumber): ActionPayload => ({
      type: 'hadith_practice',
      weekNumber,
    })),
    ...closedWeekNumbers.map((weekNumber): ActionPayload => ({ type: 'seerah_read', weekNumber })),
    ...practisedDuas.map(({ duaId }): ActionPayload => ({ type: 'dua_practice', duaId })),
    ...practisedDuas
      .slice(0, closedWeekCount * 2)
      .map(({ duaId }): ActionPayload => ({ type: 'dua_memorized', duaId, memorized: true })),
  ]);
}
