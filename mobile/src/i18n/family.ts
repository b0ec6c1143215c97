import { INVITE_CODE_LENGTH, MAX_REMINDERS_PER_DAY } from '@faseela/domain';
import { formatCount } from './plural';

export const familyCopy = {
  title: 'Your family',
  privacyNote: 'You see progress only. Her answers, intentions and recordings stay private.',
  addStudent: 'Add student',
  sendReminder: 'Send reminder',
  formatSendReminder: (name: string): string => `Send reminder to ${name}`,
  empty: {
    title: 'Watch her grow',
    message:
      'Ask your daughter to open Progress in her app and tap “Invite a parent”. Then enter her code here.',
    changeRole: 'I’m a student, not a parent',
  },
  card: {
    streak: 'streak',
    nextSession: 'next session',
    noSession: 'Not booked',
    noStatus: 'Her trainer hasn’t shared an update yet.',
    formatStreak: (dayCount: number): string => formatCount(dayCount, 'day'),
    formatProgressLabel: (name: string): string => `${name}’s overall progress`,
  },
  dua: {
    title: 'A dua for your children',
    formatSource: (surahId: number, ayahNumber: number, translator: string): string =>
      `Quran ${surahId}:${ayahNumber} · ${translator}`,
  },
  codeEntry: {
    instructions: 'She makes a code in her app, under Progress, then “Invite a parent”.',
    label: 'Her invite code',
    hint: 'She will be told that you have linked.',
    incomplete: `A code has ${INVITE_CODE_LENGTH} letters and numbers.`,
    submit: 'Link to her',
    formatLinked: (name: string): string => `You are now linked to ${name}.`,
  },
  reminder: {
    title: 'A gentle reminder',
    send: 'Send',
    limitReached: { title: 'That’s all for today', message: 'You can send her another tomorrow.' },
    formatUnlinked: (name: string): string => `You are no longer linked to ${name}.`,
    formatPrompt: (name: string): string =>
      `Choose a message for ${name}. If her app is closed, it may reach her later.`,
    formatRemaining: (count: number): string => `${count} of ${MAX_REMINDERS_PER_DAY} left today`,
    formatSent: (name: string): string => `Your note is on its way to ${name}.`,
  },
};
