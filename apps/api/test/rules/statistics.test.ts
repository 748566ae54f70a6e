import { describe, expect, it } from 'vitest';
import { calculateHonours } from '../../src/rules/honours.ts';
import { calculatePercentile } from '../../src/rules/pickStatistics.ts';
import { rankContenders, summarizeResults } from '../../src/rules/riderResults.ts';

describe('calculatePercentile', () => {
  const groups = [
    { basePoints: 1, pickCount: 1 },
    { basePoints: 3, pickCount: 2 },
    { basePoints: 50, pickCount: 4 },
  ];

  it.each([
    [1, 100],
    [3, 66],
    [50, 0],
  ])('gives a pick of %i points the percentile %i', (basePoints, expected) => {
    expect(calculatePercentile(groups, basePoints)).toBe(expected);
  });

  it('is null for the only pick of a stage', () => {
    expect(calculatePercentile([{ basePoints: 3, pickCount: 1 }], 3)).toBeNull();
  });
});

describe('rankContenders', () => {
  function rankNames(positionsByName) {
    const riders = Object.entries(positionsByName).map(([name, positions]) => ({
      name,
      ...summarizeResults(positions.map((position) => ({ position, status: 'finished' }))),
    }));
    return rankContenders(riders).map(({ name }) => name);
  }

  it('orders by wins, podiums, top tens, then best position', () => {
    const names = rankNames({ ninth: [9], fourth: [4], topTens: [9, 10], podiums: [2, 3], winner: [1, 90] });

    expect(names).toEqual(['winner', 'podiums', 'topTens', 'fourth', 'ninth']);
  });

  it('omits a rider without a top ten', () => {
    expect(rankNames({ eleventh: [11, 11] })).toEqual([]);
  });
});

describe('calculateHonours', () => {
  function calculateSharedStage(memberCount) {
    const members = {
      playerKeys: Int32Array.from({ length: memberCount }, (_, index) => index + 1),
      joinTimes: new Float64Array(memberCount),
      rejoinFlags: new Uint8Array(memberCount),
    };
    return calculateHonours(members, [
      { id: 'stage', cutoffTime: 1, basePoints: new Uint8Array(memberCount).fill(1) },
    ]);
  }

  it('counts every winner of a stage and names three', () => {
    expect(calculateSharedStage(500).stages).toEqual([
      { stageId: 'stage', basePoints: 1, winnerCount: 500, winnerKeys: [1, 2, 3] },
    ]);
  });

  it('lists at most 100 leaders', () => {
    expect(calculateSharedStage(500).leaders).toHaveLength(100);
  });
});
