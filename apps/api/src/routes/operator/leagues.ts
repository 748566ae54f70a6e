import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { publicPlayerSchema } from '../../schemas/accounts.ts';
import { idParamsSchema, idSchema } from '../../schemas/common.ts';
import {
  leagueChangesSchema,
  leagueInputSchema,
  memberParamsSchema,
  operatorLeagueSchema,
} from '../../schemas/leagues.ts';
import { createPageSchema, searchQuerySchema } from '../../schemas/paging.ts';
import {
  appointManager,
  createPartnerLeague,
  deletePartnerLeague,
  getOperatorLeague,
  listOperatorLeagues,
  removeManager,
  updatePartnerLeague,
} from '../../services/leagues/partnerLeagues.ts';
import { searchPlayers } from '../../services/leagues/playerSearch.ts';

export const operatorLeagueRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/operator/leagues',
      summary: 'List the partner leagues with their managers',
      access: 'operator',
      response: z.object({ leagues: z.array(operatorLeagueSchema) }),
    },
    async ({ context }) => ({ leagues: await listOperatorLeagues(context.db) }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/operator/leagues',
      summary: 'Create a partner league',
      access: 'operator',
      body: leagueInputSchema.extend({ managerId: idSchema }),
      response: operatorLeagueSchema,
      status: 201,
    },
    ({ context, body }) => createPartnerLeague(context, body.managerId, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/operator/leagues/:id',
      summary: 'Get a partner league with its managers',
      access: 'operator',
      params: idParamsSchema,
      response: operatorLeagueSchema,
    },
    ({ context, params }) => getOperatorLeague(context.db, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/operator/leagues/:id',
      summary: "Change a partner league's name or description",
      access: 'operator',
      params: idParamsSchema,
      body: leagueChangesSchema,
      response: operatorLeagueSchema,
    },
    ({ context, params, body }) => updatePartnerLeague(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/operator/leagues/:id',
      summary: 'Delete a partner league',
      access: 'operator',
      params: idParamsSchema,
    },
    ({ context, params }) => deletePartnerLeague(context, params.id),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/operator/leagues/:id/managers/:userId',
      summary: 'Appoint a manager',
      access: 'operator',
      params: memberParamsSchema,
      response: operatorLeagueSchema,
    },
    ({ context, params }) => appointManager(context, params.id, params.userId),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/operator/leagues/:id/managers/:userId',
      summary: 'Make a manager an ordinary member',
      access: 'operator',
      params: memberParamsSchema,
      response: operatorLeagueSchema,
    },
    ({ context, params }) => removeManager(context, params.id, params.userId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/operator/players',
      summary: 'Find players by the start of their pseudo',
      access: 'operator',
      query: searchQuerySchema,
      response: createPageSchema(publicPlayerSchema),
    },
    ({ context, query }) => searchPlayers(context.db, query),
  ),
];
