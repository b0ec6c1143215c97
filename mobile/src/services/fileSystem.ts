import type { Directory, File } from 'expo-file-system';

/** Turns an exception of expo-file-system's synchronous calls into a rejection. */
export function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** React Native's FormData streams a `{ uri }` part from disk; the DOM types lack that form. */
export function convertToFormPart(file: { uri: string; name: string; type: string }): Blob {
  return file as unknown as Blob;
}
