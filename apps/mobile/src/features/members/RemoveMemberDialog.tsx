import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveMember } from '@/api/leagueMembers';
import type { PublicPlayer } from '@/api/schema.generated';
import { MutationDialog } from '@/features/common/MutationDialog';
import { showNotice } from '@/stores/notices';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { RowText } from '@/ui/ListRow';
import { Touchable } from '@/ui/Touchable';

interface RemoveMemberDialogProps {
  /** `remove` offers a ban as an option; `ban` always bans. */
  kind: 'remove' | 'ban';
  leagueId: string;
  member: PublicPlayer;
  isOpen: boolean;
  onClose: () => void;
  onRemoved?: () => void;
}

export function RemoveMemberDialog({
  kind,
  leagueId,
  member,
  isOpen,
  onClose,
  onRemoved,
}: RemoveMemberDialogProps) {
  const { t } = useTranslation();
  const [isBanChecked, setIsBanChecked] = useState(false);
  const removeMember = useRemoveMember(leagueId, member.userId);
  const action = isBanChecked ? 'ban' : kind;

  function handleSuccess() {
    onClose();
    showNotice('success', t(`leagues.${action}.done`, { name: member.pseudo }));
    onRemoved?.();
  }

  return (
    <MutationDialog
      isDestructive
      isOpen={isOpen}
      mutation={removeMember}
      title={t(`leagues.${kind}.title`, { name: member.pseudo })}
      message={t(`leagues.${kind}.message`)}
      confirmLabel={t(`leagues.${action}.confirm`)}
      onConfirm={() => removeMember.mutate({ shouldBan: action === 'ban' }, { onSuccess: handleSuccess })}
      onCancel={onClose}
    >
      {kind === 'remove' && (
        <Touchable role="checkbox" aria-checked={isBanChecked} onPress={() => setIsBanChecked(!isBanChecked)}>
          <Row gap="md">
            <Icon name={isBanChecked ? 'check-square' : 'square'} size={22} />
            <RowText title={t('leagues.remove.alsoBan')} subtitle={t('leagues.remove.alsoBanHint')} />
          </Row>
        </Touchable>
      )}
    </MutationDialog>
  );
}
