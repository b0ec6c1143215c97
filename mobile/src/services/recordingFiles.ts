import { Directory, File, Paths } from 'expo-file-system';
import { convertToFormPart, deleteIfPresent, runAsync } from './fileSystem';

/** Files are addressed by id, because the iOS container path changes when the app is updated. */
export interface RecordingFiles {
  /** Moves the recorder's output into the account's directory and returns its size in bytes. */
  storeFile(userId: string, recordingId: string, sourceUri: string): Promise<number>;
  findFileUri(userId: string, recordingId: string): Promise<string | null>;
  /** Returns the value for FormData.append, or null when the file does not exist. */
  createFormPart(userId: string, recordingId: string): Promise<Blob | null>;
  /** Ignores a file that does not exist. */
  deleteFile(userId: string, recordingId: string): Promise<void>;
  deleteAccountFiles(userId: string): Promise<void>;
}

function getDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'recordings', userId);
}

function getFile(userId: string, recordingId: string): File {
  return new File(getDirectory(userId), `${recordingId}.m4a`);
}

export const nativeRecordingFiles: RecordingFiles = {
  async storeFile(userId, recordingId, sourceUri) {
    getDirectory(userId).create({ intermediates: true, idempotent: true });
    const file = getFile(userId, recordingId);
    await new File(sourceUri).move(file);
    return file.size;
  },
  findFileUri: (userId, recordingId) =>
    runAsync(() => {
      const { exists, uri } = getFile(userId, recordingId);
      return exists ? uri : null;
    }),
  createFormPart: (userId, recordingId) =>
    runAsync(() => {
      const { exists, uri, name } = getFile(userId, recordingId);
      return exists ? convertToFormPart({ uri, name, type: 'audio/mp4' }) : null;
    }),
  deleteFile: (userId, recordingId) =>
    runAsync(() => deleteIfPresent(getFile(userId, recordingId))),
  deleteAccountFiles: userId => runAsync(() => deleteIfPresent(getDirectory(userId))),
};
