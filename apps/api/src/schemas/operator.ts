import { z } from 'zod';
import { createLineSchema, dateInputSchema, idSchema, timestampInputSchema, yearSchema } from './common.ts';
import { resultStatusSchema } from './picks.ts';
import {
  categorySchema,
  jerseyColorsSchema,
  jerseySchema,
  stageStatusSchema,
  stageTypeSchema,
} from './races.ts';

const MAX_ROW_COUNT = 1000;

export const stageNumberSchema = z.int().min(0).max(99);

export const raceInputSchema = z.object({
  name: createLineSchema(1, 80),
  category: categorySchema,
  year: yearSchema,
  jerseys: z.array(jerseySchema).max(4),
  jerseyColors: jerseyColorsSchema.partial().optional(),
});
export type RaceInput = z.infer<typeof raceInputSchema>;

export const stageInputSchema = z.object({
  number: stageNumberSchema,
  date: dateInputSchema,
  type: stageTypeSchema,
  distanceKm: z.number().positive().max(1000),
  deadline: timestampInputSchema,
  startTown: createLineSchema(1, 80).nullish(),
  finishTown: createLineSchema(1, 80).nullish(),
});
export type StageInput = z.infer<typeof stageInputSchema>;

const resultRowSchema = z
  .object({
    riderId: idSchema,
    position: z.int().min(1).max(MAX_ROW_COUNT).nullable(),
    status: resultStatusSchema,
  })
  .refine(
    ({ position, status }) => (position !== null) === (status === 'finished'),
    'position is null unless status is finished',
  );

export const resultInputSchema = z
  .object({
    csv: z.string().optional(),
    riderIds: z.array(idSchema).min(1).max(MAX_ROW_COUNT).optional(),
    rows: z.array(resultRowSchema).min(1).max(MAX_ROW_COUNT).optional(),
    isProvisional: z.boolean().optional(),
    reason: createLineSchema(1, 300).optional(),
  })
  .refine(
    ({ csv, riderIds, rows }) => [csv, riderIds, rows].filter((source) => source !== undefined).length === 1,
    'Give exactly one of csv, riderIds and rows',
  );
export type ResultInput = z.infer<typeof resultInputSchema>;

const publishedResultSchema = z.object({ rows: z.array(resultRowSchema), isProvisional: z.boolean() });
export type PublishedResult = z.infer<typeof publishedResultSchema>;

const jerseyWinnersSchema = z.array(z.object({ jersey: jerseySchema, riderId: z.string() }));

export const auditChangeSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('publish_result'),
    before: publishedResultSchema.nullable(),
    after: publishedResultSchema,
  }),
  z.object({ action: z.literal('cancel_stage'), before: stageStatusSchema, after: stageStatusSchema }),
  z.object({ action: z.literal('move_deadline'), before: z.string(), after: z.string() }),
  z.object({
    action: z.literal('enter_jersey_winners'),
    before: jerseyWinnersSchema,
    after: jerseyWinnersSchema,
  }),
]);
export type AuditChange = z.infer<typeof auditChangeSchema>;
