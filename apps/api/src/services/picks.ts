import { and, eq, lte } from 'drizzle-orm';
import type { Database } from '../db/client.ts';
import { jokers, picks } from '../db/schema/picks.ts';
import type { Context } from '../dependencies.ts';
import { RequestError, requireRow } from '../errors/requestError.ts';
import type { PickInput, StagePick } from '../schemas/picks.ts';
import { requireOpenStage } from './deadlines.ts';
import { requireEligibleSelection } from './startLists.ts';

type PickRow = typeof picks.$inferSelect;

/** Stores `pick` unless a later edit exists. A later edit with the same selection is not a conflict. */
async function upsertPick(tx: Database, pick: PickRow): Promise<PickRow> {
  const { playerKey, stageId, ...changes } = pick;
  const [saved] = await tx
    .insert(picks)
    .values(pick)
    .onConflictDoUpdate({
      target: [picks.playerKey, picks.stageId],
      set: changes,
      setWhere: lte(picks.editedAt, pick.editedAt),
    })
    .returning();
  if (saved) return saved;

  const rows = await tx
    .select()
    .from(picks)
    .where(and(eq(picks.playerKey, playerKey), eq(picks.stageId, stageId)));
  const stored = requireRow(rows, `Pick for stage ${stageId}`);
  if (stored.riderId === pick.riderId && stored.teamId === pick.teamId) return stored;
  throw new RequestError(
    'pick_outdated',
    `editedAt ${pick.editedAt.toISOString()} precedes the stored pick's ${stored.editedAt.toISOString()}`,
  );
}

export function savePick(
  { db, now }: Context,
  playerKey: number,
  stageId: string,
  input: PickInput,
): Promise<StagePick> {
  const riderId = input.riderId ?? null;
  const teamId = input.teamId ?? null;
  const editedAt = input.editedAt && input.editedAt < now ? input.editedAt : now;
  return db.transaction(async (tx) => {
    const stage = await requireOpenStage(tx, now, stageId);
    if (riderId) await requireEligibleSelection(tx, stage, { kind: 'rider', id: riderId });
    if (teamId) await requireEligibleSelection(tx, stage, { kind: 'team', id: teamId });
    const saved = await upsertPick(tx, { playerKey, stageId, riderId, teamId, editedAt, updatedAt: now });
    const jokerCount = await tx.$count(
      jokers,
      and(eq(jokers.playerKey, playerKey), eq(jokers.stageId, stageId)),
    );
    return {
      stageId,
      riderId,
      teamId,
      editedAt: saved.editedAt,
      updatedAt: saved.updatedAt,
      jokerUsed: jokerCount > 0,
      points: null,
    };
  });
}
