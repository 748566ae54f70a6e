import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../schemas/common.ts';
import { resultInputSchema, resultPreviewSchema } from '../../schemas/operatorResults.ts';
import { jerseyRidersSchema } from '../../schemas/picks.ts';
import { enterJerseyWinners } from '../../services/operator/jerseyWinners.ts';
import { previewResult } from '../../services/operator/resultPreview.ts';
import { publishResult } from '../../services/operator/results.ts';

export const operatorResultRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/operator/stages/:id/result/preview',
      summary: 'Preview a result or a correction',
      access: 'operator',
      params: idParamsSchema,
      body: resultInputSchema,
      response: resultPreviewSchema,
    },
    ({ context, params, body }) => previewResult(context, params.id, body),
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
