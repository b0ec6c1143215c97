import { DAY_INDEXES } from '@faseela/domain';
import type { Content, Path, PracticeAction, PracticeItem, User } from '../../src/api/generated';
import { applyPendingActions, EMPTY_SNAPSHOT } from '../../src/sync/reducer';
import type { FakeHandlers } from './fakeApi';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'amina@example.com',
    role: 'student',
    displayName: 'Amina',
    isAdmin: false,
    timezone: 'Europe/London',
    hijriOffset: 0,
    translationLanguage: 'en',
    hasCheckedIn: true,
    canChangeRole: false,
    ...overrides,
  };
}

export function createPractice(
  overrides: Partial<PracticeItem> & Pick<PracticeItem, 'id'>,
): PracticeItem {
  return {
    dayIndex: 1,
    type: 'custom',
    label: `Practice ${overrides.id}`,
    detail: '',
    minutes: 2,
    required: true,
    refId: null,
    targetCount: null,
    ...overrides,
  };
}

/** Week 1, with one required practice a day whose id is its dayIndex. */
export function createContent(overrides: Partial<Content> = {}): Content {
  const practices = DAY_INDEXES.map(dayIndex => createPractice({ id: dayIndex, dayIndex }));
  return {
    version: '1',
    weeks: [{ number: 1, title: 'A fresh intention', introduction: '', surahIds: [1], practices }],
    hadith: [],
    seerahChapters: [],
    duas: [],
    adhkar: [],
    surahs: [
      { id: 1, name: 'Al-Fatihah', arabicName: 'الفاتحة', meaning: 'The Opener', ayahCount: 7 },
    ],
    ...overrides,
  };
}

const PATH: Path = {
  status: 'active',
  startDate: '2027-01-08',
  currentWeek: 1,
  trainerName: 'Ustadha Maryam',
  contentVersion: '1',
  weeks: Array.from({ length: 24 }, (_, index) => ({
    weekNumber: index + 1,
    state: index === 0 ? 'open' : 'locked',
    openedOn: index === 0 ? '2027-01-08' : null,
    daysFinished: 0,
  })),
};

/** Applies every action that it receives. */
export function createSyncHandler(): FakeHandlers[string] {
  let snapshot = EMPTY_SNAPSHOT;
  return ({ body }) => {
    const { actions } = body as { actions: PracticeAction[] };
    snapshot = applyPendingActions(snapshot, actions);
    return {
      data: { snapshot, results: actions.map(({ clientId }) => ({ clientId, status: 'applied' })) },
    };
  };
}

/** The responses for a student on day 1 of week 1. */
export function createStudentHandlers(content = createContent()): FakeHandlers {
  return {
    'GET /path': () => ({ data: PATH }),
    'GET /content': () => ({ data: content }),
    'GET /sessions': () => ({ data: [] }),
    'POST /sync': createSyncHandler(),
  };
}
