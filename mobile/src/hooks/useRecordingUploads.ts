import { useEffect } from 'react';
import { useUploadQueue } from './api/useRecordings';
import { useAccountEvent } from './useAccount';

/** Sends the queued uploads and deletions at launch, and whenever the connection may be back. */
export function useRecordingUploads(): void {
  const { resumeQueue } = useUploadQueue();
  useAccountEvent('refresh', resumeQueue);
  useEffect(() => resumeQueue(), [resumeQueue]);
}
