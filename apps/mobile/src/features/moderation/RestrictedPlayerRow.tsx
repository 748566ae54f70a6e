import type { MutateOptions } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '@/api/errors';
import type { PublicPlayer } from '@/api/schema.generated';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { showNotice } from '@/stores/notices';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Layout';
import { ListRow, RowText } from '@/ui/ListRow';

interface LiftRequest {
  params: { path: { userId: string } };
}

interface RestrictedPlayerRowProps {
  player: PublicPlayer;
  subtitle?: string;
  actionLabel: string;
  successMessage: string;
  mutation: {
    isPending: boolean;
    mutate: (request: LiftRequest, options: MutateOptions<unknown, unknown, LiftRequest>) => void;
  };
}

/** A blocked or suspended player, with the button that lifts the restriction. */
export function RestrictedPlayerRow({
  player,
  subtitle,
  actionLabel,
  successMessage,
  mutation,
}: RestrictedPlayerRowProps) {
  const { t } = useTranslation();
  const { userId, pseudo, avatarUrl } = player;

  function liftRestriction() {
    mutation.mutate(
      { params: { path: { userId } } },
      {
        onSuccess: () => showNotice('success', successMessage),
        onError: (error) => showNotice('error', t(`errors.${getErrorCode(error)}`)),
      },
    );
  }

  return (
    <ListRow>
      <RemoteAvatar name={pseudo} imagePath={avatarUrl} />
      <RowText title={pseudo} subtitle={subtitle} />
      <Row>
        <Chip
          label={actionLabel}
          aria-label={`${actionLabel} ${pseudo}`}
          disabled={mutation.isPending}
          onPress={liftRestriction}
        />
      </Row>
    </ListRow>
  );
}
