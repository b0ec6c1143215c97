import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@faseela/domain';

export const authCopy = {
  tagline: 'Grow a steady practice in 24 weeks, with your trainer and family beside you.',
  emailLabel: 'Your e-mail',
  emailPlaceholder: 'you@example.com',
  emailInvalid: 'Enter an e-mail address, like you@example.com',
  sendCode: 'Send me a code',
  enterLastCode: 'Enter my last code',
  noPassword: 'No password needed.',
  privacyLink: 'How we keep things private',
  codeHeader: 'Sign in',
  codeTitle: 'Check your e-mail',
  codeLabel: `${SIGN_IN_CODE_LENGTH}-digit code`,
  codeHint: `It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Can’t find it? Look in your spam folder.`,
  codeIncomplete: `Enter all ${SIGN_IN_CODE_LENGTH} digits.`,
  signIn: 'Sign in',
  resendCode: 'Send a new code',
  codeResent: 'A new code is on its way.',
  formatCodeSent: (email: string): string =>
    `We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}`,
  formatResendCountdown: (secondCount: number): string => `Send a new code in ${secondCount} s`,
};
