import { useLocalSearchParams } from 'expo-router';
import { StageImportScreen } from '@/features/operator/imports/StageImportScreen';

export default function StageImportRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  return <StageImportScreen raceId={raceId} />;
}
