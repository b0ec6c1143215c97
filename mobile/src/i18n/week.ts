import { MIN_REVIEW_ANSWER_LENGTH } from '@faseela/domain';
import { formatCount } from './plural';

export const weekCopy = {
  days: 'Days',
  day: 'Day',
  optional: 'optional',
  writeReview: 'Write review',
  readReview: 'Read your review',
  formatClosedWeek: (weekNumber: number): string => `Week ${weekNumber} · Closed`,
  dayFinishedMessage: 'Alhamdulillah. Small steps, kept up, go a long way.',
  dhikrAlternative: 'Or make dhikr instead',
  duaAlternative: 'Or make a dua instead',
  formatDay: (dayIndex: number): string => `Day ${dayIndex}`,
  formatFinishedDay: (dayIndex: number): string => `Day ${dayIndex}, finished`,
  formatDayFinished: (dayIndex: number): string => `Day ${dayIndex} is finished`,
  formatDayFinishedToast: (dayIndex: number): string =>
    `Day ${dayIndex} is finished. Alhamdulillah.`,
  formatPracticeTicked: (label: string): string => `Ticked on your path: ${label}`,
  formatDoneCount: (doneCount: number, totalCount: number): string =>
    `${doneCount} of ${totalCount} done`,
  formatMinutes: (minutes: number): string => `${minutes} min`,
  formatReviewDay: (weekday: string): string => `Opens on ${weekday}, or when all 7 days are done`,
};

export const reviewCopy = {
  prompts: [
    { title: 'What went well this week?', hint: 'Think of one moment you are glad about.' },
    { title: 'What felt hard?', hint: 'Being honest helps your trainer help you.' },
    { title: 'What will you carry on with?', hint: 'One small thing is enough.' },
  ],
  answerLabel: 'Your answer',
  draftSaved: 'Saved as you type',
  lengthHint: `At least ${MIN_REVIEW_ANSWER_LENGTH} characters`,
  submit: 'Send review',
  alreadySent: 'This week is closed. Its review has already been sent, perhaps from another phone.',
  earlyDialog: {
    title: 'Close this week early?',
    message: 'You have finished all 7 days. Once a week is closed, it can’t be opened again.',
    confirmLabel: 'Close the week',
    cancelLabel: 'Not yet',
  },
  missingTitle: 'Not on this phone yet',
  missingMessage: 'This review will appear when you are next online.',
  formatTooShort: (missingCount: number): string =>
    `Write ${formatCount(missingCount, 'more character')}.`,
  formatUnfinishedDays: (dayCount: number): string =>
    `Sending this closes the week. You can still finish ${formatCount(dayCount, 'day')} first, if you like.`,
  formatTitle: (weekNumber: number): string => `Week ${weekNumber} review`,
  formatWrittenOn: (date: string): string => `Written on ${date}`,
};

export const celebrationCopy = {
  programmeLabel: 'Programme complete',
  programmeTitle: 'Your palm bears fruit',
  days: 'days',
  backToPath: 'Back to my path',
  formatSurahsRead: (count: number): string => (count === 1 ? 'surah read' : 'surahs read'),
  formatDuasLearnt: (count: number): string => (count === 1 ? 'dua learnt' : 'duas learnt'),
  formatStageComplete: (stageNumber: number): string => `Stage ${stageNumber} complete`,
  formatTitle: (weekNumber: number): string => `Week ${weekNumber} is done`,
  formatWeekMessage: (name: string): string => `MashaAllah, ${name}. Your palm is growing.`,
  formatStageMessage: (name: string): string => `MashaAllah, ${name}. Your palm has grown.`,
  formatProgrammeMessage: (name: string): string =>
    `MashaAllah, ${name}. All 24 weeks are done, and your tools are yours to keep.`,
  formatOpenWeek: (weekNumber: number): string => `Open week ${weekNumber}`,
};
