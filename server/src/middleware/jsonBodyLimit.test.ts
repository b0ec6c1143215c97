import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../testing/testContext';

describe('limitJsonBody', () => {
  it.each([
    [1000, 204],
    [1024 * 1024, 413],
  ])('answers a chunked body with %i bytes of padding with %i', async (byteCount, status) => {
    const { anonymousClient } = await createTestContext();
    const json = JSON.stringify({ email: 'maryam@example.com', padding: 'a'.repeat(byteCount) });
    const init = {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: new Blob([json]).stream(),
      duplex: 'half' as const,
    };

    const response = await anonymousClient.fetch('/auth/code', init);

    expect(response.status).toBe(status);
  });
});
