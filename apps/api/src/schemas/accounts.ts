import { z } from 'zod';
import { MAX_PSEUDO_LENGTH, MIN_PSEUDO_LENGTH, PSEUDO_PATTERN } from '../rules/constants.ts';
import { LOCALES, ROLES } from '../rules/enums.ts';

export const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

const pseudoSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .min(MIN_PSEUDO_LENGTH)
  .max(MAX_PSEUDO_LENGTH)
  .regex(new RegExp(PSEUDO_PATTERN), 'Only letters, digits and _ are allowed');

export const profileChangesSchema = z.object({
  pseudo: pseudoSchema.optional(),
  locale: localeSchema.optional(),
});
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

const avatarUrlSchema = z.string().nullable().meta({ description: 'A path, relative to the API address' });

export const profileSchema = z
  .object({
    id: z.string(),
    email: z.string().nullable(),
    pseudo: z.string().nullable(),
    avatarUrl: avatarUrlSchema,
    locale: localeSchema,
    role: z.enum(ROLES),
    isSuspended: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

/** What other players see of a profile. */
export const publicPlayerSchema = z
  .object({ userId: z.string(), pseudo: z.string(), avatarUrl: avatarUrlSchema })
  .meta({ id: 'PublicPlayer' });
export type PublicPlayer = z.infer<typeof publicPlayerSchema>;

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema }).meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
