import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateRaceStandings, calculateRanks } from '../../src/rules/ranking.ts';

function createStage(basePoints, jokerFlags = basePoints.map(() => 0)) {
  return { basePoints: Uint8Array.from(basePoints), hasJoker: (index) => jokerFlags[index] === 1 };
}

/** Ranks players given as `[points, exactWinnerCount]`, in sign-up order. */
function rankPlayers(players) {
  const points = Int32Array.from(players, ([total]) => total);
  const exactWinnerCounts = Int32Array.from(players, ([, count]) => count);
  return [...calculateRanks({ points, exactWinnerCounts })];
}

describe('calculateRaceStandings', () => {
  const stages = [createStage([1, 20]), createStage([1, 7], [1, 0])];

  it('sums stages, jokers and jerseys', () => {
    const { current } = calculateRaceStandings(2, stages, Uint8Array.of(40, 0));

    expect(current).toEqual({ points: Int32Array.of(41, 27), exactWinnerCounts: Int32Array.of(2, 0) });
  });

  it('leaves the last stage and the jerseys out of the previous totals', () => {
    const { previous } = calculateRaceStandings(2, stages, Uint8Array.of(40, 0));

    expect(previous).toEqual({ points: Int32Array.of(1, 20), exactWinnerCounts: Int32Array.of(1, 0) });
  });

  it('has no previous totals after one stage', () => {
    expect(calculateRaceStandings(2, stages.slice(0, 1), null).previous).toBeNull();
  });
});

describe('calculateRanks', () => {
  // Narrow ranges make ties frequent.
  const playersArbitrary = fc.array(fc.tuple(fc.oneof(fc.nat(3), fc.nat(20_000)), fc.nat(3)), {
    size: 'medium',
  });

  function checkProperty(assertProperty) {
    fc.assert(fc.property(playersArbitrary, assertProperty), { seed: 1 });
  }

  it('orders by total, then exact winners, then sign-up', () => {
    expect(
      rankPlayers([
        [40, 3],
        [25, 0],
        [25, 1],
        [25, 0],
      ]),
    ).toEqual([4, 2, 1, 3]);
  });

  it('agrees with a stable sort by total and exact winners', () => {
    checkProperty((players) => {
      const sortedPlayers = players.toSorted((a, b) => a[0] - b[0] || b[1] - a[1]);

      expect(rankPlayers(players)).toEqual(players.map((player) => sortedPlayers.indexOf(player) + 1));
    });
  });

  it('changes no rank when a player without picks signs up', () => {
    checkProperty((players) => {
      expect(rankPlayers([...players, [20_000, 0]])).toEqual([...rankPlayers(players), players.length + 1]);
    });
  });
});
