import { useLocalSearchParams } from 'expo-router';
import { RaceFormScreen } from '@/features/operator/races/RaceFormScreen';

export default function RaceFormRoute() {
  const { category } = useLocalSearchParams<{ category?: string }>();
  return <RaceFormScreen initialCategory={category === 'women' ? 'women' : 'men'} />;
}
