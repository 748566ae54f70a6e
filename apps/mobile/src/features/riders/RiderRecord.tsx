import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RiderResult, RiderStatistics, StageTypeSummary } from '@/api/schema.generated';
import { StageValue } from '@/features/races/StageValue';
import { useRaceText } from '@/features/races/useRaceText';
import { KeyFigure } from '@/features/statistics/KeyFigure';
import { ScoredStageRow } from '@/features/statistics/ScoredStageRow';
import { useStatisticFormat } from '@/features/statistics/useStatisticFormat';
import { StageProfile } from '@/ui/artwork/StageProfile';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Figure, FigureRow } from '@/ui/Figures';
import { SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { ListRow, RowText } from '@/ui/ListRow';
import { EmptyState } from '@/ui/Messages';
import { Text } from '@/ui/Text';
import { useRiderText } from './useRiderText';

function StageTypeRow({ summary }: { summary: StageTypeSummary }) {
  const { t } = useTranslation();
  const { describeRecord } = useRiderText();
  const { formatValue } = useStatisticFormat();
  return (
    <ListRow>
      <View style={styles.thumbnail}>
        <StageProfile isThumbnail type={summary.type} stageNumber={1} height={26} />
      </View>
      <RowText title={t(`races.stageTypes.${summary.type}`)} subtitle={describeRecord(summary)} />
      <Text variant="number">{formatValue(summary.averagePosition)}</Text>
    </ListRow>
  );
}

function ResultRow({ result, raceName }: { result: RiderResult; raceName: string | undefined }) {
  const { t } = useTranslation();
  const { getStageTitle } = useRaceText();
  const { formatPlacing } = useRiderText();
  const { stage } = result;
  return (
    <ScoredStageRow stage={stage}>
      <RowText
        title={getStageTitle(stage)}
        subtitle={[t(`races.stageTypes.${stage.type}`), raceName].join(' · ')}
      />
      <StageValue value={formatPlacing(result)} isWin={result.position === 1} />
    </ScoredStageRow>
  );
}

interface RiderRecordProps {
  statistics: RiderStatistics;
  /** Offered when the selected race has no result for the rider. */
  onShowAllRaces?: () => void;
}

export function RiderRecord({ statistics, onShowAllRaces }: RiderRecordProps) {
  const { t } = useTranslation();
  const { formatValue } = useStatisticFormat();
  const { races, stageTypes, results, winCount, pickCount, nonFinishCount } = statistics;
  const counts = (
    <FigureRow>
      <Figure value={formatValue(winCount)} label={t('statistics.rider.wins', { count: winCount })} />
      <Figure
        value={formatValue(pickCount)}
        label={t('statistics.rider.timesPicked', { count: pickCount })}
      />
      <Figure
        value={formatValue(nonFinishCount)}
        label={t('statistics.rider.nonFinishes', { count: nonFinishCount })}
      />
    </FigureRow>
  );

  if (results.length === 0) {
    return (
      <>
        {counts}
        <EmptyState title={t('statistics.rider.emptyTitle')} message={t('statistics.rider.emptyMessage')}>
          {onShowAllRaces && (
            <Button variant="secondary" label={t('statistics.rider.showAllRaces')} onPress={onShowAllRaces} />
          )}
        </EmptyState>
      </>
    );
  }
  return (
    <>
      <Column gap="lg">
        <Card>
          <KeyFigure
            value={formatValue(statistics.averagePosition)}
            label={t('statistics.rider.averagePosition')}
            caption={t('statistics.rider.sampleSize', { count: statistics.placingCount })}
          />
        </Card>
        {counts}
      </Column>
      <SectionHeader label={t('statistics.rider.byStageType')} detail={t('statistics.average')} />
      {stageTypes.map((summary) => (
        <StageTypeRow key={summary.type} summary={summary} />
      ))}
      <SectionHeader label={t('statistics.rider.latestResults')} detail={t('statistics.rider.position')} />
      {results.map((result) => (
        <ResultRow
          key={result.stage.id}
          result={result}
          raceName={races.find(({ id }) => id === result.stage.raceId)?.name}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 40 } });
