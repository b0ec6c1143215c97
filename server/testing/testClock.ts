import { add, type Duration } from 'date-fns';
import type { Clock } from '../src/adapters/clock';

export interface TestClock extends Clock {
  setTime(time: string | Date): void;
  advanceTime(duration: Duration): void;
}

/** Stands still at `initialTime`. Without one it follows the system time until it is set. */
export function createTestClock(initialTime?: string | Date): TestClock {
  let fixedTime = initialTime;
  const now = (): Date => new Date(fixedTime ?? Date.now());
  return {
    now,
    setTime(time) {
      fixedTime = time;
    },
    advanceTime({ days = 0, hours = 0, ...duration }) {
      // date-fns adds days in the system time zone; hours keep the result independent of it.
      fixedTime = add(now(), { ...duration, hours: days * 24 + hours });
    },
  };
}
