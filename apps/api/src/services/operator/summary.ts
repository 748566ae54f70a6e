import { eq, isNotNull, isNull, or } from 'drizzle-orm';
import { type Database, readSnapshot } from '../../db/client.ts';
import { jerseyWinners, stagePublications } from '../../db/schema/results.ts';
import { raceScorings } from '../../db/schema/scores.ts';
import type { Context } from '../../dependencies.ts';
import type { OperatorSummary } from '../../schemas/operator.ts';
import type { Race } from '../../schemas/races.ts';
import { countOpenReports } from '../moderation/reports.ts';
import { getRaceRow, listRaces } from '../races.ts';
import { enqueueScoring } from '../scoring/scoringRequests.ts';
import { listOperatorStages } from './details.ts';

async function listMissingJerseyWinners(
  tx: Database,
  races: Race[],
): Promise<OperatorSummary['missingJerseyWinners']> {
  const winners = await tx.select().from(jerseyWinners);
  return races.flatMap((race) => {
    const awardedJerseys = winners.filter(({ raceId }) => raceId === race.id).map(({ jersey }) => jersey);
    const jerseys = race.jerseys.filter((jersey) => !awardedJerseys.includes(jersey));
    return jerseys.length > 0 ? { race, jerseys } : [];
  });
}

async function listFailedScorings(tx: Database, races: Race[]): Promise<OperatorSummary['failedScorings']> {
  const scorings = await tx.select().from(raceScorings).where(isNotNull(raceScorings.failedAt));
  return races.flatMap((race) => {
    const scoring = scorings.find(({ raceId }) => raceId === race.id);
    return scoring?.failedAt
      ? { race, failedAt: scoring.failedAt, message: scoring.failureMessage ?? '' }
      : [];
  });
}

/** Returns what needs an operator, in calendar order. */
export function getOperatorSummary({ db, now }: Context): Promise<OperatorSummary> {
  return readSnapshot(db, async (tx) => {
    const races = await listRaces(tx, now);
    const lacksFinalResult = or(isNull(stagePublications.stageId), eq(stagePublications.isProvisional, true));
    const pendingStages = await listOperatorStages(tx, now, lacksFinalResult);
    const closedStages = pendingStages.filter(({ status }) => status === 'locked' || status === 'scored');
    const openRaceIds = new Set(
      pendingStages.filter(({ status }) => status === 'open').map(({ raceId }) => raceId),
    );
    const closedRaces = races.filter(({ id, stageCount }) => stageCount > 0 && !openRaceIds.has(id));
    return {
      stagesAwaitingResult: races.flatMap((race) =>
        closedStages.filter(({ raceId }) => raceId === race.id).map((stage) => ({ race, stage })),
      ),
      racesWithoutStages: races.filter(({ stageCount }) => stageCount === 0),
      racesWithoutStartList: races.filter(
        ({ hasStartList, status }) => !hasStartList && status !== 'finished',
      ),
      missingJerseyWinners: await listMissingJerseyWinners(tx, closedRaces),
      failedScorings: await listFailedScorings(tx, races),
      openReportCount: await countOpenReports(tx),
    };
  });
}

export async function retryScoring({ db }: Context, raceId: string): Promise<void> {
  const race = await getRaceRow(db, raceId);
  await enqueueScoring(db, race.id);
}
