import { deleteAccount } from '../../api/generated';
import { useAccount } from '../useAccount';
import { useRuntime } from '../useRuntime';
import { useSubmission, type Submission } from './useSubmission';

export function useDeleteAccount(): Submission<void> {
  const { authentication } = useRuntime();
  const { client } = useAccount();
  return useSubmission(async () => {
    await deleteAccount({ client });
    await authentication.discardDeletedAccount();
  });
}
