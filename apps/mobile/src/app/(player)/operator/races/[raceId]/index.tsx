import { useLocalSearchParams } from 'expo-router';
import { OperatorRaceScreen } from '@/features/operator/races/OperatorRaceScreen';

export default function OperatorRaceRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  return <OperatorRaceScreen raceId={raceId} />;
}
