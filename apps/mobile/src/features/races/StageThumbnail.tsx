import { StyleSheet } from 'react-native';
import type { Stage } from '@/api/schema.generated';
import { StageProfile } from '@/ui/artwork/StageProfile';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useRaceText } from './useRaceText';

/** A stage's number over its profile, for the start of a row. */
export function StageThumbnail({ stage: { number, type } }: { stage: Pick<Stage, 'number' | 'type'> }) {
  const { getStageName } = useRaceText();
  return (
    <Column align="center" style={styles.thumbnail}>
      <Text variant="smallFigure" aria-label={getStageName(number)}>
        {number}
      </Text>
      <StageProfile isThumbnail type={type} stageNumber={number} height={22} />
    </Column>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 40 } });
