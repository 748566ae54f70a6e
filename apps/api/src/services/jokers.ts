import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/client.ts';
import { acquireTransactionLock } from '../db/locks.ts';
import { jokers } from '../db/schema/picks.ts';
import type { Context } from '../dependencies.ts';
import { RequestError } from '../errors/requestError.ts';
import { requireOpenStage } from './deadlines.ts';

/** Takes the player's joker off its stage, which must still be open. */
async function releaseJoker(tx: Database, now: Date, playerKey: number, raceId: string): Promise<void> {
  await acquireTransactionLock(tx, `joker:${playerKey}:${raceId}`);
  const isOwnJoker = and(eq(jokers.playerKey, playerKey), eq(jokers.raceId, raceId));
  const [joker] = await tx.select().from(jokers).where(isOwnJoker);
  if (!joker) return;
  await requireOpenStage(tx, now, joker.stageId);
  await tx.delete(jokers).where(isOwnJoker);
}

export async function setJoker(
  { db, now }: Context,
  playerKey: number,
  raceId: string,
  stageId: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    await releaseJoker(tx, now, playerKey, raceId);
    const stage = await requireOpenStage(tx, now, stageId);
    if (stage.raceId !== raceId)
      throw new RequestError('not_found', `Race ${raceId} has no stage ${stageId}`);
    await tx.insert(jokers).values({ playerKey, raceId, stageId });
  });
}

export async function removeJoker({ db, now }: Context, playerKey: number, raceId: string): Promise<void> {
  await db.transaction((tx) => releaseJoker(tx, now, playerKey, raceId));
}
