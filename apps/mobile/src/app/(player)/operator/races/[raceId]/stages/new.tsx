import { useLocalSearchParams } from 'expo-router';
import { NewStageScreen } from '@/features/operator/stages/StageFormScreen';

export default function NewStageRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  return <NewStageScreen raceId={raceId} />;
}
