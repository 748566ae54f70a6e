import { z } from 'zod';

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
const MAX_DEVICE_TOKEN_LENGTH = 1024;

export const pushDeviceSchema = z
  .object({
    token: z
      .string()
      .max(MAX_DEVICE_TOKEN_LENGTH)
      .regex(/^[!-~]+$/, 'Only printable ASCII characters are allowed')
      .meta({ description: 'The APNs or FCM device token' }),
    platform: z.enum(DEVICE_PLATFORMS),
  })
  .meta({ id: 'PushDevice' });
export type PushDevice = z.infer<typeof pushDeviceSchema>;

const categoryTogglesSchema = z.object({
  deadlineReminder: z.boolean(),
  chat: z.boolean(),
  results: z.boolean(),
});
export type NotificationCategory = keyof z.infer<typeof categoryTogglesSchema>;

export const preferenceChangesSchema = categoryTogglesSchema.partial();
export type PreferenceChanges = z.infer<typeof preferenceChangesSchema>;

export const notificationPreferencesSchema = categoryTogglesSchema
  .extend({ mutedRaceIds: z.array(z.string()) })
  .meta({ id: 'NotificationPreferences' });
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;
