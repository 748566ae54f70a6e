import { z } from 'zod';
import { publicPlayerSchema } from './accounts.ts';
import { idSchema, pageQuerySchema, yearSchema } from './common.ts';

export const rankingQuerySchema = pageQuerySchema.extend({
  raceId: idSchema.optional(),
  season: yearSchema.optional(),
});
export type RankingQuery = z.infer<typeof rankingQuerySchema>;

export const rankingEntrySchema = publicPlayerSchema
  .extend({
    rank: z.int().nullable().meta({ description: 'Null while a new partner league member awaits ranking' }),
    totalPoints: z.int(),
    exactWinnerCount: z.int(),
    movement: z.int().meta({ description: 'Ranks gained since the previous stage; negative when lost' }),
  })
  .meta({ id: 'RankingEntry' });
export type RankingEntry = z.infer<typeof rankingEntrySchema>;

export const rankingPageSchema = z
  .object({
    entries: z.array(rankingEntrySchema),
    ownEntry: rankingEntrySchema,
    nextCursor: z.string().nullable(),
    playerCount: z.int(),
    scoredStageCount: z.int(),
    lastStageNumber: z
      .int()
      .nullable()
      .meta({ description: 'Null for a season, and before any stage is scored' }),
  })
  .meta({ id: 'RankingPage' });
export type RankingPage = z.infer<typeof rankingPageSchema>;
