export type ProfileType = 'flat' | 'hilly' | 'mountain' | 'time_trial' | 'team_time_trial';

const SEGMENT_COUNT = 30;
const BASE_HEIGHT = 0.1;

/** The relative heights of a type's climbs, from start to finish. */
const CLIMB_HEIGHTS: Record<ProfileType, number[]> = {
  flat: [0.08, 0.16, 0.1, 0.05],
  hilly: [0.24, 0.4, 0.3, 0.5, 0.36],
  mountain: [0.45, 0.68, 0.9],
  time_trial: [0.2, 0.1],
  team_time_trial: [0.12, 0.16, 0.08],
};

/** Returns a number from 0 to 1 that depends only on `seed`. */
function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

/** Returns evenly spaced heights from 0 to 1 that illustrate `type`, varied by `stageNumber`. */
export function calculateProfileHeights(type: ProfileType, stageNumber: number): number[] {
  const climbCount = CLIMB_HEIGHTS[type].length;
  const climbs = CLIMB_HEIGHTS[type].map((height, index) => {
    const seed = stageNumber * 10 + index;
    const shift = index === climbCount - 1 ? 0 : hashToFraction(seed) * 0.3;
    return {
      center: (index + 1 - shift) / climbCount,
      height: height * (0.75 + 0.25 * hashToFraction(seed + 0.5)),
    };
  });
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const climbHeights = climbs.map(({ center, height }) => {
      const distance = Math.abs(index / SEGMENT_COUNT - center) * climbCount;
      return height * Math.exp(-((distance * 2.7) ** 1.4));
    });
    return BASE_HEIGHT + Math.max(...climbHeights);
  });
}
