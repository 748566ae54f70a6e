import { expect, it } from 'vitest';
import { picks } from '../../src/db/schema/picks.ts';
import { setUpTestContext } from '../support/context.ts';
import { createClient, signInPlayer } from '../support/players.ts';
import { startEntryPoint } from '../support/processes.ts';
import { createRace, pickRider } from '../support/races.ts';

const context = setUpTestContext();

it('has stored every acknowledged pick when the API is killed during a rush', async () => {
  context.clock.setTime(new Date());
  const { stages, riders } = await createRace(context, { stageCount: 10 });
  const players = await Promise.all(Array.from({ length: 20 }, () => signInPlayer(context)));
  const api = await startEntryPoint(context, 'src/main.ts');
  const acknowledgedPicks = [];

  const outcomes = await Promise.allSettled(
    players.map(async ({ token, playerKey }) => {
      for (const stage of stages) {
        await pickRider(createClient(api, token), stage, riders[0]);
        acknowledgedPicks.push({ playerKey, stageId: stage.id });
        if (acknowledgedPicks.length === 60) await api.stop('SIGKILL');
      }
    }),
  );

  const storedPicks = await context.db
    .select({ playerKey: picks.playerKey, stageId: picks.stageId })
    .from(picks);
  expect(outcomes.map(({ status }) => status)).toContain('rejected');
  expect(acknowledgedPicks.length).toBeGreaterThanOrEqual(60);
  expect(storedPicks).toEqual(expect.arrayContaining(acknowledgedPicks));
});
