import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { type RaceRow, races } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { requireRow } from '../../errors/requestError.ts';
import { JERSEYS } from '../../rules/enums.ts';
import type { RaceInput } from '../../schemas/operator.ts';
import { requestRebuild } from '../scoring/scoringRequests.ts';

const DEFAULT_JERSEY_COLORS = { gc: 'yellow', points: 'green', kom: 'red_dots', youth: 'white' } as const;

/** Makes other operator writes to the race wait until `tx` ends. Take it before any stage lock. */
export async function acquireRaceLock(tx: Database, raceId: string): Promise<RaceRow> {
  return requireRow(
    await tx.select().from(races).where(eq(races.id, raceId)).for('no key update'),
    `Race ${raceId}`,
  );
}

export function createRace({ db }: Context, input: RaceInput): Promise<{ id: string }> {
  const jerseys = JERSEYS.filter((jersey) => input.jerseys.includes(jersey));
  const jerseyColors = { ...DEFAULT_JERSEY_COLORS, ...input.jerseyColors };
  return db.transaction(async (tx) => {
    const race = requireRow(
      await tx
        .insert(races)
        .values({ ...input, jerseys, jerseyColors })
        .returning({ id: races.id }),
      'Race',
    );
    await requestRebuild(tx, [race.id]);
    return race;
  });
}
