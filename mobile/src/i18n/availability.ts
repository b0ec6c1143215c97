import { formatCount } from './plural';
import { joinWords } from './wordList';

export const availabilityCopy = {
  title: 'Availability',
  subtitle: 'When students can book you',
  accepting: 'Accepting new students',
  acceptingOn: 'New students can be placed with you',
  acceptingOff: 'Your own students can still book',
  viewLabel: 'Times to show',
  views: { weekly: 'Every week', dates: 'By date' },
  noTimes: 'No times',
  booked: 'Booked',
  remove: 'Remove',
  clearDay: 'Clear day',
  addWeekly: 'Add weekly times',
  addExtra: 'Add an extra time',
  empty: {
    title: 'Offer your first times',
    message:
      'Choose the hours you’re free each week. Students can book them up to four weeks ahead.',
  },
  form: {
    days: 'Days',
    day: 'Day',
    weeklyHint: 'Choose at least one day and one hour.',
    extraHint: 'Choose a day and an hour.',
    formatWeeklySummary: (days: string[], times: string[]): string =>
      `Every ${joinWords(days)} at ${joinWords(times)}`,
    formatSubmit: (count: number): string => (count > 1 ? `Add ${count} times` : 'Add time'),
    formatAdded: (count: number): string => `${formatCount(count, 'time')} added`,
  },
  removal: {
    weeklyMessage: 'It will no longer be offered. Sessions that are already booked stay.',
    slotMessage: 'Only this date changes. Your weekly times stay as they are.',
    dayMessage: 'Its free times will no longer be offered. Sessions that are already booked stay.',
    formatLabel: (time: string): string => `Remove ${time}`,
    formatTitle: (time: string): string => `Remove ${time}?`,
    formatDayLabel: (date: string): string => `Clear day, ${date}`,
    formatDayTitle: (date: string): string => `Clear ${date}?`,
  },
  timezone: {
    action: 'Switch',
    confirm: 'Switch time zone',
    message:
      'Your weekly times keep their hours in the new zone, and any dates you cleared are offered again. Booked sessions don’t move.',
    formatName: (city: string): string => `${city} time`,
    formatTitle: (deviceZone: string): string => `Switch to ${deviceZone}?`,
    formatMismatch: (accountZone: string, deviceZone: string): string =>
      `Your weekly times follow ${accountZone}, but this phone is on ${deviceZone}.`,
  },
  formatWeeklyCount: (count: number): string => `${formatCount(count, 'hour')} a week`,
  formatSlotCounts: (freeCount: number, bookedCount: number): string =>
    `${freeCount} free · ${bookedCount} booked`,
};
