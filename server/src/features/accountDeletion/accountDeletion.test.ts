import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listTableNames, listTablesContaining } from '../../../testing/databaseSearch';
import { createPopulatedProgramme } from '../../../testing/populatedProgramme';
import { seedUser } from '../../../testing/seedAccounts';
import { connectSocket } from '../../../testing/socketClient';
import { createTestContext } from '../../../testing/testContext';
import { openDatabase } from '../../db/database';
import type { UserRow } from '../../db/schema';
import { hashText } from '../../utils/hash';
import type { Path } from '../path/schemas';
import { removeTrainerAccess } from '../people/service';
import { deleteAccount } from './service';

const TABLES_WITHOUT_USER_DATA = [
  '__drizzle_migrations',
  'adhkar',
  'content_versions',
  'duas',
  'hadith',
  'practice_items',
  'seerah_chapters',
  'sqlite_sequence',
  'weeks',
];

function listIdentifiers({ id, email, displayName }: UserRow): string[] {
  return [id, email, displayName, hashText(id), hashText(email)];
}

describe('createPopulatedProgramme', () => {
  it('puts user data in every table that can hold any', async () => {
    const { server, accounts } = await createPopulatedProgramme();
    const { database } = server.dependencies;

    const populatedTables = listTablesContaining(
      database,
      ...Object.values(accounts).flatMap(listIdentifiers),
    );

    expect(listTableNames(database).filter(name => !populatedTables.includes(name))).toEqual(
      TABLES_WITHOUT_USER_DATA,
    );
  });
});

describe('DELETE /me', () => {
  it.each(['student', 'parent', 'trainer'] as const)(
    'leaves nothing of a %s in any table',
    async role => {
      const { server, accounts } = await createPopulatedProgramme();

      await accounts[role].client.delete('/me');

      expect(
        listTablesContaining(server.dependencies.database, ...listIdentifiers(accounts[role])),
      ).toEqual([]);
    },
  );

  it.each([
    ['student', []],
    ['parent', ['%PDF', 'RIFF']],
    ['trainer', ['RIFF']],
  ] as const)(
    'by a %s leaves the media files with the signatures %j',
    async (role, expectedSignatures) => {
      const { server, accounts } = await createPopulatedProgramme();
      const { mediaStorage } = server.dependencies;

      await accounts[role].client.delete('/me');

      const signatures = (await mediaStorage.listStorageKeys()).map(storageKey =>
        readFileSync(mediaStorage.getFilePath(storageKey), 'latin1').slice(0, 4),
      );
      expect(signatures.sort()).toEqual(expectedSignatures);
    },
  );

  it('leaves no trace in the database file or its write-ahead log', async () => {
    const server = await createTestContext();
    const databaseDirectory = mkdtempSync(join(tmpdir(), 'faseela-test-'));
    const database = openDatabase(join(databaseDirectory, 'faseela.db'));
    onTestFinished(() => {
      database.$client.close();
      rmSync(databaseDirectory, { recursive: true });
    });
    const dependencies = { ...server.dependencies, database };

    await deleteAccount(dependencies, seedUser(dependencies, { email: 'amina@example.com' }));

    const matchingFileNames = readdirSync(databaseDirectory).filter(fileName =>
      readFileSync(join(databaseDirectory, fileName)).includes('amina@example.com'),
    );
    expect(matchingFileNames).toEqual([]);
  });

  it('makes the token of another device answer 401 account_deleted', async () => {
    const { createUser, signIn } = await createTestContext();
    const user = createUser();
    const otherDevice = signIn(user);

    await user.client.delete('/me');

    expect(await otherDevice.client.get('/me')).toMatchObject({
      status: 401,
      body: { code: 'account_deleted' },
    });
  });

  it('closes the sockets of the account', async () => {
    const { createUser, baseUrl } = await createTestContext();
    const user = createUser();
    const { socket } = await connectSocket(baseUrl, user.token);

    await user.client.delete('/me');

    await expect.poll(() => socket.connected).toBe(false);
  });

  it.each([
    ['student', 'trainer'],
    ['trainer', 'student'],
  ] as const)('by a %s emits session:changed to the %s', async (role, otherRole) => {
    const { server, accounts, session } = await createPopulatedProgramme();
    const { receivedEvents } = await connectSocket(server.baseUrl, accounts[otherRole].token);

    await accounts[role].client.delete('/me');

    await expect
      .poll(() => receivedEvents)
      .toContainEqual({ eventName: 'session:changed', payload: { sessionId: session.id } });
  });

  it('by a student frees her slot', async () => {
    const { server, accounts, session } = await createPopulatedProgramme();

    await accounts.student.client.delete('/me');

    const response = await server
      .createStudent()
      .client.post('/sessions/book', { slotId: session.slotId });
    expect(response.status).toBe(201);
  });

  it('by a trainer moves her student to another trainer', async () => {
    const { server, accounts } = await createPopulatedProgramme();
    server.createTrainer({ displayName: 'Ustadha Hafsa' });

    await accounts.trainer.client.delete('/me');

    expect((await accounts.student.client.get<Path>('/path')).body.trainerName).toBe(
      'Ustadha Hafsa',
    );
  });

  it('by a trainer keeps the reviews of her student', async () => {
    const { accounts } = await createPopulatedProgramme();

    await accounts.trainer.client.delete('/me');

    expect((await accounts.student.client.get('/reviews')).body).toHaveLength(2);
  });

  it('by a former trainer deletes the materials of her sessions', async () => {
    const { server, accounts } = await createPopulatedProgramme();
    removeTrainerAccess(server.dependencies, accounts.trainer.id);

    await server.signIn(accounts.trainer).client.delete('/me');

    expect(await server.dependencies.mediaStorage.listStorageKeys()).toHaveLength(1);
  });

  it('returns 409 for the last admin', async () => {
    const { createTrainer } = await createTestContext();

    const response = await createTrainer({ isAdmin: true }).client.delete('/me');

    expect(response).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  });

  it('deletes an admin once another exists', async () => {
    const { createTrainer } = await createTestContext();
    createTrainer({ isAdmin: true });

    const response = await createTrainer({ isAdmin: true }).client.delete('/me');

    expect(response.status).toBe(204);
  });
});
