import { useLocalSearchParams } from 'expo-router';
import { RiderFormScreen } from '@/features/operator/riders/RiderFormScreen';

export default function RiderFormRoute() {
  const { category, teamId } = useLocalSearchParams<{ category?: string; teamId?: string }>();
  return <RiderFormScreen category={category === 'women' ? 'women' : 'men'} teamId={teamId} />;
}
