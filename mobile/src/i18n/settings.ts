import { formatCount } from './plural';

export const settingsCopy = {
  roleNames: { student: 'Student', parent: 'Parent', trainer: 'Trainer' },
  adminRoleName: 'Trainer and admin',
  newAccount: 'New account',
  editName: 'Change your name',
  nameSaved: 'Your name is saved.',
  programmeSection: 'Your programme',
  notifications: { title: 'Notifications', subtitle: 'Choose your reminders' },
  inviteParent: { title: 'Invite a parent', subtitle: 'They see progress only' },
  changeRole: { title: 'Change role', subtitle: 'Student or parent' },
  translation: 'Quran translation',
  displaySection: 'Display',
  appearance: 'Appearance',
  appearanceOptions: [
    { value: 'system', label: 'Automatic' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
  ] as const,
  privacySection: 'Privacy and help',
  safeguardingSubtitle: 'Not your trainer or parents',
  formatVersion: (version: string): string => `Faseela ${version}`,
};

export const signOutCopy = {
  signOut: 'Sign out',
  title: 'Sign out?',
  message: 'You can sign back in with a code sent to your e-mail.',
  unsyncedTitle: 'Some work is unsent',
  signOutAnyway: 'Sign out anyway',
  staySignedIn: 'Stay signed in',
  formatUnsyncedWork: (actionCount: number, recordingCount: number): string => {
    const counts = [
      actionCount > 0 && formatCount(actionCount, 'practice update'),
      recordingCount > 0 && formatCount(recordingCount, 'recording'),
    ];
    return `${counts.filter(Boolean).join(' and ')} will wait on this phone until you sign in here again. Nobody else who signs in will see your work.`;
  },
};

const EMAIL_DELETED = 'Your name, e-mail and settings';

export const deletionCopy = {
  title: 'Delete account',
  intro: { title: 'Before you go', message: 'Deleting your account can’t be undone.' },
  deletedTitle: 'What is deleted',
  consequencesTitle: 'What happens next',
  effects: {
    student: {
      deleted: [
        'Your progress, check-in and reviews',
        'Your prayer log, counts and recordings',
        'Your sessions and their materials',
        EMAIL_DELETED,
      ],
      consequences: [
        'Your parents and your trainer no longer see you',
        'If you come back, you start again from week 1',
      ],
    },
    parent: {
      deleted: ['Your links to students', 'The reminders you sent', EMAIL_DELETED],
      consequences: [
        'Students keep their own accounts',
        'To link again, you need a new code from her',
      ],
    },
    trainer: {
      deleted: ['Your available times and sessions', 'Your materials and notes', EMAIL_DELETED],
      consequences: [
        'Your students keep their work and move to another trainer',
        'Their upcoming sessions with you are cancelled',
      ],
    },
    none: {
      deleted: [EMAIL_DELETED],
      consequences: ['You can sign up again with the same e-mail'],
    },
  },
  deleteAccount: 'Delete my account',
  dialog: {
    title: 'Delete your account for good?',
    confirmLabel: 'Delete for good',
    cancelLabel: 'Keep my account',
  },
  formatDialogMessage: (email: string): string => `Everything saved for ${email} will be gone.`,
  deleted: 'Your account has been deleted.',
};

export const safeguardingCopy = {
  title: 'Talk to someone else',
  heading: 'Is something worrying you?',
  recipient:
    'This goes by e-mail to the person who looks after students’ safety in your programme, not to your trainer or your parents.',
  emergency:
    'If you are in danger now, call the emergency services or tell an adult you trust. This may not be read straight away.',
  messageLabel: 'Your message',
  messagePlaceholder: 'Big or small, in your own words',
  messageHint: 'If others read your e-mail, say how to reach you safely.',
  messageRequired: 'Write a few words first.',
  privacyNote:
    'They also see your name, e-mail, time zone and who your trainer is. Faseela keeps no copy.',
  send: 'Send message',
  discardDialog: {
    title: 'Leave without sending?',
    message: 'Your message isn’t saved anywhere, so it will be lost.',
    confirmLabel: 'Discard message',
    cancelLabel: 'Keep writing',
  },
  sent: {
    title: 'Your message is sent',
    message:
      'You did the right thing by speaking up. Any reply will come to your e-mail, not to this app.',
  },
  done: 'Done',
};
