import { describe, expect, it } from '@jest/globals';
import {
  describeLeaderGap,
  findJoinRefusal,
  getMemberPermissions,
  isValidLeagueName,
  parseInviteCode,
} from '@/game/leagues';
import { isLineUsed, listLeagueScoreLines } from '@/game/scoreLines';
import { describeRivalGap, listClosestRivals, summarizeTokens } from '@/game/tokens';
import { createRankingEntry } from '../support/factories';
import {
  createAllowance,
  createBreakdown,
  createLeaguePreview,
  createMalus,
  createScore,
  createStanding,
} from '../support/leagueFactories';

function listUsedLines(overrides) {
  const breakdown = createBreakdown(overrides);
  return listLeagueScoreLines(breakdown, breakdown.score)
    .filter(isLineUsed)
    .map(({ labelKey, points }) => [labelKey, points]);
}

describe('listLeagueScoreLines', () => {
  it('lists the bonus and each malus', () => {
    const lines = listUsedLines({
      bonusUsed: true,
      maluses: [createMalus(), createMalus({ sender: null })],
      score: createScore({ ownPoints: 15 }),
    });

    expect(lines).toEqual([
      ['result.position', 10],
      ['leagues.score.bonus', -5],
      ['leagues.score.malusFrom', 5],
      ['leagues.score.malus', 5],
    ]);
  });

  it('adds back the part of a bonus that would go below 0', () => {
    const lines = listUsedLines({ bonusUsed: true, score: createScore({ basePoints: 3, ownPoints: 0 }) });

    expect(lines.at(-1)).toEqual(['leagues.score.floor', 2]);
  });

  it('counts tokens as 0 on a joker stage', () => {
    const lines = listUsedLines({
      jokerUsed: true,
      bonusUsed: true,
      maluses: [createMalus({ isBlocked: true })],
      score: createScore({ ownPoints: 0 }),
    });

    expect(lines).toEqual([
      ['result.position', 10],
      ['leagues.score.bonus', 0],
      ['leagues.score.malusFrom', 0],
      ['pick.joker.name', -10],
    ]);
  });

  it('lists only the median for a stage before joining, despite a joker', () => {
    const lines = listUsedLines({
      jokerUsed: true,
      score: createScore({ ownPoints: 0, points: 18, source: 'median' }),
    });

    expect(lines).toEqual([['leagues.score.median', 18]]);
  });

  it('raises a rejoined member to a higher median', () => {
    const lines = listUsedLines({ score: createScore({ points: 18, source: 'rejoined' }) });

    expect(lines).toEqual([
      ['result.position', 10],
      ['leagues.score.rejoined', 8],
    ]);
  });

  it('keeps the own score of a rejoined member above the median', () => {
    const lines = listUsedLines({
      selection: null,
      score: createScore({ basePoints: 50, source: 'rejoined' }),
    });

    expect(lines).toEqual([['pick.missed', 50]]);
  });
});

describe('describeLeaderGap', () => {
  const leading = { ownEntry: createRankingEntry({ totalPoints: 40 }), pointsBehindLeader: 0 };

  it.each([
    ['behind the leader', {}, 'leagues.standing.behind', 6],
    ['second on the same total', { pointsBehindLeader: 0 }, 'leagues.standing.level', 0],
    ['in the lead', { ...leading, pointsAheadOfSecond: 11 }, 'leagues.standing.clear', 11],
    ['first on the same total', { ...leading, pointsAheadOfSecond: 0 }, 'leagues.standing.tieBreak', 0],
    ['alone in the league', leading, 'common.points', 40],
  ])('describes a player %s', (_situation, overrides, key, count) => {
    expect(describeLeaderGap(createStanding(overrides))).toEqual({ key, count });
  });
});

describe('getMemberPermissions', () => {
  it.each([
    ['owner', 'member', { canBan: true, canRemove: true, canTransfer: true }],
    ['manager', 'member', { canBan: true, canRemove: false, canTransfer: false }],
    ['manager', 'manager', { canBan: false, canRemove: false, canTransfer: false }],
    ['member', 'member', { canBan: false, canRemove: false, canTransfer: false }],
  ])('gives the role %s over the role %s: %j', (ownRole, memberRole, expected) => {
    expect(getMemberPermissions({ role: ownRole }, { role: memberRole })).toEqual(expected);
  });
});

describe('joining', () => {
  it.each([
    ' k7m2qx ',
    'K7M 2QX',
    'https://dossard.example/invite/K7M2QX?lang=fr',
    'Join us! Code: K7M2QX https://dossard.example/invite/K7M2QX',
  ])('finds the code in %j', (text) => {
    expect(parseInviteCode(text)).toBe('K7M2QX');
  });

  it('does not refuse a member of a full league', () => {
    expect(findJoinRefusal(createLeaguePreview({ isFull: true, isMember: true }))).toBeUndefined();
  });
});

describe('isValidLeagueName', () => {
  it.each([
    [' ab ', false],
    ['abc', true],
    ['a'.repeat(40), true],
    ['a'.repeat(41), false],
  ])('returns for %j: %s', (name, expected) => {
    expect(isValidLeagueName(name)).toBe(expected);
  });
});

describe('tokens', () => {
  const rivals = [1, 2, 3, 4, 5, 7, 8, 9].map((rank) =>
    createRankingEntry({ userId: `rival-${rank}`, rank }),
  );

  it('sums the remaining tokens of every league', () => {
    const allowances = [createAllowance(), createAllowance({ remainingMalusCount: 1 })];

    expect(summarizeTokens(allowances, 'malus')).toEqual({ remainingCount: 3, isPlayed: false });
  });

  it('keeps the leader and the three rivals ranked nearest to the player', () => {
    expect(listClosestRivals(rivals, 6).map(({ rank }) => rank)).toEqual([1, 4, 5, 7]);
  });

  it('keeps a distant rival who is selected', () => {
    expect(listClosestRivals(rivals, 6, 'rival-9').map(({ rank }) => rank)).toEqual([1, 4, 5, 7, 9]);
  });

  it('puts a rival with more points behind the player', () => {
    expect(describeRivalGap(168, 164)).toEqual({ key: 'leagues.tokens.malus.behind', count: 4 });
  });
});
