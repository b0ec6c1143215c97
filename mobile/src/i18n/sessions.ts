import { SESSION_NOTICE_HOURS, SESSIONS_PER_WEEK } from '@faseela/domain';
import { formatCount } from './plural';

export const sessionsCopy = {
  title: 'Sessions',
  thisWeek: 'This week',
  nextWeek: 'Next week',
  showPreviousWeek: 'Show previous week',
  showNextWeek: 'Show next week',
  join: 'Join session',
  inProgress: 'Happening now',
  finished: 'Finished',
  changeTime: 'Change time',
  sameTimes: 'Same times',
  sameTime: 'Same time',
  pickOthers: 'Pick others',
  pickTime: 'Pick a time',
  bookLaterWeek: 'Book further ahead',
  missingLink: 'Your trainer hasn’t added the link yet.',
  materialFailed: 'We couldn’t open that file. Check your connection and try again.',
  changeClosed: `Times can be changed until ${SESSION_NOTICE_HOURS} hours before.`,
  intro: {
    title: 'Time with your trainer',
    message: 'Pick two one-hour sessions a week, on different days.',
  },
  hasRoom: 'There’s room for a session with your trainer.',
  noFreeTimes: 'No free times here just now. Your path carries on as usual.',
  waiting: {
    title: 'We’re finding your trainer',
    message:
      'You’re on the list for the next free trainer, and can book as soon as you have one. Your path is open in the meantime.',
    action: 'Go to my path',
  },
  picker: {
    book: 'Book this time',
    move: 'Move to this time',
    hint: 'Choose a time. Each session lasts an hour.',
    moved: 'Session moved',
    movedSessionUnavailable:
      'That session was cancelled or has ended. You can book a new time instead.',
    dayReasons: {
      same_day: 'You already have a session that day',
      week_full: 'You already have two sessions that week',
      too_soon: `Too soon: book ${SESSION_NOTICE_HOURS} hours ahead`,
      fully_booked: 'Every time is taken',
      no_slots: 'Your trainer has no times',
    },
    formatCurrentTime: (time: string): string => `You keep ${time} until you choose another time.`,
  },
  formatSubtitle: (weekRange: string, trainerName: string): string =>
    `${weekRange} · with ${trainerName}`,
  formatBookedCount: (count: number): string => `${count} of ${SESSIONS_PER_WEEK} booked`,
  formatBooked: (count: number): string =>
    count === 1 ? 'Session booked' : 'Both sessions booked',
  formatStartsIn: (minuteCount: number): string =>
    `Starts in ${formatCount(minuteCount, 'minute')}`,
  formatInDays: (dayCount: number): string => `In ${formatCount(dayCount, 'day')}`,
  formatJoinFrom: (time: string): string => `You can join from ${time}`,
  formatChangeTime: (time: string): string => `Change time of ${time}`,
  formatPickTime: (weekName: string): string => `Pick a time, ${weekName}`,
  formatCancelled: (time: string): string => `Your session on ${time} was cancelled.`,
  formatFreeTimes: (slotCount: number, dayCount: number): string =>
    `You can choose from ${formatCount(slotCount, 'free time')} on ${formatCount(dayCount, 'day')}.`,
  formatRepeatTimes: (times: string[]): string =>
    `${times.join(' and ')} ${times.length === 1 ? 'is' : 'are both'} free again.`,
  formatOpenMaterial: (fileName: string): string => `Open ${fileName}`,
};
