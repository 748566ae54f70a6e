import { useHome } from '@/api/home';
import type { Stage } from '@/api/schema.generated';
import { getPickState } from '@/game/saves';
import { findNextOpenStage } from '@/game/stages';
import { useQueuedSaves } from '@/stores/saveQueue';
import { useDeadlineClock } from '@/stores/serverClock';

/** Returns the stage that closes next, if the player has no pick for it. */
export function useUnpickedStage(): Stage | undefined {
  const races = useHome().data?.races ?? [];
  const stages = races.flatMap((race) => (race.hasStartList ? race.stages : []));
  const saves = useQueuedSaves();
  const stage = findNextOpenStage(stages, useDeadlineClock(stages));
  return stage && getPickState(stage, saves).status === 'none' ? stage : undefined;
}
