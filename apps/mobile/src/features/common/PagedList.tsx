import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { List, type ListProps } from '@/ui/Scrollables';
import { Skeleton } from '@/ui/Skeleton';

export interface PagedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
  refetch: () => Promise<unknown>;
}

function NextPageStatus({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Skeleton rowCount={2} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      variant="plain"
      icon="refresh-cw"
      label={t('common.retry')}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

/** A List that loads the next page of an infinite query near its end. */
export function PagedList<Item>({ query, ...props }: ListProps<Item> & { query: PagedQuery }) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage();
  }
  return (
    <List
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...props}
    />
  );
}
