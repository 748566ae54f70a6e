import { z } from 'zod';
import { MAX_REASON_LENGTH, MAX_ROW_COUNT } from '../rules/constants.ts';
import { createLineSchema, idSchema } from './common.ts';
import { lineNumberSchema, sourceLineSchema, validationErrorSchema } from './imports.ts';
import { operatorStageSchema } from './operator.ts';
import { bibSchema } from './operatorRiders.ts';
import { resultStatusSchema } from './picks.ts';
import { raceSchema } from './races.ts';
import { selectionSchema } from './startLists.ts';

const PLACING_RULE = 'position is null unless status is finished';

const placingFields = { position: z.int().min(1).max(MAX_ROW_COUNT).nullable(), status: resultStatusSchema };

function isConsistentPlacing({ position, status }: { position: number | null; status: string }): boolean {
  return (position !== null) === (status === 'finished');
}

const placingSchema = z.object(placingFields).refine(isConsistentPlacing, PLACING_RULE);
const resultRowSchema = z
  .object({ riderId: idSchema, ...placingFields })
  .refine(isConsistentPlacing, PLACING_RULE);

const lineFixSchema = z
  .object({
    lineNumber: lineNumberSchema,
    isDropped: z.boolean().optional(),
    selectionId: idSchema.optional().meta({ description: 'The rider or team that the line stands for' }),
    placing: placingSchema.optional(),
  })
  .meta({ id: 'LineFix' });
export type LineFix = z.infer<typeof lineFixSchema>;

export const resultInputSchema = z
  .object({
    csv: z.string().optional(),
    riderIds: z.array(idSchema).min(1).max(MAX_ROW_COUNT).optional(),
    bibs: z.array(bibSchema).min(1).max(MAX_ROW_COUNT).optional(),
    rows: z.array(resultRowSchema).min(1).max(MAX_ROW_COUNT).optional(),
    lineFixes: z.array(lineFixSchema).max(MAX_ROW_COUNT).optional(),
    isProvisional: z.boolean().optional(),
    reason: createLineSchema(1, MAX_REASON_LENGTH).optional(),
  })
  .refine(
    ({ csv, riderIds, bibs, rows }) =>
      [csv, riderIds, bibs, rows].filter((source) => source !== undefined).length === 1,
    'Give exactly one of csv, riderIds, bibs and rows',
  )
  .meta({ id: 'ResultInput' });
export type ResultInput = z.infer<typeof resultInputSchema>;

const publishedResultSchema = z.object({ rows: z.array(resultRowSchema), isProvisional: z.boolean() });
export type PublishedResult = z.infer<typeof publishedResultSchema>;

export const operatorStageDetailSchema = z
  .object({ race: raceSchema, stage: operatorStageSchema, result: publishedResultSchema.nullable() })
  .meta({ id: 'OperatorStageDetail' });
export type OperatorStageDetail = z.infer<typeof operatorStageDetailSchema>;

export const resultChangeSchema = z
  .object({
    riderId: z.string(),
    riderName: z.string().nullable().meta({ description: 'Null once the rider is deleted' }),
    before: placingSchema.nullable(),
    after: placingSchema.nullable(),
  })
  .meta({ id: 'ResultChange' });

const previewRowSchema = sourceLineSchema
  .extend({ riderId: z.string(), rider: selectionSchema, ...placingFields })
  .meta({ id: 'ResultPreviewRow' });
export type ResultPreviewRow = z.infer<typeof previewRowSchema>;

const resultErrorSchema = validationErrorSchema
  .extend({ placing: placingSchema.nullable(), candidates: z.array(selectionSchema) })
  .meta({ id: 'ResultValidationError' });
export type ResultValidationError = z.infer<typeof resultErrorSchema>;

export const resultPreviewSchema = z
  .object({
    race: raceSchema,
    stage: operatorStageSchema,
    rows: z
      .array(previewRowSchema)
      .meta({ description: "Valid lines only. A team's line gives one row per rider" }),
    validationErrors: z.array(resultErrorSchema),
    ignoredLines: z.array(sourceLineSchema),
    usesRowOrder: z.boolean().meta({ description: 'True when the input states no positions' }),
    isTeamRanking: z.boolean(),
    isComplete: z.boolean().meta({ description: 'False when publishing needs isProvisional' }),
    reinstatedRiders: z
      .array(selectionSchema)
      .meta({ description: 'Placed riders who lose their abandon mark for this stage' }),
    changes: z.array(resultChangeSchema).nullable().meta({ description: 'Null for a first publication' }),
  })
  .meta({ id: 'ResultPreview' });
export type ResultPreview = z.infer<typeof resultPreviewSchema>;
