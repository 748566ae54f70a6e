import { and, between, eq, ne, sql } from 'drizzle-orm';
import { type Database, equalsAny, readSnapshot } from '../../db/client.ts';
import { runWithSessionLock } from '../../db/locks.ts';
import { profiles } from '../../db/schema/accounts.ts';
import { races } from '../../db/schema/races.ts';
import { playerBadges } from '../../db/schema/statistics.ts';
import type { Context } from '../../dependencies.ts';
import { type BadgeCode, isBadgeEarned, listRaceBadges } from '../../rules/badges.ts';
import { listScoredRaces, loadOutcomes } from '../leagues/periodOutcomes.ts';
import { findRaceRow } from '../races.ts';
import { createRoster, loadOverallRoster } from '../rankings/roster.ts';
import { loadRaceOutcome } from '../scoring/raceOutcome.ts';
import { loadRaceRecords, type RaceRecords } from './raceRecords.ts';

const PLAYERS_PER_BATCH = 5000;

type KeysByBadge = Map<BadgeCode, number[]>;

/** Returns, for every race badge, those of `playerKeys` who earn it. */
function listEarners(records: RaceRecords, playerKeys: number[]): KeysByBadge {
  const badges = listRaceBadges(records.stageCount);
  const earners: KeysByBadge = new Map(badges.map(({ code }) => [code, []]));
  for (const playerKey of playerKeys) {
    const record = records.getRecord(playerKey);
    for (const badge of badges) {
      if (isBadgeEarned(badge, record)) earners.get(badge.code)?.push(playerKey);
    }
  }
  return earners;
}

/** `playerKeys` must be consecutive players, in ascending order. */
function listHolderGroups(db: Database, playerKeys: number[]) {
  const { playerKey, code, raceId } = playerBadges;
  return db
    .select({ code, raceId, playerKeys: sql<number[]>`to_json(array_agg(${playerKey}))` })
    .from(playerBadges)
    .where(between(playerKey, playerKeys[0] ?? 0, playerKeys.at(-1) ?? 0))
    .groupBy(code, raceId);
}

function excludeKeys(playerKeys: number[], excludedKeys: number[]): number[] {
  const exclusions = new Set(excludedKeys);
  return playerKeys.filter((playerKey) => !exclusions.has(playerKey));
}

/** Selecting from `profiles` skips an account that was deleted since the snapshot. */
async function insertBadges(
  { db, now }: Context,
  raceId: string,
  code: BadgeCode,
  playerKeys: number[],
): Promise<void> {
  if (playerKeys.length === 0) return;
  await db.execute(sql`
    insert into ${playerBadges} (player_key, code, race_id, unlocked_at)
    select ${profiles.playerKey}, ${code}, ${raceId}, ${now} from ${profiles}
    where ${equalsAny(profiles.playerKey, playerKeys)} for key share`);
}

function matchBadges(raceId: string, code: BadgeCode, playerKeys: number[]) {
  return and(
    equalsAny(playerBadges.playerKey, playerKeys),
    eq(playerBadges.code, code),
    eq(playerBadges.raceId, raceId),
  );
}

/** Withdraws the badges that `raceId` no longer earns. One that another race earns passes to it, with its date. */
async function withdrawBadges(db: Database, raceId: string, unearnedBadges: KeysByBadge): Promise<void> {
  const playerKeys = [...new Set([...unearnedBadges.values()].flat())];
  const roster = createRoster(playerKeys);
  const earnersByRace = new Map<string, KeysByBadge>();
  await readSnapshot(db, async (tx) => {
    for (const outcome of await loadOutcomes(tx, await listScoredRaces(tx, ne(races.id, raceId)))) {
      earnersByRace.set(outcome.raceId, listEarners(await loadRaceRecords(tx, roster, outcome), playerKeys));
    }
  });

  for (const [code, unearnedKeys] of unearnedBadges) {
    for (const [otherRaceId, earners] of earnersByRace) {
      const earnerKeys = new Set(earners.get(code));
      const keptKeys = unearnedKeys.filter((playerKey) => earnerKeys.has(playerKey));
      if (keptKeys.length === 0) continue;
      await db
        .update(playerBadges)
        .set({ raceId: otherRaceId })
        .where(matchBadges(raceId, code, keptKeys));
    }
    await db.delete(playerBadges).where(matchBadges(raceId, code, unearnedKeys));
  }
}

async function awardBatch(
  context: Context,
  raceId: string,
  records: RaceRecords,
  playerKeys: number[],
): Promise<void> {
  const holderGroups = await listHolderGroups(context.db, playerKeys);
  const unearnedBadges: KeysByBadge = new Map();
  for (const [code, earnerKeys] of listEarners(records, playerKeys)) {
    const groups = holderGroups.filter((group) => group.code === code);
    const holderKeys = groups.flatMap((group) => group.playerKeys);
    await insertBadges(context, raceId, code, excludeKeys(earnerKeys, holderKeys));

    const raceHolderKeys = groups.find((group) => group.raceId === raceId)?.playerKeys ?? [];
    const unearnedKeys = excludeKeys(raceHolderKeys, earnerKeys);
    if (unearnedKeys.length > 0) unearnedBadges.set(code, unearnedKeys);
  }
  if (unearnedBadges.size > 0) await withdrawBadges(context.db, raceId, unearnedBadges);
}

/**
 * Brings the stored badges in line with a race's current results, and writes only the differences.
 * The lock spans all races, because a run leaves alone a badge that another race's run could be withdrawing.
 */
export function awardBadges(context: Context, raceId: string): Promise<void> {
  return runWithSessionLock(context.pool, 'badges', async (db) => {
    const race = await findRaceRow(db, raceId);
    if (!race) return;
    const { playerKeys, records } = await readSnapshot(db, async (tx) => {
      const roster = await loadOverallRoster(tx);
      const outcome = await loadRaceOutcome(tx, race);
      return { playerKeys: roster.playerKeys, records: await loadRaceRecords(tx, roster, outcome) };
    });
    for (let start = 0; start < playerKeys.length; start += PLAYERS_PER_BATCH) {
      const batchKeys = [...playerKeys.subarray(start, start + PLAYERS_PER_BATCH)];
      await awardBatch({ ...context, db }, raceId, records, batchKeys);
    }
  });
}
