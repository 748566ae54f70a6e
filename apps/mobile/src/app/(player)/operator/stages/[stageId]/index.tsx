import { useLocalSearchParams } from 'expo-router';
import { OperatorStageScreen } from '@/features/operator/stages/OperatorStageScreen';

export default function OperatorStageRoute() {
  const { stageId } = useLocalSearchParams<{ stageId: string }>();
  return <OperatorStageScreen stageId={stageId} />;
}
