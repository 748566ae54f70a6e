import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import { publicPlayerSchema } from '../schemas/accounts.ts';
import { idSchema, pageQuerySchema } from '../schemas/common.ts';
import { createPageSchema } from '../schemas/leagues.ts';
import {
  openReportSchema,
  reportInputSchema,
  reportResolutionSchema,
  suspendedPlayerSchema,
} from '../schemas/moderation.ts';
import { listBlockedPlayers, setBlocked } from '../services/moderation/blocks.ts';
import { listOpenReports, resolveReports } from '../services/moderation/reportQueue.ts';
import { createReport } from '../services/moderation/reports.ts';
import { liftSuspension, listSuspendedPlayers } from '../services/moderation/suspensions.ts';

const userParamsSchema = z.object({ userId: idSchema });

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
  defineRoute(
    {
      method: 'get',
      path: '/operator/reports',
      summary: 'List the open reports by target, oldest first',
      access: 'operator',
      query: pageQuerySchema,
      response: createPageSchema(openReportSchema),
    },
    ({ context, query }) => listOpenReports(context.db, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/operator/reports/:targetId/resolution',
      summary: 'Resolve the open reports of a message, a player or a league',
      access: 'operator',
      params: z.object({ targetId: idSchema }),
      body: z.object({ resolution: reportResolutionSchema }),
    },
    ({ context, caller, params, body }) =>
      resolveReports(context, caller.id, params.targetId, body.resolution),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/operator/suspensions',
      summary: 'List the suspended accounts',
      access: 'operator',
      query: pageQuerySchema,
      response: createPageSchema(suspendedPlayerSchema),
    },
    ({ context, query }) => listSuspendedPlayers(context.db, query),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/operator/suspensions/:userId',
      summary: 'Lift a suspension',
      access: 'operator',
      params: userParamsSchema,
    },
    ({ context, params }) => liftSuspension(context.db, params.userId),
  ),
];
