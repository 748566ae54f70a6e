import { useLocalSearchParams } from 'expo-router';
import { RiderScreen } from '@/features/riders/RiderScreen';

export default function RiderRoute() {
  const { riderId, raceId } = useLocalSearchParams<{ riderId: string; raceId?: string }>();
  return <RiderScreen riderId={riderId} initialRaceId={raceId} />;
}
