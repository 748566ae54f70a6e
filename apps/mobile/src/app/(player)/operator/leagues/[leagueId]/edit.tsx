import { useLocalSearchParams } from 'expo-router';
import { EditLeagueScreen } from '@/features/operator/leagues/LeagueFormScreen';

export default function EditLeagueRoute() {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  return <EditLeagueScreen leagueId={leagueId} />;
}
