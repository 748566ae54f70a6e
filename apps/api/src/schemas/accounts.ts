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

const identityTokenSchema = z.string().min(1).max(8192);
const opaqueValueSchema = z.string().regex(/^[!-~]{1,512}$/, 'Expected 1 to 512 printable ASCII characters');

export const googleSignInSchema = z.object({
  identityToken: identityTokenSchema,
  locale: localeSchema.default('en'),
});
export type GoogleSignIn = z.infer<typeof googleSignInSchema>;

export const appleSignInSchema = googleSignInSchema.extend({
  authorizationCode: opaqueValueSchema,
  nonce: opaqueValueSchema.meta({
    description: 'The value whose hexadecimal SHA-256 digest was passed to Apple',
  }),
});
export type AppleSignIn = z.infer<typeof appleSignInSchema>;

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
