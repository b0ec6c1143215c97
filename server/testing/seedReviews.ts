import { and, eq, lte } from 'drizzle-orm';
import { weeklyReviews } from '../src/db/schema';
import type { Dependencies } from '../src/dependencies';

/** Marks the student's reviews of weeks 1 to `lastWeekNumber` as read. */
export function seedReadReviews(
  { database, clock }: Dependencies,
  studentId: string,
  lastWeekNumber: number,
): void {
  database
    .update(weeklyReviews)
    .set({ readAt: clock.now() })
    .where(
      and(eq(weeklyReviews.studentId, studentId), lte(weeklyReviews.weekNumber, lastWeekNumber)),
    )
    .run();
}
