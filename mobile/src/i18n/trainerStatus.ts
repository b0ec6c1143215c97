import type { TrainerNoteStatus } from '@faseela/domain';

/** `parentSentence` is the only text that a parent sees of the trainer's note. */
export const trainerStatusCopy: Record<
  TrainerNoteStatus,
  { label: string; parentSentence: string }
> = {
  thriving: { label: 'Thriving', parentSentence: 'Her trainer says she is thriving, mashaAllah.' },
  steady: { label: 'Steady', parentSentence: 'Her trainer says she is growing steadily.' },
  needs_support: {
    label: 'Needs support',
    parentSentence: 'Her trainer says a little extra encouragement would help.',
  },
};
