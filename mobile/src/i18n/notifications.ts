import { formatCount } from './plural';

/** Stored notifications refer to these ids, so none may be renumbered. */
export const REMINDER_PRESETS = [
  { id: 1, message: 'Thinking of you. Got a moment for today’s practice?' },
  { id: 2, message: 'I’m proud of you. Keep going, one small step at a time.' },
  { id: 3, message: 'You’re in my duas today. I’m here if you need me.' },
] as const;

export const notificationCopy = {
  channelNames: {
    messages: 'Family and programme',
    practice: 'Daily practice',
    sessions: 'Before a session',
    prayers: 'Prayer times',
  },
  messages: {
    formatReminderTitle: (name: string): string => `A note from ${name}`,
    formatLinkedTitle: (name: string): string => `${name} is now linked to you`,
    linkedBody: 'They see your progress, never your answers.',
    cancelledTitle: 'A session was cancelled',
    formatCancelledBody: (day: string, time: string): string =>
      `${day} at ${time} won’t go ahead. You can pick another time.`,
    formatTrainerTitle: (name: string): string => `${name} is your trainer now`,
    trainerBody: 'She is the only one who can read your check-in and reviews.',
    noTrainerTitle: 'We’re finding you a new trainer',
    noTrainerBody: 'Until then, only you can read your check-in and reviews.',
    formatWeekTitle: (weekNumber: number): string => `Week ${weekNumber} is ready`,
    weekBody: 'It’s there on your path whenever you are.',
  },
  scheduled: {
    practiceTitle: 'A few quiet minutes',
    practiceBody: 'Today’s practice is ready when you are.',
    reviewBody: 'Your weekly review is ready when you are.',
    sessionTitle: 'Your session is soon',
    formatSessionBody: (time: string): string => `It starts at ${time}.`,
    formatPrayerTitle: (prayerName: string): string => `Time for ${prayerName}`,
    formatPrayerBody: (prayerName: string, time: string): string =>
      `${prayerName} begins at ${time}.`,
  },
  inbox: {
    title: 'Messages',
    subtitle: 'Notes and news for you',
    emptyTitle: 'No messages yet',
    emptyMessage: 'Notes from your family and news about your sessions will be kept here.',
    openSettings: 'Choose your reminders',
    unread: 'New',
    formatUnreadCount: (count: number): string => `${count} new`,
    formatSummary: (count: number): string =>
      `You have ${formatCount(count, 'new message')}. Find them at the end of Progress.`,
  },
  permission: {
    offerTitle: 'Hear from your family',
    offerMessage: 'Get their notes, and news of a cancelled session, without opening Faseela.',
    allow: 'Turn on notifications',
    deniedTitle: 'Notifications are off',
    deniedMessage:
      'Allow them in your phone’s settings to get reminders. Messages still reach you inside Faseela.',
  },
  settings: {
    title: 'Notifications',
    intro: {
      title: 'Only if it helps',
      message: 'Pick the reminders you want. Nobody else sees your choices.',
    },
    reminders: 'Remind me',
    practiceHint: 'Skipped once your day is done',
    practiceTime: 'Reminder time',
    done: 'Done',
    formatSessionHint: (minutes: number): string => `${minutes} minutes before it starts`,
    prayerHint: 'As each prayer begins',
    prayerPausedHint: 'Quiet while “Not praying today” is on',
    setLocation: 'Set your location',
    setLocationHint: 'Prayer reminders start once it is set',
    privacyNote: 'Nothing you write or record appears on your lock screen.',
  },
};
