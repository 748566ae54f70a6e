export const START_TIME = '2030-07-13T09:00:00.000Z';

const ALPES = { id: 'team-1', name: 'Alpes Cycles', code: 'ALP', color: '#3566C4' };
const BOREAL = { id: 'team-2', name: 'Boréal', code: 'BOR', color: '#2E9560' };

export function createRider(overrides = {}) {
  return {
    kind: 'rider',
    id: 'rider-1',
    name: 'Léo Marchal',
    shortName: 'Marchal',
    bib: 1,
    team: ALPES,
    abandonedAtStage: null,
    ...overrides,
  };
}

export function createStartList() {
  return {
    teams: [ALPES, BOREAL],
    entries: [
      {
        riderId: 'rider-1',
        bib: 1,
        name: 'Léo Marchal',
        surname: 'Marchal',
        nationality: 'FR',
        teamId: 'team-1',
      },
      {
        riderId: 'rider-2',
        bib: 2,
        name: 'Jan Novák',
        surname: 'Novák',
        nationality: 'CZ',
        teamId: 'team-1',
      },
      {
        riderId: 'rider-3',
        bib: 11,
        name: 'Søren Holm',
        surname: 'Holm',
        nationality: 'DK',
        teamId: 'team-2',
      },
      {
        riderId: 'rider-4',
        bib: 12,
        name: 'Iker Zabala',
        surname: 'Zabala',
        nationality: 'ES',
        teamId: 'team-2',
        abandonedAtStage: 1,
      },
    ].map((entry) => ({ abandonedAtStage: null, ...entry })),
  };
}

export function createPick({ selection = createRider(), ...overrides } = {}) {
  return {
    stageId: 'stage-1',
    riderId: selection.kind === 'rider' ? selection.id : null,
    teamId: selection.kind === 'team' ? selection.id : null,
    selection,
    jokerUsed: false,
    points: null,
    basePoints: null,
    position: null,
    resultStatus: null,
    editedAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  };
}

/** An open stage that closes two hours after START_TIME. */
export function createStage({ number = 1, ...overrides } = {}) {
  return {
    id: `stage-${number}`,
    raceId: 'race-1',
    number,
    date: '2030-07-13',
    type: 'mountain',
    distanceKm: 152,
    startTown: 'Pau',
    finishTown: 'Luchon',
    deadline: '2030-07-13T11:00:00.000Z',
    status: 'open',
    isProvisional: false,
    correctedAt: null,
    pick: null,
    jokerUsed: false,
    playerPoints: null,
    ...overrides,
  };
}

/** A stage on which the player's rider finished at `position`. */
export function createScoredStage({ position = 3, ...overrides } = {}) {
  const pick = createPick({ position, points: position, basePoints: position, resultStatus: 'finished' });
  return createStage({
    status: 'scored',
    deadline: '2030-07-12T11:00:00.000Z',
    pick,
    playerPoints: position,
    ...overrides,
  });
}

export function createRankingEntry(overrides = {}) {
  return {
    userId: 'user-1',
    pseudo: 'Lucie_R',
    avatarUrl: null,
    rank: 1,
    totalPoints: 0,
    exactWinnerCount: 0,
    movement: 0,
    ...overrides,
  };
}

export function createRankingPage(overrides = {}) {
  return {
    entries: [createRankingEntry()],
    ownEntry: createRankingEntry(),
    nextCursor: null,
    playerCount: 1,
    scoredStageCount: 1,
    lastStageNumber: 1,
    ...overrides,
  };
}

export function createRace({ stages = [createStage()], ...overrides } = {}) {
  return {
    id: 'race-1',
    name: 'Tour des Alpes',
    category: 'men',
    year: 2030,
    status: 'live',
    isScoring: false,
    jerseys: [],
    jerseyColors: { gc: 'yellow', points: 'green', kom: 'red_dots', youth: 'white' },
    firstDeadline: stages[0]?.deadline ?? null,
    startDate: '2030-07-12',
    endDate: '2030-07-20',
    stageCount: stages.length,
    scoredStageCount: stages.filter(({ status }) => status === 'scored').length,
    hasStartList: true,
    stages,
    jerseyPicks: [],
    ownEntry: createRankingEntry(),
    playerCount: 60,
    ...overrides,
  };
}

export function createRaceList(races = [createRace()]) {
  return { races, currentRaceId: races[0]?.id ?? null };
}

export function createHome(overrides = {}) {
  return { races: [createRace()], leagues: [], ...overrides };
}

export function createProfile(overrides = {}) {
  return {
    id: 'user-1',
    email: 'lucie@example.org',
    pseudo: 'Lucie_R',
    avatarUrl: null,
    locale: 'en',
    role: 'player',
    isSuspended: false,
    createdAt: START_TIME,
    ...overrides,
  };
}
