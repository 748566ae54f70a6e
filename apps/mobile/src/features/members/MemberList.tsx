import { StyleSheet, View } from 'react-native';
import type { League, LeagueMember } from '@/api/schema.generated';
import { useModalItem } from '@/features/common/useModalItem';
import { InviteCard } from '@/features/invites/InviteCard';
import { openMember } from '@/features/leagues/navigation';
import { spacing } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { MemberMenu, MemberMenuButton } from './MemberMenu';
import { MemberSearch } from './MemberSearch';
import { MemberSummary } from './MemberSummary';
import { useOwnUserId } from './useOwnUserId';

interface MemberRowProps {
  leagueId: string;
  member: LeagueMember;
  onOpenMenu: (member: LeagueMember) => void;
}

// The menu button is the row's sibling, because a screen reader cannot reach a control inside another.
function MemberRow({ leagueId, member, onOpenMenu }: MemberRowProps) {
  const isOwn = useOwnUserId() === member.userId;
  return (
    <View style={styles.row}>
      <ListRow isHighlighted={isOwn} onPress={() => openMember(leagueId, member.userId)}>
        <MemberSummary member={member} />
        <View style={styles.menuSpacer} />
      </ListRow>
      <View style={styles.menuButton}>
        {!isOwn && <MemberMenuButton member={member} onPress={() => onOpenMenu(member)} />}
      </View>
    </View>
  );
}

export function MemberList({ league }: { league: League }) {
  const menu = useModalItem<LeagueMember>();
  return (
    <>
      <MemberSearch
        leagueId={league.id}
        header={league.type === 'private' ? <InviteCard league={league} /> : undefined}
        renderMember={(member) => (
          <MemberRow leagueId={league.id} member={member} onOpenMenu={menu.openModal} />
        )}
      />
      {menu.item && (
        <MemberMenu
          key={menu.item.userId}
          league={league}
          member={menu.item}
          isOpen={menu.isOpen}
          onClose={menu.closeModal}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  menuSpacer: { width: spacing.page },
  menuButton: { position: 'absolute', right: spacing.sm },
});
