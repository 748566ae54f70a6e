import { START_TIME } from './factories';

export const OWN_AUTHOR = { userId: 'user-1', pseudo: 'Lucie_R', avatarUrl: null };
export const OTHER_AUTHOR = { userId: 'user-2', pseudo: 'Maelle', avatarUrl: null };

export function createMessage({ sequenceNumber = 1, ...overrides } = {}) {
  return {
    id: `message-${sequenceNumber}`,
    leagueId: 'league-1',
    kind: 'text',
    sequenceNumber,
    revision: sequenceNumber,
    author: OTHER_AUTHOR,
    text: 'Allez',
    recap: null,
    reactions: [],
    isDeleted: false,
    createdAt: START_TIME,
    ...overrides,
  };
}

/** Returns the fields that make a message a recap. */
export function createRecapFields(overrides = {}) {
  const recap = {
    raceId: 'race-1',
    raceName: 'Tour de France',
    category: 'men',
    stageId: 'stage-13',
    stageNumber: 13,
    finishTown: 'Pau',
    winnerNames: ['Marchal'],
    isProvisional: false,
    exactWinnerCount: 1,
    exactWinners: [OWN_AUTHOR],
    leader: OTHER_AUTHOR,
    isNewLeader: false,
    malusCount: 1,
    maluses: [{ sender: OTHER_AUTHOR, target: OWN_AUTHOR }],
    ...overrides,
  };
  return { kind: 'recap', author: null, text: null, recap };
}
