import { defineRoute } from '../../http/defineRoute.ts';
import { createdSchema, idParamsSchema } from '../../schemas/common.ts';
import { stageListInputSchema, stageListPreviewSchema } from '../../schemas/imports.ts';
import { stageInputSchema } from '../../schemas/operator.ts';
import { operatorStageDetailSchema } from '../../schemas/operatorResults.ts';
import { getStageDetail } from '../../services/operator/details.ts';
import { importStageList, previewStageList } from '../../services/operator/stageLists.ts';
import {
  cancelStage,
  closePicks,
  createStage,
  deleteStage,
  updateStage,
} from '../../services/operator/stages.ts';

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
      path: '/operator/races/:id/stages/preview',
      summary: 'Preview a pasted list of stages',
      access: 'operator',
      params: idParamsSchema,
      body: stageListInputSchema,
      response: stageListPreviewSchema,
    },
    ({ context, params, body }) => previewStageList(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/operator/races/:id/stages',
      summary: 'Import a pasted list of stages',
      access: 'operator',
      params: idParamsSchema,
      body: stageListInputSchema,
    },
    ({ context, caller, params, body }) => importStageList(context, caller.id, params.id, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/operator/stages/:id',
      summary: 'Get a stage with its race and its whole result',
      access: 'operator',
      params: idParamsSchema,
      response: operatorStageDetailSchema,
    },
    ({ context, params }) => getStageDetail(context, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/operator/stages/:id',
      summary: 'Edit a stage or move its deadline',
      access: 'operator',
      params: idParamsSchema,
      body: stageInputSchema.partial(),
    },
    ({ context, caller, params, body }) => updateStage(context, caller.id, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/operator/stages/:id',
      summary: 'Delete a stage without picks or results',
      access: 'operator',
      params: idParamsSchema,
    },
    ({ context, params }) => deleteStage(context, params.id),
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
];
