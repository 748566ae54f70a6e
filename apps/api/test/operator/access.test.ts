import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { routes } from '../../src/routes/index.ts';
import { setUpTestContext } from '../support/context.ts';
import { createClient, signInPlayer } from '../support/players.ts';

const context = setUpTestContext();

const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationByMethod]) =>
  Object.entries(operationByMethod).map(([method, { security }]) => ({
    method,
    path,
    isPublic: security.length === 0,
  })),
);

/** Calls each operation, and returns their names by response status. */
async function groupByStatus(client, selectedOperations) {
  const namesByStatus = {};
  for (const { method, path } of selectedOperations) {
    const { status } = await client[method](path.replace(/\{\w+\}/g, randomUUID()));
    (namesByStatus[status] ??= []).push(`${method} ${path}`);
  }
  return namesByStatus;
}

it('describes every route in the OpenAPI file', () => {
  expect(operations).toHaveLength(routes.length);
});

it('makes only health, sign-in and images public', () => {
  const resources = operations.filter(({ isPublic }) => isPublic).map(({ path }) => path.split('/')[1]);

  expect(new Set(resources)).toEqual(new Set(['health', 'auth', 'images']));
});

it('answers 401 without a session on every private route', async () => {
  const privateOperations = operations.filter(({ isPublic }) => !isPublic);

  expect(await groupByStatus(createClient(context), privateOperations)).toEqual({ 401: expect.any(Array) });
});

it('answers 403 to a player on every operator route', async () => {
  const operatorOperations = operations.filter(({ path }) => path.startsWith('/operator/'));

  expect(await groupByStatus(await signInPlayer(context), operatorOperations)).toEqual({
    403: expect.any(Array),
  });
});
