import type { Page } from '../schemas/paging.ts';

/** Builds a page from `rows`, in which a row past `limit` shows that another page follows. */
export function createPage<Row>(rows: Row[], limit: number, getCursor: (lastRow: Row) => number): Page<Row> {
  const lastRow = rows[limit - 1];
  const hasNextPage = lastRow !== undefined && rows.length > limit;
  return { entries: rows.slice(0, limit), nextCursor: hasNextPage ? String(getCursor(lastRow)) : null };
}
