import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { OperatorStage } from '@/api/schema.generated';
import { useFormat } from '@/i18n/useFormat';
import { StageProfile } from '@/ui/artwork/StageProfile';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useRaceText } from './useRaceText';

interface StageSummaryProps {
  stage: Pick<OperatorStage, 'number' | 'type' | 'date' | 'distanceKm' | 'startTown' | 'finishTown'>;
  /** Lines under the description. */
  children: ReactNode;
}

/** The content of a stage's list row. */
export function StageSummary({ stage, children }: StageSummaryProps) {
  const { formatDate } = useFormat();
  const { getStageName, getStageTitle, describeTerrain } = useRaceText();
  return (
    <>
      <Column align="center" style={styles.thumbnail}>
        <Text variant="smallFigure" aria-label={getStageName(stage.number)}>
          {stage.number}
        </Text>
        <StageProfile isThumbnail type={stage.type} stageNumber={stage.number} height={22} />
      </Column>
      <Column fill>
        <Text variant="subheading">{getStageTitle(stage)}</Text>
        <Text variant="caption" color="textSecondary">
          {`${formatDate(stage.date, 'weekdayDayMonth')} · ${describeTerrain(stage)}`}
        </Text>
        {children}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 40 } });
