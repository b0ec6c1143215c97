import { randomInt } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_LOCK_MINUTES,
} from '@faseela/domain';
import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import { signInCodes, signInFailures } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { hashText } from '../../utils/hash';

const MAX_FAILURE_COUNT = 5;

export type CodePurpose = 'sign_in' | 'account_deletion';

/** The hash includes `purpose`, so a code is valid only for the action that its e-mail names. */
const hashCode = (purpose: CodePurpose, email: string, code: string): string =>
  hashText(`${purpose}:${email}:${code}`);

/** Returns the failures since the last lock or success. Throws while `email` is locked. */
export function requireUnlockedEmail(
  { database, clock }: Dependencies,
  email: string,
): { failureCount: number } {
  const failures = database
    .select()
    .from(signInFailures)
    .where(eq(signInFailures.email, email))
    .get();
  if (!failures || failures.failureCount < MAX_FAILURE_COUNT) {
    return { failureCount: failures?.failureCount ?? 0 };
  }
  const lockedUntil = addMinutes(failures.lastFailedAt, SIGN_IN_LOCK_MINUTES);
  if (clock.now() < lockedUntil) {
    throw new ApiError('sign_in_locked', `email is locked until ${lockedUntil.toISOString()}`);
  }
  return { failureCount: 0 };
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces any earlier code of `email`, whatever its purpose. */
export function storeSignInCode(
  dependencies: Dependencies,
  purpose: CodePurpose,
  email: string,
  code: string,
): void {
  const values = {
    codeHash: hashCode(purpose, email, code),
    expiresAt: addMinutes(dependencies.clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES),
  };
  dependencies.database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values })
    .run();
}

/** Must run outside a transaction: the throw would roll back the recorded failure. */
export function consumeSignInCode(
  dependencies: Dependencies,
  purpose: CodePurpose,
  email: string,
  code: string,
): void {
  const { database, clock } = dependencies;
  const { failureCount } = requireUnlockedEmail(dependencies, email);
  const deletion = database
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.email, email),
        eq(signInCodes.codeHash, hashCode(purpose, email, code)),
        gt(signInCodes.expiresAt, clock.now()),
      ),
    )
    .run();

  if (deletion.changes === 0) {
    const values = { failureCount: failureCount + 1, lastFailedAt: clock.now() };
    database
      .insert(signInFailures)
      .values({ email, ...values })
      .onConflictDoUpdate({ target: signInFailures.email, set: values })
      .run();
    throw new ApiError('sign_in_code_invalid', 'code is wrong, expired or already used');
  }
  database.delete(signInFailures).where(eq(signInFailures.email, email)).run();
}
