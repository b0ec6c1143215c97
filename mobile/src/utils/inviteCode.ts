import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@faseela/domain';

const EMBEDDED_CODE_PATTERN = new RegExp(`\\b[A-Z0-9]{${INVITE_CODE_LENGTH}}\\b`);

/** Accepts a typed code or a pasted invitation. Returns null when `text` holds no code. */
export function extractInviteCode(text: string): string | null {
  const code = normalizeInviteCode(text);
  return code.length === INVITE_CODE_LENGTH
    ? code
    : (EMBEDDED_CODE_PATTERN.exec(text)?.[0] ?? null);
}
