import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { createdSchema, idParamsSchema, idSchema } from '../../schemas/common.ts';
import { raceInputSchema, stageNumberSchema } from '../../schemas/operator.ts';
import { jerseyRidersSchema } from '../../schemas/picks.ts';
import { setAbandonStage } from '../../services/operator/abandons.ts';
import { enterJerseyWinners } from '../../services/operator/jerseyWinners.ts';
import { createRace } from '../../services/operator/races.ts';
import { importStartList } from '../../services/operator/startLists.ts';

export const operatorRaceRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/operator/races',
      summary: 'Create a race',
      access: 'operator',
      body: raceInputSchema,
      response: createdSchema,
      status: 201,
    },
    ({ context, body }) => createRace(context, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/operator/races/:id/start-list',
      summary: 'Import the start list',
      access: 'operator',
      params: idParamsSchema,
      body: z.object({ csv: z.string() }),
    },
    ({ context, params, body }) => importStartList(context, params.id, body.csv),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/operator/races/:id/start-list/:riderId',
      summary: 'Mark or unmark an abandon',
      access: 'operator',
      params: idParamsSchema.extend({ riderId: idSchema }),
      body: z.object({ abandonedAtStage: stageNumberSchema.nullable() }),
    },
    ({ context, params, body }) => setAbandonStage(context, params.id, params.riderId, body.abandonedAtStage),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/operator/races/:id/jersey-winners',
      summary: 'Replace the jersey winners',
      access: 'operator',
      params: idParamsSchema,
      body: jerseyRidersSchema,
      status: 202,
    },
    ({ context, caller, params, body }) => enterJerseyWinners(context, caller.id, params.id, body),
  ),
];
