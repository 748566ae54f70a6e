import { createRankingEntry, createRider, createScoredStage } from './factories';

export function createComparedStage(overrides = {}) {
  return createScoredStage({ pickCount: 40, averagePoints: 17.42, exactWinnerShare: 0.25, ...overrides });
}

export function createRaceStatistics(overrides = {}) {
  return {
    pickCount: 40,
    averagePoints: 20.14,
    exactWinnerShare: 0.25,
    ownEntry: createRankingEntry({ rank: 212, totalPoints: 164, exactWinnerCount: 3 }),
    playerCount: 8431,
    ownAveragePoints: 12.5,
    stages: [createComparedStage()],
    bestStageId: 'stage-1',
    mostPickedRiders: [{ selection: createRider(), pickCount: 31 }],
    ...overrides,
  };
}

export function createStageStatistics(overrides = {}) {
  return {
    pickCount: 40,
    averagePoints: 17.42,
    exactWinnerShare: 0.25,
    percentile: 71,
    distribution: [{ selection: createRider(), pickCount: 40 }],
    ...overrides,
  };
}

export function createResultSummary(overrides = {}) {
  return {
    stageCount: 5,
    placingCount: 4,
    winCount: 2,
    podiumCount: 3,
    topTenCount: 3,
    nonFinishCount: 1,
    bestPosition: 1,
    averagePosition: 8.5,
    ...overrides,
  };
}

export function createRiderStatistics(overrides = {}) {
  const { id, name, team } = createRider();
  return {
    ...createResultSummary(),
    rider: { id, name, team, category: 'men', nationality: 'FR' },
    pickCount: 1204,
    races: [{ id: 'race-1', name: 'Tour des Alpes', year: 2030, bib: 11, team, abandonedAtStage: null }],
    stageTypes: [createResultSummary({ type: 'mountain' })],
    results: [{ stage: createScoredStage(), position: null, status: 'dnf' }],
    ...overrides,
  };
}

export function createBadge(overrides = {}) {
  return { code: 'hat_trick', unlockedAt: null, progress: 2, target: 3, ...overrides };
}
