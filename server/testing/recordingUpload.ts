import { randomUUID } from 'node:crypto';
import type { Recording, RecordingFields } from '../src/features/recordings/schemas';
import type { ApiResponse } from './apiClient';
import type { TestAccount } from './testServer';

const SAMPLE_RATE = 8000;
const WAV_HEADER_BYTES = 44;

/** A playable 440 Hz tone, as mono 8-bit PCM in a WAV container. */
export function createAudioFile(durationSec = 1): Buffer<ArrayBuffer> {
  const samples = Uint8Array.from(
    { length: SAMPLE_RATE * durationSec },
    (_, index) => 128 + 40 * Math.sin((2 * Math.PI * 440 * index) / SAMPLE_RATE),
  );
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per frame
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

type RecordingOverrides = Partial<RecordingFields> & { file?: Uint8Array<ArrayBuffer> };

export async function uploadRecording(
  student: Pick<TestAccount, 'client'>,
  { file = createAudioFile(), ...overrides }: RecordingOverrides = {},
): Promise<ApiResponse<Recording>> {
  const fields: RecordingFields = {
    id: randomUUID(),
    surahId: 1,
    durationSec: 1,
    createdAt: '2027-01-04T08:00:00.000Z',
    ...overrides,
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, String(value));
  }
  form.append('file', new Blob([file]), 'recording.wav');
  const response = await student.client.fetch('/recordings', { method: 'POST', body: form });
  return { status: response.status, body: (await response.json()) as Recording };
}
