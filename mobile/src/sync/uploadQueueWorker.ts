import { calculateBackoffDelay } from '../utils/backoff';

interface WorkerOptions<Job> {
  /** Aborting it stops the worker and its retries. */
  signal: AbortSignal;
  listJobs: () => Job[];
  /** A rejection does not block the other jobs; it schedules another pass with backoff. */
  runJob: (job: Job) => Promise<void>;
}

/** Returns the function that starts a pass over the jobs. One job runs at a time. */
export function createQueueWorker<Job>({
  signal,
  listJobs,
  runJob,
}: WorkerOptions<Job>): () => void {
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isPassRequested = false;
  let failureCount = 0;

  async function runPass(): Promise<void> {
    let hasFailure = false;
    for (const job of listJobs()) {
      if (signal.aborted) {
        return;
      }
      const [result] = await Promise.allSettled([runJob(job)]);
      hasFailure ||= result.status === 'rejected';
    }
    failureCount = hasFailure ? failureCount + 1 : 0;
  }

  async function runRequestedPasses(): Promise<void> {
    isRunning = true;
    while (isPassRequested) {
      isPassRequested = false;
      await runPass();
    }
    isRunning = false;
    if (failureCount > 0 && !signal.aborted) {
      retryTimeout = setTimeout(requestPass, calculateBackoffDelay(failureCount));
    }
  }

  function requestPass(): void {
    clearTimeout(retryTimeout);
    isPassRequested = true;
    if (!isRunning) {
      void runRequestedPasses();
    }
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimeout));
  return requestPass;
}
