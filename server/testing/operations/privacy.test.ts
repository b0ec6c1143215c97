import { afterAll, describe, expect, it } from 'vitest';
import { connectSocket } from '../socketClient';
import type { ActorName } from './fixture';
import { OPERATION_IDS } from './openApiOperations';
import { buildOperationRequest } from './operationRequest';
import { startOperationServer, type OperationResponse } from './operationServer';
import { findPrivateFields } from './privateTexts';

const server = await startOperationServer();
afterAll(server.stopServer);

/** Without an `actor`, each operation is sent by the actor for whom it succeeds. */
async function sendEveryOperation(actor?: ActorName): Promise<OperationResponse[]> {
  // Whoever sends verifySignInCode holds the student's code, and so signs in as the student.
  const operationIds = OPERATION_IDS.filter(id => !actor || id !== 'verifySignInCode');
  const responses: OperationResponse[] = [];
  for (const operationId of operationIds) {
    responses.push(await server.sendOperation(operationId, actor));
  }
  return responses;
}

describe('private fields', () => {
  it.each<[ActorName, string[]]>([
    ['anonymous', []],
    ['linkedParent', []],
    ['unlinkedParent', []],
    ['formerTrainer', []],
    ['admin', []],
    // The link of the trainer whom both students have, on the newly booked session.
    ['otherStudent', ['defaultJoinUrl']],
    [
      'trainer',
      [
        'checkInGoal',
        'checkInDifficulty',
        'reviewAnswer',
        'sharedRecordingContent',
        'trainerNote',
        'defaultJoinUrl',
        'sessionJoinUrl',
        'materialFileName',
        'materialContent',
      ],
    ],
    [
      'student',
      [
        'emailDomain',
        'reviewAnswer',
        'intention',
        'recordingContent',
        'defaultJoinUrl',
        'sessionJoinUrl',
        'materialFileName',
        'materialContent',
      ],
    ],
  ])('in the responses to %s are exactly %j', async (actor, expectedFields) => {
    const responses = await sendEveryOperation(actor);

    expect(findPrivateFields(JSON.stringify(responses))).toEqual(expectedFields);
  });

  it('are in no socket event to anyone', async () => {
    const users = Object.values(server.fixture.users);
    const userIds = users.map(user => user.id);
    const sockets = await Promise.all(
      users.map(user => connectSocket(server.baseUrl, server.signIn(user).token)),
    );

    await sendEveryOperation();
    // Events arrive in order, so this one shows that the earlier ones have arrived.
    server.dependencies.realtime.emitEvent(userIds, 'session:changed', { sessionId: 'last' });

    for (const { receivedEvents } of sockets) {
      await expect.poll(() => receivedEvents.at(-1)?.payload).toEqual({ sessionId: 'last' });
      expect(findPrivateFields(JSON.stringify(receivedEvents))).toEqual([]);
    }
  });

  it('are in no log line of an accepted or a refused request', async () => {
    await sendEveryOperation();
    await sendEveryOperation('formerTrainer');

    expect(server.logLines.length).toBeGreaterThan(OPERATION_IDS.length);
    expect(findPrivateFields(server.logLines.join())).toEqual([]);
  });

  it('are in no log line of a write that fails', async () => {
    const { $client } = server.dependencies.database;

    for (const operationId of OPERATION_IDS) {
      const request = buildOperationRequest(server.fixture, operationId);
      $client.pragma('query_only = ON');
      await server.sendRequest(request);
      $client.pragma('query_only = OFF');
    }

    expect(server.logLines.join()).toContain('SQLITE_READONLY');
    expect(findPrivateFields(server.logLines.join())).toEqual([]);
  });
});
