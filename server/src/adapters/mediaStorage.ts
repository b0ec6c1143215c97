import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';

export interface StoredFile {
  storageKey: string;
  sizeBytes: number;
}

export interface MediaStorage {
  /** Stores `source` under a new storageKey. Keeps no file when the stream or the write fails. */
  saveFile(source: Readable): Promise<StoredFile>;
  getFilePath(storageKey: string): string;
  /** Ignores keys that have no file. */
  deleteFiles(storageKeys: readonly string[]): Promise<void>;
  listStorageKeys(): Promise<string[]>;
}

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  mkdirSync(mediaDirectory, { recursive: true, mode: 0o700 });
  const getFilePath = (storageKey: string): string => resolve(mediaDirectory, storageKey);

  async function deleteFiles(storageKeys: readonly string[]): Promise<void> {
    await Promise.all(storageKeys.map(storageKey => rm(getFilePath(storageKey), { force: true })));
  }

  async function saveFile(source: Readable): Promise<StoredFile> {
    const storageKey = randomUUID();
    const destination = createWriteStream(getFilePath(storageKey), { flush: true, mode: 0o600 });
    try {
      await pipeline(source, destination);
    } catch (error) {
      // The file may still be opening; deleting it before it has closed would leave it behind.
      await Promise.allSettled([finished(destination)]);
      await deleteFiles([storageKey]);
      throw error;
    }
    return { storageKey, sizeBytes: destination.bytesWritten };
  }

  return { saveFile, getFilePath, deleteFiles, listStorageKeys: () => readdir(mediaDirectory) };
}
