import { useLocalSearchParams } from 'expo-router';
import { HistoryScreen } from '@/features/operator/audit/HistoryScreen';

export default function HistoryRoute() {
  const { raceId, stageId } = useLocalSearchParams<{ raceId?: string; stageId?: string }>();
  return <HistoryScreen raceId={raceId} stageId={stageId} />;
}
