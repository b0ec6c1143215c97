import { readEnvironment, type Environment } from '../environment';
import { runAdminCreate } from './adminCreate';
import { runBackup, runRestore } from './backup';

type Command = (environment: Environment, commandArguments: string[]) => Promise<string> | string;

const COMMANDS: Record<string, Command> = {
  'admin:create': runAdminCreate,
  backup: runBackup,
  restore: runRestore,
};

const [commandName = '', ...commandArguments] = process.argv.slice(2);

try {
  const runCommand = COMMANDS[commandName];
  if (!runCommand) {
    throw new Error(
      `Unknown command "${commandName}"; expected one of ${Object.keys(COMMANDS).join(', ')}`,
    );
  }
  console.log(await runCommand(readEnvironment(), commandArguments));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
