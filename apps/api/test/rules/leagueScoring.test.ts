import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateLeagueStandings, calculateMedian, scoreLeagueRace } from '../../src/rules/leagueScoring.ts';
import { calculateRaceStandings, calculateRanks } from '../../src/rules/ranking.ts';

const PROPERTY_OPTIONS = { seed: 1903, numRuns: 500 };

/** Each member is `{ joinTime, hasRejoined, stages }`. Stage N is first published at time N. */
function createLeagueInput(members) {
  function mapMembers(getValue) {
    return Uint8Array.from(members, (member) => Number(getValue(member) ?? 0));
  }

  const stages = members[0].stages.map((_, index) => ({
    id: `stage-${index + 1}`,
    firstPublishedAt: new Date(index + 1),
    basePoints: mapMembers((member) => member.stages[index].basePoints),
    hasJoker: (memberIndex) => members[memberIndex].stages[index].hasJoker,
    bonusCounts: mapMembers((member) => member.stages[index].bonusCount),
    malusCounts: mapMembers((member) => member.stages[index].malusCount),
  }));
  const history = {
    joinTimes: Float64Array.from(members, ({ joinTime = 0 }) => joinTime),
    rejoinFlags: mapMembers((member) => member.hasRejoined),
  };
  return { history, race: { stages, finishedAt: null, jerseyPoints: null } };
}

function scoreMembers(members) {
  const { history, race } = createLeagueInput(members);
  return scoreLeagueRace(history, race);
}

function calculateTotals(members) {
  return calculateLeagueStandings(members.length, [scoreMembers(members)]).current;
}

it.each([
  [[], 0],
  [[7], 7],
  [[8, 3], 6],
  [[50, 9, 10], 10],
  [[60, 2, 4, 0], 3],
])('gives %j the median %i', (values, expected) => {
  expect(calculateMedian(Uint8Array.from(values))).toBe(expected);
});

it.each([
  [{ basePoints: 3, bonusCount: 1 }, 0],
  [{ basePoints: 3, bonusCount: 1, malusCount: 1 }, 3],
  [{ basePoints: 50, malusCount: 2 }, 60],
  [{ basePoints: 50, malusCount: 2, hasJoker: true }, 0],
])('scores the stage %j as %i', (stage, expected) => {
  expect(calculateTotals([{ stages: [stage] }]).points[0]).toBe(expected);
});

describe('a member who joins at the first publication', () => {
  it('scores the median, whatever their joker', () => {
    const totals = calculateTotals([
      { joinTime: 1, stages: [{ basePoints: 20, hasJoker: true }] },
      { stages: [{ basePoints: 4, malusCount: 1 }] },
    ]);

    expect(totals.points[0]).toBe(9);
  });

  it('scores 0 when no member joined earlier', () => {
    expect(calculateTotals([{ joinTime: 1, stages: [{ basePoints: 20 }] }]).points[0]).toBe(0);
  });

  it('has no exact winner on that stage', () => {
    const stages = [{ basePoints: 1 }];

    const totals = calculateTotals([{ joinTime: 1, stages }, { stages }]);

    expect([...totals.exactWinnerCounts]).toEqual([0, 1]);
  });
});

describe('in any league', () => {
  const stageCount = 4;
  const stageArbitrary = fc.record({
    basePoints: fc.integer({ min: 1, max: 50 }),
    hasJoker: fc.boolean(),
    bonusCount: fc.nat(1),
    malusCount: fc.nat(2),
  });
  const memberArbitrary = fc.record({
    joinTime: fc.nat(stageCount),
    hasRejoined: fc.boolean(),
    stages: fc.array(stageArbitrary, { minLength: stageCount, maxLength: stageCount }),
  });
  const membersArbitrary = fc.array(memberArbitrary, { minLength: 1, maxLength: 8 });

  /** The totals before and after the member at `index` leaves and rejoins. */
  const rejoiningArbitrary = fc
    .tuple(membersArbitrary, fc.nat(), fc.nat(stageCount))
    .map(([members, offset, delay]) => {
      const index = offset % members.length;
      const rejoinedMember = {
        ...members[index],
        joinTime: members[index].joinTime + delay,
        hasRejoined: true,
      };
      return {
        index,
        before: calculateTotals(members),
        after: calculateTotals(members.with(index, rejoinedMember)),
      };
    });

  function assertProperty(arbitrary, check) {
    fc.assert(fc.property(arbitrary, check), PROPERTY_OPTIONS);
  }

  it('a stage score stays within 0 to 60', () => {
    assertProperty(membersArbitrary, (members) => {
      // A negative score would wrap to more than 60 in a Uint8Array.
      const points = scoreMembers(members).stages.flatMap((stage) => [...stage.points]);
      expect(Math.max(...points)).toBeLessThanOrEqual(60);
    });
  });

  it('applying tokens leaves the overall standings unchanged', () => {
    assertProperty(membersArbitrary, (members) => {
      const { history, race } = createLeagueInput(members);
      const stagesWithoutTokens = race.stages.map(({ basePoints, hasJoker }) => ({
        basePoints,
        hasJoker,
      }));
      const expected = calculateRaceStandings(members.length, stagesWithoutTokens, null);
      scoreLeagueRace(history, race);
      expect(calculateRaceStandings(members.length, race.stages, null)).toEqual(expected);
    });
  });

  it('leaving and rejoining never lowers a total', () => {
    assertProperty(rejoiningArbitrary, ({ index, before, after }) => {
      expect(after.points[index]).toBeGreaterThanOrEqual(before.points[index]);
    });
  });

  it('leaving and rejoining never improves a rank', () => {
    assertProperty(rejoiningArbitrary, ({ index, before, after }) => {
      expect(calculateRanks(after)[index]).toBeGreaterThanOrEqual(calculateRanks(before)[index]);
    });
  });
});
