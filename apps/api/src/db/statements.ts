import type { Database } from './client.ts';

interface Preparable<Statement> {
  prepare(name: string): Statement;
}

/**
 * Declares a query of a hot path, with `sql.placeholder` for its values. Drizzle then builds its SQL once
 * per connection instead of on each call, and PostgreSQL can keep its plan.
 */
export function defineStatement<Statement>(
  name: string,
  buildQuery: (db: Database) => Preparable<Statement>,
): (db: Database) => Statement {
  // A statement is bound to the session that built it: the pool, or one connection with all its transactions.
  const statementBySession = new WeakMap<object, Statement>();
  return (db) => {
    const statement = statementBySession.get(db._.session) ?? buildQuery(db).prepare(name);
    statementBySession.set(db._.session, statement);
    return statement;
  };
}
