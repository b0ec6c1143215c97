export const seerahCopy = {
  title: 'The life of the Prophet',
  salutation: 'Peace be upon him',
  chapters: 'Chapters',
  chaptersRead: 'Chapters read',
  question: 'Think about it',
  markRead: 'Mark read',
  readConfirmation: 'You have read this chapter',
  lockedTitle: 'This chapter is still ahead',
  statusNames: { read: 'Read', current: 'This week', unread: 'To read' },
  formatChapter: (weekNumber: number): string => `Chapter ${weekNumber}`,
  formatReadChapter: (weekNumber: number): string => `Read chapter ${weekNumber}`,
  formatReadCount: (readCount: number, chapterCount: number): string =>
    `${readCount} of ${chapterCount} read`,
  formatReadingTime: (minutes: number): string => `${minutes} min read`,
  formatOpeningWeek: (weekNumber: number): string => `Opens in week ${weekNumber}`,
  formatLockedMessage: (weekNumber: number): string =>
    `The story reaches it in week ${weekNumber}.`,
};
