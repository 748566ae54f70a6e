import { StyleSheet, View } from 'react-native';
import type { League, LeagueMember } from '@/api/schema.generated';
import { InviteCard } from '@/features/invites/InviteCard';
import { openMember } from '@/features/leagues/navigation';
import { spacing } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { MemberMenu } from './MemberMenu';
import { MemberSearch } from './MemberSearch';
import { MemberSummary } from './MemberSummary';
import { useOwnUserId } from './useOwnUserId';

// The menu lies over the row, not in it: a screen reader cannot reach a control inside another.
function MemberRow({ league, member }: { league: League; member: LeagueMember }) {
  const isOwn = useOwnUserId() === member.userId;
  return (
    <View style={styles.row}>
      <ListRow isHighlighted={isOwn} onPress={() => openMember(league.id, member.userId)}>
        <MemberSummary member={member} />
        <View style={styles.menuSpace} />
      </ListRow>
      <View style={styles.menu}>
        {!isOwn && <MemberMenu key={member.userId} league={league} member={member} />}
      </View>
    </View>
  );
}

export function MemberList({ league }: { league: League }) {
  return (
    <MemberSearch
      leagueId={league.id}
      header={league.type === 'private' ? <InviteCard league={league} /> : undefined}
      renderMember={(member) => <MemberRow league={league} member={member} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  menuSpace: { width: spacing.page },
  menu: { position: 'absolute', right: spacing.sm },
});
