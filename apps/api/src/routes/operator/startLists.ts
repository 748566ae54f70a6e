import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema, idSchema } from '../../schemas/common.ts';
import { startListInputSchema, startListPreviewSchema } from '../../schemas/imports.ts';
import { startEntryChangesSchema, startEntryInputSchema } from '../../schemas/operatorRiders.ts';
import {
  addStartEntry,
  removeStartEntry,
  replaceRider,
  updateStartEntry,
} from '../../services/operator/startEntries.ts';
import { importStartList, previewStartList } from '../../services/operator/startLists.ts';

const entryParamsSchema = idParamsSchema.extend({ riderId: idSchema });

export const operatorStartListRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/operator/races/:id/start-list/preview',
      summary: 'Preview a pasted start list',
      access: 'operator',
      params: idParamsSchema,
      body: startListInputSchema,
      response: startListPreviewSchema,
    },
    ({ context, params, body: { csv, ...options } }) => previewStartList(context, params.id, csv, options),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/operator/races/:id/start-list',
      summary: 'Import the start list',
      access: 'operator',
      params: idParamsSchema,
      body: startListInputSchema,
    },
    ({ context, params, body: { csv, ...options } }) => importStartList(context, params.id, csv, options),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/operator/races/:id/start-list',
      summary: 'Enter a rider',
      access: 'operator',
      params: idParamsSchema,
      body: startEntryInputSchema,
    },
    ({ context, params, body }) => addStartEntry(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/operator/races/:id/start-list/:riderId',
      summary: 'Mark or unmark an abandon, or change a bib or a team',
      access: 'operator',
      params: entryParamsSchema,
      body: startEntryChangesSchema,
    },
    ({ context, params, body }) => updateStartEntry(context, params.id, params.riderId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/operator/races/:id/start-list/:riderId',
      summary: 'Remove a rider, who stays as a non-starter if the race has picks',
      access: 'operator',
      params: entryParamsSchema,
    },
    ({ context, params }) => removeStartEntry(context, params.id, params.riderId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/operator/races/:id/start-list/:riderId/replace',
      summary: 'Replace a rider before the start',
      access: 'operator',
      params: entryParamsSchema,
      body: z.object({ riderId: idSchema }),
    },
    ({ context, params, body }) => replaceRider(context, params.id, params.riderId, body.riderId),
  ),
];
