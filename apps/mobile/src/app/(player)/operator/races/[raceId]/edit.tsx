import { useLocalSearchParams } from 'expo-router';
import { EditRaceScreen } from '@/features/operator/races/RaceFormScreen';

export default function EditRaceRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  return <EditRaceScreen raceId={raceId} />;
}
