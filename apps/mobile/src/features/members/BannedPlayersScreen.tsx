import { useTranslation } from 'react-i18next';
import { useBannedPlayers, useUnbanPlayer } from '@/api/leagueMembers';
import { useLeague } from '@/api/leagues';
import { goBack } from '@/features/common/navigation';
import { Screen } from '@/features/common/Screen';
import { RestrictedPlayerList } from '@/features/moderation/RestrictedPlayerList';
import { useFormat } from '@/i18n/useFormat';
import { Button } from '@/ui/Button';
import { PageTitle } from '@/ui/Labels';
import { EmptyState } from '@/ui/Messages';

export function BannedPlayersScreen({ leagueId }: { leagueId: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const league = useLeague(leagueId).data;
  const bansQuery = useBannedPlayers(leagueId);
  const unbanPlayer = useUnbanPlayer(leagueId);
  return (
    <Screen label={league?.name}>
      <PageTitle title={t('leagues.bans.title')} subtitle={t('leagues.bans.message')} />
      <RestrictedPlayerList
        query={bansQuery}
        mutation={unbanPlayer}
        actionLabel={t('leagues.bans.lift')}
        getSubtitle={({ bannedAt }) =>
          t('leagues.bans.since', { date: formatDate(bannedAt, 'dayMonthYear') })
        }
        getSuccessMessage={(name) => t('leagues.bans.lifted', { name })}
        emptyState={
          <EmptyState title={t('leagues.bans.emptyTitle')} message={t('leagues.bans.emptyMessage')}>
            <Button variant="secondary" label={t('leagues.invite.open')} onPress={goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
