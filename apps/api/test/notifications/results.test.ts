import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { listPushBodies, signInPlayerWithDevice } from '../support/notifications.ts';
import { signInPlayer } from '../support/players.ts';
import { createOpenStage, pickRider, scoreStage, setJoker } from '../support/races.ts';

const context = setUpTestContext();

/** The player picks the rider who finishes third when the riders finish in bib order. */
async function createPickedStage(raceOptions) {
  const fixture = await createOpenStage(context, raceOptions);
  const player = await signInPlayerWithDevice(context);
  await pickRider(player, fixture.stage, fixture.riders[2]);
  return { ...fixture, player };
}

describe('a published result', () => {
  it('gives the points and the rank, and opens the result', async () => {
    const { race, stage, riders } = await createPickedStage();

    await scoreStage(context, stage, riders);

    expect(context.pushGateway.pushes).toMatchObject([
      {
        title: 'Tour de Test',
        body: 'Stage 1: 3 points, you are 1st',
        route: `/races/${race.id}/stages/${stage.id}/result`,
        channelId: 'results',
      },
    ]);
  });

  it('reports a gain in the ranking', async () => {
    const { stages, riders, player } = await createPickedStage({ stageCount: 2 });
    await pickRider(await signInPlayer(context), stages[0], riders[0]);
    await pickRider(player, stages[1], riders[0]);
    await scoreStage(context, stages[0], riders);

    await scoreStage(context, stages[1], riders);

    expect(listPushBodies(context, player)).toEqual([
      'Stage 1: 3 points, you are 2nd',
      'Stage 2: 1 point, you move up to 1st',
    ]);
  });

  it('counts the joker', async () => {
    const { stage, riders, player } = await createPickedStage();
    await setJoker(player, stage);

    await scoreStage(context, stage, riders);

    expect(listPushBodies(context, player)).toEqual(['Stage 1: 0 points, you are 1st']);
  });

  it('reaches a player of the race who missed this stage', async () => {
    const { stages, riders, player } = await createPickedStage({ stageCount: 2 });
    await scoreStage(context, stages[0], riders);

    await scoreStage(context, stages[1], riders);

    expect(listPushBodies(context, player)[1]).toBe('Stage 2: 50 points, you are 1st');
  });

  it('skips a player who has never picked in the race', async () => {
    const { stage, riders } = await createOpenStage(context);
    await signInPlayerWithDevice(context);

    await scoreStage(context, stage, riders);

    expect(context.pushGateway.pushes).toEqual([]);
  });

  it('skips a player who turned results off', async () => {
    const { stage, riders, player } = await createPickedStage();
    await player.patch('/me/notification-preferences').send({ results: false });

    await scoreStage(context, stage, riders);

    expect(context.pushGateway.pushes).toEqual([]);
  });

  it('is labelled when provisional', async () => {
    const { stage, riders, player } = await createPickedStage();

    await scoreStage(context, stage, riders.slice(0, 3), { isProvisional: true });

    expect(listPushBodies(context, player)).toEqual(['Stage 1 (provisional): 3 points, you are 1st']);
  });
});

describe('a second publication', () => {
  it('notifies nobody when the result is the same', async () => {
    const { stage, riders } = await createPickedStage();
    await scoreStage(context, stage, riders);

    await scoreStage(context, stage, riders);

    expect(context.pushGateway.pushes).toHaveLength(1);
  });

  it('skips a player whose joker is on the stage', async () => {
    const { stage, riders, player } = await createPickedStage();
    await setJoker(player, stage);
    await scoreStage(context, stage, riders);

    await scoreStage(context, stage, riders.toReversed());

    expect(listPushBodies(context, player)).toEqual(['Stage 1: 0 points, you are 1st']);
  });

  it('notifies only the players whose points change', async () => {
    const { stage, riders, player } = await createPickedStage();
    const [first, second, third, fourth, ...otherRiders] = riders;
    await pickRider(await signInPlayerWithDevice(context), stage, first);
    await scoreStage(context, stage, riders);
    context.pushGateway.pushes.length = 0;

    await scoreStage(context, stage, [first, second, fourth, third, ...otherRiders]);

    expect(context.pushGateway.pushes).toMatchObject([
      { userId: player.id, body: 'Stage 1 (updated): 4 points, you are 2nd' },
    ]);
  });
});
