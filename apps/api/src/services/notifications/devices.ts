import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, enqueueJob } from '../../db/jobQueue.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { profiles, sessions } from '../../db/schema/accounts.ts';
import { pushDevices } from '../../db/schema/notifications.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError } from '../../errors/requestError.ts';
import { awaitWithTimeout } from '../../push/timeout.ts';
import type { PushDevice } from '../../schemas/notifications.ts';
import type { Player } from '../sessions.ts';

/** Runs before the deliveries that are waiting, which may need the token. */
export const registerDeviceJob = defineJob('register_device', z.object({ playerKey: z.int() }), {
  priority: -5,
});

/** Makes `device` the one that notifies the player, and takes its token from any other account. */
export async function saveDevice(
  { db }: Context,
  { playerKey, sessionId }: Player,
  { token, platform }: PushDevice,
): Promise<void> {
  await db.transaction(async (tx) => {
    await acquireTransactionLock(tx, `push-token:${token}`);
    const [session] = await tx
      .select({ id: sessions.id })
      .from(profiles)
      .innerJoin(sessions, eq(sessions.userId, profiles.id))
      .where(eq(sessions.id, sessionId))
      .for('key share');
    if (!session) throw new RequestError('unauthenticated', `Session ${sessionId} ended during the request`);

    await tx
      .delete(pushDevices)
      .where(and(eq(pushDevices.token, token), ne(pushDevices.playerKey, playerKey)));
    await tx
      .insert(pushDevices)
      .values({ playerKey, sessionId, token, platform })
      .onConflictDoUpdate({ target: pushDevices.playerKey, set: { sessionId, token, platform } });
    await enqueueJob(tx, registerDeviceJob, { playerKey }, { key: String(playerKey) });
  });
}

/** Passes the player's current token to the gateway. It is a job so that a slow adapter delays no request. */
export async function registerDevice({ db, pushGateway }: Context, playerKey: number): Promise<void> {
  const [device] = await db
    .select({ userId: profiles.id, token: pushDevices.token })
    .from(pushDevices)
    .innerJoin(profiles, eq(profiles.playerKey, pushDevices.playerKey))
    .where(eq(pushDevices.playerKey, playerKey));
  if (device) await awaitWithTimeout(pushGateway.register(device.userId, device.token));
}
