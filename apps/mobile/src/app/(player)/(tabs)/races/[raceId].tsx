import { useLocalSearchParams } from 'expo-router';
import { RaceDetailScreen } from '@/features/races/RaceDetailScreen';

export default function RaceDetailRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  return <RaceDetailScreen raceId={raceId} />;
}
