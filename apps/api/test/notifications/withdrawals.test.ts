import { expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { runJobs } from '../support/jobs.ts';
import { listPushBodies, signInPlayerWithDevice } from '../support/notifications.ts';
import { assertSuccess, createOpenStage, markAbandon, passDeadline, pickRider } from '../support/races.ts';

const context = setUpTestContext();

async function createRaceWithPlayer() {
  const fixture = await createOpenStage(context, { stageCount: 3, jerseys: ['gc'] });
  return { ...fixture, player: await signInPlayerWithDevice(context) };
}

async function withdrawRiders(race, riders, abandonedAtStage = 1) {
  for (const rider of riders) await markAbandon(context, race, rider, abandonedAtStage);
  await runJobs(context);
}

it('alerts a player once, about the next stage on which they picked the rider', async () => {
  const { race, stages, rider, player } = await createRaceWithPlayer();
  for (const stage of stages) await pickRider(player, stage, rider);

  await withdrawRiders(race, [rider], 2);

  expect(context.pushGateway.pushes).toMatchObject([
    {
      userId: player.id,
      body: 'Stage 2: Anton Alpha is out of the race. Change your pick before the deadline.',
      route: `/races/${race.id}/stages/${stages[1].id}/pick`,
    },
  ]);
});

it('does not repeat the alert when another rider withdraws', async () => {
  const { race, stage, riders, player } = await createRaceWithPlayer();
  await pickRider(player, stage, riders[0]);
  await withdrawRiders(race, [riders[0]]);

  await withdrawRiders(race, [riders[1]]);

  expect(context.pushGateway.pushes).toHaveLength(1);
});

it('sends no alert for a pick whose deadline has passed', async () => {
  const { race, stage, rider, player } = await createRaceWithPlayer();
  await pickRider(player, stage, rider);
  passDeadline(context, stage);

  await withdrawRiders(race, [rider]);

  expect(context.pushGateway.pushes).toEqual([]);
});

it('alerts a player whose team has lost its last rider', async () => {
  const { race, stage, riders, teams, player } = await createRaceWithPlayer();
  await player.put(`/stages/${stage.id}/pick`).send({ teamId: teams[0].id }).expect(assertSuccess);

  await withdrawRiders(race, riders.slice(0, 4));

  expect(listPushBodies(context, player)).toEqual([
    'Stage 1: Team Alpha is out of the race. Change your pick before the deadline.',
  ]);
});

it('leads to the jerseys when an open jersey pick withdraws', async () => {
  const { race, rider, player } = await createRaceWithPlayer();
  await player.put(`/races/${race.id}/jersey-picks`).send({ gc: rider.id }).expect(assertSuccess);

  await withdrawRiders(race, [rider]);

  expect(context.pushGateway.pushes).toMatchObject([
    { userId: player.id, route: `/races/${race.id}/jerseys` },
  ]);
});

it('sends no alert for a jersey pick that is locked', async () => {
  const { race, stage, rider, player } = await createRaceWithPlayer();
  await player.put(`/races/${race.id}/jersey-picks`).send({ gc: rider.id }).expect(assertSuccess);
  passDeadline(context, stage);

  await withdrawRiders(race, [rider]);

  expect(context.pushGateway.pushes).toEqual([]);
});
