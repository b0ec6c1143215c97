import type { Clock } from '../services/clock';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Calls `listener` as each minute of `clock` begins. Returns the function that stops it. */
export function watchMinutes(clock: Clock, listener: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function scheduleNextMinute(): void {
    const delayMs = MILLISECONDS_PER_MINUTE - (clock.getNow().getTime() % MILLISECONDS_PER_MINUTE);
    timeout = setTimeout(() => {
      scheduleNextMinute();
      listener();
    }, delayMs);
  }
  scheduleNextMinute();
  return () => clearTimeout(timeout);
}
