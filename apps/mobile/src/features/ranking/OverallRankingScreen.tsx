import { useTranslation } from 'react-i18next';
import { useOverallRanking } from '@/api/rankings';
import { Screen } from '@/features/common/Screen';
import { PageTitle } from '@/ui/Labels';
import { NoRanking } from './NoRanking';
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
  const choice = usePeriodChoice(initialRaceId);
  if (choice) return <OverallRanking choice={choice} />;
  return (
    <Screen isRoot>
      <PageTitle title={t('ranking.title')} />
      <NoRanking />
    </Screen>
  );
}
