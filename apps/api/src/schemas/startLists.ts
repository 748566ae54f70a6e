import { z } from 'zod';

const startEntrySchema = z
  .object({
    riderId: z.string(),
    bib: z.int(),
    name: z.string(),
    surname: z.string(),
    nationality: z.string().nullable(),
    teamId: z.string(),
    abandonedAtStage: z.int().nullable(),
  })
  .meta({ id: 'StartEntry' });

export const teamSchema = z
  .object({ id: z.string(), name: z.string(), code: z.string(), color: z.string() })
  .meta({ id: 'Team' });

/** `entries` is in bib order, and `teams` in the order of their lowest bib. */
export const startListSchema = z
  .object({ entries: z.array(startEntrySchema), teams: z.array(teamSchema) })
  .meta({ id: 'StartList' });
export type StartList = z.infer<typeof startListSchema>;

/** A rider or a team, as entered in one race. */
export const selectionSchema = z
  .object({
    kind: z.enum(['rider', 'team']),
    id: z.string(),
    name: z.string(),
    shortName: z.string(),
    bib: z.int().nullable(),
    team: teamSchema,
    abandonedAtStage: z.int().nullable(),
  })
  .meta({ id: 'Selection' });
export type Selection = z.infer<typeof selectionSchema>;
