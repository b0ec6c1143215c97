import { MAX_DHIKR_TARGET } from '@faseela/domain';
import { calculateDhikrRound } from '../utils/dhikrProgress';
import { commonCopy } from './common';

function formatCounterCaption(count: number, target: number): string {
  const { roundNumber, countInRound } = calculateDhikrRound(count, target);
  if (roundNumber === 1) {
    return count === target ? 'Done' : `of ${target}`;
  }
  return countInRound === target ? `${roundNumber} rounds` : `Round ${roundNumber}`;
}

export const tasbihCopy = {
  listTitle: 'Your adhkar',
  resetNote: 'Counts start again at midnight. Only you see them.',
  current: 'Counting now',
  othersDone: 'All your other adhkar are done today. MashaAllah.',
  alreadyCounted: 'Today’s count covers this practice.',
  tickPractice: 'Tick it off',
  targetTitle: 'Daily target',
  presetTargetsLabel: 'Pick a number',
  customTargetLabel: 'Or your own number',
  targetInvalid: `Enter a whole number from 1 to ${MAX_DHIKR_TARGET}.`,
  formatTarget: (target: number): string => `Target ${target}`,
  formatNext: (title: string): string => `Next: ${title}`,
  formatRowStatus: (count: number, target: number, occasion: string): string =>
    `${count >= target ? 'Done' : commonCopy.formatFraction(count, target)} · ${occasion}`,
  formatCounterCaption,
  formatCounterLabel: (title: string, count: number, target: number): string =>
    `Count ${title}, ${count} of ${target}${count >= target ? ', done' : ''}`,
};
