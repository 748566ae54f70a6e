import { z } from 'zod';
import { SCORE_SOURCES } from '../rules/leagueScoring.ts';
import { publicPlayerSchema } from './accounts.ts';
import { leagueMemberSchema } from './leagues.ts';
import { createPageSchema } from './paging.ts';
import { pickDetailSchema } from './picks.ts';
import { raceDetailSchema } from './races.ts';
import { rankingEntrySchema } from './rankings.ts';
import { selectionSchema } from './startLists.ts';
import { selectionCountSchema, stageReferenceSchema } from './statistics.ts';

const leagueScoreSchema = z
  .object({
    basePoints: z.int().meta({ description: 'Before joker and tokens' }),
    ownPoints: z.int().meta({ description: 'After joker and tokens' }),
    medianPoints: z.int(),
    points: z.int().meta({ description: "What the league's ranking counts" }),
    source: z.enum(SCORE_SOURCES).meta({
      description: '`points` is ownPoints (own), medianPoints (median) or the higher of the two (rejoined)',
    }),
  })
  .meta({ id: 'LeagueScore' });
export type LeagueScore = z.infer<typeof leagueScoreSchema>;

const receivedMalusSchema = z
  .object({
    id: z.string(),
    sender: publicPlayerSchema.nullable().meta({ description: 'Null once the account is deleted' }),
    isBlocked: z.boolean().meta({ description: "True on the target's joker stage" }),
  })
  .meta({ id: 'ReceivedMalus' });

/** One member's pick, joker, tokens and points on one stage, in one league. */
const stageBreakdownSchema = pickDetailSchema
  .pick({ position: true, resultStatus: true, jokerUsed: true })
  .extend({
    selection: selectionSchema.nullable(),
    bonusUsed: z.boolean(),
    maluses: z.array(receivedMalusSchema),
    score: leagueScoreSchema.nullable().meta({ description: 'Null unless the stage is scored' }),
  })
  .meta({ id: 'StageBreakdown' });
export type StageBreakdown = z.infer<typeof stageBreakdownSchema>;

const memberPickSchema = stageBreakdownSchema
  .extend({ member: leagueMemberSchema })
  .meta({ id: 'MemberPick' });

export const leaguePicksPageSchema = createPageSchema(memberPickSchema)
  .extend({ isRevealed: z.boolean().meta({ description: 'False, with no entries, until the stage locks' }) })
  .meta({ id: 'LeaguePicksPage' });
export type LeaguePicksPage = z.infer<typeof leaguePicksPageSchema>;

export const leagueStageResultSchema = z
  .object({
    ownBreakdown: stageBreakdownSchema.nullable().meta({ description: 'Null until the stage locks' }),
    pickDistribution: z
      .array(selectionCountSchema)
      .meta({ description: 'Most picked first; empty unless the stage is scored' }),
  })
  .meta({ id: 'LeagueStageResult' });
export type LeagueStageResult = z.infer<typeof leagueStageResultSchema>;

const memberStageSchema = stageBreakdownSchema
  .extend({ stage: stageReferenceSchema.omit({ raceId: true }) })
  .meta({ id: 'MemberStage' });

export const memberRaceSchema = z
  .object({
    member: leagueMemberSchema,
    entry: rankingEntrySchema,
    stages: z.array(memberStageSchema).meta({ description: 'The stages whose picks are revealed' }),
    jerseyPicks: raceDetailSchema.shape.jerseyPicks.meta({ description: 'Empty until the first deadline' }),
    jerseyScore: leagueScoreSchema.nullable().meta({ description: 'Null until the race is finished' }),
  })
  .meta({ id: 'MemberRace' });
export type MemberRace = z.infer<typeof memberRaceSchema>;
