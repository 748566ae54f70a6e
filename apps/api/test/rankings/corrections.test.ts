import { expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { signInPlayers } from '../support/players.ts';
import { createOpenStage, pickRider, scoreStage } from '../support/races.ts';

const context = setUpTestContext();

it('gives the ranking of result A after publishing A, B and A', async () => {
  const { race, stage, riders } = await createOpenStage(context);
  const [anna, boris] = await signInPlayers(context, ['Anna', 'Boris']);
  await pickRider(anna, stage, riders[9]);
  await pickRider(boris, stage, riders[0]);

  await scoreStage(context, stage, riders);
  await scoreStage(context, stage, riders.toReversed());
  await scoreStage(context, stage, riders);

  const response = await anna.get(`/rankings?raceId=${race.id}`);
  expect(response.body.entries).toMatchObject([
    { rank: 1, pseudo: 'Boris', totalPoints: 1, exactWinnerCount: 1 },
    { rank: 2, pseudo: 'Anna', totalPoints: 10, exactWinnerCount: 0 },
    { rank: 3, pseudo: 'Operator', totalPoints: 50, exactWinnerCount: 0 },
  ]);
});
