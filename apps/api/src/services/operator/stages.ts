import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { tokens } from '../../db/schema/leagues.ts';
import { jokers } from '../../db/schema/picks.ts';
import { type RaceRow, type StageRow, stages } from '../../db/schema/races.ts';
import { stagePublications } from '../../db/schema/results.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError, requireRow } from '../../errors/requestError.ts';
import type { StageInput } from '../../schemas/operator.ts';
import { getRaceRow } from '../races.ts';
import { requestScoring } from '../scoring/scoringRequests.ts';
import { markWithdrawnRiders } from './abandons.ts';
import { recordStageChange } from './audit.ts';
import { hasJerseyPicks, hasRaceStarted, hasRow, hasStagePicks, requireNoResults } from './guards.ts';
import { acquireRaceLock, loadStageForWrite, blockPickWrites } from './locks.ts';
import { refreshRaceStatus } from './races.ts';

async function requireFreeNumber(tx: Database, raceId: string, number: number): Promise<void> {
  if (await hasRow(tx, stages, eq(stages.raceId, raceId), eq(stages.number, number))) {
    throw new RequestError('stage_number_taken', `Race ${raceId} already has a stage ${number}`);
  }
}

function requireFutureDeadline(deadline: Date, now: Date): void {
  if (deadline > now) return;
  throw new RequestError(
    'deadline_in_past',
    `deadline ${deadline.toISOString()} is not after ${now.toISOString()}`,
  );
}

/** While this holds, adding a stage whose deadline has passed would close and reveal the jersey picks. */
export async function hasOpenJerseyPicks(db: Database, now: Date, raceId: string): Promise<boolean> {
  return !(await hasRaceStarted(db, now, raceId)) && hasJerseyPicks(db, raceId);
}

/** Needs the race's lock. */
export async function insertStage(
  tx: Database,
  now: Date,
  race: RaceRow,
  input: StageInput,
): Promise<{ id: string }> {
  await requireFreeNumber(tx, race.id, input.number);
  if (await hasOpenJerseyPicks(tx, now, race.id)) requireFutureDeadline(input.deadline, now);
  const rows = await tx
    .insert(stages)
    .values({ raceId: race.id, ...input })
    .returning({ id: stages.id });
  await markWithdrawnRiders(tx, race.id);
  await refreshRaceStatus(tx, now, race);
  return requireRow(rows, 'Stage');
}

export function createStage(
  { db, now }: Context,
  raceId: string,
  input: StageInput,
): Promise<{ id: string }> {
  return db.transaction(async (tx) => insertStage(tx, now, await acquireRaceLock(tx, raceId), input));
}

/** The status is part of the statement, because a player's read can lock the stage at any time. */
async function updateOpenStage(tx: Database, stageId: string, changes: Partial<StageInput>): Promise<void> {
  const { rowCount } = await tx
    .update(stages)
    .set(changes)
    .where(and(eq(stages.id, stageId), eq(stages.status, 'open')));
  if (rowCount === 0) {
    throw new RequestError(
      'stage_not_open',
      `Cannot change ${Object.keys(changes).join()}: stage ${stageId} is not open`,
    );
  }
}

/** Needs the race's lock, and `stage` with its status at `now`. */
export async function applyStageChanges(
  tx: Database,
  now: Date,
  operatorId: string,
  stage: StageRow,
  { number = stage.number, deadline = stage.deadline, ...details }: Partial<StageInput>,
): Promise<void> {
  if (number !== stage.number) {
    await requireFreeNumber(tx, stage.raceId, number);
    await updateOpenStage(tx, stage.id, { number });
    await markWithdrawnRiders(tx, stage.raceId);
  }
  if (deadline.getTime() !== stage.deadline.getTime()) {
    await updateOpenStage(tx, stage.id, { deadline });
    requireFutureDeadline(deadline, now);
    await recordDeadlineChange(tx, now, operatorId, stage, deadline);
  }
  if (Object.keys(details).length > 0) await tx.update(stages).set(details).where(eq(stages.id, stage.id));
  // Badges, recaps and form guides depend on a scored stage's type.
  const hasNewType = details.type !== undefined && details.type !== stage.type;
  if (hasNewType && stage.status === 'scored') await requestScoring(tx, now, stage.raceId);
}

function recordDeadlineChange(
  tx: Database,
  now: Date,
  operatorId: string,
  stage: StageRow,
  deadline: Date,
): Promise<void> {
  return recordStageChange(tx, now, operatorId, stage, {
    action: 'move_deadline',
    before: stage.deadline.toISOString(),
    after: deadline.toISOString(),
  });
}

export async function updateStage(
  { db, now }: Context,
  operatorId: string,
  stageId: string,
  changes: Partial<StageInput>,
): Promise<void> {
  await db.transaction(async (tx) =>
    applyStageChanges(tx, now, operatorId, await loadStageForWrite(tx, now, stageId), changes),
  );
}

export async function deleteStage({ db, now }: Context, stageId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const { raceId } = await loadStageForWrite(tx, now, stageId);
    await requireNoResults(tx, 'stageId', stageId);
    await blockPickWrites(tx, raceId);
    if (await hasStagePicks(tx, [stageId]))
      throw new RequestError('has_picks', `Players have picks on stage ${stageId}`);

    const hadStarted = await hasRaceStarted(tx, now, raceId);
    await tx.delete(stages).where(eq(stages.id, stageId));
    if (hadStarted && (await hasOpenJerseyPicks(tx, now, raceId))) {
      throw new RequestError('has_picks', `Deleting stage ${stageId} would reopen the revealed jersey picks`);
    }
    await refreshRaceStatus(tx, now, await getRaceRow(tx, raceId));
  });
}

/** Moves an open stage's deadline to now. Any other stage is left as it is. */
export async function closePicks({ db, now }: Context, operatorId: string, stageId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const stage = await loadStageForWrite(tx, now, stageId);
    if (stage.status !== 'open') return;
    await tx.update(stages).set({ status: 'locked', deadline: now }).where(eq(stages.id, stageId));
    await recordDeadlineChange(tx, now, operatorId, stage, now);
  });
}

/** Cancels a stage in any status: its result no longer counts, and its jokers and tokens are returned. */
export async function cancelStage({ db, now }: Context, operatorId: string, stageId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const stage = await loadStageForWrite(tx, now, stageId);
    const { status, deadline } = stage;
    if (status === 'cancelled') return;
    // A stage that locked while this request waited must keep the jersey picks closed.
    const cancelledAt = status !== 'open' && now < deadline ? deadline : now;
    await tx.update(stages).set({ status: 'cancelled', cancelledAt }).where(eq(stages.id, stageId));
    await tx.delete(stagePublications).where(eq(stagePublications.stageId, stageId));
    await tx.delete(jokers).where(eq(jokers.stageId, stageId));
    await tx.delete(tokens).where(eq(tokens.stageId, stageId));
    await recordStageChange(tx, now, operatorId, stage, {
      action: 'cancel_stage',
      before: status,
      after: 'cancelled',
    });
    await requestScoring(tx, now, stage.raceId);
  });
}
