import type { Jersey, StageType } from '../../src/rules/enums.ts';
import type { ResultRow } from '../../src/rules/results.ts';
import type { Random } from '../random.ts';
import type { DemoRider } from './peloton.ts';

/** The share of a rider's level that counts on each type of stage. */
const APTITUDES: Record<StageType, Record<DemoRider['specialty'], number>> = {
  flat: { sprinter: 1, puncheur: 0.55, rouleur: 0.3, climber: 0.25 },
  hilly: { sprinter: 0.35, puncheur: 1, rouleur: 0.6, climber: 0.9 },
  mountain: { sprinter: 0, puncheur: 0.6, rouleur: 0.55, climber: 1 },
  time_trial: { sprinter: 0.2, puncheur: 0.6, rouleur: 1, climber: 0.85 },
  team_time_trial: { sprinter: 0.4, puncheur: 0.7, rouleur: 1, climber: 0.8 },
};
const FORM_RANGE = 5;
const ABANDON_PROBABILITY = 0.005;

export interface SimulatedResult {
  /** In finishing order. */
  finishers: DemoRider[];
  nonFinishers: DemoRider[];
}

function sortByStrength(riders: DemoRider[], getStrength: (rider: DemoRider) => number): DemoRider[] {
  return riders
    .map((rider) => ({ rider, strength: getStrength(rider) }))
    .sort((a, b) => b.strength - a.strength)
    .map(({ rider }) => rider);
}

function calculateStrength({ level, specialty }: DemoRider, stageType: StageType): number {
  return level * APTITUDES[stageType][specialty];
}

export function listFavorites(riders: DemoRider[], stageType: StageType): DemoRider[] {
  return sortByStrength(riders, (rider) => calculateStrength(rider, stageType));
}

export function simulateResult(starters: DemoRider[], stageType: StageType, random: Random): SimulatedResult {
  const nonFinishers = starters.filter(() => random.isDrawn(ABANDON_PROBABILITY));
  const finishers = sortByStrength(
    starters.filter((rider) => !nonFinishers.includes(rider)),
    (rider) => calculateStrength(rider, stageType) + random.getFraction() * FORM_RANGE,
  );
  return { finishers, nonFinishers };
}

export function listResultRows({ finishers, nonFinishers }: SimulatedResult): ResultRow[] {
  return [
    ...finishers.map(({ riderId }, index): ResultRow => ({
      riderId,
      position: index + 1,
      status: 'finished',
    })),
    ...nonFinishers.map(({ riderId }): ResultRow => ({ riderId, position: null, status: 'dnf' })),
  ];
}

/** Draws a rider for each jersey among its first `contenderCount` favourites. */
export function drawJerseyRiders(
  riders: DemoRider[],
  contenderCount: number,
  random: Random,
): Record<Jersey, string> {
  function drawRider(candidates: DemoRider[], stageType: StageType): string {
    return random.pickItem(listFavorites(candidates, stageType).slice(0, contenderCount), 2).riderId;
  }
  const youngRiders = riders.filter(({ isYoung }) => isYoung);
  return {
    gc: drawRider(riders, 'mountain'),
    points: drawRider(riders, 'flat'),
    kom: drawRider(riders, 'mountain'),
    youth: drawRider(youngRiders.length > 0 ? youngRiders : riders, 'mountain'),
  };
}
