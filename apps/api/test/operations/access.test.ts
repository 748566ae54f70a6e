import { expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { operations } from '../support/openApi.ts';
import { createClient, signInPlayer } from '../support/players.ts';

const context = setUpTestContext();

async function collectStatuses(client, selectedOperations) {
  const responses = await Promise.all(
    selectedOperations.map(({ method, path }) => client[method](path.replaceAll(/{\w+}/g, '1'))),
  );
  return new Set(responses.map(({ status }) => status));
}

it('answers 401 without a session on every route that is not public', async () => {
  const privateOperations = operations.filter(({ access }) => access !== 'public');

  expect(await collectStatuses(createClient(context), privateOperations)).toEqual(new Set([401]));
});

it('answers 403 to a player on every route under /operator', async () => {
  const operatorOperations = operations.filter(({ path }) => path.startsWith('/operator/'));

  expect(await collectStatuses(await signInPlayer(context), operatorOperations)).toEqual(new Set([403]));
});
