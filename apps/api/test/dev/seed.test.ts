import { expect, it, onTestFinished } from 'vitest';
import { scoreNextStage } from '../../dev/nextStage.ts';
import { isSeedNeeded, resetData } from '../../dev/seed/index.ts';
import { createContext } from '../../src/dependencies.ts';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import { signInAccount, signInPlayer, signInPlayers } from '../support/players.ts';
import { createRace } from '../support/races.ts';

const SEED_TIMEOUT_MS = 180_000;

const context = setUpTestContext();

it('seeds a finished race, two live ones and two upcoming ones', { timeout: SEED_TIMEOUT_MS }, async () => {
  await resetData(context, true);

  const player = await signInAccount(context, { email: 'player@dossard.test' });
  expect((await player.get('/races')).body.races).toMatchObject([
    { status: 'finished', scoredStageCount: 8 },
    { status: 'live', category: 'men', scoredStageCount: 11 },
    { status: 'live', category: 'women', scoredStageCount: 3 },
    { status: 'upcoming', hasStartList: true },
    { status: 'upcoming', hasStartList: false },
  ]);
});

it('seeds again after an interrupted seed', async () => {
  await context.pool.query('alter table races add constraint always_fails check (false)');
  onTestFinished(() =>
    context.pool.query('alter table races drop constraint always_fails; drop schema seed_in_progress'),
  );

  await expect(resetData(context, true)).rejects.toThrow('insert into "races"');

  expect(await isSeedNeeded(context)).toBe(true);
});

it('does not seed a database that has players', async () => {
  await signInPlayer(context);

  expect(await isSeedNeeded(context)).toBe(false);
});

it('finishes a race by scoring its last stage', async () => {
  const { race, operator } = await createRace(context, { jerseys: ['gc', 'youth'] });

  await scoreNextStage(createContext(context), race.id);
  await runJobs(context);

  expect((await operator.get(`/races/${race.id}`)).body.status).toBe('finished');
});

it("gives the demo's players a pick before it scores the next stage", async () => {
  const { race, operator } = await createRace(context);
  await signInPlayers(context, ['Camille', 'Margaux']);

  await scoreNextStage(createContext(context), race.id);
  await runJobs(context);

  const { entries } = (await operator.get(`/rankings?raceId=${race.id}`)).body;
  expect(entries[0].totalPoints).toBeLessThan(50);
});
