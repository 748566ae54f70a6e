import { useTranslation } from 'react-i18next';
import { useDeleteLeague, useLeaveLeague } from '@/api/leagues';
import type { League } from '@/api/schema.generated';
import { MutationDialog } from '@/features/common/MutationDialog';
import { openLeaguesTab } from '@/features/leagues/navigation';
import { showNotice } from '@/stores/notices';

interface ExitDialogProps {
  kind: 'leave' | 'delete';
  league: League;
  isOpen: boolean;
  onClose: () => void;
}

/** Confirms leaving or deleting a league, and then returns to the Leagues tab. */
export function ExitDialog({ kind, league: { id, name }, isOpen, onClose }: ExitDialogProps) {
  const { t } = useTranslation();
  const leaveLeague = useLeaveLeague();
  const deleteLeague = useDeleteLeague();
  const mutation = kind === 'leave' ? leaveLeague : deleteLeague;

  function handleSuccess() {
    onClose();
    showNotice('success', t(`leagues.${kind}.done`, { name }));
    openLeaguesTab();
  }

  return (
    <MutationDialog
      isDestructive
      isOpen={isOpen}
      mutation={mutation}
      title={t(`leagues.${kind}.title`, { name })}
      message={t(`leagues.${kind}.message`)}
      confirmLabel={t(`leagues.${kind}.confirm`)}
      onConfirm={() => mutation.mutate({ params: { path: { id } } }, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
