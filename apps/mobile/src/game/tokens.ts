import type { RankingEntry, SpentToken, TokenAllowance, TokenKind } from '@/api/schema.generated';

const CLOSEST_RIVAL_COUNT = 4;

export function getRemainingCount(allowance: TokenAllowance, kind: TokenKind): number {
  return kind === 'bonus' ? allowance.remainingBonusCount : allowance.remainingMalusCount;
}

export function listStageTokens({ stageTokens }: TokenAllowance, kind: TokenKind): SpentToken[] {
  return stageTokens.filter((token) => token.kind === kind);
}

/** Sums one kind of token over the player's leagues. */
export function summarizeTokens(allowances: TokenAllowance[], kind: TokenKind) {
  return {
    remainingCount: allowances.reduce((sum, allowance) => sum + getRemainingCount(allowance, kind), 0),
    isPlayed: allowances.some((allowance) => listStageTokens(allowance, kind).length > 0),
  };
}

/** Keeps the leader, the `rivals` ranked nearest to `ownRank`, and the one with `selectedUserId`. */
export function listClosestRivals(
  rivals: RankingEntry[],
  ownRank: number | null,
  selectedUserId?: string,
): RankingEntry[] {
  const getDistance = ({ rank }: RankingEntry) => (rank === 1 ? 0 : Math.abs((rank ?? 0) - (ownRank ?? 0)));
  const closestRivals = [...rivals]
    .sort((a, b) => getDistance(a) - getDistance(b))
    .slice(0, CLOSEST_RIVAL_COUNT);
  return rivals.filter((rival) => closestRivals.includes(rival) || rival.userId === selectedUserId);
}

/** Returns the key and the `count` of the text that gives a rival's gap. The lower total is ahead. */
export function describeRivalGap(rivalPoints: number, ownPoints: number) {
  const count = Math.abs(rivalPoints - ownPoints);
  if (count === 0) return { key: 'leagues.tokens.malus.level', count } as const;
  const key = rivalPoints < ownPoints ? 'leagues.tokens.malus.ahead' : 'leagues.tokens.malus.behind';
  return { key, count } as const;
}
