import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { OverallRankingScreen } from '@/features/ranking/OverallRankingScreen';

export default function OverallRankingRoute() {
  const { raceId } = useLocalSearchParams<{ raceId?: string }>();
  // The tab stays mounted, and a second link to the same race must also replace the chosen period.
  const key = useIsFocused() ? raceId : undefined;
  return <OverallRankingScreen key={key} initialRaceId={raceId} />;
}
