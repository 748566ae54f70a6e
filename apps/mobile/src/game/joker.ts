import type { Stage } from '@/api/schema.generated';
import { isStageOpen } from './stages';

export type JokerState = { status: 'available' | 'onThisStage' | 'movable' | 'spent'; stageNumber: number };

/** Returns what the player can do with the joker from `stage`. `stageNumber` is the joker's stage once it is set. */
export function getJokerState(stages: Stage[], stage: Stage, time: number): JokerState {
  const jokerStage = stages.find(({ jokerUsed }) => jokerUsed);
  if (!jokerStage) return { status: 'available', stageNumber: stage.number };
  const stageNumber = jokerStage.number;
  if (!isStageOpen(jokerStage, time)) return { status: 'spent', stageNumber };
  return { status: jokerStage.id === stage.id ? 'onThisStage' : 'movable', stageNumber };
}
