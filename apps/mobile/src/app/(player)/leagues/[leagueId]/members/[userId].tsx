import { useLocalSearchParams } from 'expo-router';
import { MemberScreen } from '@/features/members/MemberScreen';

export default function MemberRoute() {
  const { leagueId, userId, raceId } = useLocalSearchParams<{
    leagueId: string;
    userId: string;
    raceId?: string;
  }>();
  return <MemberScreen leagueId={leagueId} userId={userId} initialRaceId={raceId} />;
}
