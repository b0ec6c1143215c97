import { useRef, useState } from 'react';

interface SubmitCallbacks<Result> {
  onSuccess?: (result: Result) => void;
  onError?: (error: Error) => void;
}

export interface Submission<Input, Result = unknown> {
  /** Ignored while an earlier call is pending, so that a double tap submits once. */
  submit: (input: Input, callbacks?: SubmitCallbacks<Result>) => void;
  isPending: boolean;
  error: Error | null;
  clearError: () => void;
}

/** The state of one write. `sendRequest` also updates the cached queries that the write changes. */
export function useSubmission<Input, Result>(
  sendRequest: (input: Input) => Promise<Result>,
): Submission<Input, Result> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  // Two taps in one frame both see the state of the previous render, so the guard is a ref.
  const isPendingRef = useRef(false);

  async function runRequest(input: Input, callbacks?: SubmitCallbacks<Result>): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      const result = await sendRequest(input);
      callbacks?.onSuccess?.(result);
    } catch (requestError) {
      setError(requestError as Error);
      callbacks?.onError?.(requestError as Error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {
    submit: (input, callbacks) => void runRequest(input, callbacks),
    isPending,
    error,
    clearError: () => setError(null),
  };
}
