import { and, count, eq, gt, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { messages } from '../../db/schema/chat.ts';
import { leagues, memberships } from '../../db/schema/leagues.ts';
import { type ReportRow, reports } from '../../db/schema/moderation.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError, requireRow } from '../../errors/requestError.ts';
import type { ReportReason, ReportResolution } from '../../rules/chat.ts';
import type { PageQuery } from '../../schemas/common.ts';
import type { OpenReport } from '../../schemas/moderation.ts';
import type { Page } from '../../schemas/paging.ts';
import { presentLeagueProfile } from '../leagues/leagueViews.ts';
import { createPage } from '../paging.ts';
import { getImageUrl } from '../players.ts';
import { removeContent } from './contentRemoval.ts';
import { isReportOpen } from './reports.ts';
import { suspendAccount } from './suspensions.ts';

function groupOpenReports(db: Database, condition?: SQL) {
  const { messageId, userId, leagueId, targetId } = reports;
  return db
    .select({
      messageId,
      userId,
      leagueId,
      targetId,
      firstReportId: sql<number>`min(${reports.id})`.as('first_report_id'),
      firstReportedAt: sql`min(${reports.createdAt})`.mapWith(reports.createdAt).as('first_reported_at'),
      reportCount: count().as('report_count'),
      reasons: sql<ReportReason[]>`json_agg(distinct ${reports.reason})`.as('reasons'),
    })
    .from(reports)
    .where(and(isReportOpen, condition))
    .groupBy(targetId, messageId, userId, leagueId)
    .as('report_groups');
}

function getReportKind({ messageId, userId }: Pick<ReportRow, 'messageId' | 'userId'>): OpenReport['kind'] {
  if (messageId !== null) return 'message';
  return userId === null ? 'league' : 'player';
}

/** Lists one entry per reported target, oldest first. */
export async function listOpenReports(
  db: Database,
  { cursor = 0, limit }: PageQuery,
  condition?: SQL,
): Promise<Page<OpenReport>> {
  const groups = groupOpenReports(db, condition);
  const responsibleKey = sql`coalesce(
    ${messages.authorKey},
    (select reported.player_key from ${profiles} as reported where reported.id = ${groups.userId}),
    (select ${memberships.playerKey} from ${memberships}
      where ${memberships.leagueId} = ${groups.leagueId} and ${memberships.role} = 'owner'))`;
  const rows = await db
    .select()
    .from(groups)
    .leftJoin(messages, eq(messages.id, groups.messageId))
    .leftJoin(leagues, eq(leagues.id, sql`coalesce(${groups.leagueId}, ${messages.leagueId})`))
    .leftJoin(profiles, eq(profiles.playerKey, responsibleKey))
    .where(gt(groups.firstReportId, cursor))
    .orderBy(groups.firstReportId)
    .limit(limit + 1);

  const page = createPage(rows, limit, (row) => row.report_groups.firstReportId);
  const entries = page.entries.map(
    ({ report_groups: group, messages: message, leagues: league, profiles: profile }) => ({
      targetId: group.targetId,
      kind: getReportKind(group),
      reportCount: group.reportCount,
      reasons: group.reasons,
      firstReportedAt: group.firstReportedAt,
      messageText: message?.text ?? null,
      player: profile && {
        userId: profile.id,
        pseudo: profile.pseudo ?? '',
        avatarUrl: getImageUrl(profile.avatarImageId),
      },
      league: league && presentLeagueProfile(league),
      canSuspend: profile?.role === 'player',
    }),
  );
  return { entries, nextCursor: page.nextCursor };
}

/** Closes every open report of a target. Suspending the account removes the reported content as well. */
export function resolveReports(
  { db, now }: Context,
  operatorId: string,
  targetId: string,
  resolution: ReportResolution,
): Promise<void> {
  const isTarget = eq(reports.targetId, targetId);
  return db.transaction(async (tx) => {
    await acquireTransactionLock(tx, `reports:${targetId}`);
    const { entries } = await listOpenReports(tx, { limit: 1 }, isTarget);
    const { kind, player, canSuspend } = requireRow(entries, `An open report of ${targetId}`);

    if (resolution === 'suspend_account') {
      if (!player || !canSuspend) {
        throw new RequestError(
          'not_suspendable',
          `Target ${targetId} belongs to no account, or to an operator`,
        );
      }
      await suspendAccount(tx, now, player.userId);
    }
    if (resolution !== 'dismiss') await removeContent(tx, kind, targetId);
    await tx
      .update(reports)
      .set({ resolution, operatorId, resolvedAt: now })
      .where(and(isReportOpen, isTarget));
  });
}
