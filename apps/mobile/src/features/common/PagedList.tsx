import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { List, type ListProps } from '@/ui/Scrollables';
import { Skeleton } from '@/ui/Skeleton';

export interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
  refetch: () => Promise<unknown>;
}

/** A List that loads the next page of an infinite query near its end. */
export function PagedList<Item>({ query, ...props }: ListProps<Item> & { query: PagedQuery }) {
  const { t } = useTranslation();
  const loadNextPage = () => void query.fetchNextPage({ cancelRefetch: false });
  const footer = query.isFetchNextPageError && !query.isFetching ? <Button variant="plain" icon="refresh-cw" label={t('common.retry')} onPress={loadNextPage} /> : <Skeleton rowCount={2} />;
  return <List onRefresh={query.refetch} onEndReached={query.hasNextPage ? loadNextPage : undefined} onEndReachedThreshold={1} ListFooterComponent={query.hasNextPage ? footer : null} {...props} />;
}
