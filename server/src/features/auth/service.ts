import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { deliverMail } from '../../utils/mailDelivery';
import { consumeRateLimit, runWithRateLimit, type RateLimit } from '../../utils/rateLimit';
import type { User } from '../account/schemas';
import { findOrCreateUser, serializeUser } from '../account/service';
import {
  consumeSignInCode,
  generateSignInCode,
  requireUnlockedEmail,
  storeSignInCode,
  type CodePurpose,
} from './signInCodes';
import { buildSignInEmail } from './signInEmail';
import { issueToken } from './tokens';

const EMAIL_RATE_LIMIT: RateLimit = {
  name: 'sign_in_codes_per_email',
  maxRequestsPerHour: 5,
  errorCode: 'sign_in_code_rate_limited',
};

// A class of 30 behind one address can use every student's hourly allowance.
const ADDRESS_RATE_LIMIT: RateLimit = {
  name: 'sign_in_codes_per_address',
  maxRequestsPerHour: 150,
  errorCode: 'sign_in_code_rate_limited',
};

/** When the e-mail is not sent, the earlier code stays valid and only `clientAddress` is counted. */
export async function sendSignInCode(
  dependencies: Dependencies,
  purpose: CodePurpose,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { database, mailer } = dependencies;
  await consumeRateLimit(database, ADDRESS_RATE_LIMIT, clientAddress);
  requireUnlockedEmail(dependencies, email);
  await runWithRateLimit(database, EMAIL_RATE_LIMIT, email, async () => {
    const code = generateSignInCode();
    await deliverMail(mailer, buildSignInEmail(email, code, purpose));
    storeSignInCode(dependencies, purpose, email, code);
  });
}

export function verifySignInCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): { token: string; user: User } {
  consumeSignInCode(dependencies, 'sign_in', email, code);
  return runTransaction(dependencies.database, () => {
    const user = findOrCreateUser(dependencies, email);
    return {
      token: issueToken(dependencies, user.id),
      user: serializeUser(dependencies.database, user),
    };
  });
}
