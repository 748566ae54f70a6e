import { useLocalSearchParams } from 'expo-router';
import { StageResultScreen } from '@/features/result/StageResultScreen';

export default function StageResultRoute() {
  const { raceId, stageId } = useLocalSearchParams<{ raceId: string; stageId: string }>();
  return <StageResultScreen raceId={raceId} stageId={stageId} />;
}
