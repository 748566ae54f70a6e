import { z } from 'zod';
import { RESULT_STATUSES } from '../rules/enums.ts';
import { idSchema, timestampInputSchema } from './common.ts';
import { selectionSchema } from './startLists.ts';

export const resultStatusSchema = z.enum(RESULT_STATUSES).meta({ id: 'ResultStatus' });

export const pickInputSchema = z
  .object({
    riderId: idSchema.nullish(),
    teamId: idSchema.nullish(),
    editedAt: timestampInputSchema.optional(),
  })
  .refine(
    ({ riderId, teamId }) => Boolean(riderId) !== Boolean(teamId),
    'Give exactly one of riderId and teamId',
  );
export type PickInput = z.infer<typeof pickInputSchema>;

export const stagePickSchema = z
  .object({
    stageId: z.string(),
    riderId: z.string().nullable(),
    teamId: z.string().nullable(),
    jokerUsed: z.boolean(),
    points: z.int().nullable().meta({ description: 'Without tokens; 0 with the joker; null unless scored' }),
    editedAt: z.date(),
    updatedAt: z.date(),
  })
  .meta({ id: 'StagePick' });
export type StagePick = z.infer<typeof stagePickSchema>;

export const pickDetailSchema = stagePickSchema
  .extend({
    selection: selectionSchema,
    basePoints: z.int().nullable().meta({ description: 'Before the joker; null unless scored' }),
    position: z.int().nullable().meta({ description: "For a team, its best rider's position" }),
    resultStatus: resultStatusSchema
      .nullable()
      .meta({ description: 'Null unless the result lists the selection' }),
  })
  .meta({ id: 'PickDetail' });

export const jerseyRidersSchema = z.object({
  gc: idSchema.nullish(),
  points: idSchema.nullish(),
  kom: idSchema.nullish(),
  youth: idSchema.nullish(),
});
export type JerseyRiders = z.infer<typeof jerseyRidersSchema>;
