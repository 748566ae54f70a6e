import { isDeepStrictEqual } from 'node:util';
import { and, eq, exists, notExists, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Database, equalsAny, readSnapshot } from '../../db/client.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { announcedResults, pushDevices } from '../../db/schema/notifications.ts';
import { jokers, picks } from '../../db/schema/picks.ts';
import type { RaceRow, StageRow } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { requireRow } from '../../errors/requestError.ts';
import { formatResult, RESULT_EDITIONS } from '../../push/texts.ts';
import { MAX_STAGE_POINTS } from '../../rules/constants.ts';
import { calculateStagePoints } from '../../rules/points.ts';
import { loadSharedOutcome } from '../leagues/periodOutcomes.ts';
import { findRaceRow } from '../races.ts';
import { findRanking, listRankedPlayers } from '../rankings/rankingReader.ts';
import { createRoster } from '../rankings/roster.ts';
import {
  extractStageOutcome,
  loadRaceOutcome,
  type RaceOutcome,
  type ScoredStage,
} from '../scoring/raceOutcome.ts';
import { loadRaceScores } from '../scoring/raceScores.ts';
import { pickSelectionId } from '../stages.ts';
import { defineBatchJob, enqueueBatchesFromQuery, type NotificationType, type Push } from './delivery.ts';
import type { Recipient } from './recipients.ts';
import { findStageWithRace, getStageRoute } from './stageSubjects.ts';

const subjectSchema = z.object({ raceId: z.string(), stageId: z.string(), edition: z.enum(RESULT_EDITIONS) });
type ResultSubject = z.infer<typeof subjectSchema>;

/** Returns a function from each of `playerKeys` to that player's points on the stage. */
async function loadStagePoints(tx: Database, race: RaceRow, stageId: string, playerKeys: number[]) {
  const roster = createRoster(playerKeys);
  const outcome = extractStageOutcome(await loadSharedOutcome(tx, race), stageId);
  const { stages } = await loadRaceScores(tx, roster, outcome);
  const { basePoints, hasJoker } = requireRow(stages, `Scored stage ${stageId}`);
  return (playerKey: number) => {
    const index = roster.findIndex(playerKey);
    return calculateStagePoints(basePoints[index] ?? MAX_STAGE_POINTS, hasJoker(index));
  };
}

async function loadStandings(tx: Database, race: RaceRow, stage: StageRow, playerKeys: number[]) {
  const ranking = await findRanking(tx, { season: race.year, raceId: race.id, leagueId: null });
  const rankedPlayers = ranking ? await listRankedPlayers(tx, ranking.id, playerKeys) : [];
  // The stored movement is the one that the latest stage caused.
  const isLatestStage = ranking?.lastStageNumber === stage.number;
  return new Map(
    rankedPlayers.map(({ playerKey, rank, movement }) => [
      playerKey,
      { rank, movement: isLatestStage ? movement : 0 },
    ]),
  );
}

async function composeResultPushes(
  tx: Database,
  { stageId, edition }: ResultSubject,
  recipients: Recipient[],
): Promise<Push[]> {
  const match = await findStageWithRace(tx, stageId);
  if (match?.stage.status !== 'scored') return [];
  const { stage, race } = match;
  const playerKeys = recipients.map(({ playerKey }) => playerKey);
  const getPoints = await loadStagePoints(tx, race, stageId, playerKeys);
  const standings = await loadStandings(tx, race, stage, playerKeys);
  return recipients.map((recipient) => ({
    recipient,
    title: race.name,
    body: formatResult(recipient.locale, {
      stageNumber: stage.number,
      edition,
      points: getPoints(recipient.playerKey),
      standing: standings.get(recipient.playerKey),
    }),
    route: getStageRoute(stage, 'result'),
  }));
}

export const resultNotification: NotificationType<ResultSubject> = {
  job: defineBatchJob('send_results', subjectSchema, 'background'),
  category: 'results',
  composePushes: ({ db }, subject, recipients) =>
    readSnapshot(db, (tx) => composeResultPushes(tx, subject, recipients)),
};

/** Selects the players of the race: those with a pick on any of its scored stages. */
function selectParticipants(tx: Database, outcome: RaceOutcome) {
  const stageIds = outcome.stages.map(({ id }) => id);
  const ownPicks = tx
    .select()
    .from(picks)
    .where(and(eq(picks.playerKey, pushDevices.playerKey), equalsAny(picks.stageId, stageIds)));
  // In key order, a batch reads few ranking blocks.
  return tx
    .select({ playerKey: pushDevices.playerKey })
    .from(pushDevices)
    .where(exists(ownPicks))
    .orderBy(pushDevices.playerKey);
}

/** Selects the players who scored other points under `previousPoints`. A joker scores 0 under both. */
function selectAffectedPlayers(tx: Database, stage: ScoredStage, previousPoints: Record<string, number>) {
  const points = stage.pointsBySelection;
  const changedIds = Object.keys({ ...previousPoints, ...points }).filter(
    (id) => (previousPoints[id] ?? MAX_STAGE_POINTS) !== (points[id] ?? MAX_STAGE_POINTS),
  );
  const ownJoker = tx
    .select()
    .from(jokers)
    .where(and(eq(jokers.playerKey, picks.playerKey), eq(jokers.stageId, stage.id)));
  return tx
    .select({ playerKey: picks.playerKey })
    .from(picks)
    .where(
      and(
        eq(picks.stageId, stage.id),
        sql`${pickSelectionId} = any(${sql.param(changedIds)})`,
        notExists(ownJoker),
      ),
    )
    .orderBy(picks.playerKey);
}

async function announceStage(tx: Database, outcome: RaceOutcome, stage: ScoredStage): Promise<void> {
  const { id: stageId, pointsBySelection } = stage;
  const [previous] = await tx.select().from(announcedResults).where(eq(announcedResults.stageId, stageId));
  if (previous && isDeepStrictEqual(previous.pointsBySelection, pointsBySelection)) return;
  await tx
    .insert(announcedResults)
    .values({ stageId, pointsBySelection })
    .onConflictDoUpdate({ target: announcedResults.stageId, set: { pointsBySelection } });

  const firstEdition = stage.isProvisional ? 'provisional' : 'official';
  await enqueueBatchesFromQuery(
    tx,
    resultNotification,
    { raceId: outcome.raceId, stageId, edition: previous ? 'updated' : firstEdition },
    previous ? selectAffectedPlayers(tx, stage, previous.pointsBySelection) : selectParticipants(tx, outcome),
  );
}

/** Announces each new result to the race's players, and each correction to the players whom it affects. */
export async function announceResults({ db }: Context, raceId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await acquireTransactionLock(tx, `announce-results:${raceId}`);
    const race = await findRaceRow(tx, raceId);
    if (!race) return;
    const outcome = await loadRaceOutcome(tx, race);
    for (const stage of outcome.stages) await announceStage(tx, outcome, stage);
  });
}
