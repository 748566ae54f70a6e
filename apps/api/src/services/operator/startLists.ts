import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { riders, startEntries, teams } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { requireRow } from '../../errors/requestError.ts';
import { parseStartList } from '../../import/csv.ts';
import type { Category } from '../../rules/enums.ts';
import { foldText } from '../../rules/text.ts';
import { acquireRaceLock } from './races.ts';

const DEFAULT_TEAM_COLOR = '#62666F';

async function ensureTeam(tx: Database, category: Category, code: string, name: string): Promise<string> {
  const [team] = await tx
    .select()
    .from(teams)
    .where(and(eq(teams.category, category), eq(teams.code, code)));
  return (
    team?.id ??
    requireRow(
      await tx.insert(teams).values({ category, code, name, color: DEFAULT_TEAM_COLOR }).returning(),
      'Team',
    ).id
  );
}

async function ensureRider(
  tx: Database,
  category: Category,
  name: string,
  nationality: string | null,
  teamId: string,
): Promise<string> {
  const nameKey = foldText(name).split(/\W+/).sort().join(' ');
  const [rider] = await tx
    .select()
    .from(riders)
    .where(and(eq(riders.category, category), eq(riders.nameKey, nameKey)));
  const surname = name.slice(name.indexOf(' ') + 1);
  return (
    rider?.id ??
    requireRow(
      await tx.insert(riders).values({ category, name, surname, nameKey, nationality, teamId }).returning(),
      'Rider',
    ).id
  );
}

export async function importStartList({ db }: Context, raceId: string, csv: string): Promise<void> {
  const rows = parseStartList(csv);
  await db.transaction(async (tx) => {
    const { category } = await acquireRaceLock(tx, raceId);
    for (const { bib, ...row } of rows) {
      const teamId = await ensureTeam(tx, category, row.team_code, row.team);
      const riderId = await ensureRider(tx, category, row.rider, row.nationality || null, teamId);
      await tx
        .insert(startEntries)
        .values({ raceId, riderId, teamId, bib })
        .onConflictDoUpdate({ target: [startEntries.raceId, startEntries.riderId], set: { teamId, bib } });
    }
  });
}
