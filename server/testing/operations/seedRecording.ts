import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { UserRow } from '../../src/db/schema';
import type { Dependencies } from '../../src/dependencies';
import { registerRecording } from '../../src/features/recordings/registration';
import type { Recording } from '../../src/features/recordings/schemas';
import { createAudioFile } from '../recordingUpload';

export async function seedRecording(
  dependencies: Dependencies,
  student: UserRow,
  audioFile = createAudioFile(),
): Promise<Recording> {
  const { mediaStorage, clock } = dependencies;
  const file = await mediaStorage.saveFile(Readable.from(audioFile));
  return registerRecording(dependencies, student.id, {
    ...file,
    filePath: mediaStorage.getFilePath(file.storageKey),
    fields: {
      id: randomUUID(),
      surahId: '1',
      durationSec: '1',
      createdAt: clock.now().toISOString(),
    },
  });
}
