import { useLocalSearchParams } from 'expo-router';
import { OperatorLeagueScreen } from '@/features/operator/leagues/OperatorLeagueScreen';

export default function OperatorLeagueRoute() {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  return <OperatorLeagueScreen leagueId={leagueId} />;
}
