import { useLocalSearchParams } from 'expo-router';
import { StatisticsScreen } from '@/features/statistics/StatisticsScreen';

export default function RaceStatisticsRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  return <StatisticsScreen initialRaceId={raceId} />;
}
