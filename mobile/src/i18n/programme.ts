import { MAX_SEERAH_PARAGRAPHS, MAX_SURAHS_PER_WEEK } from '@faseela/domain';
import { formatCount } from './plural';
import { joinWords } from './wordList';

export const programmeCopy = {
  title: 'Programme',
  sectionsLabel: 'Show',
  sections: {
    weeks: { label: 'Weeks', subtitle: 'Read, edit and publish each week' },
    people: { label: 'People', subtitle: 'Trainers, and who they guide' },
  },
  published: 'Published',
  draft: 'Draft',
  incomplete: 'unfinished',
  untitled: 'No title yet',
  nextToPublish: 'Next to publish',
  allPublished: 'Every week is ready for your students.',
  formatPublishedCount: (weekCount: number): string =>
    `${formatCount(weekCount, 'week')} published`,
  formatDraftCount: (draftCount: number): string =>
    `${formatCount(draftCount, 'draft')} left to read`,
  formatShortWaitingCount: (studentCount: number): string => `${studentCount} waiting`,
  formatWaitingCount: (studentCount: number): string =>
    `${formatCount(studentCount, 'student')} waiting`,
};

export const weekEditorCopy = {
  preview: 'Preview as a student',
  readingsTitle: 'To read this week',
  daysTitle: 'Daily practices',
  editOverview: 'Edit title and introduction',
  surahs: 'Surahs',
  hadith: 'Hadith',
  seerahChapter: 'Seerah chapter',
  notAdded: 'Not added yet',
  addPractice: 'Add a practice',
  incompleteDay: 'This day needs at least one required practice.',
  openedNotice:
    'A student has opened this week. You can correct its text, but it stays published and its required practices are fixed.',
  missingParts: {
    title: 'a title',
    surah: 'a surah',
    hadith: 'a hadith',
    seerahChapter: 'a seerah chapter',
  },
  formatIncompleteDays: (dayIndexes: readonly number[]): string =>
    `a required practice on ${dayIndexes.length === 1 ? 'day' : 'days'} ${joinWords(dayIndexes)}`,
  formatMissing: (names: readonly string[]): string => `To publish, add ${joinWords(names)}.`,
  formatOutOfOrder: (weekNumber: number): string => `Publish week ${weekNumber} first.`,
  formatPracticeDetail: (isRequired: boolean, minutes: number): string =>
    `${isRequired ? 'Required' : 'Optional'} · ${minutes} min`,
  formatDayMinutes: (minutes: number): string => `${minutes} min required`,
};

export const publicationCopy = {
  publish: {
    confirmLabel: 'Publish',
    formatAction: (weekNumber: number): string => `Publish week ${weekNumber}`,
    formatMessage: (waitingCount: number): string =>
      `${waitingCount > 0 ? `${formatCount(waitingCount, 'student is', 'students are')} waiting for it. ` : ''}Once a student opens it, it stays published and its required practices are fixed.`,
    formatResult: (weekNumber: number): string => `Week ${weekNumber} is published`,
  },
  unpublish: {
    confirmLabel: 'Unpublish',
    formatAction: (weekNumber: number): string => `Unpublish week ${weekNumber}`,
    formatMessage: (): string => 'It becomes a draft again. No student has opened it yet.',
    formatResult: (weekNumber: number): string => `Week ${weekNumber} is a draft again`,
  },
};

export const weekPreviewCopy = {
  sections: { days: 'Days', hadith: 'Hadith', seerah: 'Seerah' },
  missingMessage: 'Go back to the week to add it.',
  toolUnavailable: 'For a student, this opens the practice.',
  formatTitle: (weekNumber: number): string => `Week ${weekNumber} · Preview`,
};

export const overviewEditorCopy = {
  intro: { title: 'The week’s theme', message: 'The first thing that she reads.' },
  title: 'Title',
  introduction: 'Introduction',
  introductionHint: 'A sentence or two for the top of the week.',
  addSurah: 'Add a surah',
  surahRequired: 'A published week needs at least one surah.',
  surahLimit: `A week can have ${MAX_SURAHS_PER_WEEK} surahs. Remove one to add another.`,
  formatTitle: (weekNumber: number): string => `About week ${weekNumber}`,
  formatRemove: (name: string): string => `Remove ${name}`,
};

export const hadithEditorCopy = {
  intro: { title: 'Hadith of the week', message: 'Check the Arabic against its source.' },
  title: 'Title',
  arabic: 'Arabic',
  text: 'Meaning',
  narrator: 'Narrator (optional)',
  application: 'How to practise it',
  collection: 'Source',
  sourceNumber: 'Number in the source',
  formatTitle: (weekNumber: number): string => `Week ${weekNumber} hadith`,
};

export const chapterEditorCopy = {
  intro: { title: 'Seerah journey', message: 'One story, then one question.' },
  title: 'Title',
  period: 'Place and time (optional)',
  body: 'Chapter',
  bodyHint: 'Start a new line for each paragraph.',
  question: 'Question to think about',
  tooManyParagraphs: `A chapter can have ${MAX_SEERAH_PARAGRAPHS} paragraphs. Join some together.`,
  formatLongParagraph: (paragraphNumber: number): string =>
    `Paragraph ${paragraphNumber} is too long. Split it in two.`,
  formatTitle: (weekNumber: number): string => `Week ${weekNumber} seerah`,
};

export const practiceEditorCopy = {
  newTitle: 'New practice',
  editTitle: 'Edit practice',
  type: 'Kind',
  label: 'Title',
  detail: 'Guidance (optional)',
  minutes: 'Minutes',
  reference: 'Opens',
  prayerCount: 'Prayers to log',
  tasbihCount: 'Count (optional)',
  tasbihCountHint: 'Leave it empty to use her own target.',
  required: 'Required',
  requiredHint: 'She needs it to finish the day.',
  requiredLocked: 'Fixed, because a student has opened this week.',
  day: 'Day',
  position: 'Order in the day',
  lockedNotice:
    'A student has opened this week, so only the wording, minutes and order can change.',
  deletionLocked:
    'A practice in an opened week can’t be deleted, because a student may have ticked it.',
  delete: 'Delete practice',
  deleted: 'Practice deleted',
  deleteDialog: {
    title: 'Delete this practice?',
    message: 'It will be removed from the day. This can’t be undone.',
    confirmLabel: 'Delete',
  },
  formatWeekDay: (weekNumber: number, dayIndex: number): string =>
    `Week ${weekNumber} · Day ${dayIndex}`,
};

export const contentPickerCopy = {
  search: 'Search',
  noMatchTitle: 'Nothing matches that',
  noMatchMessage: 'Try another spelling, or fewer words.',
  anySurah: 'This week’s surah',
  anyPrayer: 'Any prayer',
  anyDhikr: 'Any dhikr',
  anyDua: 'Any dua',
  currentHadith: 'This week’s hadith',
  currentChapter: 'This week’s chapter',
  formatSurahDetail: (surahId: number, meaning: string, ayahCount: number): string =>
    `${surahId} · ${meaning} · ${ayahCount}\u00A0ayahs`,
};
