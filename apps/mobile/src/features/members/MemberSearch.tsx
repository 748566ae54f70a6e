import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMembers } from '@/api/leagueMembers';
import { refetchActiveQueries } from '@/api/queryClient';
import type { LeagueMember } from '@/api/schema.generated';
import { PagedList } from '@/features/common/PagedList';
import { QueryFallback } from '@/features/common/QueryFallback';
import { useSearch } from '@/features/common/useSearch';
import { NoSearchMatch } from '@/features/leagues/NoSearchMatch';
import { spacing } from '@/theme';
import { Column } from '@/ui/Layout';
import { SearchField } from '@/ui/TextField';

interface MemberSearchProps {
  leagueId: string;
  renderMember: (member: LeagueMember) => ReactElement;
  /** Shown above the members, except during a search. */
  header?: ReactElement;
}

/** A league's paged and searchable members. It fills the rest of its screen. */
export function MemberSearch({ leagueId, renderMember, header }: MemberSearchProps) {
  const { t } = useTranslation();
  const search = useSearch();
  const membersQuery = useMembers(leagueId, search.term);
  return (
    <Column fill>
      <Column inset style={styles.search}>
        <SearchField placeholder={t('leagues.members.search')} {...search.fieldProps} />
      </Column>
      {membersQuery.data ? (
        <PagedList
          key={search.term}
          query={membersQuery}
          onRefresh={refetchActiveQueries}
          data={membersQuery.data.pages.flatMap(({ entries }) => entries)}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item }) => renderMember(item)}
          ListHeaderComponent={search.term === '' ? header : undefined}
          ListEmptyComponent={
            membersQuery.isPlaceholderData ? null : <NoSearchMatch onClear={search.clearText} />
          }
        />
      ) : (
        <QueryFallback query={membersQuery} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ search: { paddingVertical: spacing.md } });
