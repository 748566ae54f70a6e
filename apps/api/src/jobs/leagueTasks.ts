import { rebuildPartnerLeague } from '../services/leagues/partnerRankings.ts';
import { rebuildLeagueJob } from '../services/leagues/rebuildRequests.ts';
import { defineTask } from './defineTask.ts';

export const leagueTasks = [
  defineTask(rebuildLeagueJob, (context, { leagueId }) => rebuildPartnerLeague(context, leagueId)),
];
