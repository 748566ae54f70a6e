import { Redirect, useLocalSearchParams } from 'expo-router';
import { CodeScreen } from '@/features/account/CodeScreen';

export default function CodeRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeScreen email={email} /> : <Redirect href="/welcome" />;
}
