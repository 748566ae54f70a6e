import { useTranslation } from 'react-i18next';
import { useBlockPlayer } from '@/api/moderation';
import type { PublicPlayer } from '@/api/schema.generated';
import { MutationDialog } from '@/features/common/MutationDialog';
import { showNotice } from '@/stores/notices';

interface BlockDialogProps {
  player: PublicPlayer;
  isOpen: boolean;
  onClose: () => void;
}

export function BlockDialog({ player: { userId, pseudo }, isOpen, onClose }: BlockDialogProps) {
  const { t } = useTranslation();
  const blockPlayer = useBlockPlayer();

  function handleSuccess() {
    onClose();
    showNotice('success', t('chat.block.done', { pseudo }));
  }

  return (
    <MutationDialog
      isDestructive
      isOpen={isOpen}
      mutation={blockPlayer}
      title={t('chat.block.title', { pseudo })}
      message={t('chat.block.message')}
      confirmLabel={t('chat.block.confirm')}
      onConfirm={() => blockPlayer.mutate({ params: { path: { userId } } }, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
