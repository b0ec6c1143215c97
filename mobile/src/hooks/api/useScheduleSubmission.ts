import { useAccount } from '../useAccount';
import { useSubmission, type Submission } from './useSubmission';

/** A write to the agenda or the availability, whose response replaces the data of `queryKey`. */
export function useScheduleSubmission<Input>(
  queryKey: string[],
  sendRequest: (input: Input) => Promise<{ data: unknown }>,
): Submission<Input> {
  const { queryClient } = useAccount();
  return useSubmission(async (input: Input) => {
    const { data } = await sendRequest(input);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, data);
  });
}
