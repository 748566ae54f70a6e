import { useLocalSearchParams } from 'expo-router';
import { JerseyPicksScreen } from '@/features/jerseys/JerseyPicksScreen';

export default function JerseyPicksRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  return <JerseyPicksScreen raceId={raceId} />;
}
