import { useLocalSearchParams } from 'expo-router';
import { EditRiderScreen } from '@/features/operator/riders/RiderFormScreen';

export default function EditRiderRoute() {
  const { riderId } = useLocalSearchParams<{ riderId: string }>();
  return <EditRiderScreen riderId={riderId} />;
}
