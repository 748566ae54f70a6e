import { useLocalSearchParams } from 'expo-router';
import { StagePickScreen } from '@/features/pick/StagePickScreen';

export default function StagePickRoute() {
  const { raceId, stageId } = useLocalSearchParams<{ raceId: string; stageId: string }>();
  return <StagePickScreen raceId={raceId} stageId={stageId} />;
}
