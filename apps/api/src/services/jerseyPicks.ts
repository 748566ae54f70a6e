import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/client.ts';
import { acquireTransactionLock } from '../db/locks.ts';
import { jerseyPicks } from '../db/schema/picks.ts';
import { type RaceRow, stages } from '../db/schema/races.ts';
import { raceScorings } from '../db/schema/scores.ts';
import type { Context } from '../dependencies.ts';
import { RequestError, requireRow } from '../errors/requestError.ts';
import { type Jersey, JERSEYS } from '../rules/enums.ts';
import { calculateJerseyPoints } from '../rules/points.ts';
import type { JerseyRiders } from '../schemas/picks.ts';
import type { JerseyPick, Race } from '../schemas/races.ts';
import type { Selection } from '../schemas/startLists.ts';
import { requireOpenStage } from './deadlines.ts';
import { getRaceRow, hasBindingDeadline } from './races.ts';
import { requireEligibleSelection } from './startLists.ts';

/** Lists the jerseys for which `riders` names a rider, and refuses one that `race` does not award. */
export function listJerseyRiders(race: RaceRow, riders: JerseyRiders): { jersey: Jersey; riderId: string }[] {
  return JERSEYS.flatMap((jersey) => {
    const riderId = riders[jersey];
    if (!riderId) return [];
    if (!race.jerseys.includes(jersey)) {
      throw new RequestError('jersey_not_awarded', `Race ${race.id} does not award the jersey ${jersey}`);
    }
    return { jersey, riderId };
  });
}

export async function saveJerseyPicks(
  { db, now }: Context,
  playerKey: number,
  raceId: string,
  riders: JerseyRiders,
): Promise<void> {
  await db.transaction(async (tx) => {
    const choices = listJerseyRiders(await getRaceRow(tx, raceId), riders);
    await acquireTransactionLock(tx, `jersey-picks:${playerKey}:${raceId}`);
    const stageRows = await tx
      .select({ id: stages.id })
      .from(stages)
      .where(and(eq(stages.raceId, raceId), hasBindingDeadline))
      .orderBy(stages.deadline)
      .limit(1);
    const firstStage = await requireOpenStage(
      tx,
      now,
      requireRow(stageRows, `The first stage of race ${raceId}`).id,
    );

    const previousChoices = await tx
      .delete(jerseyPicks)
      .where(and(eq(jerseyPicks.playerKey, playerKey), eq(jerseyPicks.raceId, raceId)))
      .returning();
    for (const { jersey, riderId } of choices) {
      const isUnchanged = previousChoices.some(
        (choice) => choice.jersey === jersey && choice.riderId === riderId,
      );
      if (!isUnchanged) await requireEligibleSelection(tx, firstStage, { kind: 'rider', id: riderId });
    }
    if (choices.length === 0) return;
    await tx.insert(jerseyPicks).values(choices.map((choice) => ({ playerKey, raceId, ...choice })));
  });
}

/** Returns one item for each jersey that `race` awards. */
export async function listJerseyPicks(
  db: Database,
  playerKey: number,
  race: Pick<Race, 'id' | 'jerseys'>,
  selections: Map<string, Selection>,
): Promise<JerseyPick[]> {
  const choices = await db
    .select()
    .from(jerseyPicks)
    .where(and(eq(jerseyPicks.playerKey, playerKey), eq(jerseyPicks.raceId, race.id)));
  const [scoring] = await db.select().from(raceScorings).where(eq(raceScorings.raceId, race.id));

  function findRider(rows: { jersey: Jersey; riderId: string }[], jersey: Jersey): Selection | null {
    const row = rows.find((candidate) => candidate.jersey === jersey);
    return (row && selections.get(row.riderId)) ?? null;
  }

  return race.jerseys.map((jersey) => {
    const rider = findRider(choices, jersey);
    const winner = findRider(scoring?.jerseyWinners ?? [], jersey);
    return {
      jersey,
      rider,
      winner,
      points: winner && calculateJerseyPoints(1, rider?.id === winner.id ? 1 : 0),
    };
  });
}
