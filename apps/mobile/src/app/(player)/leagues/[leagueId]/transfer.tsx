import { useLocalSearchParams } from 'expo-router';
import { TransferScreen } from '@/features/members/TransferScreen';

export default function TransferRoute() {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  return <TransferScreen leagueId={leagueId} />;
}
