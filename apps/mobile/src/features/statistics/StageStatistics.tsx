import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Stage, StageStatistics as Statistics } from '@/api/schema.generated';
import { useStageStatistics } from '@/api/statistics';
import { SectionFallback } from '@/features/common/SectionFallback';
import { selectTopAndOwn } from '@/game/topEntries';
import { Figure, FigureRow } from '@/ui/Figures';
import { SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { TextLink } from '@/ui/TextLink';
import { Footnote } from './Footnote';
import { PickDistribution } from './PickDistribution';
import { useStatisticFormat } from './useStatisticFormat';

function StageFigures({ stage, statistics }: { stage: Stage; statistics: Statistics }) {
  const { t } = useTranslation();
  const { formatValue, formatShare } = useStatisticFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const { distribution, averagePoints, exactWinnerShare } = statistics;
  if (distribution.length === 0) return <Footnote text={t('statistics.stage.noPicks')} />;

  const ownSelectionId = stage.pick?.selection.id;
  const entries = isExpanded
    ? distribution
    : selectTopAndOwn(distribution, ({ selection }) => selection.id === ownSelectionId);
  return (
    <Column gap="xs">
      {averagePoints !== null && (
        <FigureRow>
          <Figure value={formatValue(averagePoints)} label={t('statistics.average')} />
          <Figure value={formatShare(exactWinnerShare)} label={t('statistics.stage.exactWinners')} />
        </FigureRow>
      )}
      <PickDistribution entries={entries} ownSelectionId={ownSelectionId} raceId={stage.raceId} />
      {entries.length < distribution.length && (
        <TextLink
          label={t('statistics.showMore', { count: distribution.length - entries.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

/** What all players picked on a locked stage and, once it is scored, how they did. */
export function StageStatistics({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  const statisticsQuery = useStageStatistics(stage.id);
  const statistics = statisticsQuery.data;
  return (
    <View>
      <SectionHeader
        label={t('statistics.stage.title')}
        detail={statistics && t('statistics.pickCount', { count: statistics.pickCount })}
      />
      {statistics ? (
        <StageFigures stage={stage} statistics={statistics} />
      ) : (
        <SectionFallback query={statisticsQuery} height={280} />
      )}
    </View>
  );
}
