import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { auditRecords, jerseyWinners } from '../../db/schema/results.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError } from '../../errors/requestError.ts';
import type { JerseyWinner } from '../../schemas/operator.ts';
import type { JerseyRiders } from '../../schemas/picks.ts';
import { listJerseyRiders } from '../jerseyPicks.ts';
import { requestScoring } from '../scoring/scoringRequests.ts';
import { loadStartList } from '../startLists.ts';
import { acquireRaceLock } from './locks.ts';

export function listJerseyWinners(db: Database, raceId: string): Promise<JerseyWinner[]> {
  return db
    .select({ jersey: jerseyWinners.jersey, riderId: jerseyWinners.riderId })
    .from(jerseyWinners)
    .where(eq(jerseyWinners.raceId, raceId))
    .orderBy(jerseyWinners.jersey);
}

export async function enterJerseyWinners(
  { db, now }: Context,
  operatorId: string,
  raceId: string,
  riders: JerseyRiders,
): Promise<void> {
  await db.transaction(async (tx) => {
    const after = listJerseyRiders(await acquireRaceLock(tx, raceId), riders);
    const { entries } = await loadStartList(tx, raceId);
    const unknownWinner = after.find(({ riderId }) => !entries.some((entry) => entry.riderId === riderId));
    if (unknownWinner)
      throw new RequestError(
        'rider_ineligible',
        `Rider ${unknownWinner.riderId} is not on the start list of race ${raceId}`,
      );

    const before = await listJerseyWinners(tx, raceId);
    if (isDeepStrictEqual(before, after)) return;

    await tx.delete(jerseyWinners).where(eq(jerseyWinners.raceId, raceId));
    for (const winner of after) await tx.insert(jerseyWinners).values({ raceId, ...winner });
    await tx.insert(auditRecords).values({
      raceId,
      operatorId,
      createdAt: now,
      change: { action: 'enter_jersey_winners', before, after },
    });
    await requestScoring(tx, now, raceId);
  });
}
