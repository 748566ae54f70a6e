import { defineRoute } from '../http/defineRoute.ts';
import { publicPlayerSchema } from '../schemas/accounts.ts';
import { pageQuerySchema } from '../schemas/common.ts';
import { reportInputSchema, userParamsSchema } from '../schemas/moderation.ts';
import { createPageSchema } from '../schemas/paging.ts';
import { listBlockedPlayers, setBlocked } from '../services/moderation/blocks.ts';
import { createReport } from '../services/moderation/reports.ts';

export const moderationRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/reports',
      summary: 'Report a message, a player or a league',
      access: 'player',
      body: reportInputSchema,
    },
    ({ context, caller, body }) => createReport(context, caller.id, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/blocks',
      summary: 'List the blocked players',
      access: 'player',
      query: pageQuerySchema,
      response: createPageSchema(publicPlayerSchema),
    },
    ({ context, caller, query }) => listBlockedPlayers(context.db, caller.playerKey, query),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/blocks/:userId',
      summary: 'Block a player, whose messages are then hidden',
      access: 'player',
      params: userParamsSchema,
    },
    ({ context, caller, params }) => setBlocked(context.db, caller.id, params.userId, true),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/me/blocks/:userId',
      summary: 'Unblock a player',
      access: 'player',
      params: userParamsSchema,
    },
    ({ context, caller, params }) => setBlocked(context.db, caller.id, params.userId, false),
  ),
];
