import type { PracticeAction } from '../../src/api/generated';
import { applyPendingActions, EMPTY_SNAPSHOT, listActivityDates } from '../../src/sync/reducer';
import type { ActionPayload } from '../../src/sync/syncEngine';

const DATE = '2027-01-08';

function createActions(...payloads: ActionPayload[]): PracticeAction[] {
  return payloads.map((payload, index) => ({
    ...payload,
    clientId: `action-${index}`,
    localDate: DATE,
    occurredAt: `${DATE}T09:00:00Z`,
  }));
}

describe('applyPendingActions', () => {
  it('keeps the status of a prayer when its intention changes', () => {
    const actions = createActions(
      { type: 'prayer_status', prayerDate: DATE, prayer: 'asr', status: 'late' },
      { type: 'prayer_intention', prayerDate: DATE, prayer: 'asr', intention: 'To slow down' },
    );

    expect(applyPendingActions(EMPTY_SNAPSHOT, actions).prayerLogs).toEqual([
      { date: DATE, prayer: 'asr', status: 'late', intention: 'To slow down' },
    ]);
  });

  it('removes a pending sunnah tap with its undo', () => {
    const actions = createActions(
      { type: 'sunnah_tap' },
      { type: 'sunnah_undo', tapId: 'action-0' },
    );

    expect(applyPendingActions(EMPTY_SNAPSHOT, actions).sunnahTaps).toEqual([]);
  });
});

describe('listActivityDates', () => {
  it('drops a recent date whose only completion has a pending untick', () => {
    const snapshot = {
      ...EMPTY_SNAPSHOT,
      recentFromDate: '2027-01-01',
      activityDates: ['2026-12-20', DATE],
      recentCompletions: [{ practiceItemId: 1, date: DATE }],
    };

    const state = applyPendingActions(
      snapshot,
      createActions({ type: 'practice_completion', practiceItemId: 1, completed: false }),
    );

    expect([...listActivityDates(state)]).toEqual(['2026-12-20']);
  });
});
