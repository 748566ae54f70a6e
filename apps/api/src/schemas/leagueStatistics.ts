import { z } from 'zod';
import { SCORE_SOURCES } from '../rules/leagueScoring.ts';
import { publicPlayerSchema } from './accounts.ts';
import { jerseyColorSchema } from './races.ts';
import { rankingEntrySchema } from './rankings.ts';
import { selectionSchema } from './startLists.ts';
import { raceReferenceSchema, stageReferenceSchema } from './statistics.ts';

const comparedScoreSchema = z
  .object({
    points: z.int().meta({ description: "What the league's ranking counts" }),
    source: z.enum(SCORE_SOURCES),
    selection: selectionSchema.nullable(),
    jokerUsed: z.boolean(),
  })
  .meta({ id: 'ComparedScore' });
export type ComparedScore = z.infer<typeof comparedScoreSchema>;

const comparisonSchema = z
  .object({
    stage: stageReferenceSchema.nullable().meta({ description: 'Null for the jerseys of a finished race' }),
    own: comparedScoreSchema,
    rival: comparedScoreSchema,
    gap: z.int().meta({ description: "The caller's running total minus the rival's: negative in the lead" }),
  })
  .meta({ id: 'Comparison' });
export type Comparison = z.infer<typeof comparisonSchema>;

const contestantSchema = publicPlayerSchema
  .extend({ totalPoints: z.int(), stageWinCount: z.int() })
  .meta({ id: 'Contestant' });

export const headToHeadSchema = z
  .object({
    leagueName: z.string(),
    own: contestantSchema,
    rival: contestantSchema,
    comparisons: z.array(comparisonSchema),
  })
  .meta({ id: 'HeadToHead' });
export type HeadToHead = z.infer<typeof headToHeadSchema>;

const stageHonourSchema = z
  .object({
    stage: stageReferenceSchema,
    basePoints: z.int().meta({ description: "The league's best pick, before jokers and tokens" }),
    winnerCount: z.int(),
    winners: z.array(publicPlayerSchema).meta({ description: 'At most three' }),
    isOwnWin: z.boolean(),
  })
  .meta({ id: 'StageHonour' });

const raceHonourSchema = z
  .object({ race: raceReferenceSchema, jerseyColor: jerseyColorSchema, winner: rankingEntrySchema })
  .meta({ id: 'RaceHonour' });

export const honoursSchema = z
  .object({
    leagueName: z.string(),
    stages: z.array(stageHonourSchema),
    leaders: z
      .array(publicPlayerSchema.extend({ winCount: z.int() }))
      .meta({ description: 'At most 100 members with a stage win, most wins first' }),
    pastRaces: z.array(raceHonourSchema).meta({ description: 'Latest first' }),
  })
  .meta({ id: 'Honours' });
export type Honours = z.infer<typeof honoursSchema>;
