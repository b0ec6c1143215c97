import { DAYS_PER_WEEK } from '@faseela/domain';
import { formatCount } from './plural';

export const studentsCopy = {
  title: 'Students',
  search: 'Search by name',
  needsAttention: 'Needs you',
  onTrack: 'On their way',
  newReview: 'New review',
  notBooked: 'Not booked',
  completed: 'All 24 weeks done',
  emptyTitle: 'No students yet',
  emptyMessage:
    'While you are accepting students, they join you after their check-in. Add your times so that they can book.',
  emptyAction: 'Set your availability',
  noMatchTitle: 'Nobody by that name',
  noMatchMessage: 'Check the spelling, or try her first few letters.',
  clearSearch: 'Show all students',
  formatSummary: (studentCount: number, sessionCount: number): string =>
    `${formatCount(studentCount, 'student')} · ${sessionCount === 0 ? 'no sessions' : formatCount(sessionCount, 'session')} today`,
  formatInactive: (dayCount: number): string => `Quiet ${dayCount} days`,
  formatOpenWeek: (weekNumber: number, daysFinished: number): string =>
    `Week\u00A0${weekNumber} · ${daysFinished}/${DAYS_PER_WEEK}\u00A0days`,
  formatClosedWeek: (weekNumber: number): string => `Week\u00A0${weekNumber} · closed`,
};

export const studentDetailCopy = {
  weeksTitle: 'Her 24 weeks',
  title: 'Student',
  sectionsLabel: 'Show',
  sections: { overview: 'Overview', reviews: 'Reviews', checkIn: 'Check-in' },
  nextSession: 'Next session',
  noSession: 'Not booked yet',
  unread: 'New',
  noReviewsTitle: 'No reviews yet',
  noReviewsMessage: 'Her first one will appear here when she finishes week\u00A01.',
  answersPrivacy: 'Only the two of you can see this',
  unassignedTitle: 'She is no longer your student',
  unassignedMessage: 'She has moved to another trainer, or has left the programme.',
  backToStudents: 'Back to your students',
};

export const trainerNoteCopy = {
  title: 'How she’s doing',
  add: 'Set her status',
  edit: 'Update her status',
  empty: 'No status yet. Her family sees one kind sentence when you set it.',
  statusLabel: 'Status',
  statusHints: {
    thriving: 'Keen, and doing well',
    steady: 'Keeping up at her own pace',
    needs_support: 'Finding it hard just now',
  },
  parentPreview: 'What a parent will see',
  noteLabel: 'Private note',
  notePlaceholder: 'Something to remember for your next session',
  notePrivacy: 'Only you see this note',
  saved: 'Status saved',
  formatUpdated: (date: string): string => `Updated ${date}`,
};
