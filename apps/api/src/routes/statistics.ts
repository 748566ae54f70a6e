import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import { idParamsSchema, idSchema } from '../schemas/common.ts';
import { memberParamsSchema } from '../schemas/leagues.ts';
import { headToHeadSchema, honoursSchema } from '../schemas/leagueStatistics.ts';
import { createPageSchema, searchQuerySchema } from '../schemas/paging.ts';
import {
  formGuideSchema,
  raceStatisticsSchema,
  riderSchema,
  riderStatisticsSchema,
  stageStatisticsSchema,
} from '../schemas/statistics.ts';
import { getFormGuide } from '../services/statistics/formGuide.ts';
import { getHeadToHead } from '../services/statistics/headToHead.ts';
import { getHonours } from '../services/statistics/honours.ts';
import { getRaceStatistics, getStageStatistics } from '../services/statistics/pickStatistics.ts';
import { getRiderStatistics, searchRiders } from '../services/statistics/riderStatistics.ts';

const raceQuerySchema = z.object({ raceId: idSchema });

export const statisticsRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/stages/:id/statistics',
      summary: "Get all players' picks and points on a locked stage, and the caller's percentile",
      access: 'player',
      params: idParamsSchema,
      response: stageStatisticsSchema,
    },
    ({ context, caller, params }) => getStageStatistics(context, caller.playerKey, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/stages/:id/form-guide',
      summary: "Get the recent results of a stage's riders, and the best of them on its stage type",
      access: 'player',
      params: idParamsSchema,
      response: formGuideSchema,
    },
    ({ context, params }) => getFormGuide(context, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/races/:id/statistics',
      summary: "Compare the caller's points on each scored stage of a race with all players'",
      access: 'player',
      params: idParamsSchema,
      response: raceStatisticsSchema,
    },
    ({ context, caller, params }) => getRaceStatistics(context, caller.playerKey, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/riders',
      summary: 'List the riders by surname, or search them by name',
      access: 'player',
      query: searchQuerySchema,
      response: createPageSchema(riderSchema),
    },
    ({ context, query }) => searchRiders(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/riders/:id/statistics',
      summary: "Get a rider's results and pick count, in one race or in all",
      access: 'player',
      params: idParamsSchema,
      query: raceQuerySchema.partial(),
      response: riderStatisticsSchema,
    },
    ({ context, params, query }) => getRiderStatistics(context, params.id, query.raceId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/leagues/:id/members/:userId/head-to-head',
      summary: "Compare the caller's league points with a member's, stage by stage",
      access: 'player',
      params: memberParamsSchema,
      query: raceQuerySchema,
      response: headToHeadSchema,
    },
    ({ context, caller, params, query }) =>
      getHeadToHead(context, caller, { leagueId: params.id, userId: params.userId, ...query }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/leagues/:id/honours',
      summary: "Get a league's stage winners in one race, and the winners of its past races",
      access: 'player',
      params: idParamsSchema,
      query: raceQuerySchema,
      response: honoursSchema,
    },
    ({ context, caller, params, query }) => getHonours(context, caller.playerKey, params.id, query.raceId),
  ),
];
