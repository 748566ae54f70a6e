import { expect, it } from 'vitest';
import { routes } from '../../src/routes/index.ts';
import { operations } from '../support/openApi.ts';

it('describes every route in the OpenAPI file', () => {
  expect(operations).toHaveLength(routes.length);
});

it('makes only health, sign-in and images public', () => {
  const resources = operations
    .filter(({ access }) => access === 'public')
    .map(({ path }) => path.split('/')[1]);

  expect(new Set(resources)).toEqual(new Set(['health', 'auth', 'images']));
});
