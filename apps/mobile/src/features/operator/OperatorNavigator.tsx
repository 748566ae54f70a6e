import { useProfile } from '@/api/profile';
import { FallbackScreen, UnavailableScreen } from '@/features/common/QueryFallback';
import { StackNavigator } from '@/features/navigation/StackNavigator';

export function OperatorNavigator() {
  const profileQuery = useProfile();
  if (!profileQuery.data) return <FallbackScreen query={profileQuery} />;
  if (profileQuery.data.role !== 'operator') return <UnavailableScreen code="forbidden" />;
  return <StackNavigator />;
}
