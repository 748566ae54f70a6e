import { defineRoute } from '../http/defineRoute.ts';
import { profileChangesSchema, profileSchema } from '../schemas/accounts.ts';
import { getProfile, updateProfile } from '../services/profiles.ts';

export const accountRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/me',
      summary: "Get the caller's profile",
      access: 'account',
      response: profileSchema,
    },
    ({ context, caller }) => getProfile(context.db, caller.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/me',
      summary: 'Change the pseudo or the language',
      access: 'account',
      body: profileChangesSchema,
      response: profileSchema,
    },
    ({ context, caller, body }) => updateProfile(context, caller.id, body),
  ),
];
