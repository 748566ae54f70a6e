import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import { profileChangesSchema, profileSchema } from '../schemas/accounts.ts';
import { deleteAccount } from '../services/accountDeletion.ts';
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
  defineRoute(
    {
      method: 'delete',
      path: '/account',
      summary: "Delete the caller's account",
      access: 'account',
      query: z.object({
        messages: z
          .enum(['anonymize', 'erase'])
          .default('anonymize')
          .meta({ description: 'What happens to the chat messages' }),
      }),
    },
    ({ context, caller, query }) =>
      deleteAccount(context, caller.id, { shouldEraseMessages: query.messages === 'erase' }),
  ),
];
