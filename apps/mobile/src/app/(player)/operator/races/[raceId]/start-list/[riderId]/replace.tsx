import { useLocalSearchParams } from 'expo-router';
import { ReplaceRiderScreen } from '@/features/operator/startList/ReplaceRiderScreen';

export default function ReplaceRiderRoute() {
  const { raceId, riderId } = useLocalSearchParams<{ raceId: string; riderId: string }>();
  return <ReplaceRiderScreen raceId={raceId} riderId={riderId} />;
}
