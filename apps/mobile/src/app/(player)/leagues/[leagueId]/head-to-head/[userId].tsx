import { useLocalSearchParams } from 'expo-router';
import { HeadToHeadScreen } from '@/features/statistics/HeadToHeadScreen';

export default function HeadToHeadRoute() {
  const { leagueId, userId, raceId } = useLocalSearchParams<{
    leagueId: string;
    userId: string;
    raceId?: string;
  }>();
  return <HeadToHeadScreen leagueId={leagueId} userId={userId} initialRaceId={raceId} />;
}
