import express from 'express';
import supertest from 'supertest';
import { expect, it, vi } from 'vitest';
import { createDevRouter } from '../../dev/devRouter.ts';
import { setUpTestContext } from '../support/context.ts';
import { createClient } from '../support/players.ts';
import { createRace } from '../support/races.ts';

const context = setUpTestContext();

function createDevClient(resetDemo) {
  return supertest(express().use('/dev', createDevRouter(context, { hasDemo: true, resetDemo })));
}

it('ignores a reset that another site posts', async () => {
  const resetDemo = vi.fn();

  await createDevClient(resetDemo).post('/dev/reset').set('Origin', 'https://example.org').expect(403);

  expect(resetDemo).not.toHaveBeenCalled();
});

it('shows a race name as text', async () => {
  await createRace(context, { name: '<b>Tour</b>' });

  const response = await createDevClient().get('/dev');

  expect(response.text).toContain('&lt;b&gt;Tour&lt;/b&gt;');
});

it('is absent from the production app', async () => {
  const response = await createClient(context).get('/dev/emails');

  expect(response.status).toBe(404);
});
