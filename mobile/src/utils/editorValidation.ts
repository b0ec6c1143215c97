import { countCharacters, normalizeDigits } from '@faseela/domain';
import { commonCopy } from '../i18n/common';
import { editorCopy } from '../i18n/editor';

/** The message to show beside each invalid field. */
export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

export function validateOptionalText(text: string, maxLength: number): string | undefined {
  const excessCount = countCharacters(text) - maxLength;
  return excessCount > 0 ? commonCopy.formatTooLong(excessCount) : undefined;
}

export function validateRequiredText(
  text: string,
  maxLength: number,
  emptyMessage = editorCopy.required,
): string | undefined {
  return countCharacters(text) === 0 ? emptyMessage : validateOptionalText(text, maxLength);
}

/** Accepts the digits of any script. Returns null when `text` is not a whole number. */
export function parseInteger(text: string): number | null {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

export function validateInteger(text: string, maxValue: number): string | undefined {
  const value = parseInteger(text) ?? 0;
  return value >= 1 && value <= maxValue ? undefined : editorCopy.formatNumberRange(maxValue);
}
