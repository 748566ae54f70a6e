import { useLocalSearchParams } from 'expo-router';
import { StartListScreen } from '@/features/operator/startList/StartListScreen';

export default function StartListRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  return <StartListScreen raceId={raceId} />;
}
