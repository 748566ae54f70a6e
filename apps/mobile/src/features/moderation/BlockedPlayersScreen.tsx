import { useTranslation } from 'react-i18next';
import { useBlockedPlayers, useUnblockPlayer } from '@/api/moderation';
import { goBack } from '@/features/common/navigation';
import { Screen } from '@/features/common/Screen';
import { Button } from '@/ui/Button';
import { PageTitle } from '@/ui/Labels';
import { EmptyState } from '@/ui/Messages';
import { RestrictedPlayerList } from './RestrictedPlayerList';

export function BlockedPlayersScreen() {
  const { t } = useTranslation();
  const blocksQuery = useBlockedPlayers();
  const unblockPlayer = useUnblockPlayer();
  return (
    <Screen>
      <PageTitle title={t('chat.blocked.title')} subtitle={t('chat.blocked.message')} />
      <RestrictedPlayerList
        query={blocksQuery}
        mutation={unblockPlayer}
        actionLabel={t('chat.blocked.unblock')}
        getSuccessMessage={(pseudo) => t('chat.blocked.unblocked', { pseudo })}
        emptyState={
          <EmptyState title={t('chat.blocked.emptyTitle')} message={t('chat.blocked.emptyMessage')}>
            <Button variant="secondary" label={t('common.done')} onPress={goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
