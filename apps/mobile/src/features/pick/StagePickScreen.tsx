import { useRace } from '@/api/races';
import { FallbackScreen, UnavailableScreen } from '@/features/common/QueryFallback';
import { isStageOpen } from '@/game/stages';
import { useDeadlineClock } from '@/stores/serverClock';
import { ClosedStage } from './ClosedStage';
import { OpenStage } from './OpenStage';

export function StagePickScreen({ raceId, stageId }: { raceId: string; stageId: string }) {
  const raceQuery = useRace(raceId);
  const race = raceQuery.data;
  const time = useDeadlineClock(race?.stages ?? []);
  if (!race) return <FallbackScreen query={raceQuery} />;

  const stage = race.stages.find(({ id }) => id === stageId);
  if (!stage) return <UnavailableScreen />;
  if (isStageOpen(stage, time)) return <OpenStage key={stageId} race={race} stage={stage} />;
  return <ClosedStage stage={stage} />;
}
