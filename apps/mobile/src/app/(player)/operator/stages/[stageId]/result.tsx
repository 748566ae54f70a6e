import { useLocalSearchParams } from 'expo-router';
import { ResultScreen } from '@/features/operator/results/ResultScreen';

export default function ResultRoute() {
  const { stageId } = useLocalSearchParams<{ stageId: string }>();
  return <ResultScreen stageId={stageId} />;
}
