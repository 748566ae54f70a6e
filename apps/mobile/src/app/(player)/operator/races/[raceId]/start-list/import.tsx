import { useLocalSearchParams } from 'expo-router';
import { StartListImportScreen } from '@/features/operator/imports/StartListImportScreen';

export default function StartListImportRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  return <StartListImportScreen raceId={raceId} />;
}
