import { useLocalSearchParams } from 'expo-router';
import { JerseyRiderScreen } from '@/features/jerseys/JerseyRiderScreen';

export default function JerseyRiderRoute() {
  const { raceId, jerseyKey } = useLocalSearchParams<{ raceId: string; jerseyKey: string }>();
  return <JerseyRiderScreen raceId={raceId} jerseyKey={jerseyKey} />;
}
