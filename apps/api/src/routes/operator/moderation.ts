import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { idSchema, pageQuerySchema } from '../../schemas/common.ts';
import {
  openReportSchema,
  reportResolutionSchema,
  suspendedPlayerSchema,
  userParamsSchema,
} from '../../schemas/moderation.ts';
import { createPageSchema } from '../../schemas/paging.ts';
import { listOpenReports, resolveReports } from '../../services/moderation/reportQueue.ts';
import { liftSuspension, listSuspendedPlayers } from '../../services/moderation/suspensions.ts';

export const operatorModerationRoutes = [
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
