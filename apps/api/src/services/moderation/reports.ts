import { and, countDistinct, eq, gt, isNull } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { leagues } from '../../db/schema/leagues.ts';
import { reports } from '../../db/schema/moderation.ts';
import type { Context } from '../../dependencies.ts';
import { RateLimitError, RequestError, requireRow } from '../../errors/requestError.ts';
import { addMilliseconds, HOUR_MS } from '../../rules/time.ts';
import type { ReportInput } from '../../schemas/moderation.ts';
import { getMessageRow } from '../chat/messageActions.ts';
import { lockPlayer, requireMembership } from '../leagues/access.ts';

/** Keeps one player from flooding the operator's queue. */
const MAX_REPORTS_PER_HOUR = 20;

export const isReportOpen = isNull(reports.resolution);

/** Counts the entries of the operator's queue: the reports of one target count once. */
export async function countOpenReports(db: Database): Promise<number> {
  const [row] = await db
    .select({ targetCount: countDistinct(reports.targetId) })
    .from(reports)
    .where(isReportOpen);
  return row?.targetCount ?? 0;
}

function requireOtherPlayer(reporterKey: number, targetKey: number | null): void {
  if (targetKey === reporterKey) throw new RequestError('self_target', 'A player cannot report themselves');
}

/** Checks that the reporter can report the target, and returns the column that refers to it. */
async function resolveTarget(tx: Database, reporterKey: number, { kind, targetId }: ReportInput) {
  switch (kind) {
    case 'message': {
      const { leagueId, authorKey, stageId } = await getMessageRow(tx, targetId);
      await requireMembership(tx, leagueId, reporterKey);
      if (stageId !== null) throw new RequestError('forbidden', `Message ${targetId} is a recap`);
      requireOtherPlayer(reporterKey, authorKey);
      return { messageId: targetId };
    }
    case 'player':
      requireOtherPlayer(reporterKey, (await lockPlayer(tx, targetId)).playerKey);
      return { userId: targetId };
    case 'league': {
      // An invitation and the partner list show a league to non-members, so membership is not required.
      const rows = await tx.select().from(leagues).where(eq(leagues.id, targetId)).for('key share');
      return { leagueId: requireRow(rows, `League ${targetId}`).id };
    }
  }
}

async function requireWithinRateLimit(tx: Database, now: Date, reporterKey: number): Promise<void> {
  await acquireTransactionLock(tx, `report-limit:${reporterKey}`);
  const recentCount = await tx.$count(
    reports,
    and(eq(reports.reporterKey, reporterKey), gt(reports.createdAt, addMilliseconds(now, -HOUR_MS))),
  );
  if (recentCount < MAX_REPORTS_PER_HOUR) return;
  throw new RateLimitError(`The player has sent ${MAX_REPORTS_PER_HOUR} reports in an hour`, HOUR_MS);
}

/** Reporting a target again while the first report is open changes nothing. */
export function createReport({ db, now }: Context, reporterId: string, input: ReportInput): Promise<void> {
  return db.transaction(async (tx) => {
    const { playerKey: reporterKey } = await lockPlayer(tx, reporterId);
    const target = await resolveTarget(tx, reporterKey, input);
    await requireWithinRateLimit(tx, now, reporterKey);
    await tx
      .insert(reports)
      .values({ ...target, reporterKey, reason: input.reason, createdAt: now })
      .onConflictDoNothing();
  });
}
