import { PRAYER_STATUSES } from '@faseela/domain';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { PracticeSnapshot } from '../../mobile/src/api/generated';
import { startTestServer } from '../../server/testing/testServer';
import { NETWORK_FAULTS, startSimulatedDevice, type SimulatedDevice } from './simulatedDevice';

const COMMAND_NAMES = [
  'tick',
  'untick',
  'tapDhikr',
  'tapSunnah',
  'undoSunnah',
  'logPrayer',
  'flush',
  'startFlush',
  'changeNetwork',
  'changeTimezone',
  'restart',
  'revokeToken',
] as const;

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...COMMAND_NAMES),
  deviceIndex: fc.constantFrom(0, 1),
  elapsedMinutes: fc.integer({ min: 1, max: 90 }),
  practiceItemId: fc.integer({ min: 1, max: 3 }),
  tapCount: fc.constantFrom(1, 33, 150),
  prayerStatus: fc.constantFrom(...PRAYER_STATUSES),
  networkFault: fc.constantFrom(...NETWORK_FAULTS),
  timezone: fc.constantFrom('Europe/London', 'America/Los_Angeles', 'Asia/Tokyo'),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The practice state in a form whose equality does not depend on order. */
interface PracticeSummary {
  completedPracticeIds: Set<number>;
  sunnahTapIds: Set<string>;
  dhikrCountByDate: Map<string, number>;
  prayerStatusByDate: Map<string, string | null>;
}

const getPracticeState = (device: SimulatedDevice): PracticeSnapshot =>
  device.getSyncEngine().store.getState().practiceState;

function summarizePractice(device: SimulatedDevice): PracticeSummary {
  const state = getPracticeState(device);
  return {
    completedPracticeIds: new Set(state.completedPracticeIds),
    sunnahTapIds: new Set(state.sunnahTaps.map(tap => tap.id)),
    dhikrCountByDate: new Map(state.dhikrCounts.map(({ date, count }) => [date, count])),
    prayerStatusByDate: new Map(state.prayerLogs.map(({ date, status }) => [date, status])),
  };
}

/** Runs `step` on `device`, and records its intended effect in `expected`. */
async function runStep(
  device: SimulatedDevice,
  step: Step,
  expected: PracticeSummary,
): Promise<unknown> {
  const { enqueueAction, requestFlush } = device.getSyncEngine();
  const { practiceItemId, tapCount, prayerStatus } = step;
  const today = device.clock.getToday();
  const getLastTapId = (): string => getPracticeState(device).sunnahTaps.at(-1)?.id ?? 'unknown';

  switch (step.commandName) {
    case 'tick':
      enqueueAction({ type: 'practice_completion', practiceItemId, completed: true });
      return expected.completedPracticeIds.add(practiceItemId);
    case 'untick':
      enqueueAction({ type: 'practice_completion', practiceItemId, completed: false });
      return expected.completedPracticeIds.delete(practiceItemId);
    case 'tapDhikr':
      for (let index = 0; index < tapCount; index += 1) {
        enqueueAction({ type: 'dhikr_tap', dhikrId: 'subhanallah' });
      }
      return expected.dhikrCountByDate.set(
        today,
        (expected.dhikrCountByDate.get(today) ?? 0) + tapCount,
      );
    case 'tapSunnah':
      enqueueAction({ type: 'sunnah_tap' });
      return expected.sunnahTapIds.add(getLastTapId());
    case 'undoSunnah':
      expected.sunnahTapIds.delete(getLastTapId());
      return enqueueAction({ type: 'sunnah_undo', tapId: getLastTapId() });
    case 'logPrayer':
      enqueueAction({
        type: 'prayer_status',
        prayerDate: today,
        prayer: 'fajr',
        status: prayerStatus,
      });
      return expected.prayerStatusByDate.set(today, prayerStatus);
    case 'flush':
      return device.flushQueue();
    case 'startFlush':
      return requestFlush();
    case 'changeNetwork':
      return (device.conditions.networkFault = step.networkFault);
    case 'changeTimezone':
      return (device.conditions.timezone = step.timezone);
    case 'restart':
      return device.restartApp();
    case 'revokeToken':
      return device.revokeToken();
  }
}

/** The rounds cover a request still in flight, a 401, sending the queue, and reading the result. */
async function syncUntilIdle(devices: readonly SimulatedDevice[]): Promise<void> {
  for (let round = 0; round < 4; round += 1) {
    for (const device of devices) {
      device.conditions.networkFault = 'none';
      await device.flushQueue();
    }
  }
}

describe('two devices of one student', () => {
  it('converge on every action applied exactly once, under any sequence of faults', async () => {
    const server = await startTestServer({ now: '2027-01-04T09:00:00Z' });
    onTestFinished(server.stopServer);

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async steps => {
        const student = server.createStudent();
        const devices = [
          await startSimulatedDevice(server, student),
          await startSimulatedDevice(server, student),
        ] as const;
        const expected = summarizePractice(devices[0]);

        for (const step of steps) {
          server.clock.advanceTime({ minutes: step.elapsedMinutes });
          await runStep(devices[step.deviceIndex], step, expected);
        }
        await syncUntilIdle(devices);
        await Promise.all(devices.map(device => device.closeApp()));

        expect(devices.map(summarizePractice)).toEqual([expected, expected]);
      }),
      { seed: 24, numRuns: 60 },
    );
  }, 180_000);
});
