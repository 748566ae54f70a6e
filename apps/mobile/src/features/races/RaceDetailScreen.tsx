import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRace } from '@/api/races';
import type { RaceDetail } from '@/api/schema.generated';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { JerseyCard } from '@/features/jerseys/JerseyCard';
import { areJerseysOpen, findNextOpenStage, isStageOpen } from '@/game/stages';
import { useDeadlineClock } from '@/stores/serverClock';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { PageTitle, SectionHeader } from '@/ui/Labels';
import { ListRow, RowText } from '@/ui/ListRow';
import { EmptyState } from '@/ui/Messages';
import { List } from '@/ui/Scrollables';
import { RaceStatusLabel } from './RaceStatusLabel';
import { StageRow } from './StageRow';
import { useRaceText } from './useRaceText';

/** How many stages stay listed above the next one. */
const RECENT_STAGE_COUNT = 2;

function EarlierStagesRow({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow onPress={onPress}>
      <RowText title={t('statistics.showEarlierStages', { count })} titleColor="textSecondary" />
      <Icon name="chevron-down" color="textSecondary" />
    </ListRow>
  );
}

function RaceHeader({ race, time }: { race: RaceDetail; time: number }) {
  const { t } = useTranslation();

  function describeJoker(): string {
    const number = race.stages.find(({ jokerUsed }) => jokerUsed)?.number;
    if (number === undefined) return race.status === 'finished' ? '' : t('races.jokerAvailable');
    return number === 0 ? t('races.jokerUsedOnPrologue') : t('races.jokerUsed', { number });
  }

  const progress =
    race.scoredStageCount === 0
      ? t('races.stageCount', { count: race.stageCount })
      : t('races.total', {
          count: race.scoredStageCount,
          points: t('common.points', { count: race.ownEntry.totalPoints }),
        });
  return (
    <>
      <PageTitle
        title={race.name}
        subtitle={[progress, describeJoker()].filter(Boolean).join(' · ')}
        trailing={<RaceStatusLabel status={race.status} />}
      />
      {race.jerseys.length > 0 && <JerseyCard race={race} isOpen={areJerseysOpen(race, time)} />}
      {race.stageCount > 0 && <SectionHeader label={t('races.stages')} detail={t('races.points')} />}
    </>
  );
}

export function RaceDetailScreen({ raceId }: { raceId: string }) {
  const { t } = useTranslation();
  const { formatRaceDates } = useRaceText();
  const raceQuery = useRace(raceId);
  const race = raceQuery.data;
  const time = useDeadlineClock(race?.stages ?? []);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!race) return <FallbackScreen query={raceQuery} />;

  const nextStageId = findNextOpenStage(race.stages, time)?.id;
  const earlierStageCount = race.stages.findIndex(({ id }) => id === nextStageId) - RECENT_STAGE_COUNT;
  // Collapsing a single stage would save no room.
  const isCollapsed = !isExpanded && earlierStageCount > 1;
  const statisticsButton = (
    <IconButton
      icon="bar-chart-2"
      label={t('statistics.title')}
      onPress={() => router.push(`/races/${raceId}/statistics`)}
    />
  );
  return (
    <Screen
      label={`${t(`races.categories.${race.category}`)} · ${formatRaceDates(race)}`}
      action={statisticsButton}
    >
      <List
        data={isCollapsed ? race.stages.slice(earlierStageCount) : race.stages}
        keyExtractor={({ id }) => id}
        onRefresh={raceQuery.refetch}
        renderItem={({ item: stage }) => (
          <StageRow stage={stage} isOpen={isStageOpen(stage, time)} isNext={stage.id === nextStageId} />
        )}
        ListHeaderComponent={
          <>
            <RaceHeader race={race} time={time} />
            {isCollapsed && (
              <EarlierStagesRow count={earlierStageCount} onPress={() => setIsExpanded(true)} />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState title={t('races.noStagesTitle')} message={t('races.noStagesMessage')} />
        }
      />
    </Screen>
  );
}
