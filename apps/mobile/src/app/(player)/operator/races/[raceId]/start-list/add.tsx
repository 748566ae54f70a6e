import { useLocalSearchParams } from 'expo-router';
import { AddEntryScreen } from '@/features/operator/startList/AddEntryScreen';

export default function AddEntryRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  return <AddEntryScreen raceId={raceId} />;
}
