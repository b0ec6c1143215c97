export type RecordingFiles = object;

export function createNativeRecordingFiles(): RecordingFiles {
  return {};
}
