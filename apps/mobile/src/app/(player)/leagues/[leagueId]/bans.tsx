import { useLocalSearchParams } from 'expo-router';
import { BannedPlayersScreen } from '@/features/members/BannedPlayersScreen';

export default function BannedPlayersRoute() {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  return <BannedPlayersScreen leagueId={leagueId} />;
}
