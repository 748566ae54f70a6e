import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { DEV_SETTINGS } from '../../dev/config.ts';
import { configSchema, parseConfig } from '../../src/config.ts';
import { loadPushGateway } from '../../src/push/pushGateway.ts';

async function writeModule(source) {
  const directory = await mkdtemp(join(tmpdir(), 'dossard-adapter-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const modulePath = join(directory, 'adapter.mjs');
  await writeFile(modulePath, source);
  return modulePath;
}

it('loads an adapter that is a class instance', async () => {
  const modulePath = await writeModule(`export default new (class {
    tokens = [];
    async register(userId, token) { this.tokens.push(token); }
    async send() {}
  })();`);

  const gateway = await loadPushGateway(modulePath);
  await gateway.register('user-1', 'token-1');

  expect(gateway.tokens).toEqual(['token-1']);
});

it('refuses a configuration without an adapter', () => {
  expect(() => parseConfig(configSchema, { ...DEV_SETTINGS, PUSH_ADAPTER_MODULE: undefined })).toThrow(
    'PUSH_ADAPTER_MODULE is not set',
  );
});

it('refuses a module that does not exist', async () => {
  await expect(loadPushGateway('missing.mjs')).rejects.toThrow('Cannot load PUSH_ADAPTER_MODULE missing.mjs');
});

it('refuses an adapter without send', async () => {
  const modulePath = await writeModule('export default { async register() {} };');

  await expect(loadPushGateway(modulePath)).rejects.toThrow('must have the functions register and send');
});
