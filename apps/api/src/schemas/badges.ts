import { z } from 'zod';
import { BADGE_CODES } from '../rules/badges.ts';

export const badgeCodeSchema = z.enum(BADGE_CODES).meta({ id: 'BadgeCode' });

export const badgeSchema = z
  .object({
    code: badgeCodeSchema,
    unlockedAt: z.date().nullable(),
    progress: z
      .int()
      .meta({ description: 'From 0 to `target`: the best of the races in progress, or of the latest race' }),
    target: z.int(),
  })
  .meta({ id: 'Badge' });
export type Badge = z.infer<typeof badgeSchema>;
