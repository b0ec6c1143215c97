import { INVITE_CODE_LIFETIME_HOURS, MAX_ACTIVE_INVITE_CODES } from '@faseela/domain';

export const inviteCopy = {
  title: 'Invite a parent',
  intro: {
    title: 'Grow together',
    message: 'A parent can follow your progress and cheer you on.',
  },
  createCode: 'Make a code',
  createAnotherCode: 'Make another code',
  codeHint: `Each code links one parent and lasts ${INVITE_CODE_LIFETIME_HOURS} hours.`,
  limitHint: `You have ${MAX_ACTIVE_INVITE_CODES} codes already. Cancel one to make another.`,
  share: 'Share',
  shareFailed: 'Sharing didn’t open. You can read the code out instead.',
  revoke: 'Cancel code',
  linkedParents: 'Linked parents',
  unlink: 'Unlink',
  previewTitle: 'Exactly what they see',
  privacyNote:
    'Your check-in, reviews, prayer log, intentions and recordings are never shown to a parent.',
  formatCodeLabel: (code: string): string => `Invite code ${code.split('').join(' ')}`,
  formatShareLabel: (code: string): string => `Share code ${code}`,
  formatRevokeLabel: (code: string): string => `Cancel code ${code}`,
  formatExpiry: (day: string, time: string): string => `Works once, until ${day} at ${time}`,
  formatShareMessage: (code: string, expiry: string): string =>
    `Follow my progress on Faseela. Sign in as a parent, tap “Add student” and enter this code: ${code}\n${expiry}.`,
  formatLinkedSince: (date: string): string => `Linked since ${date}`,
  formatUnlinkLabel: (name: string): string => `Unlink ${name}`,
  revokeDialog: {
    title: 'Cancel this code?',
    message: 'It will stop working straight away.',
    confirmLabel: 'Cancel code',
    cancelLabel: 'Keep it',
  },
  unlinkDialog: {
    message:
      'They will no longer see your progress or send you reminders. You can invite them again.',
    formatTitle: (name: string): string => `Unlink ${name}?`,
  },
  summary: {
    title: 'Your family',
    noParents: 'No parent is linked yet',
    manage: 'See what they see, or unlink',
    loadFailed: 'We couldn’t check who is linked',
  },
};
