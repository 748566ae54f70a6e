import { useLocalSearchParams } from 'expo-router';
import { OverallRankingScreen } from '@/features/ranking/OverallRankingScreen';

export default function OverallRankingRoute() {
  const { raceId } = useLocalSearchParams<{ raceId?: string }>();
  return <OverallRankingScreen key={raceId} initialRaceId={raceId} />;
}
