import { MAX_EMAIL_LENGTH } from './limits';

const DECIMAL_DIGIT = /\p{Nd}/u;
// Direction marks and zero-width characters, which come along with pasted text.
const FORMAT_CHARACTERS = /\p{Cf}/gu;
// Excludes the characters that let a mail header name a second recipient.
const EMAIL_PATTERN = /^[a-z0-9_'+&=-]+(\.[a-z0-9_'+&=-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/;

// Unicode encodes each script's digits as a contiguous run from 0 to 9, and runs may be adjacent.
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/** Replaces the decimal digits of every script with 0-9. */
export function normalizeDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, digit => String(getDigitValue(digit)));
}

export function normalizeEmail(email: string): string {
  return email.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim().toLowerCase();
}

/** `email` is the result of normalizeEmail. */
export function isValidEmail(email: string): boolean {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

export function normalizeSignInCode(code: string): string {
  return normalizeDigits(code).replace(/\D/g, '');
}

export function normalizeInviteCode(code: string): string {
  return normalizeDigits(code.normalize('NFKC'))
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** Counts code points after trimming. Every text length limit is measured with this function. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
