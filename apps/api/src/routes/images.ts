import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import { profileSchema } from '../schemas/accounts.ts';
import { idParamsSchema } from '../schemas/common.ts';
import { imageUploadSchema, MAX_IMAGE_BODY_BYTES } from '../schemas/images.ts';
import { leagueSchema } from '../schemas/leagues.ts';
import { setAvatar } from '../services/avatars.ts';
import { getImageContent, IMAGE_MEDIA_TYPE } from '../services/images.ts';
import { setLeagueLogo } from '../services/leagues/leagues.ts';

export const imageRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/images/:id',
      summary: 'Get an avatar or a logo by its random id',
      access: 'public',
      params: idParamsSchema,
      response: z.instanceof(Buffer),
      fileMediaType: IMAGE_MEDIA_TYPE,
    },
    ({ context, params }) => getImageContent(context.db, params.id),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/avatar',
      summary: "Replace the caller's avatar",
      access: 'account',
      body: imageUploadSchema,
      maxBodyBytes: MAX_IMAGE_BODY_BYTES,
      response: profileSchema,
    },
    ({ context, caller, body }) => setAvatar(context, caller, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/me/avatar',
      summary: "Remove the caller's avatar",
      access: 'account',
      response: profileSchema,
    },
    ({ context, caller }) => setAvatar(context, caller, null),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/leagues/:id/logo',
      summary: 'Replace the logo, as owner or manager',
      access: 'player',
      params: idParamsSchema,
      body: imageUploadSchema,
      maxBodyBytes: MAX_IMAGE_BODY_BYTES,
      response: leagueSchema,
    },
    ({ context, caller, params, body }) => setLeagueLogo(context, caller.playerKey, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/leagues/:id/logo',
      summary: 'Remove the logo, as owner or manager',
      access: 'player',
      params: idParamsSchema,
      response: leagueSchema,
    },
    ({ context, caller, params }) => setLeagueLogo(context, caller.playerKey, params.id, null),
  ),
];
