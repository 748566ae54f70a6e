import { router } from 'expo-router';

/** Opens a rider's statistics in one race or, without `raceId`, in all. */
export function openRider(riderId: string, raceId?: string): void {
  router.push({ pathname: '/riders/[riderId]', params: { riderId, raceId } });
}

export interface LeagueTarget {
  leagueId: string;
  /** Defaults to the current race. */
  raceId?: string;
}

export function openHonours(params: LeagueTarget): void {
  router.push({ pathname: '/leagues/[leagueId]/honours', params: { ...params } });
}

export function openHeadToHead(params: LeagueTarget & { userId: string }): void {
  router.push({ pathname: '/leagues/[leagueId]/head-to-head/[userId]', params: { ...params } });
}
