import { useLocalSearchParams } from 'expo-router';
import { InviteScreen } from '@/features/invites/InviteScreen';

export default function InviteRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <InviteScreen code={code} />;
}
