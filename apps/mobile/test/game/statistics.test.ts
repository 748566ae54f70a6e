import { describe, expect, it } from '@jest/globals';
import { selectPreviewBadges } from '@/game/badges';
import { calculateBarLayout, calculateGapLine, hasStageLabel } from '@/game/charts';
import { formatStageMarks } from '@/game/stageMarks';
import { createScoredStage, createStage } from '../support/factories';
import { createBadge } from '../support/statisticsFactories';

/** The inside of a card on a 320-point screen. */
const NARROW_CHART_WIDTH = 246;

describe('bar chart', () => {
  function listStageLabels(stageNumbers) {
    const layout = calculateBarLayout(NARROW_CHART_WIDTH, stageNumbers.length);
    return stageNumbers.filter((number, index) => hasStageLabel(layout, number, index));
  }

  it('labels every fifth of 22 bars on a narrow screen', () => {
    expect(listStageLabels([...Array(22).keys()])).toEqual([0, 5, 10, 15, 20]);
  });

  it('labels each of 13 bars on a narrow screen', () => {
    expect(listStageLabels([...Array(13).keys()])).toHaveLength(13);
  });

  it('caps the width of a single bar', () => {
    expect(calculateBarLayout(NARROW_CHART_WIDTH, 1).barWidth).toBe(28);
  });
});

describe('gap chart', () => {
  it('draws a lead above the zero line', () => {
    expect(calculateGapLine([-30, 10], 200, 100)).toEqual({
      zeroY: 75,
      points: [
        { x: 0, y: 75 },
        { x: 100, y: 0 },
        { x: 200, y: 100 },
      ],
    });
  });

  it('centres the zero line when the players are always level', () => {
    expect(calculateGapLine([0, 0], 200, 100).zeroY).toBe(50);
  });
});

it('marks each scored stage up to the shared one', () => {
  const stages = [
    createScoredStage({ number: 1, position: 1 }),
    createScoredStage({ number: 2, position: 10 }),
    createScoredStage({ number: 3, position: 11 }),
    createStage({ number: 4, status: 'cancelled' }),
    createScoredStage({ number: 5, position: 50 }),
    createScoredStage({ number: 6, pick: null }),
    createScoredStage({ number: 7, jokerUsed: true }),
    createScoredStage({ number: 8 }),
  ];

  expect(formatStageMarks(stages, 7)).toBe('🟨🟩⬜🟥⬛⭐');
});

it('previews the latest unlocked badges and the two nearest to their target', () => {
  const badges = [
    ...[5, 1, 4, 2, 3].map((day) =>
      createBadge({ code: `day_${day}`, unlockedAt: `2030-07-0${day}T12:00:00Z` }),
    ),
    ...[0, 1, 2].map((progress) => createBadge({ code: `progress_${progress}`, progress })),
  ];

  const codes = selectPreviewBadges(badges).map(({ code }) => code);

  expect(codes).toEqual(['day_2', 'day_3', 'day_4', 'day_5', 'progress_2', 'progress_1']);
});
