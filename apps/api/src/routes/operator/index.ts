import { operatorLeagueRoutes } from './leagues.ts';
import { operatorModerationRoutes } from './moderation.ts';
import { operatorRaceRoutes } from './races.ts';
import { operatorResultRoutes } from './results.ts';
import { operatorRiderRoutes } from './riders.ts';
import { operatorStageRoutes } from './stages.ts';
import { operatorStartListRoutes } from './startLists.ts';
import { operatorSummaryRoutes } from './summary.ts';
import { operatorTeamRoutes } from './teams.ts';

export const operatorRoutes = [
  ...operatorSummaryRoutes,
  ...operatorRaceRoutes,
  ...operatorStageRoutes,
  ...operatorStartListRoutes,
  ...operatorResultRoutes,
  ...operatorTeamRoutes,
  ...operatorRiderRoutes,
  ...operatorLeagueRoutes,
  ...operatorModerationRoutes,
];
