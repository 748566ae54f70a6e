import type { Route } from '../../http/defineRoute.ts';
import { leagueResourceRoutes } from './leagues.ts';
import { memberRoutes } from './members.ts';
import { scoreRoutes } from './scores.ts';
import { tokenRoutes } from './tokens.ts';

export const leagueRoutes: Route[] = [
  ...leagueResourceRoutes,
  ...memberRoutes,
  ...scoreRoutes,
  ...tokenRoutes,
];
