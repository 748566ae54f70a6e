import { router } from 'expo-router';
import type { Stage } from '@/api/schema.generated';
import { openStage } from '@/features/common/navigation';
import { selectLeague } from '@/stores/selectedLeague';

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

/** Opens a stage with its tokens, picks and points set to the league that the player comes from. */
export function openLeagueStage(leagueId: string, stage: Pick<Stage, 'id' | 'raceId' | 'status'>): void {
  selectLeague(leagueId);
  openStage(stage);
}
