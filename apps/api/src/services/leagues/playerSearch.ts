import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { foldText } from '../../rules/text.ts';
import type { PublicPlayer } from '../../schemas/accounts.ts';
import type { Page, SearchQuery } from '../../schemas/paging.ts';
import { createPage } from '../paging.ts';
import { publicPlayerColumns } from '../players.ts';

/** The expression of `profiles_pseudo_prefix_index`, which serves both a prefix match and its order. */
export const pseudoSortKey = sql`${profiles.pseudoKey} collate "C"`;

export function matchPseudoPrefix(search: string): SQL {
  return sql`starts_with(${pseudoSortKey}, ${foldText(search)})`;
}

export function matchPseudoSubstring(search: string): SQL {
  return sql`strpos(${profiles.pseudoKey}, ${foldText(search)}) > 0`;
}

/** Lists the players whose pseudo starts with `search`. The cursor is an offset. */
export async function searchPlayers(
  db: Database,
  { search = '', cursor = 0, limit }: SearchQuery,
): Promise<Page<PublicPlayer>> {
  const rows = await db
    .select(publicPlayerColumns)
    .from(profiles)
    .where(matchPseudoPrefix(search))
    .orderBy(pseudoSortKey)
    .offset(cursor)
    .limit(limit + 1);
  return createPage(rows, limit, () => cursor + limit);
}
