import { describe, expect, it } from '@jest/globals';
import { calculateRemainingSeconds, getCountdownDisplay } from '@/game/countdown';
import { getHeadlineKey } from '@/game/pickOutcome';
import { findNextUnpickedStage } from '@/game/saves';
import { isStageOpen } from '@/game/stages';
import { groupByTeam, searchStartList } from '@/game/startList';
import { createPick, createRider, createStage, createStartList } from '../support/factories';

const DEADLINE = '2030-07-13T11:00:00.000Z';
const DEADLINE_TIME = Date.parse(DEADLINE);

describe('deadline', () => {
  it('leaves a stage open 1 ms before', () => {
    expect(isStageOpen(createStage({ deadline: DEADLINE }), DEADLINE_TIME - 1)).toBe(true);
  });

  it('closes a stage on the millisecond', () => {
    expect(isStageOpen(createStage({ deadline: DEADLINE }), DEADLINE_TIME)).toBe(false);
  });

  it('shows one second, not zero, while the stage is open', () => {
    expect(calculateRemainingSeconds(DEADLINE, DEADLINE_TIME - 1)).toBe(1);
  });

  it.each([
    [86_399, { kind: 'clock', text: '23:59:59' }],
    [86_400, { kind: 'days', days: 1, hours: 0 }],
  ])('displays %i seconds as %j', (seconds, expected) => {
    expect(getCountdownDisplay(seconds)).toEqual(expected);
  });
});

describe('start list search', () => {
  function searchNames(kind, query) {
    return searchStartList(groupByTeam(createStartList()), kind, query).flatMap(
      (item) => item.selection?.name ?? [],
    );
  }

  it.each([
    ['NOVAK', ['Jan Novák']],
    ['soren', ['Søren Holm']],
    ['marchal léo', ['Léo Marchal']],
    ['1', ['Léo Marchal']],
    ['boreal', ['Søren Holm', 'Iker Zabala']],
    ['(', []],
  ])('finds the riders for "%s"', (query, expected) => {
    expect(searchNames('rider', query)).toEqual(expected);
  });

  it('finds a team by one of its riders', () => {
    expect(searchNames('team', 'holm')).toEqual(['Boréal']);
  });
});

it('returns to an earlier stage without a pick after the last one', () => {
  const stages = [createStage({ number: 1 }), createStage({ number: 2 })];

  expect(findNextUnpickedStage(stages, stages[1], [], 0).number).toBe(1);
});

it.each(
  [
    [null, 'result.noPick'],
    [createPick({ resultStatus: null }), 'result.unlisted'],
    [createPick({ resultStatus: 'dnf' }), 'result.statuses.dnf'],
    [createPick({ resultStatus: 'finished', position: 1 }), 'result.won'],
    [
      createPick({ resultStatus: 'finished', position: 1, selection: createRider({ kind: 'team' }) }),
      'result.teamPlaced',
    ],
  ].map(([pick, expected]) => ({ pick, expected })),
)('chooses the headline $expected', ({ pick, expected }) => {
  expect(getHeadlineKey(pick)).toBe(expected);
});
