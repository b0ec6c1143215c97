import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../testing/installation';
import { hasVideoTrack } from './videoTrack';

const READ_CHUNK_BYTES = 64 * 1024;

function writeTemporaryFile(content: string): string {
  const filePath = join(createTemporaryDirectory(), 'upload');
  writeFileSync(filePath, content, 'latin1');
  return filePath;
}

describe('hasVideoTrack', () => {
  it.each([
    ['\x86\x86A_OPUS', false],
    ['\x86\x85V_VP8', true],
  ])('for the WebM CodecID element %j returns %s', async (element, expectedResult) => {
    expect(await hasVideoTrack(writeTemporaryFile(element))).toBe(expectedResult);
  });

  it('finds a signature that spans two chunks', async () => {
    const filePath = writeTemporaryFile('\x86\x85V_VP8'.padStart(READ_CHUNK_BYTES + 3));

    expect(await hasVideoTrack(filePath)).toBe(true);
  });
});
