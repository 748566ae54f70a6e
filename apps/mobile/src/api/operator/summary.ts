import { api, CURSOR_PAGING } from '../client';
import { RACE_REFETCH_INTERVAL_MS } from '../races';

/** A first publication's record lists every rider. */
const AUDIT_PAGE_SIZE = 10;

export interface AuditFilter {
  raceId?: string;
  stageId?: string;
}

export function useOperatorSummary() {
  return api.useQuery('get', '/operator/summary', undefined, {
    refetchInterval: RACE_REFETCH_INTERVAL_MS,
    staleTime: 0,
  });
}

export function useAuditRecords(filter: AuditFilter) {
  return api.useInfiniteQuery(
    'get',
    '/operator/audit-records',
    { params: { query: { ...filter, limit: AUDIT_PAGE_SIZE } } },
    CURSOR_PAGING,
  );
}
