import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import serveFiles from 'serve-handler';
import { readDevConfig } from '../../apps/api/dev/config.ts';
import { dropDatabase, replaceDatabaseName } from '../../apps/api/dev/databaseAdmin.ts';

const API_DIRECTORY = fileURLToPath(new URL('../../apps/api', import.meta.url));
const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../apps/mobile/dev/dist', import.meta.url));

function waitForPort(apiProcess) {
  return new Promise((resolve, reject) => {
    createInterface(apiProcess.stdout).on('line', (line) => {
      const port = /API\s+http:\/\/localhost:(\d+)/.exec(line)?.[1];
      if (port) resolve(port);
    });
    apiProcess.on('exit', (exitCode) => reject(new Error(`The API exited with code ${exitCode}`)));
  });
}

/** Starts the API's dev entry on a free port and a new database. */
export async function startApi({ hasDemo }) {
  const databaseUrl = replaceDatabaseName(
    readDevConfig().DATABASE_URL,
    `dossard_e2e_${randomUUID().slice(0, 8)}`,
  );
  const apiProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', ...(hasDemo ? [] : ['--no-demo'])],
    {
      cwd: API_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(apiProcess, 'exit');
  return {
    url: `http://127.0.0.1:${await waitForPort(apiProcess)}`,
    async stop() {
      apiProcess.kill('SIGKILL');
      await exit;
      await dropDatabase(databaseUrl);
    },
  };
}

/** Serves the exported browser preview on a free port. */
export async function startPreview() {
  const options = { public: PREVIEW_DIRECTORY, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => serveFiles(request, response, options));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
