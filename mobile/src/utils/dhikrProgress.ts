import type { LocalDate } from '@faseela/domain';
import type { Dhikr, PracticeSnapshot } from '../api/generated';

export function getDhikrCount(
  { dhikrCounts }: PracticeSnapshot,
  dhikr: Dhikr,
  date: LocalDate,
): number {
  return dhikrCounts.find(entry => entry.date === date && entry.dhikrId === dhikr.id)?.count ?? 0;
}

export function getDhikrTarget({ dhikrTargets }: PracticeSnapshot, dhikr: Dhikr): number {
  return dhikrTargets.find(entry => entry.dhikrId === dhikr.id)?.target ?? dhikr.defaultTarget;
}

export function isDhikrDone(state: PracticeSnapshot, dhikr: Dhikr, date: LocalDate): boolean {
  return getDhikrCount(state, dhikr, date) >= getDhikrTarget(state, dhikr);
}

interface DhikrRound {
  roundNumber: number;
  countInRound: number;
}

/** Counting continues past `target` in rounds. A full round stays current until the next tap. */
export function calculateDhikrRound(count: number, target: number): DhikrRound {
  const roundNumber = Math.max(Math.ceil(count / target), 1);
  return { roundNumber, countInRound: count - (roundNumber - 1) * target };
}

/** The first dhikr after `currentDhikr`, wrapping at the end, that has not finished its round. */
export function findNextDhikr(
  state: PracticeSnapshot,
  adhkar: readonly Dhikr[],
  currentDhikr: Dhikr,
  date: LocalDate,
): Dhikr | undefined {
  const { roundNumber } = calculateDhikrRound(
    getDhikrCount(state, currentDhikr, date),
    getDhikrTarget(state, currentDhikr),
  );
  const currentIndex = adhkar.indexOf(currentDhikr);
  return [...adhkar.slice(currentIndex + 1), ...adhkar.slice(0, currentIndex)].find(
    dhikr => getDhikrCount(state, dhikr, date) < roundNumber * getDhikrTarget(state, dhikr),
  );
}
