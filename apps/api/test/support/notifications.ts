import { HOUR_MS } from '../../src/rules/time.ts';
import { runScheduledTasks } from './jobs.ts';
import { signInPlayer } from './players.ts';

export function registerDevice(player, token = `token-${player.id}`) {
  return player.put('/me/push-token').send({ token, platform: 'ios' });
}

/** As `signInPlayer`, on a phone that allows notifications. */
export async function signInPlayerWithDevice(context, options) {
  const player = await signInPlayer(context, options);
  await registerDevice(player).expect(204);
  return player;
}

/** Returns the bodies of the pushes sent to `player`, oldest first. */
export function listPushBodies(context, player) {
  const pushes = context.pushGateway.pushes.filter(({ userId }) => userId === player.id);
  return pushes.map(({ body }) => body).reverse();
}

export function setTimeBeforeDeadline(context, stage, durationMs = 2 * HOUR_MS) {
  context.clock.setTime(stage.deadline - durationMs);
}

/** Runs the scheduled tasks `durationMs` before the stage's deadline, two hours by default. */
export async function runReminders(context, stage, durationMs) {
  setTimeBeforeDeadline(context, stage, durationMs);
  await runScheduledTasks(context);
}
