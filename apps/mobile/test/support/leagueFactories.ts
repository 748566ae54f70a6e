import { createRankingEntry, createRankingPage, createRider, START_TIME } from './factories';

export const MAELLE = { userId: 'user-2', pseudo: 'Maelle', avatarUrl: null };

export function createPage(entries, overrides = {}) {
  return { entries, nextCursor: null, ...overrides };
}

/** A league that serves as a League, a LeagueSummary and a LeagueProfile. */
export function createLeague(overrides = {}) {
  return {
    id: 'league-1',
    type: 'private',
    name: 'Les Baroudeurs',
    description: null,
    logoUrl: null,
    memberCount: 9,
    code: 'K7M2QX',
    inviteUrl: 'https://dossard.example/invite/K7M2QX',
    role: 'member',
    joinedAt: START_TIME,
    unreadCount: 0,
    standing: null,
    ...overrides,
  };
}

export function createLeaguePreview(overrides = {}) {
  const { id, type, name, description, logoUrl, memberCount } = createLeague();
  return {
    id,
    type,
    name,
    description,
    logoUrl,
    memberCount,
    isMember: false,
    isBanned: false,
    isFull: false,
    ...overrides,
  };
}

export function createMember(overrides = {}) {
  return { ...MAELLE, role: 'member', joinedAt: START_TIME, ...overrides };
}

/** Maelle leads on 158, and the player is second on 164. */
export function createLeagueRanking() {
  const ownEntry = createRankingEntry({ rank: 2, totalPoints: 164 });
  return createRankingPage({
    entries: [createRankingEntry({ ...MAELLE, totalPoints: 158 }), ownEntry],
    ownEntry,
  });
}

export function createStanding(overrides = {}) {
  const [leader, ownEntry] = createLeagueRanking().entries;
  return {
    raceId: 'race-1',
    scoredStageCount: 13,
    ownEntry,
    leader,
    pointsBehindLeader: 6,
    pointsAheadOfSecond: null,
    ...overrides,
  };
}

export function createAllowance(overrides = {}) {
  return {
    league: createLeague(),
    remainingBonusCount: 2,
    remainingMalusCount: 2,
    stageTokens: [],
    ...overrides,
  };
}

export function createMalus(overrides = {}) {
  return { id: 'token-1', sender: MAELLE, isBlocked: false, ...overrides };
}

export function createScore({ basePoints = 10, ownPoints = basePoints, ...overrides } = {}) {
  return { basePoints, ownPoints, medianPoints: 18, points: ownPoints, source: 'own', ...overrides };
}

/** A rider pick that finished 10th, without joker or tokens. */
export function createBreakdown(overrides = {}) {
  return {
    selection: createRider(),
    position: 10,
    resultStatus: 'finished',
    jokerUsed: false,
    bonusUsed: false,
    maluses: [],
    score: createScore(),
    ...overrides,
  };
}
