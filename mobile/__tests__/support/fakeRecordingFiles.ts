import type { RecordingFiles } from '../../src/services/recordingFiles';

const getFileUri = (userId: string, recordingId: string): string =>
  `file:///recordings/${userId}/${recordingId}`;

/** `fileUris` holds the stored files, each of which has `sizeBytes`. */
export function createFakeRecordingFiles({
  fileUris = new Set<string>(),
  sizeBytes = 240_000,
} = {}): RecordingFiles {
  return {
    storeFile(userId, recordingId) {
      fileUris.add(getFileUri(userId, recordingId));
      return Promise.resolve(sizeBytes);
    },
    findFileUri(userId, recordingId) {
      const uri = getFileUri(userId, recordingId);
      return Promise.resolve(fileUris.has(uri) ? uri : null);
    },
    createFormPart: (userId, recordingId) =>
      Promise.resolve(fileUris.has(getFileUri(userId, recordingId)) ? new Blob(['audio']) : null),
    deleteFile: (userId, recordingId) =>
      Promise.resolve(void fileUris.delete(getFileUri(userId, recordingId))),
    deleteAccountFiles: jest.fn((userId: string) => {
      [...fileUris]
        .filter(uri => uri.startsWith(getFileUri(userId, '')))
        .forEach(uri => fileUris.delete(uri));
      return Promise.resolve();
    }),
  };
}
