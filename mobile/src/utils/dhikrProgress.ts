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
