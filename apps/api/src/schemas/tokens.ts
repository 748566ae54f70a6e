import { z } from 'zod';
import { TOKEN_KINDS } from '../rules/enums.ts';
import { publicPlayerSchema } from './accounts.ts';
import { idSchema } from './common.ts';
import { leagueProfileSchema } from './leagues.ts';

const tokenKindSchema = z.enum(TOKEN_KINDS).meta({ id: 'TokenKind' });

export const tokenInputSchema = z
  .object({ kind: tokenKindSchema, stageId: idSchema, targetUserId: idSchema.nullish() })
  .refine(({ kind, targetUserId }) => kind === 'bonus' || Boolean(targetUserId), {
    path: ['targetUserId'],
    message: 'A malus needs a target',
  });
export type TokenInput = z.infer<typeof tokenInputSchema>;

/** The caller's tokens in one league: those left for the race, and those spent on one stage. */
export const tokenAllowanceSchema = z
  .object({
    league: leagueProfileSchema,
    remainingBonusCount: z.int(),
    remainingMalusCount: z.int(),
    stageTokens: z.array(
      z
        .object({ id: z.string(), kind: tokenKindSchema, target: publicPlayerSchema.nullable() })
        .meta({ id: 'SpentToken' }),
    ),
  })
  .meta({ id: 'TokenAllowance' });
export type TokenAllowance = z.infer<typeof tokenAllowanceSchema>;
