import { isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';

/** The players of one ranking. It translates player keys to the indexes that `rules/ranking.ts` uses. */
export interface Roster {
  /** In ascending order, which is sign-up order. */
  playerKeys: Int32Array;
  /** True when queries need no filter on the player. */
  hasAllPlayers: boolean;
  /** Returns -1 for a player outside the roster. Typed arrays ignore a write at that index. */
  findIndex(playerKey: number): number;
}

export function createRoster(unsortedKeys: number[]): Roster {
  const playerKeys = Int32Array.from(unsortedKeys).sort();
  const indexByKey = new Map<number, number>();
  playerKeys.forEach((playerKey, index) => indexByKey.set(playerKey, index));
  return { playerKeys, hasAllPlayers: false, findIndex: (playerKey) => indexByKey.get(playerKey) ?? -1 };
}

/** Returns the roster of every player. Their keys are dense, so an array replaces the map. */
export async function loadOverallRoster(db: Database): Promise<Roster> {
  const [row] = await db
    .select({ playerKeys: sql<number[] | null>`to_json(array_agg(${profiles.playerKey}))` })
    .from(profiles)
    .where(isNotNull(profiles.playerKey));
  const playerKeys = Int32Array.from(row?.playerKeys ?? []).sort();
  const indexByKey = new Int32Array((playerKeys.at(-1) ?? 0) + 1).fill(-1);
  playerKeys.forEach((playerKey, index) => {
    indexByKey[playerKey] = index;
  });
  return { playerKeys, hasAllPlayers: true, findIndex: (playerKey) => indexByKey[playerKey] ?? -1 };
}
