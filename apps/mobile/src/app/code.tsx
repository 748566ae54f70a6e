import { useLocalSearchParams } from 'expo-router';
import { CodeScreen } from '@/features/account/CodeScreen';

export default function CodeRoute() {
  const { email } = useLocalSearchParams<{ email: string }>();
  return <CodeScreen email={email} />;
}
