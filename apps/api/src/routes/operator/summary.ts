import { defineRoute } from '../../http/defineRoute.ts';
import { auditPageSchema, auditQuerySchema } from '../../schemas/audit.ts';
import { idParamsSchema } from '../../schemas/common.ts';
import { operatorSummarySchema } from '../../schemas/operator.ts';
import { listAuditRecords } from '../../services/operator/audit.ts';
import { getOperatorSummary, retryScoring } from '../../services/operator/summary.ts';

export const operatorSummaryRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/operator/summary',
      summary: 'List what needs an operator',
      access: 'operator',
      response: operatorSummarySchema,
    },
    ({ context }) => getOperatorSummary(context),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/operator/races/:id/scoring/retry',
      summary: 'Run a failed scoring job again',
      access: 'operator',
      params: idParamsSchema,
      status: 202,
    },
    ({ context, params }) => retryScoring(context, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/operator/audit-records',
      summary: 'List the audit history, newest first',
      access: 'operator',
      query: auditQuerySchema,
      response: auditPageSchema,
    },
    ({ context, query }) => listAuditRecords(context, query),
  ),
];
