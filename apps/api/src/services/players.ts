import { eq, sql } from 'drizzle-orm';
import { type Database, equalsAny } from '../db/client.ts';
import { counters, profiles } from '../db/schema/accounts.ts';
import { requireRow } from '../errors/requestError.ts';
import type { PublicPlayer } from '../schemas/accounts.ts';

const PLAYER_KEY_COUNTER = 'player_key';
const IMAGE_PATH_PREFIX = '/images/';

export function getImageUrl(imageId: string | null): string | null {
  return imageId === null ? null : IMAGE_PATH_PREFIX + imageId;
}

/** Selects a PublicPlayer from `profiles`. A profile that has a player key has a pseudo. */
export const publicPlayerColumns = {
  userId: profiles.id,
  pseudo: sql<string>`${profiles.pseudo}`,
  avatarUrl: sql<string | null>`${IMAGE_PATH_PREFIX}::text || ${profiles.avatarImageId}`,
};

export const playerKeyColumn = sql<number>`${profiles.playerKey}`;

/** Returns the next key. The counter's row lock lasts until `tx` ends, so keys commit in order. */
export async function allocatePlayerKey(tx: Database): Promise<number> {
  const rows = await tx
    .insert(counters)
    .values({ name: PLAYER_KEY_COUNTER, value: 1 })
    .onConflictDoUpdate({ target: counters.name, set: { value: sql`${counters.value} + 1` } })
    .returning();
  return requireRow(rows, `Counter ${PLAYER_KEY_COUNTER}`).value;
}

export async function getLastPlayerKey(db: Database): Promise<number> {
  const [counter] = await db.select().from(counters).where(eq(counters.name, PLAYER_KEY_COUNTER));
  return counter?.value ?? 0;
}

/** Returns the players by key. A deleted account is absent. */
export async function loadPublicPlayers(
  db: Database,
  playerKeys: number[],
): Promise<Map<number, PublicPlayer>> {
  const rows = await db
    .select({ playerKey: playerKeyColumn, ...publicPlayerColumns })
    .from(profiles)
    .where(equalsAny(profiles.playerKey, playerKeys));
  return new Map(rows.map(({ playerKey, ...player }) => [playerKey, player]));
}
