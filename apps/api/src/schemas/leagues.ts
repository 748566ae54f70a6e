import { z } from 'zod';
import {
  MAX_LEAGUE_DESCRIPTION_LENGTH,
  MAX_LEAGUE_NAME_LENGTH,
  MIN_LEAGUE_NAME_LENGTH,
} from '../rules/constants.ts';
import { LEAGUE_TYPES, MEMBER_ROLES } from '../rules/enums.ts';
import { publicPlayerSchema } from './accounts.ts';
import { createLineSchema, idParamsSchema, idSchema } from './common.ts';
import { searchSchema } from './paging.ts';
import { rankingEntrySchema, rankingQuerySchema } from './rankings.ts';

const MAX_CODE_INPUT_LENGTH = 100;

export const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

const leagueNameSchema = createLineSchema(MIN_LEAGUE_NAME_LENGTH, MAX_LEAGUE_NAME_LENGTH);

/** Any short text passes, so that a mistyped code gets `invalid_invite_code` whatever its length. */
export const inviteCodeSchema = z.object({ code: createLineSchema(1, MAX_CODE_INPUT_LENGTH).toUpperCase() });

const descriptionSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .max(MAX_LEAGUE_DESCRIPTION_LENGTH)
  .refine(
    (text) => !/(?![\r\n])[\p{Control}\p{Surrogate}]/u.test(text),
    'Control characters other than line breaks are not allowed',
  )
  .transform((text) => text || null);

export const leagueChangesSchema = z.object({
  name: leagueNameSchema.optional(),
  description: descriptionSchema.nullish(),
});
export type LeagueChanges = z.infer<typeof leagueChangesSchema>;

export const leagueInputSchema = leagueChangesSchema.extend({ name: leagueNameSchema });
export type LeagueInput = z.infer<typeof leagueInputSchema>;

export const leagueRankingQuerySchema = rankingQuerySchema.extend({ search: searchSchema });
export type LeagueRankingQuery = z.infer<typeof leagueRankingQuerySchema>;

const memberRoleSchema = z.enum(MEMBER_ROLES).meta({ id: 'MemberRole' });

export const leagueProfileSchema = z
  .object({
    id: z.string(),
    type: z.enum(LEAGUE_TYPES),
    name: z.string(),
    description: z.string().nullable(),
    logoUrl: z.string().nullable().meta({ description: 'A path, relative to the API address' }),
    memberCount: z.int(),
  })
  .meta({ id: 'LeagueProfile' });
export type LeagueProfile = z.infer<typeof leagueProfileSchema>;

/** What a player sees of a league before joining it. */
export const leaguePreviewSchema = leagueProfileSchema
  .extend({ isMember: z.boolean(), isBanned: z.boolean(), isFull: z.boolean() })
  .meta({ id: 'LeaguePreview' });
export type LeaguePreview = z.infer<typeof leaguePreviewSchema>;

/** A league as one of its members sees it. */
export const leagueSchema = leagueProfileSchema
  .extend({
    code: z.string(),
    inviteUrl: z.string(),
    role: memberRoleSchema,
    joinedAt: z.date(),
    unreadCount: z.int(),
  })
  .meta({ id: 'League' });
export type League = z.infer<typeof leagueSchema>;

const leagueStandingSchema = z
  .object({
    raceId: z.string(),
    scoredStageCount: z.int(),
    ownEntry: rankingEntrySchema,
    leader: rankingEntrySchema,
    pointsBehindLeader: z.int(),
    pointsAheadOfSecond: z.int().nullable().meta({ description: 'Null unless the caller leads a rival' }),
  })
  .meta({ id: 'LeagueStanding' });
export type LeagueStanding = z.infer<typeof leagueStandingSchema>;

export const leagueSummarySchema = leagueSchema
  .extend({
    standing: leagueStandingSchema
      .nullable()
      .meta({ description: 'In the current race; null until one of its stages is scored' }),
  })
  .meta({ id: 'LeagueSummary' });
export type LeagueSummary = z.infer<typeof leagueSummarySchema>;

export const leagueMemberSchema = publicPlayerSchema
  .extend({ role: memberRoleSchema, joinedAt: z.date() })
  .meta({ id: 'LeagueMember' });
export type LeagueMember = z.infer<typeof leagueMemberSchema>;

export const bannedPlayerSchema = publicPlayerSchema
  .extend({ bannedAt: z.date() })
  .meta({ id: 'BannedPlayer' });
export type BannedPlayer = z.infer<typeof bannedPlayerSchema>;

export const operatorLeagueSchema = leagueProfileSchema
  .extend({ managers: z.array(publicPlayerSchema) })
  .meta({ id: 'OperatorLeague' });
export type OperatorLeague = z.infer<typeof operatorLeagueSchema>;
