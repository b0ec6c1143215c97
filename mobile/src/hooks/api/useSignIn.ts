import { requestSignInCode, verifySignInCode } from '../../api/generated';
import { useRuntime } from '../useRuntime';
import { useSubmission, type Submission } from './useSubmission';

export function useRequestSignInCode(): Submission<string> {
  const { anonymousClient: client } = useRuntime();
  return useSubmission((email: string) => requestSignInCode({ client, body: { email } }));
}

export function useVerifySignInCode(email: string): Submission<string> {
  const { anonymousClient: client, authentication } = useRuntime();
  return useSubmission(async (code: string) => {
    const { data: credentials } = await verifySignInCode({ client, body: { email, code } });
    await authentication.signIn(credentials);
  });
}
