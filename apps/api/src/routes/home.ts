import { defineRoute } from '../http/defineRoute.ts';
import { homeSchema } from '../schemas/home.ts';
import { getHome } from '../services/home.ts';

export const homeRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/home',
      summary: 'Get everything that the Home screen shows',
      access: 'player',
      response: homeSchema,
    },
    ({ context, caller }) => getHome(context, caller.playerKey),
  ),
];
