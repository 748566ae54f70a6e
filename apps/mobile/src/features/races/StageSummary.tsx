import type { ReactNode } from 'react';
import type { OperatorStage } from '@/api/schema.generated';
import type { DateStyle } from '@/i18n/format';
import { useFormat } from '@/i18n/useFormat';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { StageThumbnail } from './StageThumbnail';
import { useRaceText } from './useRaceText';

interface StageSummaryProps {
  stage: Pick<OperatorStage, 'number' | 'type' | 'date' | 'distanceKm' | 'startTown' | 'finishTown'>;
  dateStyle?: DateStyle;
  /** Lines under the description. */
  children: ReactNode;
}

/** The content of a stage's list row. */
export function StageSummary({ stage, dateStyle = 'weekdayDayMonth', children }: StageSummaryProps) {
  const { formatDate } = useFormat();
  const { getStageTitle, describeTerrain } = useRaceText();
  return (
    <>
      <StageThumbnail stage={stage} />
      <Column fill>
        <Text variant="subheading">{getStageTitle(stage)}</Text>
        <Text variant="caption" color="textSecondary">
          {`${formatDate(stage.date, dateStyle)} · ${describeTerrain(stage)}`}
        </Text>
        {children}
      </Column>
    </>
  );
}
