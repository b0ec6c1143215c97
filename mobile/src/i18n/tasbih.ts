import { MAX_DHIKR_TARGET } from '@faseela/domain';

export const tasbihCopy = {
  listTitle: 'Your adhkar',
  resetNote: 'Counts start again at midnight. Only you see them.',
  undo: 'Undo',
  nothingToUndo: 'Nothing to undo yet. Tap the circle to count.',
  next: 'Next',
  done: 'Done',
  othersDone: 'All your other adhkar are done today. MashaAllah.',
  targetTitle: 'Daily target',
  customTargetLabel: 'Or your own number',
  targetInvalid: `Enter a whole number from 1 to ${MAX_DHIKR_TARGET}.`,
  formatTarget: (target: number): string => `Target ${target}`,
  formatOfTarget: (target: number): string => `of ${target}`,
  formatCounterLabel: (title: string, count: number, target: number): string =>
    `Count ${title}, ${count} of ${target}${count >= target ? ', done' : ''}`,
};
