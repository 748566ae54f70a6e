import { and, eq, inArray } from 'drizzle-orm';
import { type Database, equalsAny, readSnapshot } from '../../db/client.ts';
import { memberships } from '../../db/schema/leagues.ts';
import { races } from '../../db/schema/races.ts';
import { playerBadges } from '../../db/schema/statistics.ts';
import type { Context } from '../../dependencies.ts';
import { BADGE_CODES, type BadgeCode, LEAGUE_BADGE, listRaceBadges } from '../../rules/badges.ts';
import { findCurrentRace } from '../../rules/schedule.ts';
import type { Badge } from '../../schemas/badges.ts';
import { listScoredRaces, loadOutcomes } from '../leagues/periodOutcomes.ts';
import { listRaces } from '../races.ts';
import { createRoster } from '../rankings/roster.ts';
import type { RaceOutcome } from '../scoring/raceOutcome.ts';
import { loadRaceRecords } from './raceRecords.ts';

type Progress = Pick<Badge, 'code' | 'progress' | 'target'>;

function listUnlockedBadges(db: Database, playerKey: number) {
  const { code, unlockedAt, isCelebrated } = playerBadges;
  return db
    .select({ code, unlockedAt, isCelebrated })
    .from(playerBadges)
    .where(eq(playerBadges.playerKey, playerKey))
    .orderBy(code);
}

/** Returns the live races or, between races, the latest one. */
async function loadCurrentOutcomes(tx: Database, now: Date): Promise<RaceOutcome[]> {
  const calendar = await listRaces(tx, now);
  const currentRace = findCurrentRace(calendar);
  const raceIds = calendar
    .filter((race) => race.status === 'live' || race === currentRace)
    .map(({ id }) => id);
  return loadOutcomes(tx, await listScoredRaces(tx, equalsAny(races.id, raceIds)));
}

/** Lists at least one entry per badge, those closest to their target first. */
async function listProgress(tx: Database, now: Date, playerKey: number): Promise<Progress[]> {
  const leagueCount = await tx.$count(memberships, eq(memberships.playerKey, playerKey));
  const entries: Progress[] = [{ ...LEAGUE_BADGE, progress: leagueCount }];
  for (const outcome of await loadCurrentOutcomes(tx, now)) {
    const records = await loadRaceRecords(tx, createRoster([playerKey]), outcome);
    const record = records.getRecord(playerKey);
    for (const badge of listRaceBadges(records.stageCount)) {
      entries.push({ code: badge.code, target: badge.target, progress: badge.measureProgress(record) });
    }
  }
  const defaultEntries = listRaceBadges(0).map(({ code, target }) => ({ code, target, progress: 0 }));
  return [...entries, ...defaultEntries].sort((a, b) => b.progress / b.target - a.progress / a.target);
}

export function listBadges({ db, now }: Context, playerKey: number): Promise<Badge[]> {
  return readSnapshot(db, async (tx) => {
    const unlockedBadges = await listUnlockedBadges(tx, playerKey);
    const entries = await listProgress(tx, now, playerKey);
    const bestEntries = BADGE_CODES.flatMap((code) => entries.find((entry) => entry.code === code) ?? []);
    return bestEntries.map(({ code, progress, target }) => {
      const unlockedAt = unlockedBadges.find((badge) => badge.code === code)?.unlockedAt ?? null;
      return { code, unlockedAt, progress: unlockedAt ? target : Math.min(progress, target), target };
    });
  });
}

export async function listNewBadgeCodes({ db }: Context, playerKey: number): Promise<BadgeCode[]> {
  const badges = await listUnlockedBadges(db, playerKey);
  return badges.filter(({ isCelebrated }) => !isCelebrated).map(({ code }) => code);
}

export async function markBadgesCelebrated(
  { db }: Context,
  playerKey: number,
  codes: BadgeCode[],
): Promise<void> {
  await db
    .update(playerBadges)
    .set({ isCelebrated: true })
    .where(and(eq(playerBadges.playerKey, playerKey), inArray(playerBadges.code, codes)));
}
