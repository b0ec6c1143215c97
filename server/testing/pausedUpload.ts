import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { expect } from 'vitest';
import type { ApiClient } from './apiClient';
import { uploadRecording } from './recordingUpload';

const WITHHELD_BYTE_COUNT = 1000;

interface PausedUpload {
  /** Sends the rest. Resolves to the status, or to null when the connection was lost. */
  finishUpload: () => Promise<number | null>;
}

/** Sends all but the end of a recording, and resolves once the server has created its file. */
export async function startPausedUpload(
  client: ApiClient,
  mediaDirectory: string,
): Promise<PausedUpload> {
  const resumption = new EventTarget();
  const resumeEvent = once(resumption, 'resume');

  async function fetchWithPause(path: string, init?: RequestInit): Promise<Response> {
    const form = new Response(init?.body);
    const bytes = new Uint8Array(await form.arrayBuffer());
    const body = new ReadableStream<Uint8Array>({
      async start(controller) {
        controller.enqueue(bytes.subarray(0, -WITHHELD_BYTE_COUNT));
        await resumeEvent;
        controller.enqueue(bytes.subarray(-WITHHELD_BYTE_COUNT));
        controller.close();
      },
    });
    const streamingInit = { ...init, headers: form.headers, body, duplex: 'half' as const };
    return client.fetch(path, streamingInit);
  }

  const initialFileCount = (await readdir(mediaDirectory)).length;
  const status = uploadRecording({ client: { ...client, fetch: fetchWithPause } }).then(
    response => response.status,
    () => null,
  );
  await expect.poll(() => readdir(mediaDirectory)).toHaveLength(initialFileCount + 1);
  return {
    finishUpload() {
      resumption.dispatchEvent(new Event('resume'));
      return status;
    },
  };
}
