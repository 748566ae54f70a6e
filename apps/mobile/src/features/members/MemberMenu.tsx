import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { League, LeagueMember } from '@/api/schema.generated';
import { useLeagueText } from '@/features/leagues/useLeagueText';
import { BlockDialog } from '@/features/moderation/BlockDialog';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { getMemberPermissions } from '@/game/leagues';
import { IconButton } from '@/ui/Button';
import { MenuRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { RemoveMemberDialog } from './RemoveMemberDialog';
import { TransferDialog } from './TransferDialog';

type MemberAction = 'transfer' | 'report' | 'block' | 'remove';

export function MemberMenuButton({ member, onPress }: { member: LeagueMember; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="more-horizontal"
      color="textSecondary"
      label={t('leagues.members.menu', { name: member.pseudo })}
      onPress={onPress}
    />
  );
}

interface MemberMenuProps {
  league: League;
  /** A member other than the player. */
  member: LeagueMember;
  isOpen: boolean;
  onClose: () => void;
  onRemoved?: () => void;
}

/** What the player can do to a member. It must stay mounted after `onClose`, for the chosen action's dialog. */
export function MemberMenu({ league, member, isOpen, onClose, onRemoved }: MemberMenuProps) {
  const { t } = useTranslation();
  const { describeMember } = useLeagueText();
  const [action, setAction] = useState<MemberAction>();
  const { userId, pseudo } = member;
  const { canBan, canRemove, canTransfer } = getMemberPermissions(league, member);
  const removalKind = canRemove ? 'remove' : 'ban';
  const endAction = () => setAction(undefined);
  const dialogProps = { leagueId: league.id, member, onClose: endAction };

  function startAction(chosenAction: MemberAction) {
    onClose();
    setAction(chosenAction);
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={pseudo} message={describeMember(member)}>
        {canTransfer && (
          <MenuRow
            icon="repeat"
            title={t('leagues.transfer.action')}
            onPress={() => startAction('transfer')}
          />
        )}
        <MenuRow icon="flag" title={t('chat.actions.reportPlayer')} onPress={() => startAction('report')} />
        <MenuRow
          icon="slash"
          title={t('chat.actions.block', { pseudo })}
          onPress={() => startAction('block')}
        />
        {canBan && (
          <MenuRow
            icon="user-minus"
            title={t(`leagues.${removalKind}.action`)}
            titleColor="danger"
            onPress={() => startAction('remove')}
          />
        )}
      </Sheet>
      <TransferDialog isOpen={action === 'transfer'} {...dialogProps} />
      <ReportSheet
        target={{ kind: 'player', id: userId, name: pseudo }}
        isOpen={action === 'report'}
        onClose={endAction}
      />
      <BlockDialog player={member} isOpen={action === 'block'} onClose={endAction} />
      <RemoveMemberDialog
        kind={removalKind}
        isOpen={action === 'remove'}
        onRemoved={onRemoved}
        {...dialogProps}
      />
    </>
  );
}
