import { z } from 'zod';
import { MAX_BIB, MAX_NAME_LENGTH, TEAM_CODE_PATTERN, TEAM_COLOR_PATTERN } from '../rules/constants.ts';
import { createLineSchema, idSchema, pageQuerySchema } from './common.ts';
import { nameSchema, stageNumberSchema } from './operator.ts';
import { categorySchema } from './races.ts';
import { teamSchema } from './startLists.ts';
import { riderSchema } from './statistics.ts';

export const bibSchema = z.int().min(1).max(MAX_BIB);
export const teamCodeSchema = z.string().trim().toUpperCase().regex(new RegExp(TEAM_CODE_PATTERN));

export const teamInputSchema = z.object({
  category: categorySchema,
  name: nameSchema,
  code: teamCodeSchema,
  color: z.string().toUpperCase().regex(new RegExp(TEAM_COLOR_PATTERN)).optional(),
});
export type TeamInput = z.infer<typeof teamInputSchema>;

export const teamChangesSchema = teamInputSchema.omit({ category: true }).partial();
export type TeamChanges = z.infer<typeof teamChangesSchema>;

export const operatorTeamSchema = teamSchema
  .extend({
    category: categorySchema,
    lastYear: z.int().nullable().meta({ description: "The year of the team's latest race" }),
  })
  .meta({ id: 'OperatorTeam' });
export type OperatorTeam = z.infer<typeof operatorTeamSchema>;

export const riderInputSchema = z.object({
  givenName: createLineSchema(0, MAX_NAME_LENGTH),
  surname: nameSchema,
  nationality: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/)
    .nullish(),
  teamId: idSchema,
});
export type RiderInput = z.infer<typeof riderInputSchema>;

export const riderQuerySchema = pageQuerySchema.extend({
  category: categorySchema.optional(),
  teamId: idSchema.optional(),
  search: createLineSchema(0, MAX_NAME_LENGTH).optional(),
});
export type RiderQuery = z.infer<typeof riderQuerySchema>;

export const operatorRiderSchema = riderSchema
  .extend({ givenName: z.string(), surname: z.string() })
  .meta({ id: 'OperatorRider' });
export type OperatorRider = z.infer<typeof operatorRiderSchema>;

export const startEntryInputSchema = z.object({ riderId: idSchema, teamId: idSchema, bib: bibSchema });
export type StartEntryInput = z.infer<typeof startEntryInputSchema>;

export const startEntryChangesSchema = z
  .object({ abandonedAtStage: stageNumberSchema.nullable(), teamId: idSchema, bib: bibSchema })
  .partial();
export type StartEntryChanges = z.infer<typeof startEntryChangesSchema>;
