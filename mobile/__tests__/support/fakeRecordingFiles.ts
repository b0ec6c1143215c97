import type { RecordingFiles } from '../../src/services/recordingFiles';

export function createFakeRecordingFiles(): RecordingFiles {
  return {};
}
