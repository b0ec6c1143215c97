import type { RecordingFiles } from '@faseela/mobile/src/services/recordingFiles';

const getCacheName = (userId: string): string => `recordings:${userId}`;

async function readFile(userId: string, recordingId: string): Promise<Blob | null> {
  const response = await caches.match(`/${recordingId}`, { cacheName: getCacheName(userId) });
  return response ? response.blob() : null;
}

/** Keeps the files in the Cache API, one cache per account. */
export const browserRecordingFiles: RecordingFiles = {
  async storeFile(userId, recordingId, sourceUri) {
    const file = await (await fetch(sourceUri)).blob();
    const cache = await caches.open(getCacheName(userId));
    await cache.put(`/${recordingId}`, new Response(file));
    URL.revokeObjectURL(sourceUri);
    return file.size;
  },
  async findFileUri(userId, recordingId) {
    const file = await readFile(userId, recordingId);
    return file && URL.createObjectURL(file);
  },
  createFormPart: readFile,
  async deleteFile(userId, recordingId) {
    const cache = await caches.open(getCacheName(userId));
    await cache.delete(`/${recordingId}`);
  },
  async deleteAccountFiles(userId) {
    await caches.delete(getCacheName(userId));
  },
};
