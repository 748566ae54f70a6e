import { useLocalSearchParams } from 'expo-router';
import { TeamFormScreen } from '@/features/operator/teams/TeamFormScreen';

export default function TeamFormRoute() {
  const { category } = useLocalSearchParams<{ category?: string }>();
  return <TeamFormScreen category={category === 'women' ? 'women' : 'men'} />;
}
