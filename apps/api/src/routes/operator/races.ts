import { defineRoute } from '../../http/defineRoute.ts';
import { createdSchema, idParamsSchema } from '../../schemas/common.ts';
import { operatorRaceSchema, raceInputSchema } from '../../schemas/operator.ts';
import { getOperatorRace } from '../../services/operator/details.ts';
import { createRace, deleteRace, updateRace } from '../../services/operator/races.ts';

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
      method: 'get',
      path: '/operator/races/:id',
      summary: 'Get a race with its stages and jersey winners',
      access: 'operator',
      params: idParamsSchema,
      response: operatorRaceSchema,
    },
    ({ context, params }) => getOperatorRace(context, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/operator/races/:id',
      summary: 'Edit a race',
      access: 'operator',
      params: idParamsSchema,
      body: raceInputSchema.partial(),
    },
    ({ context, params, body }) => updateRace(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/operator/races/:id',
      summary: 'Delete a race without picks or results',
      access: 'operator',
      params: idParamsSchema,
    },
    ({ context, params }) => deleteRace(context, params.id),
  ),
];
