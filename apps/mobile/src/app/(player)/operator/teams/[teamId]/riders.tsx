import { useLocalSearchParams } from 'expo-router';
import { TeamRidersScreen } from '@/features/operator/riders/RiderListScreen';

export default function TeamRidersRoute() {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return <TeamRidersScreen teamId={teamId} />;
}
