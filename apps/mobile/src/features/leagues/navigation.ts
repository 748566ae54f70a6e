import { router } from 'expo-router';

export function openLeague(leagueId: string): void {
  router.push(`/leagues/${leagueId}`);
}

export function openLeaguesTab(): void {
  router.dismissTo('/leagues');
}

/** Opens a member's stages in `raceId`, or else in the current race. */
export function openMember(leagueId: string, userId: string, raceId?: string): void {
  router.push({ pathname: '/leagues/[leagueId]/members/[userId]', params: { leagueId, userId, raceId } });
}
