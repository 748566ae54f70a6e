import { defineRoute } from '../../http/defineRoute.ts';
import { createdSchema, idParamsSchema } from '../../schemas/common.ts';
import { resultInputSchema, stageInputSchema } from '../../schemas/operator.ts';
import { publishResult } from '../../services/operator/results.ts';
import { cancelStage, closePicks, createStage } from '../../services/operator/stages.ts';

export const operatorStageRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/operator/races/:id/stages',
      summary: 'Add a stage',
      access: 'operator',
      params: idParamsSchema,
      body: stageInputSchema,
      response: createdSchema,
      status: 201,
    },
    ({ context, params, body }) => createStage(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/operator/stages/:id/lock',
      summary: 'Close picks now',
      access: 'operator',
      params: idParamsSchema,
    },
    ({ context, caller, params }) => closePicks(context, caller.id, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/operator/stages/:id/cancel',
      summary: 'Cancel a stage',
      access: 'operator',
      params: idParamsSchema,
      status: 202,
    },
    ({ context, caller, params }) => cancelStage(context, caller.id, params.id),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/operator/stages/:id/result',
      summary: 'Publish or correct a result',
      access: 'operator',
      params: idParamsSchema,
      body: resultInputSchema,
      status: 202,
    },
    ({ context, caller, params, body }) => publishResult(context, caller.id, params.id, body),
  ),
];
