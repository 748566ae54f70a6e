import { and, desc, eq, lt } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { races, riders, type StageRow, stages } from '../../db/schema/races.ts';
import { auditRecords } from '../../db/schema/results.ts';
import type { Context } from '../../dependencies.ts';
import { listPlacingChanges } from '../../rules/results.ts';
import type { AuditChange, AuditPage, AuditQuery, StoredChange } from '../../schemas/audit.ts';
import type { PublishedResult } from '../../schemas/operatorResults.ts';
import { createPage } from '../paging.ts';

export async function recordStageChange(
  tx: Database,
  now: Date,
  operatorId: string,
  { id: stageId, raceId }: StageRow,
  change: StoredChange,
  reason?: string,
): Promise<void> {
  await tx.insert(auditRecords).values({ raceId, stageId, operatorId, change, reason, createdAt: now });
}

/** `riderName` is null for a rider who was deleted since. */
export async function addRiderNames<Row extends { riderId: string }>(
  db: Database,
  rows: Row[],
): Promise<(Row & { riderName: string | null })[]> {
  const riderIds = rows.map(({ riderId }) => riderId);
  const namedRiders = await db
    .select({ id: riders.id, name: riders.name })
    .from(riders)
    .where(equalsAny(riders.id, riderIds));
  const nameById = new Map(namedRiders.map(({ id, name }) => [id, name]));
  return rows.map((row) => ({ ...row, riderName: nameById.get(row.riderId) ?? null }));
}

function summarizeResult({ rows, isProvisional }: PublishedResult) {
  return { rowCount: rows.length, isProvisional };
}

async function presentChange(db: Database, change: StoredChange): Promise<AuditChange> {
  if (change.action === 'publish_result') {
    const { action, before, after } = change;
    const rows = await addRiderNames(db, listPlacingChanges(before?.rows ?? [], after.rows));
    return { action, before: before && summarizeResult(before), after: summarizeResult(after), rows };
  }
  if (change.action === 'enter_jersey_winners') {
    const { action, before, after } = change;
    return { action, before: await addRiderNames(db, before), after: await addRiderNames(db, after) };
  }
  return change;
}

/** Lists audit records, newest first. */
export async function listAuditRecords(
  { db }: Context,
  { raceId, stageId, cursor, limit }: AuditQuery,
): Promise<AuditPage> {
  const rows = await db
    .select({
      id: auditRecords.id,
      createdAt: auditRecords.createdAt,
      operatorPseudo: profiles.pseudo,
      raceId: auditRecords.raceId,
      raceName: races.name,
      stageId: auditRecords.stageId,
      stageNumber: stages.number,
      reason: auditRecords.reason,
      change: auditRecords.change,
    })
    .from(auditRecords)
    .innerJoin(races, eq(races.id, auditRecords.raceId))
    .leftJoin(stages, eq(stages.id, auditRecords.stageId))
    .leftJoin(profiles, eq(profiles.id, auditRecords.operatorId))
    .where(
      and(
        raceId ? eq(auditRecords.raceId, raceId) : undefined,
        stageId ? eq(auditRecords.stageId, stageId) : undefined,
        cursor === undefined ? undefined : lt(auditRecords.id, cursor),
      ),
    )
    .orderBy(desc(auditRecords.id))
    .limit(limit + 1);

  const { entries, nextCursor } = createPage(rows, limit, ({ id }) => id);
  const records = [];
  for (const row of entries) records.push({ ...row, change: await presentChange(db, row.change) });
  return { records, nextCursor };
}
