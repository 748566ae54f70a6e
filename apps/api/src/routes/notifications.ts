import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import { idParamsSchema } from '../schemas/common.ts';
import {
  notificationPreferencesSchema,
  preferenceChangesSchema,
  pushDeviceSchema,
} from '../schemas/notifications.ts';
import { saveDevice } from '../services/notifications/devices.ts';
import { getPreferences, setRaceMuted, updatePreferences } from '../services/notifications/preferences.ts';

export const notificationRoutes = [
  defineRoute(
    {
      method: 'put',
      path: '/me/push-token',
      summary: "Make this session's device the one that receives notifications",
      access: 'player',
      body: pushDeviceSchema,
    },
    ({ context, caller, body }) => saveDevice(context, caller, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/notification-preferences',
      summary: 'Get the notification toggles and the muted races',
      access: 'player',
      response: notificationPreferencesSchema,
    },
    ({ context, caller }) => getPreferences(context.db, caller.playerKey),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/me/notification-preferences',
      summary: 'Change notification toggles',
      access: 'player',
      body: preferenceChangesSchema,
      response: notificationPreferencesSchema,
    },
    ({ context, caller, body }) => updatePreferences(context.db, caller.playerKey, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/races/:id/mute',
      summary: "Mute or unmute a race's notifications",
      access: 'player',
      params: idParamsSchema,
      body: z.object({ isMuted: z.boolean() }),
      response: notificationPreferencesSchema,
    },
    ({ context, caller, params, body }) =>
      setRaceMuted(context.db, caller.playerKey, params.id, body.isMuted),
  ),
];
