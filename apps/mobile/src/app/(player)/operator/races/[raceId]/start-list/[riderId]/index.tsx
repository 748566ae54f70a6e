import { useLocalSearchParams } from 'expo-router';
import { StartEntryScreen } from '@/features/operator/startList/StartEntryScreen';

export default function StartEntryRoute() {
  const { raceId, riderId } = useLocalSearchParams<{ raceId: string; riderId: string }>();
  return <StartEntryScreen raceId={raceId} riderId={riderId} />;
}
