import { useTranslation } from 'react-i18next';
import { useRaces } from '@/api/races';
import { useOverallRanking } from '@/api/rankings';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { HowToPlayButton } from '@/features/howToPlay/HowToPlayButton';
import { Jersey } from '@/ui/artwork/Jersey';
import { PageTitle } from '@/ui/Labels';
import { EmptyState } from '@/ui/Messages';
import { Skeleton } from '@/ui/Skeleton';
import { type PeriodChoice, PeriodPicker, usePeriodChoice } from './PeriodPicker';
import { RankingList } from './RankingList';

function OverallRanking({ choice }: { choice: PeriodChoice }) {
  const { t } = useTranslation();
  const rankingQuery = useOverallRanking(choice.period);
  const playerCount = rankingQuery.data?.pages[0]?.playerCount;
  return (
    <Screen
      isRoot
      label={playerCount === undefined ? undefined : t('ranking.playerCount', { count: playerCount })}
    >
      <PageTitle title={t('ranking.title')} />
      <PeriodPicker choice={choice} />
      <RankingList
        key={choice.period.raceId ?? choice.period.season}
        query={rankingQuery}
        jerseyColor={choice.jerseyColor}
      />
    </Screen>
  );
}

export function OverallRankingScreen({ initialRaceId }: { initialRaceId?: string }) {
  const { t } = useTranslation();
  const racesQuery = useRaces();
  const choice = usePeriodChoice(initialRaceId);
  if (choice) return <OverallRanking choice={choice} />;
  return (
    <Screen isRoot>
      <PageTitle title={t('ranking.title')} />
      {racesQuery.data ? (
        <EmptyState
          title={t('ranking.emptyTitle')}
          message={t('ranking.emptyMessage')}
          artwork={<Jersey color="yellow" size={88} />}
        >
          <HowToPlayButton />
        </EmptyState>
      ) : (
        <QueryFallback query={racesQuery} skeleton={<Skeleton cardHeight={152} />} />
      )}
    </Screen>
  );
}
