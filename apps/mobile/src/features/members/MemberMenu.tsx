import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { League, LeagueMember } from '@/api/schema.generated';
import { useLeagueText } from '@/features/leagues/useLeagueText';
import { getMemberPermissions } from '@/game/leagues';
import { IconButton } from '@/ui/Button';
import { MenuRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { RemoveMemberDialog } from './RemoveMemberDialog';
import { TransferDialog } from './TransferDialog';

interface MemberMenuProps {
  league: League;
  /** A member other than the player. */
  member: LeagueMember;
  onRemoved?: () => void;
}

/** The button that opens what the player can do to a member. */
export function MemberMenu({ league, member, onRemoved }: MemberMenuProps) {
  const { t } = useTranslation();
  const { describeMember } = useLeagueText();
  const [overlay, setOverlay] = useState<'menu' | 'remove' | 'transfer'>();
  const { canBan, canRemove, canTransfer } = getMemberPermissions(league, member);
  const removalKind = canRemove ? 'remove' : 'ban';
  const dialogProps = { leagueId: league.id, member, onClose: () => setOverlay(undefined) };

  return (
    <>
      <IconButton
        icon="more-horizontal"
        color="textSecondary"
        label={t('leagues.members.menu', { name: member.pseudo })}
        onPress={() => setOverlay('menu')}
      />
      <Sheet
        isOpen={overlay === 'menu'}
        onClose={dialogProps.onClose}
        title={member.pseudo}
        message={describeMember(member)}
      >
        {canTransfer && (
          <MenuRow
            icon="repeat"
            title={t('leagues.transfer.action')}
            onPress={() => setOverlay('transfer')}
          />
        )}
        {canBan && (
          <MenuRow
            icon="user-minus"
            title={t(`leagues.${removalKind}.action`)}
            titleColor="danger"
            onPress={() => setOverlay('remove')}
          />
        )}
      </Sheet>
      {canTransfer && <TransferDialog isOpen={overlay === 'transfer'} {...dialogProps} />}
      {canBan && (
        <RemoveMemberDialog
          kind={removalKind}
          isOpen={overlay === 'remove'}
          onRemoved={onRemoved}
          {...dialogProps}
        />
      )}
    </>
  );
}
