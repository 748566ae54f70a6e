import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLeagueRanking } from '@/api/leagueScores';
import { refetchActiveQueries } from '@/api/queryClient';
import type { League } from '@/api/schema.generated';
import { InviteCard } from '@/features/invites/InviteCard';
import { openLeagueStage, openMember } from '@/features/leagues/navigation';
import { useUnpickedStage } from '@/features/leagues/useUnpickedStage';
import { useRaceText } from '@/features/races/useRaceText';
import { NoRanking } from '@/features/ranking/NoRanking';
import { type PeriodChoice, PeriodPicker, usePeriodChoice } from '@/features/ranking/PeriodPicker';
import { RankingList } from '@/features/ranking/RankingList';
import { openHonours } from '@/features/statistics/navigation';
import { spacing, useIsNarrowScreen } from '@/theme';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { Banner } from '@/ui/Messages';
import { ScrollContent } from '@/ui/Scrollables';
import { Touchable } from '@/ui/Touchable';

/** What a new league or a new member still lacks: rivals, and a pick. */
function NextSteps({ league }: { league: League }) {
  const { t } = useTranslation();
  const { getStageName } = useRaceText();
  const stage = useUnpickedStage();
  return (
    <>
      {league.memberCount === 1 && <InviteCard league={league} />}
      {stage && (
        <Touchable onPress={() => openLeagueStage(league.id, stage)} style={styles.pickPrompt}>
          <Banner
            icon="clock"
            message={t('leagues.pickPrompt', { stage: getStageName(stage.number) })}
            trailing={<Icon name="chevron-right" color="info" />}
          />
        </Touchable>
      )}
    </>
  );
}

function PeriodRanking({ league, choice }: { league: League; choice: PeriodChoice }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const rankingQuery = useLeagueRanking(league.id, choice.period);
  const honoursButton = (
    <IconButton
      icon="award"
      label={t('statistics.honours.title')}
      onPress={() => openHonours({ leagueId: league.id, raceId: choice.race.id })}
    />
  );
  return (
    <>
      <PeriodPicker choice={choice} trailing={!isNarrow && honoursButton} />
      <RankingList
        key={choice.period.raceId ?? choice.period.season}
        query={rankingQuery}
        jerseyColor={choice.jerseyColor}
        header={<NextSteps league={league} />}
        onPressEntry={({ userId }) => openMember(league.id, userId, choice.race.id)}
      />
    </>
  );
}

export function LeagueRanking({ league }: { league: League }) {
  const choice = usePeriodChoice();
  return (
    <Column fill style={styles.tab}>
      {choice ? (
        <PeriodRanking league={league} choice={choice} />
      ) : (
        <ScrollContent onRefresh={refetchActiveQueries}>
          <NextSteps league={league} />
          <NoRanking />
        </ScrollContent>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tab: { paddingTop: spacing.md },
  pickPrompt: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
});
