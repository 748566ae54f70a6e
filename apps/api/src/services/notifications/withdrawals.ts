import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Database, equalsAny } from '../../db/client.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { announcedWithdrawals } from '../../db/schema/notifications.ts';
import { jerseyPicks, picks } from '../../db/schema/picks.ts';
import { type StageRow, stages } from '../../db/schema/races.ts';
import type { Context } from '../../dependencies.ts';
import { formatWithdrawal } from '../../push/texts.ts';
import { isEligible } from '../../rules/eligibility.ts';
import { getStageStatus } from '../../rules/schedule.ts';
import type { Selection } from '../../schemas/startLists.ts';
import { findRaceRow, hasBindingDeadline } from '../races.ts';
import { createRoster } from '../rankings/roster.ts';
import { listPickGroups } from '../scoring/raceScores.ts';
import { loadSelections } from '../startLists.ts';
import { defineBatchJob, enqueueBatchesFromQuery, type NotificationType } from './delivery.ts';
import { getStageRoute } from './stageSubjects.ts';

const subjectSchema = z.object({ raceId: z.string(), selectionId: z.string() });

/** A rider or a team that is out of the race, with the picks on it that can still be changed. */
interface Withdrawal {
  raceId: string;
  selection: Selection;
  /** In deadline order. */
  openStages: StageRow[];
  areJerseysOpen: boolean;
}

async function listWithdrawals(db: Database, now: Date, raceId: string): Promise<Withdrawal[]> {
  const raceStages = await db
    .select()
    .from(stages)
    .where(and(eq(stages.raceId, raceId), hasBindingDeadline))
    .orderBy(stages.deadline);
  const selections = await loadSelections(db, raceId);
  return [...selections.values()].flatMap((selection) => {
    const openStages = raceStages.filter(
      (stage) => getStageStatus(stage, now) === 'open' && !isEligible(selection, stage.number),
    );
    if (openStages.length === 0) return [];
    return { raceId, selection, openStages, areJerseysOpen: openStages[0] === raceStages[0] };
  });
}

function matchStagePicks({ selection, openStages }: Withdrawal) {
  const stageIds = openStages.map(({ id }) => id);
  return and(
    inArray(picks.stageId, stageIds),
    eq(selection.kind === 'rider' ? picks.riderId : picks.teamId, selection.id),
  );
}

function matchJerseyPicks({ raceId, selection, areJerseysOpen }: Withdrawal) {
  return areJerseysOpen
    ? and(eq(jerseyPicks.riderId, selection.id), eq(jerseyPicks.raceId, raceId))
    : sql`false`;
}

/** Returns the next affected stage by player key, or null for a player with only a jersey pick to change. */
async function loadAffectedPicks(db: Database, withdrawal: Withdrawal, playerKeys: number[]) {
  const jerseyRows = await db
    .select({ playerKey: jerseyPicks.playerKey })
    .from(jerseyPicks)
    .where(and(equalsAny(jerseyPicks.playerKey, playerKeys), matchJerseyPicks(withdrawal)));
  const { selection, openStages } = withdrawal;
  // With a condition on the selection, PostgreSQL would scan all of a favourite's picks for every batch.
  const groups = await listPickGroups(
    db,
    createRoster(playerKeys),
    openStages.map(({ id }) => id),
  );
  const stageByKey = new Map<number, StageRow | null>();
  for (const { playerKey } of jerseyRows) stageByKey.set(playerKey, null);
  for (const stage of openStages.toReversed()) {
    const group = groups.find(
      ({ stageId, selectionId }) => stageId === stage.id && selectionId === selection.id,
    );
    for (const playerKey of group?.playerKeys ?? []) stageByKey.set(playerKey, stage);
  }
  return stageByKey;
}

export const withdrawalNotification: NotificationType<z.infer<typeof subjectSchema>> = {
  job: defineBatchJob('send_withdrawals', subjectSchema, 'urgent'),
  category: 'deadlineReminder',
  async composePushes({ db, now }, { raceId, selectionId }, recipients) {
    const race = await findRaceRow(db, raceId);
    const withdrawal = (await listWithdrawals(db, now, raceId)).find(
      ({ selection }) => selection.id === selectionId,
    );
    if (!race || !withdrawal) return [];
    const playerKeys = recipients.map(({ playerKey }) => playerKey);
    const stageByKey = await loadAffectedPicks(db, withdrawal, playerKeys);
    return recipients.flatMap((recipient) => {
      const stage = stageByKey.get(recipient.playerKey);
      if (stage === undefined) return [];
      return {
        recipient,
        title: race.name,
        body: formatWithdrawal(recipient.locale, withdrawal.selection.name, stage && stage.number),
        route: stage ? getStageRoute(stage, 'pick') : `/races/${raceId}/jerseys`,
      };
    });
  },
};

async function announceWithdrawal(tx: Database, withdrawal: Withdrawal): Promise<void> {
  const { raceId, selection } = withdrawal;
  const unalertedPlayers = sql`
    select player_key from ${picks} where ${matchStagePicks(withdrawal)}
    union select player_key from ${jerseyPicks} where ${matchJerseyPicks(withdrawal)}
    except select player_key from ${announcedWithdrawals}
      where selection_id = ${selection.id} and race_id = ${raceId}
        and abandoned_at_stage = ${selection.abandonedAtStage}`;
  await enqueueBatchesFromQuery(
    tx,
    withdrawalNotification,
    { raceId, selectionId: selection.id },
    unalertedPlayers,
  );
  await tx.execute(sql`
    insert into ${announcedWithdrawals} (player_key, race_id, selection_id, abandoned_at_stage)
    select player_key, ${raceId}, ${selection.id}, ${selection.abandonedAtStage}
    from (${unalertedPlayers}) as players`);
}

/** Alerts each player once per withdrawn rider or team, however many open picks they have on it. */
export async function announceWithdrawals({ db, now }: Context, raceId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await acquireTransactionLock(tx, `announce-withdrawals:${raceId}`);
    for (const withdrawal of await listWithdrawals(tx, now, raceId)) await announceWithdrawal(tx, withdrawal);
  });
}
