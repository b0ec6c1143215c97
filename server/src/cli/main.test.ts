import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { createApiClient } from '../../testing/apiClient';
import {
  createInstallation,
  createTemporaryDirectory,
  openTestDatabase,
} from '../../testing/installation';
import {
  buildServer,
  createVariables,
  spawnEntry,
  startProductionServer,
} from '../../testing/productionProcess';
import { createAudioFile, uploadRecording } from '../../testing/recordingUpload';
import { users } from '../db/schema';
import { issueToken } from '../features/auth/tokens';

beforeAll(buildServer);

/** Rejects with the command's output unless it exits with 0. */
async function runCommand(
  variables: Record<string, string>,
  ...entryArguments: string[]
): Promise<void> {
  const command = spawnEntry('cli/main.js', variables, { entryArguments });
  if ((await command.exitCode) !== 0) {
    throw new Error(command.getOutput());
  }
}

/** Returns the path of the new backup. */
async function runBackup(variables: Record<string, string>): Promise<string> {
  const outputDirectory = createTemporaryDirectory();
  await runCommand(variables, 'backup', outputDirectory);
  return join(outputDirectory, ...readdirSync(outputDirectory));
}

describe('the command line', () => {
  it.each(['admin:create', 'backup', 'restore'])(
    'prints the usage of %s when its argument is missing',
    async commandName => {
      const variables = await createVariables((await createInstallation()).paths);

      await expect(runCommand(variables, commandName)).rejects.toThrow(
        `Usage: npm run ${commandName} --`,
      );
    },
  );

  it('creates an admin', async () => {
    const { paths, dependencies } = await createInstallation();

    await runCommand(await createVariables(paths), 'admin:create', ' Head@Example.com');

    expect(
      dependencies.database.select().from(users).where(eq(users.isAdmin, true)).all(),
    ).toMatchObject([{ email: 'head@example.com', role: 'trainer' }]);
  });

  it('restores a deleted recording from the backup of a running server', async () => {
    const { paths, dependencies, student, studentToken } = await createInstallation();
    dependencies.database.$client.close();
    const variables = await createVariables(paths);
    const server = await startProductionServer(variables);
    const client = createApiClient(server.baseUrl, studentToken);
    const recordingPath = `/recordings/${(await uploadRecording({ client })).body.id}`;
    const backupPath = await runBackup(variables);
    await client.delete(recordingPath);
    server.childProcess.kill('SIGKILL');
    await server.exitCode;

    await runCommand(variables, 'restore', backupPath);

    const { baseUrl } = await startProductionServer(variables);
    const database = openTestDatabase(paths.DATABASE_PATH);
    const newToken = issueToken({ ...dependencies, database }, student.id);
    const response = await createApiClient(baseUrl, newToken).fetch(recordingPath);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(createAudioFile());
  });

  it('revokes every token on restore', async () => {
    const { paths, dependencies, studentToken } = await createInstallation();
    dependencies.database.$client.close();
    const variables = await createVariables(paths);

    await runCommand(variables, 'restore', await runBackup(variables));

    const { baseUrl } = await startProductionServer(variables);
    expect(await createApiClient(baseUrl, studentToken).get('/me')).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  it('refuses to restore while the server is running', async () => {
    const variables = await createVariables((await createInstallation()).paths);
    await startProductionServer(variables);

    await expect(runCommand(variables, 'restore', await runBackup(variables))).rejects.toThrow(
      'is in use by a running server',
    );
  });
});
