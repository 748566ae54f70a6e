import Papa from 'papaparse';
import { z } from 'zod';
import type { Database } from '../../src/db/client.ts';
import type { Context } from '../../src/dependencies.ts';
import type { Category } from '../../src/rules/enums.ts';
import { foldText } from '../../src/rules/text.ts';
import { importStartList } from '../../src/services/operator/startLists.ts';
import { updateTeam } from '../../src/services/operator/teams.ts';
import { loadStartList } from '../../src/services/startLists.ts';
import { readDataFile } from './dataFiles.ts';

const START_LIST_COLUMNS = ['bib', 'rider', 'team', 'team_code', 'nationality'];

const riderRowSchema = z.object({
  bib: z.string(),
  rider: z.string(),
  team: z.string(),
  team_code: z.string(),
  nationality: z.string(),
  team_color: z.string(),
  specialty: z.enum(['climber', 'puncheur', 'rouleur', 'sprinter']),
  level: z.coerce.number(),
  is_young: z.stringbool(),
});

export interface DemoRider {
  riderId: string;
  teamId: string;
  abandonedAtStage: number | null;
  specialty: z.infer<typeof riderRowSchema>['specialty'];
  /** From 1 to 10, made up for the simulation. */
  level: number;
  isYoung: boolean;
}

export async function importPeloton(context: Context, raceId: string, category: Category): Promise<void> {
  const rows = readDataFile(`${category}.csv`, riderRowSchema);
  await importStartList(context, raceId, Papa.unparse(rows, { columns: START_LIST_COLUMNS }));
  for (const { id, code, color } of (await loadStartList(context.db, raceId)).teams) {
    const teamColor = rows.find((row) => row.team_code === code)?.team_color;
    if (teamColor !== color) await updateTeam(context, id, { color: teamColor });
  }
}

/** Returns a race's start list with each rider's abilities. A rider whom an operator added is average. */
export async function loadDemoRiders(db: Database, raceId: string, category: Category): Promise<DemoRider[]> {
  const rowByName = new Map(
    readDataFile(`${category}.csv`, riderRowSchema).map((row) => [foldText(row.rider), row]),
  );
  const { entries } = await loadStartList(db, raceId);
  return entries.map(({ riderId, teamId, abandonedAtStage, name }) => {
    const row = rowByName.get(foldText(name));
    return {
      riderId,
      teamId,
      abandonedAtStage,
      specialty: row?.specialty ?? 'puncheur',
      level: row?.level ?? 4,
      isYoung: row?.is_young ?? false,
    };
  });
}
