import type { RecordingFiles } from '@faseela/mobile/src/services/recordingFiles';

export function createBrowserRecordingFiles(): RecordingFiles {
  return {};
}
