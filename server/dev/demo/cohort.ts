import { and, eq } from 'drizzle-orm';
import { weeklyReviews } from '../../src/db/schema';
import type { Dependencies } from '../../src/dependencies';
import { approveTrainer } from '../../src/features/account/trainerAccounts';
import type { TrainerNoteInput } from '../../src/features/students/schemas';
import { saveTrainerNote } from '../../src/features/students/service';
import { seedReadReviews } from '../../testing/seedReviews';
import { seedStudent, type StudentSeed } from '../../testing/seedStudent';
import type { DemoUsers } from './accounts';

interface CohortStudent extends StudentSeed {
  displayName: string;
  /** The demo trainer when omitted; null for the waiting list. */
  assignedTo?: 'admin' | null;
  /** The answers of the latest review, which is left unread. */
  unreadAnswers?: string[];
  trainerNote?: TrainerNoteInput;
}

const COHORT: CohortStudent[] = [
  {
    displayName: 'Hafsa',
    closedWeekCount: 7,
    dayIndex: 2,
    finishedDayCount: 1,
    unreadAnswers: [
      'I prayed Asr at school twice, in the empty music room.',
      'Revising until late, and then sleeping through my Fajr alarm.',
      'Putting my books away by ten so that I can wake up.',
    ],
    trainerNote: { status: 'steady', note: 'Mock exams this month. Keep her sessions light.' },
  },
  {
    displayName: 'Zaynab',
    closedWeekCount: 4,
    dayIndex: 5,
    trainerNote: {
      status: 'needs_support',
      note: 'Has just changed school. Ask how it is going before we start.',
    },
  },
  { displayName: 'Ruqayya', dayIndex: 3, finishedDayCount: 2 },
  {
    displayName: 'Khadija',
    timezone: 'America/Toronto',
    closedWeekCount: 10,
    dayIndex: 5,
    finishedDayCount: 4,
    trainerNote: { status: 'steady', note: 'Go over the heavy letters again.' },
  },
  {
    displayName: 'Nura',
    timezone: 'Asia/Kuala_Lumpur',
    closedWeekCount: 19,
    dayIndex: 6,
    finishedDayCount: 6,
    trainerNote: { status: 'thriving', note: 'Has started teaching her little sister Al-Fatihah.' },
  },
  // Week 23 is a draft in the demo data, so this student has no open week.
  {
    displayName: 'Iman',
    closedWeekCount: 22,
    unreadAnswers: [
      'I read to my grandmother on the phone and she cried a little.',
      'Knowing that the programme is nearly over. I don’t want to slip.',
      'A page of Quran after Maghrib, even with no box to tick.',
    ],
    trainerNote: { status: 'thriving', note: 'Talk about what she will keep up after week 24.' },
  },
  { displayName: 'Asiya', closedWeekCount: 1, dayIndex: 4, finishedDayCount: 3 },
  {
    displayName: 'Juwayriya',
    assignedTo: 'admin',
    closedWeekCount: 5,
    unreadAnswers: [
      'I said the dua for leaving home every day without looking.',
      'My cousins stayed over and I was shy to get up and pray.',
      'Asking one of them to pray with me next time.',
    ],
  },
  {
    displayName: 'Salma',
    assignedTo: 'admin',
    closedWeekCount: 12,
    dayIndex: 3,
    finishedDayCount: 2,
    trainerNote: { status: 'steady', note: '' },
  },
  { displayName: 'Hana', assignedTo: null, dayIndex: 2, finishedDayCount: 1 },
];

function seedCohortStudent(
  dependencies: Dependencies,
  demoUsers: DemoUsers,
  cohortStudent: CohortStudent,
): void {
  const { assignedTo = 'trainer', unreadAnswers, trainerNote, ...seed } = cohortStudent;
  const trainerId = assignedTo && demoUsers[assignedTo].id;
  const { id: studentId } = seedStudent(dependencies, {
    email: `${seed.displayName.toLowerCase()}@example.com`,
    timezone: demoUsers.trainer.timezone,
    trainerId,
    ...seed,
  });
  const lastReviewWeek = seed.closedWeekCount ?? 0;
  seedReadReviews(dependencies, studentId, lastReviewWeek);
  if (unreadAnswers) {
    dependencies.database
      .update(weeklyReviews)
      .set({ answers: unreadAnswers, readAt: null })
      .where(
        and(eq(weeklyReviews.studentId, studentId), eq(weeklyReviews.weekNumber, lastReviewWeek)),
      )
      .run();
  }
  if (trainerId && trainerNote) {
    saveTrainerNote(dependencies, { trainerId, studentId }, trainerNote);
  }
}

/** Adds ten students to the two demo students, and a trainer who has not signed in yet. */
export function seedDemoCohort(dependencies: Dependencies, demoUsers: DemoUsers): void {
  const { trainer, student, advancedStudent } = demoUsers;
  seedReadReviews(dependencies, student.id, 2);
  saveTrainerNote(
    dependencies,
    { trainerId: trainer.id, studentId: student.id },
    { status: 'steady', note: 'Shy about reciting aloud. Let her choose the surah.' },
  );
  seedReadReviews(dependencies, advancedStudent.id, 14);
  saveTrainerNote(
    dependencies,
    { trainerId: trainer.id, studentId: advancedStudent.id },
    { status: 'thriving', note: 'Ready for a longer surah.' },
  );

  for (const cohortStudent of COHORT) {
    seedCohortStudent(dependencies, demoUsers, cohortStudent);
  }
  approveTrainer(dependencies, 'halima@example.com');
}
