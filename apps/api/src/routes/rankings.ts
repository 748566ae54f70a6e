import { defineRoute } from '../http/defineRoute.ts';
import { rankingPageSchema, rankingQuerySchema } from '../schemas/rankings.ts';
import { getOverallRankingPage } from '../services/rankings/overallRanking.ts';

export const rankingRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/rankings',
      summary: 'Get a page of the overall ranking of a race or a season',
      access: 'player',
      query: rankingQuerySchema,
      response: rankingPageSchema,
    },
    ({ context, caller, query }) => getOverallRankingPage(context, caller.playerKey, query),
  ),
];
