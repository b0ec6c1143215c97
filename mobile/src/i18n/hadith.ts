export const hadithCopy = {
  application: 'Live it this week',
  practised: 'Practised',
  practisedConfirmation: 'You practised this today. Alhamdulillah.',
  archive: 'Past weeks',
  emptyArchive: 'A new hadith opens with each week. The earlier ones will be kept here.',
  lockedTitle: 'This hadith is still ahead',
  formatLockedMessage: (weekNumber: number): string =>
    `It opens when you reach week ${weekNumber}.`,
  formatNarrator: (narrator: string): string => `Narrated by ${narrator}`,
  formatLastPractised: (date: string): string => `Last practised on ${date}`,
};
