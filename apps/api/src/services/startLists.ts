import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/client.ts';
import { riders, type StageRow, startEntries, teams } from '../db/schema/races.ts';
import { RequestError } from '../errors/requestError.ts';
import { findTeamAbandonStage, isEligible } from '../rules/eligibility.ts';
import type { Selection, StartList } from '../schemas/startLists.ts';

export async function loadStartList(db: Database, raceId: string): Promise<StartList> {
  const rows = await db
    .select({
      entry: {
        riderId: startEntries.riderId,
        bib: startEntries.bib,
        teamId: startEntries.teamId,
        abandonedAtStage: startEntries.abandonedAtStage,
      },
      rider: { name: riders.name, surname: riders.surname, nationality: riders.nationality },
      team: { id: teams.id, name: teams.name, code: teams.code, color: teams.color },
    })
    .from(startEntries)
    .innerJoin(riders, eq(riders.id, startEntries.riderId))
    .innerJoin(teams, eq(teams.id, startEntries.teamId))
    .where(eq(startEntries.raceId, raceId))
    .orderBy(startEntries.bib, startEntries.isWithdrawn);
  return {
    entries: rows.map(({ entry, rider }) => ({ ...entry, ...rider })),
    teams: [...new Map(rows.map(({ team }) => [team.id, team])).values()],
  };
}

/** Returns every rider and team of a race, by id. */
export async function loadSelections(db: Database, raceId: string): Promise<Map<string, Selection>> {
  const startList = await loadStartList(db, raceId);
  const selections = new Map<string, Selection>();
  for (const team of startList.teams) {
    const entries = startList.entries.filter(({ teamId }) => teamId === team.id);
    for (const { riderId, name, surname, bib, abandonedAtStage } of entries) {
      selections.set(riderId, {
        kind: 'rider',
        id: riderId,
        name,
        // It starts lines and sentences, where a particle takes a capital: Van der Poel.
        shortName: surname.replace(/^./u, (letter) => letter.toUpperCase()),
        bib,
        team,
        abandonedAtStage,
      });
    }
    const { id, name } = team;
    selections.set(id, {
      kind: 'team',
      id,
      name,
      shortName: name,
      bib: null,
      team,
      abandonedAtStage: findTeamAbandonStage(entries),
    });
  }
  return selections;
}

/** Refuses a rider, or a team, that does not start `stage`. */
export async function requireEligibleSelection(
  db: Database,
  stage: Pick<StageRow, 'raceId' | 'number'>,
  { kind, id }: Pick<Selection, 'kind' | 'id'>,
): Promise<void> {
  const entries = await db
    .select({ abandonedAtStage: startEntries.abandonedAtStage })
    .from(startEntries)
    .where(
      and(
        eq(startEntries.raceId, stage.raceId),
        eq(kind === 'rider' ? startEntries.riderId : startEntries.teamId, id),
      ),
    );
  if (entries.some((entry) => isEligible(entry, stage.number))) return;
  throw new RequestError(
    `${kind}_ineligible`,
    `The ${kind} ${id} does not start stage ${stage.number} of race ${stage.raceId}`,
  );
}
