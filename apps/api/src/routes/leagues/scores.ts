import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema, idSchema } from '../../schemas/common.ts';
import { leagueRankingQuerySchema, memberParamsSchema } from '../../schemas/leagues.ts';
import {
  leaguePicksPageSchema,
  leagueStageResultSchema,
  memberRaceSchema,
} from '../../schemas/leagueStages.ts';
import { searchQuerySchema } from '../../schemas/paging.ts';
import { rankingPageSchema } from '../../schemas/rankings.ts';
import { getLeagueRankingPage } from '../../services/leagues/leagueRankings.ts';
import {
  getLeaguePicksPage,
  getLeagueStageResult,
  getMemberRace,
} from '../../services/leagues/leagueStages.ts';

const stageParamsSchema = idParamsSchema.extend({ stageId: idSchema });

export const scoreRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/leagues/:id/ranking',
      summary: "Get a page of a league's ranking of a race or a season, or search it by pseudo",
      access: 'player',
      params: idParamsSchema,
      query: leagueRankingQuerySchema,
      response: rankingPageSchema,
    },
    ({ context, caller, params, query }) => getLeagueRankingPage(context, caller.playerKey, params.id, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/leagues/:id/members/:userId/stages',
      summary: "Explain a member's points on the locked stages of a race",
      access: 'player',
      params: memberParamsSchema,
      query: z.object({ raceId: idSchema }),
      response: memberRaceSchema,
    },
    ({ context, caller, params, query }) =>
      getMemberRace(context, caller.playerKey, {
        leagueId: params.id,
        userId: params.userId,
        raceId: query.raceId,
      }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/leagues/:id/stages/:stageId/picks',
      summary: "List the members' picks, jokers and tokens on a locked stage",
      access: 'player',
      params: stageParamsSchema,
      query: searchQuerySchema,
      response: leaguePicksPageSchema,
    },
    ({ context, caller, params, query }) =>
      getLeaguePicksPage(context, caller.playerKey, { leagueId: params.id, stageId: params.stageId }, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/leagues/:id/stages/:stageId/result',
      summary: "Get the caller's points on a stage in a league, and the league's pick distribution",
      access: 'player',
      params: stageParamsSchema,
      response: leagueStageResultSchema,
    },
    ({ context, caller, params }) =>
      getLeagueStageResult(context, caller.playerKey, { leagueId: params.id, stageId: params.stageId }),
  ),
];
