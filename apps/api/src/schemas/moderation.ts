import { z } from 'zod';
import { REPORT_KINDS, REPORT_REASONS, REPORT_RESOLUTIONS } from '../rules/chat.ts';
import { publicPlayerSchema } from './accounts.ts';
import { idSchema } from './common.ts';
import { leagueProfileSchema } from './leagues.ts';

const reportKindSchema = z.enum(REPORT_KINDS).meta({ id: 'ReportKind' });
const reportReasonSchema = z.enum(REPORT_REASONS).meta({ id: 'ReportReason' });
export const reportResolutionSchema = z.enum(REPORT_RESOLUTIONS).meta({ id: 'ReportResolution' });

export const userParamsSchema = z.object({ userId: idSchema });

export const reportInputSchema = z.object({
  kind: reportKindSchema,
  targetId: idSchema.meta({ description: 'A message id, a user id or a league id, according to kind' }),
  reason: reportReasonSchema,
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const openReportSchema = z
  .object({
    targetId: z.string(),
    kind: reportKindSchema,
    reportCount: z.int(),
    reasons: z.array(reportReasonSchema),
    firstReportedAt: z.date(),
    messageText: z
      .string()
      .nullable()
      .meta({ description: 'Null unless the target is a message that is not deleted' }),
    player: publicPlayerSchema
      .nullable()
      .meta({ description: 'The reported player, the message’s author or the private league’s owner' }),
    league: leagueProfileSchema.nullable().meta({ description: 'The reported league, or the message’s' }),
    canSuspend: z.boolean(),
  })
  .meta({ id: 'OpenReport' });
export type OpenReport = z.infer<typeof openReportSchema>;

export const suspendedPlayerSchema = publicPlayerSchema
  .extend({ suspendedAt: z.date() })
  .meta({ id: 'SuspendedPlayer' });
export type SuspendedPlayer = z.infer<typeof suspendedPlayerSchema>;
