import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  calculateDefaultPoints,
  calculateRiderPoints,
  calculateStagePoints,
  calculateTeamPoints,
  isExactWinner,
} from '../../src/rules/points.ts';

const positionArbitrary = fc.option(fc.integer({ min: 1, max: 200 }));

it.each([
  [1, 1],
  [49, 49],
  [50, 50],
  [51, 50],
  [null, 50],
])('scores a rider in position %s as %i', (position, points) => {
  expect(calculateRiderPoints(position)).toBe(points);
});

it.each([
  [1, 6],
  [44, 49],
  [45, 50],
  [46, 50],
  [null, 50],
])('scores a team whose best position is %s as %i', (position, points) => {
  expect(calculateTeamPoints(position)).toBe(points);
});

it.each([
  { base: 10, bonusCount: 1, malusCount: 0, points: 5 },
  { base: 10, bonusCount: 0, malusCount: 1, points: 15 },
  { base: 3, bonusCount: 1, malusCount: 0, points: 0 },
  { base: 3, bonusCount: 1, malusCount: 1, points: 3 },
  { base: 50, bonusCount: 0, malusCount: 2, points: 60 },
])(
  'scores $base with $bonusCount bonus and $malusCount malus as $points',
  ({ base, bonusCount, malusCount, points }) => {
    expect(calculateStagePoints(base, false, bonusCount, malusCount)).toBe(points);
  },
);

it('scores 0 with the joker, whatever the pick and the tokens', () => {
  fc.assert(
    fc.property(positionArbitrary, fc.nat(1), fc.nat(2), (position, bonusCount, malusCount) => {
      expect(calculateStagePoints(calculateRiderPoints(position), true, bonusCount, malusCount)).toBe(0);
    }),
    { seed: 1 },
  );
});

it('never counts a team pick as an exact winner', () => {
  fc.assert(
    fc.property(positionArbitrary, (position) => {
      expect(isExactWinner(calculateTeamPoints(position))).toBe(false);
    }),
    { seed: 1, examples: [[1]] },
  );
});

it('charges 1,130 points for a Grand Tour without any pick', () => {
  expect(calculateDefaultPoints(21, 4)).toBe(1130);
});
