import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import { findCurrentRace } from '../rules/schedule.ts';
import { idParamsSchema } from '../schemas/common.ts';
import { raceDetailSchema, raceSchema, stageResultSchema, stageSchema } from '../schemas/races.ts';
import { startListSchema } from '../schemas/startLists.ts';
import { getRaceDetail } from '../services/raceDetails.ts';
import { getRaceRow, listRaces } from '../services/races.ts';
import { getPlayerStage, getStageResult } from '../services/stages.ts';
import { loadStartList } from '../services/startLists.ts';

export const raceRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/races',
      summary: 'List the races in calendar order',
      access: 'player',
      response: z.object({ races: z.array(raceSchema), currentRaceId: z.string().nullable() }),
    },
    async ({ context }) => {
      const races = await listRaces(context.db, context.now);
      return { races, currentRaceId: findCurrentRace(races)?.id ?? null };
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/races/:id',
      summary: "Get a race with its stages and the caller's picks",
      access: 'player',
      params: idParamsSchema,
      response: raceDetailSchema,
    },
    ({ context, caller, params }) => getRaceDetail(context, caller.playerKey, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/races/:id/start-list',
      summary: "Get a race's riders and teams",
      access: 'player',
      params: idParamsSchema,
      response: startListSchema,
    },
    async ({ context, params }) => {
      const race = await getRaceRow(context.db, params.id);
      return loadStartList(context.db, race.id);
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/stages/:id',
      summary: "Get a stage with the caller's pick and points",
      access: 'player',
      params: idParamsSchema,
      response: stageSchema,
    },
    ({ context, caller, params }) => getPlayerStage(context, caller.playerKey, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/stages/:id/result',
      summary: 'Get the top 20 of a scored stage',
      access: 'player',
      params: idParamsSchema,
      response: stageResultSchema,
    },
    ({ context, params }) => getStageResult(context, params.id),
  ),
];
