import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { chatRevisions } from '../../db/schema/chat.ts';
import { leagues } from '../../db/schema/leagues.ts';
import { requireRow } from '../../errors/requestError.ts';

export async function getRevision(db: Database, leagueId: string): Promise<number> {
  const [row] = await db.select().from(chatRevisions).where(eq(chatRevisions.leagueId, leagueId));
  return row?.revision ?? 0;
}

/**
 * Gives each of `changes` the next revision of its league, and omits those whose league is deleted.
 * The chats stay locked until `tx` ends, so a reader who sees a revision also sees every lower one.
 */
export async function assignRevisions<Change extends { leagueId: string }>(
  tx: Database,
  changes: Change[],
): Promise<(Change & { revision: number })[]> {
  const leagueIds = changes.map(({ leagueId }) => leagueId);
  // Locking in id order keeps two bulk changes from deadlocking.
  const { rows } = await tx.execute<{ league_id: string; revision: number }>(sql`
    insert into ${chatRevisions} (league_id, revision)
    select id, change_count
    from ${leagues}
    join (select id, count(*) as change_count from unnest(${sql.param(leagueIds)}::uuid[]) as id group by id)
      as changes using (id)
    order by id
    for key share of ${leagues}
    on conflict (league_id) do update set revision = ${chatRevisions.revision} + excluded.revision
    returning league_id, revision`);

  const lastFreeRevisions = new Map(rows.map((row) => [row.league_id, row.revision]));
  const assignedChanges = [];
  for (const change of changes.toReversed()) {
    const revision = lastFreeRevisions.get(change.leagueId);
    if (revision === undefined) continue;
    assignedChanges.push({ ...change, revision });
    lastFreeRevisions.set(change.leagueId, revision - 1);
  }
  return assignedChanges.reverse();
}

/** As `assignRevisions`, for one change. */
export async function allocateRevision(tx: Database, leagueId: string): Promise<number> {
  return requireRow(await assignRevisions(tx, [{ leagueId }]), `League ${leagueId}`).revision;
}
