import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { DEV_SETTINGS } from './config.ts';

export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const READY_PATTERN = /"msg":"(API listening|Worker started)"/;
const MAX_OUTPUT_LINE_COUNT = 200;

export const PROCESS_SETTINGS = {
  ...DEV_SETTINGS,
  PORT: '0',
  METRICS_PORT: '0',
  METRICS_HOST: DEV_SETTINGS.HOST,
  LOG_LEVEL: 'info',
  PUSH_ADAPTER_MODULE: 'dev/discardingPushAdapter.js',
};

export interface ServerProcess {
  /** Empty for a worker. */
  url: string;
  metricsUrl: string;
  /** The latest lines of stdout and stderr. */
  outputLines: string[];
  /** Sends `signal` and resolves with the exit code, which is null if the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

function findUrl(outputLines: string[], logMessage: string): string {
  const port = outputLines.find((line) => line.includes(logMessage))?.match(/"port":(\d+)/)?.[1];
  return port ? `http://127.0.0.1:${port}` : '';
}

/** Starts a production entry on free loopback ports, for the benchmark and the fault tests. */
export async function startProcess(
  nodeArguments: string[],
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...PROCESS_SETTINGS, ...settings },
  });
  const killChild = child.kill.bind(child, 'SIGKILL');
  process.on('exit', killChild);
  child.on('close', () => process.off('exit', killChild));
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));

  const outputLines: string[] = [];
  await new Promise<void>((resolve, reject) => {
    function recordLine(line: string): void {
      if (outputLines.push(line) > MAX_OUTPUT_LINE_COUNT) outputLines.shift();
      if (READY_PATTERN.test(line)) resolve();
    }
    createInterface(child.stdout).on('line', recordLine);
    createInterface(child.stderr).on('line', recordLine);
    child.on('close', () =>
      reject(new Error(`node ${nodeArguments.join(' ')} exited: ${outputLines.join('\n')}`)),
    );
  });

  return {
    url: findUrl(outputLines, 'API listening'),
    metricsUrl: `${findUrl(outputLines, 'Metrics listening')}/metrics`,
    outputLines,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
