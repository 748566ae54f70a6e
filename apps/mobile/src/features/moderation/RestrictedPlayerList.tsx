import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PublicPlayer } from '@/api/schema.generated';
import { PagedList, type PagedQuery } from '@/features/common/PagedList';
import { QueryFallback } from '@/features/common/QueryFallback';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { showErrorNotice } from '@/features/common/showErrorNotice';
import { showNotice } from '@/stores/notices';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Layout';
import { ListRow, RowText } from '@/ui/ListRow';

interface RestrictedPlayerListProps<Player> {
  query: PagedQuery & { data: { pages: { entries: Player[] }[] } | undefined; error: unknown };
  /** Lifts the restriction of the player whose id it receives. */
  mutation: UseMutationResult<unknown, Error, string>;
  actionLabel: string;
  getSubtitle?: (player: Player) => string;
  getSuccessMessage: (pseudo: string) => string;
  emptyState: ReactElement;
}

/** Blocked, banned or suspended players, each with the button that lifts the restriction. */
export function RestrictedPlayerList<Player extends PublicPlayer>({
  query,
  mutation,
  actionLabel,
  getSubtitle,
  getSuccessMessage,
  emptyState,
}: RestrictedPlayerListProps<Player>) {
  if (!query.data) return <QueryFallback query={query} />;

  function liftRestriction({ userId, pseudo }: Player) {
    mutation.mutate(userId, {
      onSuccess: () => showNotice('success', getSuccessMessage(pseudo)),
      onError: showErrorNotice,
    });
  }

  return (
    <PagedList
      query={query}
      data={query.data.pages.flatMap(({ entries }) => entries)}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item: player }) => (
        <ListRow>
          <RemoteAvatar name={player.pseudo} imagePath={player.avatarUrl} />
          <RowText title={player.pseudo} subtitle={getSubtitle?.(player)} />
          <Row>
            <Chip
              label={actionLabel}
              aria-label={`${actionLabel} ${player.pseudo}`}
              disabled={mutation.isPending}
              onPress={() => liftRestriction(player)}
            />
          </Row>
        </ListRow>
      )}
      ListEmptyComponent={emptyState}
    />
  );
}
