import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ComparedStage, Race, RaceStatistics } from '@/api/schema.generated';
import { useRaceStatistics } from '@/api/statistics';
import { QueryFallback } from '@/features/common/QueryFallback';
import { StageValue } from '@/features/races/StageValue';
import { IconButton } from '@/ui/Button';
import { Figure, FigureRow } from '@/ui/Figures';
import { Icon } from '@/ui/Icon';
import { SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { MenuRow, RowText } from '@/ui/ListRow';
import { Skeleton } from '@/ui/Skeleton';
import { Footnote } from './Footnote';
import { KeyFigure } from './KeyFigure';
import { PickDistribution } from './PickDistribution';
import { PointsCard } from './PointsCard';
import { RaceScopedScreen } from './RaceScopedScreen';
import { ScoredStageRow } from './ScoredStageRow';
import { useStatisticFormat } from './useStatisticFormat';

function openRiderSearch(): void {
  router.push('/riders');
}

function ComparedStageRow({ stage }: { stage: ComparedStage }) {
  const { t } = useTranslation();
  const { formatValue, formatShare } = useStatisticFormat();
  const { pick, jokerUsed, playerPoints } = stage;
  return (
    <ScoredStageRow stage={stage}>
      <RowText
        title={pick?.selection.shortName ?? t('pick.missed')}
        titleColor={pick ? 'textPrimary' : 'danger'}
        subtitle={t('statistics.race.stageSummary', {
          average: formatValue(stage.averagePoints),
          share: formatShare(stage.exactWinnerShare),
        })}
      />
      {jokerUsed && <Icon name="star" size={14} color="accentText" />}
      <StageValue
        value={formatValue(playerPoints)}
        label={t('common.points', { count: playerPoints ?? 0 })}
        isWin={pick?.basePoints === 1}
      />
    </ScoredStageRow>
  );
}

function OwnRecord({ race, statistics }: { race: Race; statistics: RaceStatistics }) {
  const { t } = useTranslation();
  const { formatValue } = useStatisticFormat();
  const { ownEntry, ownAveragePoints, averagePoints } = statistics;
  const pointsCard = <PointsCard race={race} statistics={statistics} />;
  if (ownAveragePoints === null) return pointsCard;
  return (
    <Column gap="lg">
      <Column inset>
        <KeyFigure
          value={formatValue(ownAveragePoints)}
          label={t('statistics.race.ownAverage')}
          caption={t('statistics.race.overallAverage', { averagePoints })}
        />
      </Column>
      {pointsCard}
      <FigureRow>
        <Figure value={formatValue(ownEntry.rank)} label={t('statistics.race.rank')} />
        <Figure value={formatValue(ownEntry.totalPoints)} label={t('races.points')} />
        <Figure
          value={formatValue(ownEntry.exactWinnerCount)}
          label={t('ranking.winners', { count: ownEntry.exactWinnerCount })}
        />
      </FigureRow>
    </Column>
  );
}

function RaceRecord({ race }: { race: Race }) {
  const { t } = useTranslation();
  const statisticsQuery = useRaceStatistics(race.id);
  const statistics = statisticsQuery.data;
  if (!statistics)
    return <QueryFallback query={statisticsQuery} skeleton={<Skeleton cardHeight={360} rowCount={4} />} />;

  const { stages, bestStageId, mostPickedRiders } = statistics;
  const bestStage = stages.find(({ id }) => id === bestStageId);
  return (
    <>
      <OwnRecord race={race} statistics={statistics} />
      {bestStage && (
        <>
          <SectionHeader label={t('statistics.race.bestStage')} />
          <ComparedStageRow stage={bestStage} />
        </>
      )}
      <SectionHeader
        label={t(
          race.category === 'women' ? 'statistics.race.mostPicked_women' : 'statistics.race.mostPicked',
        )}
      />
      {mostPickedRiders.length === 0 && <Footnote text={t('statistics.race.picksHidden')} />}
      <PickDistribution entries={mostPickedRiders} raceId={race.id} />
      <MenuRow
        icon="search"
        title={t('statistics.search.title')}
        subtitle={t('statistics.search.hint')}
        onPress={openRiderSearch}
      />
      {stages.length > 0 && (
        <>
          <SectionHeader label={t('statistics.byStage')} detail={t('races.points')} />
          {stages.map((stage) => (
            <ComparedStageRow key={stage.id} stage={stage} />
          ))}
          <Footnote text={t('statistics.race.method')} />
        </>
      )}
    </>
  );
}

export function StatisticsScreen({ initialRaceId }: { initialRaceId?: string }) {
  const { t } = useTranslation();
  return (
    <RaceScopedScreen
      title={t('statistics.race.title')}
      label={t('statistics.title')}
      action={<IconButton icon="search" label={t('statistics.search.title')} onPress={openRiderSearch} />}
      initialRaceId={initialRaceId}
      renderContent={(race) => <RaceRecord race={race} />}
    />
  );
}
