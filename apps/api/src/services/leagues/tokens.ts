import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { type Database, equalsAny } from '../../db/client.ts';
import { leagues, memberships, type TokenRow, tokens } from '../../db/schema/leagues.ts';
import { stages } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError, requireRow } from '../../errors/requestError.ts';
import { MAX_MALUSES_PER_STAGE, TOKENS_PER_KIND } from '../../rules/constants.ts';
import type { TokenAllowance, TokenInput } from '../../schemas/tokens.ts';
import { getStageRow, requireOpenStage } from '../deadlines.ts';
import { loadPublicPlayers } from '../players.ts';
import { listMemberships, lockPlayer, type PlayerIdentity, requireMembership } from './access.ts';
import { presentLeagueProfile } from './leagueViews.ts';
import { createTargetError } from './memberships.ts';

type NewToken = Omit<TokenRow, 'id'> & { ownerKey: number; targetKey: number };

async function resolveTarget(
  tx: Database,
  owner: PlayerIdentity,
  input: TokenInput,
): Promise<PlayerIdentity> {
  const targetUserId = input.targetUserId ?? owner.id;
  const isSelfTarget = targetUserId === owner.id;
  if (input.kind === 'malus' && isSelfTarget) {
    throw new RequestError('malus_self_target', `targetUserId ${targetUserId} is the sender of the malus`);
  }
  if (input.kind === 'bonus' && !isSelfTarget) {
    throw new RequestError('invalid_request', 'body.targetUserId: A bonus cannot target another player');
  }
  return isSelfTarget ? owner : lockPlayer(tx, targetUserId);
}

/**
 * Locks the owner's membership, which guards the allowance, and the target's, which guards the stage's cap.
 * The order (league, then ascending player key) avoids a deadlock with league deletion or a reciprocal malus.
 */
async function lockMemberships(
  tx: Database,
  leagueId: string,
  owner: PlayerIdentity,
  target: PlayerIdentity,
): Promise<void> {
  await tx.select({ id: leagues.id }).from(leagues).where(eq(leagues.id, leagueId)).for('key share');
  const rows = await tx
    .select({ playerKey: memberships.playerKey })
    .from(memberships)
    .where(
      and(
        eq(memberships.leagueId, leagueId),
        equalsAny(memberships.playerKey, [owner.playerKey, target.playerKey]),
      ),
    )
    .orderBy(memberships.playerKey)
    .for('no key update');
  await requireMembership(tx, leagueId, owner.playerKey);
  if (!rows.some(({ playerKey }) => playerKey === target.playerKey))
    throw createTargetError(leagueId, target.id);
}

async function requireAllowance(tx: Database, { leagueId, raceId, kind, ownerKey }: NewToken): Promise<void> {
  const spentCount = await tx.$count(
    tokens,
    and(
      eq(tokens.ownerKey, ownerKey),
      eq(tokens.raceId, raceId),
      eq(tokens.leagueId, leagueId),
      eq(tokens.kind, kind),
    ),
  );
  if (spentCount < TOKENS_PER_KIND) return;
  throw new RequestError(
    'token_allowance_exceeded',
    `The player has spent all ${TOKENS_PER_KIND} ${kind} tokens of race ${raceId} in league ${leagueId}`,
  );
}

async function requireStageCapacity(
  tx: Database,
  { leagueId, stageId, kind, targetKey }: NewToken,
): Promise<void> {
  const receivedCount = await tx.$count(
    tokens,
    and(
      eq(tokens.targetKey, targetKey),
      eq(tokens.leagueId, leagueId),
      eq(tokens.stageId, stageId),
      eq(tokens.kind, kind),
    ),
  );
  if (kind === 'bonus' && receivedCount > 0) {
    throw new RequestError(
      'bonus_already_used',
      `The player has a bonus on stage ${stageId} in league ${leagueId}`,
    );
  }
  if (kind === 'malus' && receivedCount >= MAX_MALUSES_PER_STAGE) {
    throw new RequestError(
      'malus_limit_reached',
      `The target has ${receivedCount} maluses on stage ${stageId} in league ${leagueId}`,
    );
  }
}

export function spendToken(
  { db, now }: Context,
  userId: string,
  leagueId: string,
  input: TokenInput,
): Promise<{ id: string }> {
  const { kind, stageId } = input;
  return db.transaction(async (tx) => {
    const owner = await lockPlayer(tx, userId);
    const target = await resolveTarget(tx, owner, input);
    await lockMemberships(tx, leagueId, owner, target);
    const { raceId } = await requireOpenStage(tx, now, stageId);
    const token = {
      leagueId,
      raceId,
      stageId,
      kind,
      ownerKey: owner.playerKey,
      targetKey: target.playerKey,
      usedAt: now,
    };
    await requireAllowance(tx, token);
    await requireStageCapacity(tx, token);
    return requireRow(await tx.insert(tokens).values(token).returning({ id: tokens.id }), 'Token');
  });
}

export async function withdrawBonus(
  { db, now }: Context,
  playerKey: number,
  leagueId: string,
  tokenId: string,
): Promise<void> {
  const isOwnToken = and(
    eq(tokens.id, tokenId),
    eq(tokens.leagueId, leagueId),
    eq(tokens.ownerKey, playerKey),
  );
  await db.transaction(async (tx) => {
    await requireMembership(tx, leagueId, playerKey);
    const token = requireRow(await tx.select().from(tokens).where(isOwnToken), `Token ${tokenId}`);
    if (token.kind === 'malus')
      throw new RequestError('malus_final', `Token ${tokenId} is a malus, which cannot be withdrawn`);
    await requireOpenStage(tx, now, token.stageId);
    await tx.delete(tokens).where(isOwnToken);
  });
}

/** Deletes the tokens that match `condition` on stages still open, under the lock that `requireOpenStage` takes. */
export async function refundOpenTokens(tx: Database, now: Date, condition: SQL | undefined): Promise<void> {
  const tokenStageIds = tx.select({ id: tokens.stageId }).from(tokens).where(condition);
  const openStageIds = tx
    .select({ id: stages.id })
    .from(stages)
    .where(and(inArray(stages.id, tokenStageIds), eq(stages.status, 'open'), gt(stages.deadline, now)))
    .for('share');
  await tx.delete(tokens).where(and(condition, inArray(tokens.stageId, openStageIds)));
}

function countRemainingTokens(spentTokens: TokenRow[], kind: TokenRow['kind']): number {
  return TOKENS_PER_KIND - spentTokens.filter((token) => token.kind === kind).length;
}

export async function listTokenAllowances(
  { db }: Context,
  playerKey: number,
  stageId: string,
): Promise<TokenAllowance[]> {
  const { raceId } = await getStageRow(db, stageId);
  const raceTokens = await db
    .select()
    .from(tokens)
    .where(and(eq(tokens.ownerKey, playerKey), eq(tokens.raceId, raceId)))
    .orderBy(tokens.usedAt, tokens.id);
  const targetKeys = raceTokens.flatMap(({ targetKey }) => targetKey ?? []);
  const targets = await loadPublicPlayers(db, targetKeys);

  function presentToken({ id, kind, targetKey }: TokenRow) {
    return { id, kind, target: targetKey === null ? null : (targets.get(targetKey) ?? null) };
  }

  return (await listMemberships(db, playerKey)).map(({ league }) => {
    const spentTokens = raceTokens.filter(({ leagueId }) => leagueId === league.id);
    return {
      league: presentLeagueProfile(league),
      remainingBonusCount: countRemainingTokens(spentTokens, 'bonus'),
      remainingMalusCount: countRemainingTokens(spentTokens, 'malus'),
      stageTokens: spentTokens.filter((token) => token.stageId === stageId).map(presentToken),
    };
  });
}
