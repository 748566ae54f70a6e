import { useTranslation } from 'react-i18next';
import { getErrorCode } from '@/api/errors';
import { useBannedPlayers, useUnbanPlayer } from '@/api/leagueMembers';
import { useLeague } from '@/api/leagues';
import type { BannedPlayer } from '@/api/schema.generated';
import { goBack } from '@/features/common/navigation';
import { PagedList } from '@/features/common/PagedList';
import { QueryFallback } from '@/features/common/QueryFallback';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { Screen } from '@/features/common/Screen';
import { useFormat } from '@/i18n/useFormat';
import { showNotice } from '@/stores/notices';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { PageTitle } from '@/ui/Labels';
import { Row } from '@/ui/Layout';
import { ListRow, RowText } from '@/ui/ListRow';
import { EmptyState } from '@/ui/Messages';

function BannedPlayerRow({ leagueId, player }: { leagueId: string; player: BannedPlayer }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const unbanPlayer = useUnbanPlayer();

  function liftBan() {
    unbanPlayer.mutate(
      { params: { path: { id: leagueId, userId: player.userId } } },
      {
        onSuccess: () => showNotice('success', t('leagues.bans.lifted', { name: player.pseudo })),
        onError: (error) => showNotice('error', t(`errors.${getErrorCode(error)}`)),
      },
    );
  }

  return (
    <ListRow>
      <RemoteAvatar name={player.pseudo} imagePath={player.avatarUrl} />
      <RowText
        title={player.pseudo}
        subtitle={t('leagues.bans.since', { date: formatDate(player.bannedAt, 'dayMonthYear') })}
      />
      <Row>
        <Chip
          label={t('leagues.bans.lift')}
          aria-label={`${t('leagues.bans.lift')} ${player.pseudo}`}
          disabled={unbanPlayer.isPending}
          onPress={liftBan}
        />
      </Row>
    </ListRow>
  );
}

export function BannedPlayersScreen({ leagueId }: { leagueId: string }) {
  const { t } = useTranslation();
  const league = useLeague(leagueId).data;
  const bansQuery = useBannedPlayers(leagueId);
  return (
    <Screen label={league?.name}>
      <PageTitle title={t('leagues.bans.title')} subtitle={t('leagues.bans.message')} />
      {bansQuery.data ? (
        <PagedList
          query={bansQuery}
          data={bansQuery.data.pages.flatMap(({ entries }) => entries)}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item }) => <BannedPlayerRow key={item.userId} leagueId={leagueId} player={item} />}
          ListEmptyComponent={
            <EmptyState title={t('leagues.bans.emptyTitle')} message={t('leagues.bans.emptyMessage')}>
              <Button variant="secondary" label={t('leagues.invite.open')} onPress={goBack} />
            </EmptyState>
          }
        />
      ) : (
        <QueryFallback query={bansQuery} />
      )}
    </Screen>
  );
}
