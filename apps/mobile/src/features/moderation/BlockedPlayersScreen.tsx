import { useTranslation } from 'react-i18next';
import { useBlockedPlayers, useUnblockPlayer } from '@/api/moderation';
import { goBack } from '@/features/common/navigation';
import { PagedList } from '@/features/common/PagedList';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { Button } from '@/ui/Button';
import { PageTitle } from '@/ui/Labels';
import { EmptyState } from '@/ui/Messages';
import { RestrictedPlayerRow } from './RestrictedPlayerRow';

function BlockedPlayerList() {
  const { t } = useTranslation();
  const blocksQuery = useBlockedPlayers();
  const unblockPlayer = useUnblockPlayer();
  if (!blocksQuery.data) return <QueryFallback query={blocksQuery} />;
  return (
    <PagedList
      query={blocksQuery}
      data={blocksQuery.data.pages.flatMap(({ entries }) => entries)}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => (
        <RestrictedPlayerRow
          player={item}
          actionLabel={t('chat.blocked.unblock')}
          successMessage={t('chat.blocked.unblocked', { pseudo: item.pseudo })}
          mutation={unblockPlayer}
        />
      )}
      ListEmptyComponent={
        <EmptyState title={t('chat.blocked.emptyTitle')} message={t('chat.blocked.emptyMessage')}>
          <Button variant="secondary" label={t('common.done')} onPress={goBack} />
        </EmptyState>
      }
    />
  );
}

export function BlockedPlayersScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageTitle title={t('chat.blocked.title')} subtitle={t('chat.blocked.message')} />
      <BlockedPlayerList />
    </Screen>
  );
}
