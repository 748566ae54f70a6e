import { useLocalSearchParams } from 'expo-router';
import { EditStageScreen } from '@/features/operator/stages/StageFormScreen';

export default function EditStageRoute() {
  const { stageId } = useLocalSearchParams<{ stageId: string }>();
  return <EditStageScreen stageId={stageId} />;
}
