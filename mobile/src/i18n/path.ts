import { DAYS_PER_WEEK, WEEKS_PER_STAGE } from '@faseela/domain';
import { formatCount } from './plural';

export const pathCopy = {
  unpublishedTitle: 'Still growing',
  weekStates: { locked: 'locked', open: 'open', closed: 'closed' },
  todayProgress: 'Today’s practices',
  dayFinished: 'All done for today',
  reviewReady: 'Your review is ready',
  reviewOpen: 'Review is open',
  viewWeek: 'View',
  writeReview: 'Review',
  comingSoon: 'Next week coming soon',
  comingSoonMessage: 'Your tools are all open in Practise while you wait.',
  completed: 'All 24 weeks are done',
  completedMessage: 'See how far your palm has grown.',
  formatGreeting: (name: string): string => `Salam, ${name}`,
  formatStreak: (streak: number): string => `${streak} day streak`,
  formatStage: (stageNumber: number): string =>
    `Stage ${stageNumber} · Weeks\u00A0${(stageNumber - 1) * WEEKS_PER_STAGE + 1}–${stageNumber * WEEKS_PER_STAGE}`,
  formatToday: (dayIndex: number): string => `Today · Day ${dayIndex}`,
  formatRemaining: (practiceCount: number): string =>
    `${formatCount(practiceCount, 'practice')} left`,
  formatLockedReason: (weekNumber: number): string =>
    `Week ${weekNumber} opens after your week ${weekNumber - 1} review.`,
  formatUnpublishedReason: (weekNumber: number): string =>
    `Week ${weekNumber} is still being prepared.`,
  formatDaysFinished: (daysFinished: number): string =>
    `${daysFinished} of ${DAYS_PER_WEEK} days finished`,
};
