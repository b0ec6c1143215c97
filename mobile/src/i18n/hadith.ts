export const hadithCopy = {
  application: 'Live it this week',
  practised: 'Practised',
  practisedConfirmation: 'You practised this today',
  archive: 'Past weeks',
  emptyArchiveTitle: 'This is your first hadith',
  emptyArchiveMessage: 'A new one opens each week, and the earlier ones are kept here.',
  lockedTitle: 'This hadith is still ahead',
  lockedMessage: 'It opens when you reach its week on your path.',
  formatNarrator: (narrator: string): string => `Narrated by ${narrator}`,
  formatLastPractised: (date: string): string => `Practised on ${date}`,
};
