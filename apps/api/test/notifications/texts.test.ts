import { expect, it } from 'vitest';
import { formatResult } from '../../src/push/texts.ts';

it.each([
  { locale: 'en', stageNumber: 13, rank: 2, movement: 4, expected: 'Stage 13: 3 points, you move up to 2nd' },
  {
    locale: 'en',
    stageNumber: 0,
    rank: 1012,
    movement: -1,
    expected: 'Prologue: 3 points, you drop to 1,012th',
  },
  {
    locale: 'fr',
    stageNumber: 13,
    rank: 1,
    movement: 1,
    expected: 'Étape 13\u00a0: 3 points, tu montes à la 1re place',
  },
  {
    locale: 'fr',
    stageNumber: 13,
    rank: 23,
    movement: 0,
    expected: 'Étape 13\u00a0: 3 points, tu es à la 23e place',
  },
])('formats "$expected"', ({ locale, stageNumber, rank, movement, expected }) => {
  const text = formatResult(locale, {
    stageNumber,
    edition: 'official',
    points: 3,
    standing: { rank, movement },
  });

  expect(text).toBe(expected);
});
