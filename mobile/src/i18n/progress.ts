export const progressCopy = {
  title: 'Progress',
  subtitle: 'Your 24 weeks at a glance',
  daysThisWeek: 'days this week',
  dayStreak: 'day streak',
  hadithPractised: 'hadith practised',
  weeksTitle: 'Your 24 weeks',
  programmeProgress: 'Programme progress',
  formatDuasPractised: (count: number): string =>
    count === 1 ? 'dua practised' : 'duas practised',
  formatStartDate: (date: string): string => `Started ${date}`,
  formatProgrammeShare: (percent: string): string => `${percent} of the programme`,
};
