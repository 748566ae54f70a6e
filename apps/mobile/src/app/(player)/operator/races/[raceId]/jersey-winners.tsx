import { useLocalSearchParams } from 'expo-router';
import { JerseyWinnersScreen } from '@/features/operator/races/JerseyWinnersScreen';

export default function JerseyWinnersRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  return <JerseyWinnersScreen raceId={raceId} />;
}
