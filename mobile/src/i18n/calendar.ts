import { formatCount } from './plural';

export const calendarCopy = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  comingUp: 'Coming up',
  offsetTitle: 'Match your local moon sighting',
  offsetOptions: [
    { value: -1, label: '−1 day' },
    { value: 0, label: 'No change' },
    { value: 1, label: '+1 day' },
  ],
  formatToday: (hijriDate: string): string => `Today is ${hijriDate}`,
  formatCountdown: (name: string, dayCount: number): string =>
    dayCount === 0 ? `${name} today` : `${name} in ${formatCount(dayCount, 'day')}`,
};
