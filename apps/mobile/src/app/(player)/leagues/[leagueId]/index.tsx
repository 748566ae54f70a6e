import { useLocalSearchParams } from 'expo-router';
import { LeagueScreen } from '@/features/leagueDetail/LeagueScreen';

export default function LeagueRoute() {
  const { leagueId, tab } = useLocalSearchParams<{ leagueId: string; tab?: string }>();
  return <LeagueScreen key={leagueId} leagueId={leagueId} tab={tab} />;
}
