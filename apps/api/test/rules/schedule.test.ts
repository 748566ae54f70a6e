import { expect, it } from 'vitest';
import { findTeamAbandonStage, isEligible } from '../../src/rules/eligibility.ts';
import { findCurrentRace, getRaceStatus, getStageStatus } from '../../src/rules/schedule.ts';

it.each([
  { statuses: ['finished', 'live', 'live', 'upcoming'], expectedIndex: 1 },
  { statuses: ['finished', 'finished', 'upcoming'], expectedIndex: 1 },
  { statuses: ['upcoming', 'upcoming'], expectedIndex: 0 },
])('opens on race $expectedIndex of $statuses', ({ statuses, expectedIndex }) => {
  const races = statuses.map((status, index) => ({ status, index }));

  expect(findCurrentRace(races).index).toBe(expectedIndex);
});

it.each([
  { offsetMs: -1, expectedStatus: 'open' },
  { offsetMs: 0, expectedStatus: 'locked' },
])('treats a stage as $expectedStatus at $offsetMs ms from its deadline', ({ offsetMs, expectedStatus }) => {
  expect(getStageStatus({ status: 'open', deadline: new Date(0) }, new Date(offsetMs))).toBe(expectedStatus);
});

it('treats a race without stages as upcoming', () => {
  expect(getRaceStatus({ firstDeadline: null, finishedAt: null }, new Date(0))).toBe('upcoming');
});

it('makes a rider who abandons at the prologue ineligible for it', () => {
  expect(isEligible({ abandonedAtStage: 0 }, 0)).toBe(false);
});

it.each([
  { abandonStages: [3, null], expectedStage: null },
  { abandonStages: [0, 7, 3], expectedStage: 7 },
])(
  'ends a team with the abandons $abandonStages at stage $expectedStage',
  ({ abandonStages, expectedStage }) => {
    const riders = abandonStages.map((abandonedAtStage) => ({ abandonedAtStage }));

    expect(findTeamAbandonStage(riders)).toBe(expectedStage);
  },
);
