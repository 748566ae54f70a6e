import { z } from 'zod';
import { resultStatusSchema } from './picks.ts';
import { categorySchema, raceDetailSchema, raceSchema, stageSchema, stageTypeSchema } from './races.ts';
import { selectionSchema, teamSchema } from './startLists.ts';

export const raceReferenceSchema = raceSchema.pick({ id: true, name: true, year: true });
export const stageReferenceSchema = stageSchema
  .pick({
    id: true,
    raceId: true,
    number: true,
    date: true,
    type: true,
    startTown: true,
    finishTown: true,
    status: true,
  })
  .meta({ id: 'StageReference' });
export type StageReference = z.infer<typeof stageReferenceSchema>;

export const selectionCountSchema = z
  .object({ selection: selectionSchema, pickCount: z.int() })
  .meta({ id: 'SelectionCount' });
export type SelectionCount = z.infer<typeof selectionCountSchema>;

const averagePointsSchema = z
  .number()
  .nullable()
  .meta({ description: 'Of the picks made, before jokers and tokens; null without a scored pick' });

const pickAveragesSchema = z.object({
  pickCount: z.int(),
  averagePoints: averagePointsSchema,
  exactWinnerShare: z.number().nullable().meta({ description: 'From 0 to 1; null without a scored pick' }),
});
export type PickAverages = z.infer<typeof pickAveragesSchema>;

export const stageStatisticsSchema = pickAveragesSchema
  .extend({
    distribution: z
      .array(selectionCountSchema)
      .meta({ description: 'Most picked first; empty until the stage locks' }),
    percentile: z
      .int()
      .nullable()
      .meta({ description: "The percentage of the other picks that cost more than the caller's" }),
  })
  .meta({ id: 'StageStatistics' });
export type StageStatistics = z.infer<typeof stageStatisticsSchema>;

const comparedStageSchema = stageSchema.extend(pickAveragesSchema.shape).meta({ id: 'ComparedStage' });

export const raceStatisticsSchema = pickAveragesSchema
  .extend({
    ownEntry: raceDetailSchema.shape.ownEntry,
    playerCount: z.int(),
    ownAveragePoints: averagePointsSchema,
    stages: z.array(comparedStageSchema).meta({ description: 'The scored stages, in racing order' }),
    bestStageId: z
      .string()
      .nullable()
      .meta({ description: "The caller's best pick; of equal ones, that of the hardest stage" }),
    mostPickedRiders: z.array(selectionCountSchema),
  })
  .meta({ id: 'RaceStatistics' });
export type RaceStatistics = z.infer<typeof raceStatisticsSchema>;

export const riderSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    category: categorySchema,
    nationality: z.string().nullable(),
    team: teamSchema,
  })
  .meta({ id: 'Rider' });
export type Rider = z.infer<typeof riderSchema>;

const riderPlacingSchema = z
  .object({
    position: z.int().nullable(),
    status: resultStatusSchema
      .nullable()
      .meta({ description: 'Null when the result does not list the rider' }),
  })
  .meta({ id: 'RiderPlacing' });

const resultSummarySchema = z.object({
  stageCount: z.int(),
  placingCount: z.int().meta({ description: 'The sample size of `averagePosition`' }),
  winCount: z.int(),
  podiumCount: z.int(),
  topTenCount: z.int(),
  nonFinishCount: z.int(),
  bestPosition: z.int().nullable(),
  averagePosition: z.number().nullable().meta({ description: 'Null without a placing' }),
});

export const riderStatisticsSchema = resultSummarySchema
  .extend({
    rider: riderSchema,
    pickCount: z.int().meta({ description: 'On locked and scored stages' }),
    races: z
      .array(
        raceReferenceSchema.extend({ bib: z.int(), team: teamSchema, abandonedAtStage: z.int().nullable() }),
      )
      .meta({ description: 'Every race that the rider entered, latest first, whatever `raceId`' }),
    stageTypes: z.array(
      resultSummarySchema.extend({ type: stageTypeSchema }).meta({ id: 'StageTypeSummary' }),
    ),
    results: z
      .array(riderPlacingSchema.extend({ stage: stageReferenceSchema }).meta({ id: 'RiderResult' }))
      .meta({ description: 'The latest results, latest first' }),
  })
  .meta({ id: 'RiderStatistics' });
export type RiderStatistics = z.infer<typeof riderStatisticsSchema>;

export const formGuideSchema = z
  .object({
    stageType: stageTypeSchema,
    placingsByRider: z
      .record(z.string(), z.array(riderPlacingSchema))
      .meta({ description: "Each rider's last three results, oldest first, by rider id" }),
    shortlist: z
      .array(resultSummarySchema.extend({ riderId: z.string() }).meta({ id: 'Contender' }))
      .meta({ description: 'The eligible riders with the best results on this stage type' }),
  })
  .meta({ id: 'FormGuide' });
export type FormGuide = z.infer<typeof formGuideSchema>;
