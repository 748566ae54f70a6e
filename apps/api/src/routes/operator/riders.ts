import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { createdSchema, idParamsSchema } from '../../schemas/common.ts';
import { operatorRiderSchema, riderInputSchema, riderQuerySchema } from '../../schemas/operatorRiders.ts';
import {
  createRider,
  deleteRider,
  getRider,
  listRiders,
  updateRider,
} from '../../services/operator/riders.ts';

export const operatorRiderRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/operator/riders',
      summary: 'Search the riders',
      access: 'operator',
      query: riderQuerySchema,
      response: z.object({ riders: z.array(operatorRiderSchema), nextCursor: z.string().nullable() }),
    },
    ({ context, query }) => listRiders(context, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/operator/riders',
      summary: 'Create a rider',
      access: 'operator',
      body: riderInputSchema,
      response: createdSchema,
      status: 201,
    },
    ({ context, body }) => createRider(context, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/operator/riders/:id',
      summary: 'Get a rider',
      access: 'operator',
      params: idParamsSchema,
      response: operatorRiderSchema,
    },
    ({ context, params }) => getRider(context.db, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/operator/riders/:id',
      summary: 'Edit a rider',
      access: 'operator',
      params: idParamsSchema,
      body: riderInputSchema.partial(),
    },
    ({ context, params, body }) => updateRider(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/operator/riders/:id',
      summary: 'Delete a rider who is on no start list',
      access: 'operator',
      params: idParamsSchema,
    },
    ({ context, params }) => deleteRider(context, params.id),
  ),
];
