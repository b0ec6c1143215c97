import { sendSafeguardingMessage } from '../../api/generated';
import { useAccount } from '../useAccount';
import { useSubmission, type Submission } from './useSubmission';

export function useSendSafeguardingMessage(): Submission<string> {
  const { client } = useAccount();
  return useSubmission((message: string) => sendSafeguardingMessage({ client, body: { message } }));
}
