import { and, desc, eq, getTableColumns, inArray, max, ne, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { races, riders, startEntries, type TeamRow, teams } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { RequestError, requireRow } from '../../errors/requestError.ts';
import { createTeamKey } from '../../import/nameWords.ts';
import type { Category } from '../../rules/enums.ts';
import { chooseTeamColor } from '../../rules/teamColors.ts';
import type { OperatorTeam, TeamChanges, TeamInput } from '../../schemas/operatorRiders.ts';
import { hasRow } from './guards.ts';
import { acquireRiderLock } from './locks.ts';

/** Teams without a race come first, then the latest seasons. */
function selectTeams(db: Database, condition?: SQL): Promise<OperatorTeam[]> {
  return db
    .select({ ...getTableColumns(teams), lastYear: max(races.year) })
    .from(teams)
    .leftJoin(startEntries, eq(startEntries.teamId, teams.id))
    .leftJoin(races, eq(races.id, startEntries.raceId))
    .where(condition)
    .groupBy(teams.id)
    .orderBy(desc(max(races.year)), sql`lower(${teams.name})`, teams.id);
}

export function listTeams(db: Database, category?: Category): Promise<OperatorTeam[]> {
  return selectTeams(db, category && eq(teams.category, category));
}

export async function getTeam(db: Database, teamId: string): Promise<OperatorTeam> {
  return requireRow(await selectTeams(db, eq(teams.id, teamId)), `Team ${teamId}`);
}

/** A code can pass to a team's next name, but two teams never share both, or a code within one race. */
export async function requireDistinctTeam(
  tx: Database,
  { id, category, name, code }: TeamRow,
): Promise<void> {
  const codeHolders = await tx
    .select()
    .from(teams)
    .where(and(eq(teams.category, category), eq(teams.code, code), ne(teams.id, id)));
  const raceIds = tx
    .select({ raceId: startEntries.raceId })
    .from(startEntries)
    .where(eq(startEntries.teamId, id));
  for (const holder of codeHolders) {
    const sharesRace = await hasRow(
      tx,
      startEntries,
      eq(startEntries.teamId, holder.id),
      inArray(startEntries.raceId, raceIds),
    );
    if (sharesRace || createTeamKey(holder.name) === createTeamKey(name)) {
      throw new RequestError('team_code_taken', `Team ${holder.id} already has the code ${code}`);
    }
  }
}

export async function insertTeam(
  tx: Database,
  { category, name, code, color }: Required<TeamInput>,
): Promise<TeamRow> {
  return requireRow(await tx.insert(teams).values({ category, name, code, color }).returning(), 'Team');
}

export function createTeam({ db }: Context, input: TeamInput): Promise<{ id: string }> {
  return db.transaction(async (tx) => {
    await acquireRiderLock(tx);
    const usedColors = (await listTeams(tx, input.category)).map(({ color }) => color);
    const team = await insertTeam(tx, { ...input, color: input.color ?? chooseTeamColor(usedColors) });
    await requireDistinctTeam(tx, team);
    return { id: team.id };
  });
}

export async function updateTeam({ db }: Context, teamId: string, changes: TeamChanges): Promise<void> {
  await db.transaction(async (tx) => {
    await acquireRiderLock(tx);
    const team = { ...(await getTeam(tx, teamId)), ...changes };
    await requireDistinctTeam(tx, team);
    await tx
      .update(teams)
      .set({ name: team.name, code: team.code, color: team.color })
      .where(eq(teams.id, teamId));
  });
}

/** Picks and results name only teams of a start list, so a team that is on none has neither. */
export async function deleteTeam({ db }: Context, teamId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await acquireRiderLock(tx);
    if (await hasRow(tx, startEntries, eq(startEntries.teamId, teamId))) {
      throw new RequestError('has_start_entries', `Team ${teamId} is on a start list`);
    }
    if (await hasRow(tx, riders, eq(riders.teamId, teamId))) {
      throw new RequestError('team_has_riders', `Team ${teamId} is the current team of a rider`);
    }
    requireRow(await tx.delete(teams).where(eq(teams.id, teamId)).returning(), `Team ${teamId}`);
  });
}
