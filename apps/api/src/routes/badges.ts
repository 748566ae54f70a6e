import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import { BADGE_CODES } from '../rules/badges.ts';
import { badgeCodeSchema, badgeSchema } from '../schemas/badges.ts';
import { listBadges, listNewBadgeCodes, markBadgesCelebrated } from '../services/badges/playerBadges.ts';

const badgeCodesSchema = z.object({ codes: z.array(badgeCodeSchema).max(BADGE_CODES.length) });

export const badgeRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/me/badges',
      summary: "List every badge with the caller's unlock date or progress",
      access: 'player',
      response: z.object({ badges: z.array(badgeSchema) }),
    },
    async ({ context, caller }) => ({ badges: await listBadges(context, caller.playerKey) }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/badges/new',
      summary: "List the caller's unlocked badges that are not celebrated yet",
      access: 'player',
      response: badgeCodesSchema,
    },
    async ({ context, caller }) => ({ codes: await listNewBadgeCodes(context, caller.playerKey) }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/me/badges/celebrations',
      summary: 'Record that the caller has seen the celebration of some unlocked badges',
      access: 'player',
      body: badgeCodesSchema,
    },
    ({ context, caller, body }) => markBadgesCelebrated(context, caller.playerKey, body.codes),
  ),
];
