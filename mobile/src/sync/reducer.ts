import type { LocalDate } from '@faseela/domain';
import type {
  DuaState,
  PracticeAction,
  PracticeSnapshot,
  PrayerLog,
  WeeklyEntry,
} from '../api/generated';

export const EMPTY_SNAPSHOT: PracticeSnapshot = {
  activityDates: [],
  completedPracticeIds: [],
  recentFromDate: '1970-01-01',
  recentCompletions: [],
  prayerLogs: [],
  dhikrCounts: [],
  dhikrTargets: [],
  sunnahTaps: [],
  duaStates: [],
  hadithPractices: [],
  seerahReads: [],
};

/** Replaces the item for which `isMatch` holds, or appends one. */
function upsertItem<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
  createItem: (storedItem: Item | undefined) => Item,
): Item[] {
  return [...items.filter(item => !isMatch(item)), createItem(items.find(isMatch))];
}

function applyCompletion(
  state: PracticeSnapshot,
  practiceItemId: number,
  date: LocalDate | null,
): PracticeSnapshot {
  const completedPracticeIds = state.completedPracticeIds.filter(id => id !== practiceItemId);
  const recentCompletions = state.recentCompletions.filter(
    completion => completion.practiceItemId !== practiceItemId,
  );
  if (date) {
    completedPracticeIds.push(practiceItemId);
    recentCompletions.push({ practiceItemId, date });
  }
  return { ...state, completedPracticeIds, recentCompletions };
}

function applyPrayerChange(
  state: PracticeSnapshot,
  date: LocalDate,
  prayer: PrayerLog['prayer'],
  change: Partial<PrayerLog>,
): PracticeSnapshot {
  const prayerLogs = upsertItem(
    state.prayerLogs,
    log => log.date === date && log.prayer === prayer,
    log => ({ date, prayer, status: null, intention: '', ...log, ...change }),
  );
  return { ...state, prayerLogs };
}

function applyDhikrIncrement(
  state: PracticeSnapshot,
  date: LocalDate,
  dhikrId: string,
  increment: number,
): PracticeSnapshot {
  const dhikrCounts = upsertItem(
    state.dhikrCounts,
    entry => entry.date === date && entry.dhikrId === dhikrId,
    entry => ({ date, dhikrId, count: Math.max((entry?.count ?? 0) + increment, 0) }),
  );
  return { ...state, dhikrCounts };
}

function applyDuaChange(
  state: PracticeSnapshot,
  duaId: string,
  change: Partial<DuaState>,
): PracticeSnapshot {
  const duaStates = upsertItem(
    state.duaStates,
    duaState => duaState.duaId === duaId,
    duaState => ({ duaId, memorizedOn: null, lastPractisedOn: null, ...duaState, ...change }),
  );
  return { ...state, duaStates };
}

function upsertWeeklyEntry(
  entries: WeeklyEntry[],
  weekNumber: number,
  date: LocalDate,
): WeeklyEntry[] {
  return upsertItem(
    entries,
    entry => entry.weekNumber === weekNumber,
    () => ({ weekNumber, date }),
  );
}

function applyAction(state: PracticeSnapshot, action: PracticeAction): PracticeSnapshot {
  const date = action.localDate;
  switch (action.type) {
    case 'practice_completion':
      return applyCompletion(state, action.practiceItemId, action.completed ? date : null);
    case 'prayer_status':
      return applyPrayerChange(state, action.prayerDate, action.prayer, { status: action.status });
    case 'prayer_intention':
      return applyPrayerChange(state, action.prayerDate, action.prayer, {
        intention: action.intention,
      });
    case 'dhikr_tap':
      return applyDhikrIncrement(state, date, action.dhikrId, 1);
    case 'dhikr_undo':
      return applyDhikrIncrement(state, date, action.dhikrId, -1);
    case 'dhikr_target': {
      const { dhikrId, target } = action;
      return {
        ...state,
        dhikrTargets: upsertItem(
          state.dhikrTargets,
          entry => entry.dhikrId === dhikrId,
          () => ({ dhikrId, target }),
        ),
      };
    }
    case 'sunnah_tap':
      return { ...state, sunnahTaps: [...state.sunnahTaps, { id: action.clientId, date }] };
    case 'sunnah_undo':
      return { ...state, sunnahTaps: state.sunnahTaps.filter(tap => tap.id !== action.tapId) };
    case 'dua_practice':
      return applyDuaChange(state, action.duaId, { lastPractisedOn: date });
    case 'dua_memorized':
      return applyDuaChange(state, action.duaId, { memorizedOn: action.memorized ? date : null });
    case 'hadith_practice':
      return {
        ...state,
        hadithPractices: upsertWeeklyEntry(state.hadithPractices, action.weekNumber, date),
      };
    case 'seerah_read':
      return {
        ...state,
        seerahReads: upsertWeeklyEntry(state.seerahReads, action.weekNumber, date),
      };
    default:
      // A stored action of an unknown type stays in the queue until the server rejects it.
      action satisfies never;
      return state;
  }
}

/** Leaves `activityDates` unchanged; read the dates with listActivityDates. */
export function applyPendingActions(
  snapshot: PracticeSnapshot,
  pendingActions: readonly PracticeAction[],
): PracticeSnapshot {
  return pendingActions.reduce(applyAction, snapshot);
}

/** Derives the recent dates from the logs, so that a pending untick or undo removes its date. */
export function listActivityDates(state: PracticeSnapshot): Set<LocalDate> {
  const recentEntries = [
    ...state.recentCompletions,
    ...state.prayerLogs.filter(log => log.status !== null),
    ...state.dhikrCounts.filter(entry => entry.count > 0),
    ...state.sunnahTaps,
  ];
  return new Set([
    ...state.activityDates.filter(date => date < state.recentFromDate),
    ...recentEntries.map(entry => entry.date),
  ]);
}
