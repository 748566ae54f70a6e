import { describe, expect, it } from 'vitest';
import { isBadgeEarned, listRaceBadges } from '../../src/rules/badges.ts';

function createStage(basePoints, overrides = {}) {
  return { type: 'hilly', pickKind: 'rider', basePoints, isProvisional: false, ...overrides };
}

function createStages(positions, overrides = {}) {
  return positions.map((position) => createStage(position, overrides));
}

function listEarnedCodes({ stageCount = 21, ...fields }) {
  const record = { stages: [], jokerStage: undefined, correctJerseyCount: 0, ...fields };
  return listRaceBadges(stageCount)
    .filter((badge) => isBadgeEarned(badge, record))
    .map(({ code }) => code);
}

const MISSED_STAGE = createStage(50, { pickKind: null });
const TEAM = { pickKind: 'team' };
const FLAT = { type: 'flat' };
const MOUNTAIN = { type: 'mountain' };
const TIME_TRIAL = { type: 'time_trial' };

describe.each([
  ['first_winner', { stages: createStages([2]) }, { stages: createStages([1]) }],
  [
    'top_ten_streak',
    { stages: createStages([10, 10, 10, 10, 11]) },
    { stages: createStages([10, 10, 10, 10, 10]) },
  ],
  ['perfect_joker', { jokerStage: createStage(39) }, { jokerStage: createStage(40) }],
  ['hat_trick', { stages: createStages([1, 30, 1, 2]) }, { stages: createStages([1, 30, 1, 1]) }],
  [
    'every_stage',
    { stageCount: 5, stages: [...createStages([50, 50, 50, 50]), MISSED_STAGE] },
    { stageCount: 5, stages: createStages([50, 50, 50, 50, 50]) },
  ],
  ['sprinter', { stages: createStages([3, 3, 4], FLAT) }, { stages: createStages([3, 3, 3], FLAT) }],
  ['climber', { stages: createStages([3, 3, 4], MOUNTAIN) }, { stages: createStages([3, 3, 3], MOUNTAIN) }],
  ['time_trialist', { stages: createStages([2], TIME_TRIAL) }, { stages: createStages([1], TIME_TRIAL) }],
  ['team_winner', { stages: createStages([7], TEAM) }, { stages: createStages([6], TEAM) }],
  ['comeback', { stages: createStages([50, 4]) }, { stages: createStages([50, 3]) }],
  ['jersey_collector', { correctJerseyCount: 1 }, { correctJerseyCount: 2 }],
])('%s', (code, belowThreshold, atThreshold) => {
  it('is not earned just below its threshold', () => {
    expect(listEarnedCodes(belowThreshold)).not.toContain(code);
  });

  it('is earned at its threshold', () => {
    expect(listEarnedCodes(atThreshold)).toContain(code);
  });
});

it.each([
  [
    'top_ten_streak',
    'across a missed stage',
    { stages: [createStage(2), MISSED_STAGE, ...createStages([2, 2, 2, 2])] },
  ],
  ['top_ten_streak', 'with a team pick', { stages: [createStage(6, TEAM), ...createStages([2, 2, 2, 2])] }],
  ['perfect_joker', 'without a pick', { jokerStage: MISSED_STAGE }],
  ['every_stage', 'in a race of four stages', { stageCount: 4, stages: createStages([9, 9, 9, 9]) }],
  ['every_stage', 'before the last stage', { stageCount: 6, stages: createStages([9, 9, 9, 9, 9]) }],
  ['sprinter', 'on mountain stages', { stages: createStages([1, 1, 1], MOUNTAIN) }],
  ['time_trialist', 'on a team time trial', { stages: createStages([1], { type: 'team_time_trial' }) }],
  ['team_winner', 'with a rider placed 6th', { stages: createStages([6]) }],
  ['comeback', 'after 49 points', { stages: createStages([49, 1]) }],
  ['comeback', 'after a missed stage', { stages: [MISSED_STAGE, createStage(1)] }],
])('does not earn %s %s', (code, _description, record) => {
  expect(listEarnedCodes(record)).not.toContain(code);
});

it('earns nothing from provisional results', () => {
  const stages = createStages([50, 1, 1, 1, 1, 1], { ...FLAT, isProvisional: true });

  expect(listEarnedCodes({ stageCount: 6, stages, jokerStage: stages[0] })).toEqual([]);
});
