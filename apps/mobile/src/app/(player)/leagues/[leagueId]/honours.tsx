import { useLocalSearchParams } from 'expo-router';
import { HonoursScreen } from '@/features/statistics/HonoursScreen';

export default function HonoursRoute() {
  const { leagueId, raceId } = useLocalSearchParams<{ leagueId: string; raceId?: string }>();
  return <HonoursScreen leagueId={leagueId} initialRaceId={raceId} />;
}
