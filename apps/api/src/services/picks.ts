import { and, eq, exists, gt, isNull, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../db/client.ts';
import { jokers, picks } from '../db/schema/picks.ts';
import { stages, startEntries } from '../db/schema/races.ts';
import { defineStatement } from '../db/statements.ts';
import type { Context } from '../dependencies.ts';
import { RequestError, requireRow } from '../errors/requestError.ts';
import type { PickInput, StagePick } from '../schemas/picks.ts';
import { requireOpenStage } from './deadlines.ts';
import { requireEligibleSelection } from './startLists.ts';

type PickRow = typeof picks.$inferSelect;

function getSavedPickColumns(db: Database) {
  const ownJoker = db
    .select()
    .from(jokers)
    .where(and(eq(jokers.playerKey, picks.playerKey), eq(jokers.stageId, picks.stageId)));
  const { stageId, riderId, teamId, editedAt, updatedAt } = picks;
  return { stageId, riderId, teamId, editedAt, updatedAt, jokerUsed: exists(ownJoker).mapWith(Boolean) };
}

/**
 * Stores a pick unless a guard refuses it or a later edit exists. The rush before a deadline needs one round
 * trip per pick, so this restates `requireOpenStage`, lock included, and `requireEligibleSelection`. It skips
 * a stage that an operator is writing to: after waiting, its view of the start list would be outdated.
 */
const prepareUpsertPick = defineStatement('upsert_pick', (db) => {
  const riderId = sql.placeholder('riderId');
  const teamId = sql.placeholder('teamId');
  const editedAt = sql.placeholder('editedAt');
  const now = sql.placeholder('updatedAt');
  const eligibleEntries = db
    .select()
    .from(startEntries)
    .where(
      and(
        eq(startEntries.raceId, stages.raceId),
        or(eq(startEntries.riderId, riderId), eq(startEntries.teamId, teamId)),
        or(isNull(startEntries.abandonedAtStage), gt(startEntries.abandonedAtStage, stages.number)),
      ),
    );
  const newPick = db
    .select({
      playerKey: sql`${sql.placeholder('playerKey')}::integer`.as('player_key'),
      stageId: stages.id,
      riderId: sql`${riderId}::uuid`.as('rider_id'),
      teamId: sql`${teamId}::uuid`.as('team_id'),
      editedAt: sql`${editedAt}::timestamptz`.as('edited_at'),
      updatedAt: sql`${now}::timestamptz`.as('updated_at'),
    })
    .from(stages)
    .where(
      and(
        eq(stages.id, sql.placeholder('stageId')),
        eq(stages.status, 'open'),
        gt(stages.deadline, now),
        exists(eligibleEntries),
      ),
    )
    .for('share', { skipLocked: true });
  return db
    .insert(picks)
    .select(newPick)
    .onConflictDoUpdate({
      target: [picks.playerKey, picks.stageId],
      set: {
        riderId: sql`excluded.rider_id`,
        teamId: sql`excluded.team_id`,
        editedAt: sql`excluded.edited_at`,
        updatedAt: sql`excluded.updated_at`,
      },
      setWhere: lte(picks.editedAt, editedAt),
    })
    .returning(getSavedPickColumns(db));
});

/** Runs each guard on its own, so that a refusal names its reason. A later edit with the same selection is not a conflict. */
async function saveWithSeparateGuards(tx: Database, now: Date, pick: PickRow) {
  const { playerKey, stageId, riderId, teamId, editedAt } = pick;
  const stage = await requireOpenStage(tx, now, stageId);
  if (riderId) await requireEligibleSelection(tx, stage, { kind: 'rider', id: riderId });
  if (teamId) await requireEligibleSelection(tx, stage, { kind: 'team', id: teamId });
  const [savedPick] = await prepareUpsertPick(tx).execute(pick);
  if (savedPick) return savedPick;

  const rows = await tx
    .select(getSavedPickColumns(tx))
    .from(picks)
    .where(and(eq(picks.playerKey, playerKey), eq(picks.stageId, stageId)));
  const storedPick = requireRow(rows, `Pick for stage ${stageId}`);
  if (storedPick.riderId === riderId && storedPick.teamId === teamId) return storedPick;
  throw new RequestError(
    'pick_outdated',
    `editedAt ${editedAt.toISOString()} precedes the stored pick's ${storedPick.editedAt.toISOString()}`,
  );
}

export async function savePick(
  { db, now }: Context,
  playerKey: number,
  stageId: string,
  input: PickInput,
): Promise<StagePick> {
  const pick: PickRow = {
    playerKey,
    stageId,
    riderId: input.riderId ?? null,
    teamId: input.teamId ?? null,
    editedAt: input.editedAt && input.editedAt < now ? input.editedAt : now,
    updatedAt: now,
  };
  const rows = await prepareUpsertPick(db).execute(pick);
  const savedPick = rows[0] ?? (await db.transaction((tx) => saveWithSeparateGuards(tx, now, pick)));
  return { ...savedPick, points: null };
}
