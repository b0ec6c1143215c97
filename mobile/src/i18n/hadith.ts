export const hadithCopy = {
  application: 'Live it this week',
  practised: 'Practised',
  practisedConfirmation: 'You practised this today',
  sectionNames: { current: 'This week', archive: 'Past weeks' },
  showCurrent: 'Read this week’s hadith',
  emptyArchive: {
    title: 'No past weeks yet',
    message: 'A new hadith opens each week, and the earlier ones are kept here.',
  },
  locked: {
    title: 'This hadith is still ahead',
    message: 'It opens when you reach its week on your path.',
  },
  formatNarrator: (narrator: string): string => `Narrated by ${narrator}`,
  formatLastPractised: (date: string): string => `Practised on ${date}`,
};
