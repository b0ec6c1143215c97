import { users } from '../../src/db/schema';
import type { Dependencies } from '../../src/dependencies';
import { seedParent, seedTrainer, seedUser, type UserSeed } from '../../testing/seedAccounts';
import {
  listDayCompletions,
  seedActions,
  seedStudent,
  setPublishedWeeks,
} from '../../testing/seedStudent';
import { DEMO_ACCOUNTS } from './accounts';
import { seedDemoCohort } from './cohort';
import { seedDemoFamily } from './family';
import { seedDemoSessions } from './sessions';
import { seedToolHistory } from './toolHistory';

/** The remaining weeks stay drafts for the demo admin to publish. */
const PUBLISHED_WEEK_COUNT = 22;

function getAccountSeed(accountName: keyof typeof DEMO_ACCOUNTS): UserSeed {
  const { email, displayName } = DEMO_ACCOUNTS[accountName];
  return { email, displayName, timezone: Intl.DateTimeFormat().resolvedOptions().timeZone };
}

/** Fills a database that has no users. All history is dated relative to the clock. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  if ((await dependencies.database.$count(users)) > 0) {
    return;
  }
  setPublishedWeeks(dependencies, PUBLISHED_WEEK_COUNT);
  const admin = seedTrainer(dependencies, {
    ...getAccountSeed('admin'),
    isAdmin: true,
    acceptingStudents: false,
  });
  const trainer = seedTrainer(dependencies, getAccountSeed('trainer'));
  const parent = seedParent(dependencies, getAccountSeed('parent'));
  seedUser(dependencies, { ...getAccountSeed('newStudent'), role: 'student' });

  const student = seedStudent(dependencies, {
    ...getAccountSeed('student'),
    closedWeekCount: 2,
    dayIndex: 4,
    finishedDayCount: 3,
  });
  seedActions(dependencies, student, listDayCompletions(dependencies, 3, 4).slice(0, 1));
  seedToolHistory(dependencies, student, 2);

  const advancedStudent = seedStudent(dependencies, {
    ...getAccountSeed('advancedStudent'),
    closedWeekCount: 14,
    dayIndex: 7,
    finishedDayCount: 5,
  });
  seedToolHistory(dependencies, advancedStudent, 14);

  const demoUsers = { admin, trainer, parent, student, advancedStudent };
  seedDemoCohort(dependencies, demoUsers);
  seedDemoFamily(dependencies, demoUsers);
  await seedDemoSessions(dependencies, demoUsers);
}
