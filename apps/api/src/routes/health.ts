import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import { getLastPlayerKey } from '../services/players.ts';

export const healthRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/health',
      summary: 'Succeed when the database is reachable and migrated',
      access: 'public',
      response: z.object({ status: z.literal('ready') }),
    },
    async ({ context }) => {
      await getLastPlayerKey(context.db);
      return { status: 'ready' as const };
    },
  ),
];
