import { execFile } from 'node:child_process';
import { onTestFinished } from 'vitest';
import { PROCESS_SETTINGS, SERVER_DIRECTORY, startProcess } from '../../dev/processes.ts';

const TYPESCRIPT_ARGUMENTS = ['--import', 'tsx'];

/** Starts `src/main.ts` or `src/worker.ts` on the test's database, until the test ends. It uses the system clock. */
export async function startEntryPoint(context, entryPath, settings = {}) {
  const server = await startProcess([...TYPESCRIPT_ARGUMENTS, entryPath], {
    DATABASE_URL: context.config.DATABASE_URL,
    ...settings,
  });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Runs a command line, such as `src/cli.ts migrate`, to its end. */
export function runEntryPoint(commandLine, settings) {
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...PROCESS_SETTINGS, ...settings } };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [...TYPESCRIPT_ARGUMENTS, ...commandLine.split(' ')],
      options,
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
