import { users } from '../../src/db/schema';
import { runTransaction } from '../../src/db/transaction';
import type { Dependencies } from '../../src/dependencies';
import { isValidTimezone } from '../../src/utils/timezone';
import { seedParent, seedTrainer, seedUser, type UserSeed } from '../../testing/seedAccounts';
import { seedMaterial } from '../../testing/seedSessions';
import {
  listDayCompletions,
  seedActions,
  seedStudent,
  setPublishedWeeks,
} from '../../testing/seedStudent';
import { DEMO_ACCOUNTS, type DemoUsers } from './accounts';
import { seedDemoCohort } from './cohort';
import { seedDemoFamily } from './family';
import { seedDemoSessions } from './sessions';
import { seedToolHistory } from './toolHistory';

/** The remaining weeks stay drafts for the demo admin to publish. */
const PUBLISHED_WEEK_COUNT = 22;

const MATERIAL_TEXT = `Before our session

1. Read this week's surah aloud twice.
2. Note one word that you find hard to say.
3. Bring one question, however small.
`;

/** Node reports no zone, or one that it does not accept, when TZ is not an IANA name. */
function getSystemTimezone(): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return timeZone && isValidTimezone(timeZone) ? timeZone : 'UTC';
}

function seedDemoUsers(dependencies: Dependencies, timezone: string): DemoUsers {
  function getAccountSeed(accountName: keyof typeof DEMO_ACCOUNTS): UserSeed {
    const { email, displayName } = DEMO_ACCOUNTS[accountName];
    return { email, displayName, timezone };
  }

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

  return { admin, trainer, parent, student, advancedStudent };
}

/** Fills a database that has no users. All history is dated relative to the clock. */
export async function seedDemoData(
  dependencies: Dependencies,
  timezone = getSystemTimezone(),
): Promise<void> {
  const { database } = dependencies;
  if ((await database.$count(users)) > 0) {
    return;
  }
  // One transaction, so that an interrupted start leaves no partial data for the next to keep.
  const joinableSession = runTransaction(database, () => {
    setPublishedWeeks(dependencies, PUBLISHED_WEEK_COUNT);
    const demoUsers = seedDemoUsers(dependencies, timezone);
    seedDemoCohort(dependencies, demoUsers);
    seedDemoFamily(dependencies, demoUsers);
    return seedDemoSessions(dependencies, demoUsers);
  });
  await seedMaterial(dependencies, joinableSession, 'Before our session.txt', MATERIAL_TEXT);
}
