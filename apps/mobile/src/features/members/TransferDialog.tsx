import { useTranslation } from 'react-i18next';
import { useTransferOwnership } from '@/api/leagueMembers';
import type { PublicPlayer } from '@/api/schema.generated';
import { MutationDialog } from '@/features/common/MutationDialog';
import { showNotice } from '@/stores/notices';

interface TransferDialogProps {
  leagueId: string;
  member: PublicPlayer;
  isOpen: boolean;
  onClose: () => void;
  onTransferred?: () => void;
}

export function TransferDialog({
  leagueId,
  member: { userId, pseudo },
  isOpen,
  onClose,
  onTransferred,
}: TransferDialogProps) {
  const { t } = useTranslation();
  const transferOwnership = useTransferOwnership();

  function handleSuccess() {
    onClose();
    showNotice('success', t('leagues.transfer.done', { name: pseudo }));
    onTransferred?.();
  }

  return (
    <MutationDialog
      isOpen={isOpen}
      mutation={transferOwnership}
      title={t('leagues.transfer.title', { name: pseudo })}
      message={t('leagues.transfer.message')}
      confirmLabel={t('leagues.transfer.confirm')}
      onConfirm={() =>
        transferOwnership.mutate(
          { params: { path: { id: leagueId } }, body: { userId } },
          { onSuccess: handleSuccess },
        )
      }
      onCancel={onClose}
    />
  );
}
