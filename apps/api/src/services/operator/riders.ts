import { and, eq, like, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { type RiderRow, riders, startEntries, type TeamRow, teams } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError, requireRow } from '../../errors/requestError.ts';
import { createNameKey, getGivenName, joinName, splitWords } from '../../import/nameWords.ts';
import type { Category } from '../../rules/enums.ts';
import type { OperatorRider, RiderInput, RiderQuery } from '../../schemas/operatorRiders.ts';
import { createPage } from '../paging.ts';
import { hasRow } from './guards.ts';
import { acquireRiderLock } from './locks.ts';
import { getTeam } from './teams.ts';

export function selectRiders(db: Database, condition: SQL | undefined) {
  return db
    .select({ rider: riders, team: teams })
    .from(riders)
    .innerJoin(teams, eq(teams.id, riders.teamId))
    .where(condition)
    .orderBy(sql`lower(${riders.surname})`, riders.name, riders.id);
}

export function presentRider({ rider, team }: { rider: RiderRow; team: TeamRow }): OperatorRider {
  const { id, category, name, surname, nationality } = rider;
  return {
    id,
    category,
    name,
    givenName: getGivenName(rider),
    surname,
    nationality,
    team: { id: team.id, name: team.name, code: team.code, color: team.color },
  };
}

/** Lists riders by surname. The cursor is the number of riders on the previous pages. */
export async function listRiders(
  { db }: Context,
  { category, teamId, search = '', cursor = 0, limit }: RiderQuery,
): Promise<{ riders: OperatorRider[]; nextCursor: string | null }> {
  const condition = and(
    category && eq(riders.category, category),
    teamId ? eq(riders.teamId, teamId) : undefined,
    // A word has only letters and digits, so it holds no LIKE wildcard.
    ...splitWords(search).map((word) => like(riders.nameKey, `%${word}%`)),
  );
  const rows = await selectRiders(db, condition)
    .offset(cursor)
    .limit(limit + 1);
  const { entries, nextCursor } = createPage(rows, limit, () => cursor + limit);
  return { riders: entries.map(presentRider), nextCursor };
}

export async function getRider(db: Database, riderId: string): Promise<OperatorRider> {
  return presentRider(requireRow(await selectRiders(db, eq(riders.id, riderId)), `Rider ${riderId}`));
}

export function requireCategory(record: { id: string; category: Category }, category: Category): void {
  if (record.category === category) return;
  throw new RequestError(
    'category_mismatch',
    `The category of ${record.id} is ${record.category}, not ${category}`,
  );
}

export async function insertRider(
  tx: Database,
  fields: Omit<typeof riders.$inferInsert, 'nameKey'>,
): Promise<{ id: string }> {
  const rows = await tx
    .insert(riders)
    .values({ ...fields, nameKey: createNameKey(fields.name) })
    .returning({ id: riders.id });
  return requireRow(rows, 'Rider');
}

export function createRider(
  { db }: Context,
  { givenName, surname, nationality, teamId }: RiderInput,
): Promise<{ id: string }> {
  return db.transaction(async (tx) => {
    await acquireRiderLock(tx);
    const { category } = await getTeam(tx, teamId);
    return insertRider(tx, { ...joinName(givenName, surname), category, nationality, teamId });
  });
}

/** A former name becomes an alias. A new team changes no start entry, and so no past score. */
export async function updateRider(
  { db }: Context,
  riderId: string,
  changes: Partial<RiderInput>,
): Promise<void> {
  await db.transaction(async (tx) => {
    await acquireRiderLock(tx);
    const rider = requireRow(
      await tx.select().from(riders).where(eq(riders.id, riderId)),
      `Rider ${riderId}`,
    );
    const { givenName = getGivenName(rider), surname, nationality, teamId } = { ...rider, ...changes };
    requireCategory(await getTeam(tx, teamId), rider.category);

    const { name } = joinName(givenName, surname);
    const aliases = [...rider.aliases, { name: rider.name, surname: rider.surname }].filter(
      (alias) => alias.name !== name,
    );
    await tx
      .update(riders)
      .set({ name, surname, nameKey: createNameKey(name), aliases, nationality, teamId })
      .where(eq(riders.id, riderId));
  });
}

/** Picks and results name only riders of a start list, so a rider who is on none has neither. */
export async function deleteRider({ db }: Context, riderId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await acquireRiderLock(tx);
    if (await hasRow(tx, startEntries, eq(startEntries.riderId, riderId))) {
      throw new RequestError('has_start_entries', `Rider ${riderId} is on a start list`);
    }
    requireRow(await tx.delete(riders).where(eq(riders.id, riderId)).returning(), `Rider ${riderId}`);
  });
}
