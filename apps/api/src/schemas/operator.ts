import { z } from 'zod';
import { MAX_DISTANCE_KM, MAX_NAME_LENGTH, MAX_STAGE_NUMBER } from '../rules/constants.ts';
import { createLineSchema, dateInputSchema, timestampInputSchema, yearSchema } from './common.ts';
import {
  categorySchema,
  jerseyColorsSchema,
  jerseySchema,
  raceSchema,
  stageSchema,
  stageTypeSchema,
} from './races.ts';

export const nameSchema = createLineSchema(1, MAX_NAME_LENGTH);
export const stageNumberSchema = z.int().min(0).max(MAX_STAGE_NUMBER);
export const distanceSchema = z.number().positive().max(MAX_DISTANCE_KM);

export const raceInputSchema = z.object({
  name: nameSchema,
  category: categorySchema,
  year: yearSchema,
  jerseys: z.array(jerseySchema).max(jerseySchema.options.length),
  jerseyColors: jerseyColorsSchema.partial().optional(),
});
export type RaceInput = z.infer<typeof raceInputSchema>;

export const stageInputSchema = z.object({
  number: stageNumberSchema,
  date: dateInputSchema,
  type: stageTypeSchema,
  distanceKm: distanceSchema,
  deadline: timestampInputSchema,
  startTown: nameSchema.nullish(),
  finishTown: nameSchema.nullish(),
});
export type StageInput = z.infer<typeof stageInputSchema>;

export const operatorStageSchema = stageSchema
  .omit({ pick: true, jokerUsed: true, playerPoints: true })
  .extend({ hasResult: z.boolean().meta({ description: 'True from publication, before scoring ends' }) })
  .meta({ id: 'OperatorStage' });
export type OperatorStage = z.infer<typeof operatorStageSchema>;

export const jerseyWinnerSchema = z.object({ jersey: jerseySchema, riderId: z.string() });
export type JerseyWinner = z.infer<typeof jerseyWinnerSchema>;

export const operatorRaceSchema = raceSchema
  .extend({
    stages: z.array(operatorStageSchema),
    jerseyWinners: z.array(jerseyWinnerSchema),
    withdrawnRiderIds: z
      .array(z.string())
      .meta({ description: 'Removed or replaced riders whom the start list keeps as non-starters' }),
    scoringFailedAt: z.date().nullable(),
  })
  .meta({ id: 'OperatorRace' });
export type OperatorRace = z.infer<typeof operatorRaceSchema>;

export const operatorSummarySchema = z
  .object({
    stagesAwaitingResult: z
      .array(z.object({ race: raceSchema, stage: operatorStageSchema }))
      .meta({ description: 'Locked stages without a result, and stages with a provisional one' }),
    racesWithoutStages: z.array(raceSchema),
    racesWithoutStartList: z.array(raceSchema),
    missingJerseyWinners: z.array(z.object({ race: raceSchema, jerseys: z.array(jerseySchema) })),
    failedScorings: z.array(z.object({ race: raceSchema, failedAt: z.date(), message: z.string() })),
    openReportCount: z.int(),
  })
  .meta({ id: 'OperatorSummary' });
export type OperatorSummary = z.infer<typeof operatorSummarySchema>;
