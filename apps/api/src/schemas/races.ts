import { z } from 'zod';
import {
  CATEGORIES,
  JERSEY_COLORS,
  JERSEYS,
  RACE_STATUSES,
  STAGE_STATUSES,
  STAGE_TYPES,
} from '../rules/enums.ts';
import { pickDetailSchema } from './picks.ts';
import { rankingEntrySchema } from './rankings.ts';
import { selectionSchema } from './startLists.ts';

export const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });
export const jerseySchema = z.enum(JERSEYS).meta({ id: 'JerseyKey' });
export const jerseyColorSchema = z.enum(JERSEY_COLORS).meta({ id: 'JerseyColor' });
export const stageTypeSchema = z.enum(STAGE_TYPES).meta({ id: 'StageType' });
export const stageStatusSchema = z.enum(STAGE_STATUSES).meta({ id: 'StageStatus' });

export const jerseyColorsSchema = z.object({
  gc: jerseyColorSchema,
  points: jerseyColorSchema,
  kom: jerseyColorSchema,
  youth: jerseyColorSchema,
});

export const raceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    category: categorySchema,
    year: z.int(),
    status: z.enum(RACE_STATUSES),
    isScoring: z.boolean(),
    jerseys: z.array(jerseySchema),
    jerseyColors: jerseyColorsSchema,
    firstDeadline: z.date().nullable(),
    finishedAt: z.date().nullable(),
    startDate: z.string().nullable(),
    endDate: z.string().nullable(),
    stageCount: z.int(),
    scoredStageCount: z.int(),
    hasStartList: z.boolean(),
  })
  .meta({ id: 'Race' });
export type Race = z.infer<typeof raceSchema>;

/** A stage with the caller's own pick and points. */
export const stageSchema = z
  .object({
    id: z.string(),
    raceId: z.string(),
    number: z.int(),
    date: z.string(),
    type: stageTypeSchema,
    distanceKm: z.number(),
    startTown: z.string().nullable(),
    finishTown: z.string().nullable(),
    deadline: z.date(),
    status: stageStatusSchema,
    isProvisional: z.boolean(),
    correctedAt: z.date().nullable(),
    pick: pickDetailSchema.nullable(),
    jokerUsed: z.boolean(),
    playerPoints: z
      .int()
      .nullable()
      .meta({ description: 'Without tokens; 0 with the joker; null unless scored' }),
  })
  .meta({ id: 'Stage' });
export type Stage = z.infer<typeof stageSchema>;

const jerseyPickSchema = z
  .object({
    jersey: jerseySchema,
    rider: selectionSchema.nullable(),
    winner: selectionSchema.nullable(),
    points: z.int().nullable().meta({ description: 'Null until the race is finished' }),
  })
  .meta({ id: 'JerseyPick' });
export type JerseyPick = z.infer<typeof jerseyPickSchema>;

export const raceDetailSchema = raceSchema
  .extend({
    stages: z.array(stageSchema),
    jerseyPicks: z.array(jerseyPickSchema),
    ownEntry: rankingEntrySchema,
    playerCount: z.int(),
  })
  .meta({ id: 'RaceDetail' });
export type RaceDetail = z.infer<typeof raceDetailSchema>;

export const stageResultSchema = z
  .object({ finishers: z.array(z.object({ position: z.int(), rider: selectionSchema })) })
  .meta({ id: 'StageResult' });
export type StageResult = z.infer<typeof stageResultSchema>;
