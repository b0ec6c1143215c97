import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../../testing/testContext';

describe('authenticateToken', () => {
  it('serves a read when the new expiry of the token cannot be written', async () => {
    const { createStudent, clock, dependencies } = await createTestContext();
    const student = createStudent();
    clock.advanceTime({ hours: 2 });
    dependencies.database.$client.pragma('query_only = ON');

    const response = await student.client.get('/path');

    expect(response.status).toBe(200);
  });
});
