import type { Session } from '../../src/api/generated';

export function createSession(startsAt: string, overrides: Partial<Session> = {}): Session {
  return {
    id: 'session-1',
    startsAt,
    status: 'scheduled',
    joinUrl: 'https://meet.example.com/maryam',
    materials: [],
    ...overrides,
  };
}
