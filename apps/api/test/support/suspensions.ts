import { signInPlayerWithDevice } from './notifications.ts';

export async function signInSuspendedPlayer(context) {
  const player = await signInPlayerWithDevice(context);
  await context.pool.query('update profiles set suspended_at = now() where id = $1', [player.id]);
  return player;
}
