import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import { idParamsSchema, idSchema } from '../schemas/common.ts';
import { jerseyRidersSchema, pickInputSchema, stagePickSchema } from '../schemas/picks.ts';
import { saveJerseyPicks } from '../services/jerseyPicks.ts';
import { removeJoker, setJoker } from '../services/jokers.ts';
import { savePick } from '../services/picks.ts';

export const pickRoutes = [
  defineRoute(
    {
      method: 'put',
      path: '/stages/:id/pick',
      summary: 'Pick a rider or a team for an open stage',
      access: 'player',
      params: idParamsSchema,
      body: pickInputSchema,
      response: stagePickSchema,
    },
    ({ context, caller, params, body }) => savePick(context, caller.playerKey, params.id, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/races/:id/joker',
      summary: 'Set the joker on an open stage, or move it there',
      access: 'player',
      params: idParamsSchema,
      body: z.object({ stageId: idSchema }),
    },
    ({ context, caller, params, body }) => setJoker(context, caller.playerKey, params.id, body.stageId),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/races/:id/joker',
      summary: 'Take the joker back from an open stage',
      access: 'player',
      params: idParamsSchema,
    },
    ({ context, caller, params }) => removeJoker(context, caller.playerKey, params.id),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/races/:id/jersey-picks',
      summary: 'Replace all jersey picks, until the first deadline',
      access: 'player',
      params: idParamsSchema,
      body: jerseyRidersSchema,
    },
    ({ context, caller, params, body }) => saveJerseyPicks(context, caller.playerKey, params.id, body),
  ),
];
