import { createRace, createRider, createStage } from './factories';

/** A stage whose picks closed an hour before START_TIME. */
export function createLockedStage(overrides = {}) {
  return createStage({
    status: 'locked',
    deadline: '2030-07-13T08:00:00.000Z',
    hasResult: false,
    ...overrides,
  });
}

export function createOperatorRace(overrides = {}) {
  return createRace({
    stages: [createLockedStage()],
    jerseyWinners: [],
    withdrawnRiderIds: [],
    scoringFailedAt: null,
    ...overrides,
  });
}

export function createStageDetail(overrides = {}) {
  return { race: createRace(), stage: createLockedStage(), result: null, ...overrides };
}

export function createSummary(overrides = {}) {
  return {
    stagesAwaitingResult: [],
    racesWithoutStages: [],
    racesWithoutStartList: [],
    missingJerseyWinners: [],
    failedScorings: [],
    openReportCount: 0,
    ...overrides,
  };
}

export function createResultRow({ position = 1, rider = createRider(), ...overrides } = {}) {
  return {
    lineNumber: position,
    text: '',
    riderId: rider.id,
    rider,
    position,
    status: 'finished',
    ...overrides,
  };
}

export function createResultPreview(overrides = {}) {
  return {
    race: createRace(),
    stage: createLockedStage(),
    rows: [createResultRow()],
    validationErrors: [],
    ignoredLines: [],
    usesRowOrder: false,
    isTeamRanking: false,
    isComplete: true,
    reinstatedRiders: [],
    changes: null,
    ...overrides,
  };
}
