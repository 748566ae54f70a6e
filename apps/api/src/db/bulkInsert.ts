import { getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './client.ts';

const ROWS_PER_INSERT = 1000;

function buildArrayParameter(column: PgColumn, values: unknown[]) {
  const driverValues = values.map((value) => (value === null ? null : column.mapToDriverValue(value)));
  return sql`${sql.param(driverValues)}::${sql.raw(column.getSQLType())}[]`;
}

/** Inserts complete rows with one parameter per column. Drizzle's `values` is slow to build one per cell. */
export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT);
    const arrays = columns.map(([name, column]) =>
      buildArrayParameter(
        column,
        batch.map((row) => row[name]),
      ),
    );
    await db.insert(table).select(sql`select * from unnest(${sql.join(arrays, sql`, `)})`);
  }
}
