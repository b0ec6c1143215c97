export function useRecordingUploads(): void {
  return;
}
