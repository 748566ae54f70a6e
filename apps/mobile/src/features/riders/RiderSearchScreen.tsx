import { useTranslation } from 'react-i18next';
import type { Rider } from '@/api/schema.generated';
import { useRiderSearch } from '@/api/statistics';
import { PagedList } from '@/features/common/PagedList';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { useSearch } from '@/features/common/useSearch';
import { SelectionBib } from '@/features/pick/SelectionBib';
import { openRider } from '@/features/statistics/navigation';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { PageTitle } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { ListRow, RowText } from '@/ui/ListRow';
import { EmptyState } from '@/ui/Messages';
import { SearchField } from '@/ui/TextField';
import { useRiderText } from './useRiderText';

function RiderRow({ rider: { id, name, team, nationality } }: { rider: Rider }) {
  const { describeAffiliation } = useRiderText();
  return (
    <ListRow onPress={() => openRider(id)}>
      <SelectionBib selection={{ bib: null, team }} />
      <RowText title={name} subtitle={describeAffiliation(team.name, nationality)} />
      <Icon name="chevron-right" color="textSecondary" />
    </ListRow>
  );
}

export function RiderSearchScreen() {
  const { t } = useTranslation();
  const { term, fieldProps, clearText } = useSearch();
  const ridersQuery = useRiderSearch(term);
  const emptyState =
    term === '' ? (
      <EmptyState
        title={t('statistics.search.noRidersTitle')}
        message={t('statistics.search.noRidersMessage')}
      />
    ) : (
      <EmptyState title={t('pick.noMatchTitle')} message={t('statistics.search.noMatchMessage')}>
        <Button variant="secondary" label={t('common.clearSearch')} onPress={clearText} />
      </EmptyState>
    );
  return (
    <Screen label={t('statistics.title')}>
      <PageTitle title={t('statistics.search.heading')} />
      <Column fill gap="xs">
        <Column inset>
          <SearchField placeholder={t('statistics.search.placeholder')} {...fieldProps} />
        </Column>
        {ridersQuery.data ? (
          <PagedList
            key={term}
            query={ridersQuery}
            data={ridersQuery.data.pages.flatMap(({ entries }) => entries)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <RiderRow rider={item} />}
            ListEmptyComponent={emptyState}
          />
        ) : (
          <QueryFallback query={ridersQuery} />
        )}
      </Column>
    </Screen>
  );
}
