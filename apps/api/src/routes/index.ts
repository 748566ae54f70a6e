import type { Route } from '../http/defineRoute.ts';
import { accountRoutes } from './account.ts';
import { authRoutes } from './auth.ts';
import { badgeRoutes } from './badges.ts';
import { healthRoutes } from './health.ts';
import { homeRoutes } from './home.ts';
import { imageRoutes } from './images.ts';
import { leagueRoutes } from './leagues/index.ts';
import { messageRoutes } from './messages.ts';
import { moderationRoutes } from './moderation.ts';
import { notificationRoutes } from './notifications.ts';
import { operatorRoutes } from './operator/index.ts';
import { pickRoutes } from './picks.ts';
import { raceRoutes } from './races.ts';
import { rankingRoutes } from './rankings.ts';
import { statisticsRoutes } from './statistics.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...homeRoutes,
  ...raceRoutes,
  ...pickRoutes,
  ...rankingRoutes,
  ...leagueRoutes,
  ...imageRoutes,
  ...messageRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...statisticsRoutes,
  ...badgeRoutes,
  ...operatorRoutes,
];
