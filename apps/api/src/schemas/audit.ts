import { z } from 'zod';
import type { StageStatus } from '../rules/enums.ts';
import { idSchema, pageQuerySchema } from './common.ts';
import { type JerseyWinner, jerseyWinnerSchema } from './operator.ts';
import { type PublishedResult, resultChangeSchema } from './operatorResults.ts';
import { stageStatusSchema } from './races.ts';

/** A change as stored: the whole state before and after. */
export type StoredChange =
  | { action: 'publish_result'; before: PublishedResult | null; after: PublishedResult }
  | { action: 'cancel_stage'; before: StageStatus; after: StageStatus }
  | { action: 'move_deadline'; before: string; after: string }
  | { action: 'enter_jersey_winners'; before: JerseyWinner[]; after: JerseyWinner[] };

const resultSummarySchema = z.object({ rowCount: z.int(), isProvisional: z.boolean() });
const namedWinnersSchema = z.array(jerseyWinnerSchema.extend({ riderName: z.string().nullable() }));

const auditChangeSchema = z
  .discriminatedUnion('action', [
    z.object({
      action: z.literal('publish_result'),
      before: resultSummarySchema.nullable(),
      after: resultSummarySchema,
      rows: z.array(resultChangeSchema).meta({ description: 'The rows that differ' }),
    }),
    z.object({ action: z.literal('cancel_stage'), before: stageStatusSchema, after: stageStatusSchema }),
    z.object({ action: z.literal('move_deadline'), before: z.string(), after: z.string() }),
    z.object({
      action: z.literal('enter_jersey_winners'),
      before: namedWinnersSchema,
      after: namedWinnersSchema,
    }),
  ])
  .meta({ id: 'AuditChange' });
export type AuditChange = z.infer<typeof auditChangeSchema>;

export const auditQuerySchema = pageQuerySchema.extend({
  raceId: idSchema.optional(),
  stageId: idSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

const auditRecordSchema = z
  .object({
    id: z.int(),
    createdAt: z.date(),
    operatorPseudo: z.string().nullable().meta({ description: 'Null once the account is deleted' }),
    raceId: z.string(),
    raceName: z.string(),
    stageId: z.string().nullable(),
    stageNumber: z.int().nullable(),
    reason: z.string().nullable(),
    change: auditChangeSchema,
  })
  .meta({ id: 'AuditRecord' });

export const auditPageSchema = z.object({
  records: z.array(auditRecordSchema),
  nextCursor: z.string().nullable(),
});
export type AuditPage = z.infer<typeof auditPageSchema>;
