import { useTranslation } from 'react-i18next';
import { type AuditFilter, useAuditRecords } from '@/api/operator/summary';
import { PagedList } from '@/features/common/PagedList';
import { QueryFallback } from '@/features/common/QueryFallback';
import { Screen } from '@/features/common/Screen';
import { PageTitle } from '@/ui/Labels';
import { EmptyState } from '@/ui/Messages';
import { AuditCard } from './AuditCard';

export function HistoryScreen(filter: AuditFilter) {
  const { t } = useTranslation();
  const recordsQuery = useAuditRecords(filter);
  return (
    <Screen label={t('operator.title')}>
      <PageTitle title={t('operator.sections.history')} />
      {recordsQuery.data ? (
        <PagedList
          query={recordsQuery}
          data={recordsQuery.data.pages.flatMap(({ records }) => records)}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => <AuditCard record={item} />}
          ListEmptyComponent={
            <EmptyState
              title={t('operator.history.emptyTitle')}
              message={t('operator.history.emptyMessage')}
            />
          }
        />
      ) : (
        <QueryFallback query={recordsQuery} />
      )}
    </Screen>
  );
}
