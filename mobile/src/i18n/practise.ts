export const practiseCopy = {
  title: 'Practise',
  subtitle: 'A little, every day',
  hadithNew: 'New this week',
  hadithPractised: 'Practised',
  formatMemorized: (count: number): string => `${count} memorized`,
  formatDuaCount: (count: number): string => `${count} to discover`,
  formatChapter: (weekNumber: number, isRead: boolean): string =>
    `Chapter ${weekNumber}${isRead ? ' · read' : ''}`,
  formatSunnahCount: (count: number): string => (count === 0 ? 'Try one today' : `${count} today`),
};
