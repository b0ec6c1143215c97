import { formatCount } from './plural';

/** Stored notifications refer to these ids, so none may be renumbered. */
export const REMINDER_PRESETS = [
  { id: 1, message: 'Thinking of you. Got a moment for today’s practice?' },
  { id: 2, message: 'I’m proud of you. Keep going, one small step at a time.' },
  { id: 3, message: 'You’re in my duas today. I’m here if you need me.' },
] as const;

export const notificationCopy = {
  channelNames: {
    messages: 'Updates',
    practice: 'Daily practice',
    sessions: 'Before a session',
    prayers: 'Prayer times',
  },
  messages: {
    formatReminderTitle: (name: string): string => `A note from ${name}`,
    formatLinkedTitle: (name: string): string => `${name} is now linked to you`,
    linkedBody: 'They see your progress, never your answers.',
    cancelledTitle: 'A session was cancelled',
    formatDayAndTime: (day: string, time: string): string => `${day} at ${time}`,
    formatCancelledBody: (time: string): string =>
      `${time} won’t go ahead. You can pick another time.`,
    formatTrainerTitle: (name: string): string => `${name} is your trainer now`,
    trainerBody: 'She is the only one who can read your check-in and reviews.',
    noTrainerTitle: 'We’re finding you a new trainer',
    noTrainerBody: 'Until then, only you can read your check-in and reviews.',
    formatWeekTitle: (weekNumber: number): string => `Week ${weekNumber} is ready`,
    weekBody: 'It’s there on your path whenever you are.',
    formatBookedTitle: (name: string, sessionCount: number): string =>
      `${name} booked ${sessionCount === 1 ? 'a session' : formatCount(sessionCount, 'session')}`,
    formatBookedBody: (time: string, sessionCount: number): string =>
      `${sessionCount === 1 ? 'It’s' : 'First'} on ${time}.`,
    formatMovedTitle: (name: string): string => `${name} moved a session`,
    formatMovedBody: (time: string, previousTime: string): string =>
      `Now ${time}, instead of ${previousTime}.`,
    formatAssignedTitle: (name: string): string => `${name} is your student now`,
    assignedBody: 'Her check-in is ready to read.',
    formatReviewTitle: (name: string, weekNumber: number): string =>
      `${name} sent her week\u00A0${weekNumber} review`,
    reviewBody: 'It’s ready for you to read.',
    formatClosedTitle: (name: string, weekNumber: number): string =>
      `${name} finished week\u00A0${weekNumber}`,
    closedBody: 'A kind word from you would mean a lot.',
  },
  scheduled: {
    practiceTitle: 'A few quiet minutes',
    practiceBody: 'Today’s practice is ready when you are.',
    reviewBody: 'Your weekly review is ready when you are.',
    sessionTitle: 'Your session is soon',
    formatTrainerSessionTitle: (name: string): string => `Your session with ${name} is soon`,
    formatParentSessionTitle: (name: string): string => `${name}’s session is soon`,
    formatSessionBody: (time: string): string => `It starts at ${time}.`,
    formatPrayerTitle: (prayerName: string): string => `Time for ${prayerName}`,
    formatPrayerBody: (prayerName: string, time: string): string =>
      `${prayerName} begins at ${time}.`,
  },
  inbox: {
    title: 'Messages',
    emptyTitle: 'No messages yet',
    openSettings: 'Choose your reminders',
    unread: 'New',
    formatUnreadCount: (count: number): string => `${count} new`,
    formatSummary: (count: number, inboxLocation: string): string =>
      `You have ${formatCount(count, 'new message')}. Find them ${inboxLocation}.`,
  },
  permission: {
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
    exactAlarms: {
      title: 'Get reminders on time',
      subtitle: 'They can be an hour late until you allow “Alarms & reminders”',
    },
  },
};

export const NOTIFICATION_COPY_BY_ROLE = {
  student: {
    inboxSubtitle: 'Notes and news for you',
    inboxEmptyMessage: 'Notes from your family and news about your sessions will be kept here.',
    inboxLocation: 'at the end of Progress',
    offerTitle: 'Hear from your family',
    offerMessage: 'Get their notes, and news of a cancelled session, without opening Faseela.',
    sessionOptIn: 'Before a session',
    privacyNote: 'Nothing you write or record appears on your lock screen.',
  },
  trainer: {
    inboxSubtitle: 'Bookings, reviews and new students',
    inboxEmptyMessage: 'News of bookings, reviews and new students will be kept here.',
    inboxLocation: 'in Settings, under Notifications',
    offerTitle: 'Keep up with your students',
    offerMessage: 'Hear about bookings, reviews and new students without opening Faseela.',
    sessionOptIn: 'Before each session',
    privacyNote: 'Your lock screen can show a student’s name, never what she writes or records.',
  },
  parent: {
    inboxSubtitle: 'Each week she finishes',
    inboxEmptyMessage: 'When she finishes a week, the news will be kept here.',
    inboxLocation: 'in Settings, under Notifications',
    offerTitle: 'Hear her good news',
    offerMessage: 'Know when she finishes a week, without opening Faseela.',
    sessionOptIn: 'Before her next session',
    privacyNote: 'Your lock screen can show her name, her week and her next session’s time.',
  },
};
