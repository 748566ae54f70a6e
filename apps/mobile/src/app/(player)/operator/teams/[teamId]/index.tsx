import { useLocalSearchParams } from 'expo-router';
import { EditTeamScreen } from '@/features/operator/teams/TeamFormScreen';

export default function EditTeamRoute() {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return <EditTeamScreen teamId={teamId} />;
}
